import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { updatePreferences } from '@/core/commands/settings';
import { Button } from '@/design/Button';
import { Card } from '@/design/Card';
import { BellIcon, LockIcon, ShareIcon } from '@/design/icons';
import { ListRow } from '@/design/ListRow';
import { Mark } from '@/design/Mark';
import { Screen } from '@/design/Screen';
import { spacing } from '@/design/tokens';
import { useFormatter } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { DisclaimerCard } from '../legal/DisclaimerCard';
import { LegalLinks } from '../legal/LegalLinks';
import { useActions } from '../shared/useActions';

const text = strings.onboarding;

export function WelcomeScreen() {
  const { runCommand } = useActions();
  const { unitSystem } = useFormatter().locale;

  async function acceptDisclaimer() {
    const isSaved = await runCommand({
      command: updatePreferences({ disclaimerAccepted: true, unitSystem }),
    });
    if (isSaved) router.navigate('/onboarding/setup');
  }

  return (
    <Screen
      hasGradient
      logo={
        <View style={styles.logo}>
          <Mark size={72} />
        </View>
      }
      title={strings.common.appName}
      subtitle={text.tagline}
      footer={<Button label={text.accept} onPress={acceptDisclaimer} />}
    >
      <Card>
        <ListRow compact icon={LockIcon} {...text.privacyPoint} />
        <ListRow compact icon={BellIcon} {...text.remindersPoint} />
        <ListRow compact icon={ShareIcon} {...text.exportPoint} />
      </Card>
      <DisclaimerCard />
      <LegalLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({ logo: { paddingTop: spacing.xxl, paddingLeft: spacing.xs } });
