import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Button } from '@/design/Button';
import { Row } from '@/design/layout';
import { strings } from '@/i18n/strings';

export function LegalLinks() {
  return (
    <Row wrap style={styles.links}>
      <Button
        compact
        variant="plain"
        label={strings.legal.terms.title}
        onPress={() => router.navigate('/terms')}
      />
      <Button
        compact
        variant="plain"
        label={strings.legal.privacy.title}
        onPress={() => router.navigate('/privacy')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'center' } });
