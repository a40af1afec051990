import { Card } from '@/design/Card';
import { Text } from '@/design/Text';
import { strings } from '@/i18n/strings';

export function DisclaimerCard() {
  return (
    <Card title={strings.common.disclaimerTitle}>
      <Text color="secondaryText">{strings.common.disclaimer}</Text>
    </Card>
  );
}
