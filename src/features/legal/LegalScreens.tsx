import { Card } from '@/design/Card';
import { Screen } from '@/design/Screen';
import { Text } from '@/design/Text';
import { strings } from '@/i18n/strings';

function LegalScreen({ title, sections }: typeof strings.legal.privacy) {
  return (
    <Screen title={title} exit="close">
      {sections.map(({ heading, body }) => (
        <Card key={heading} title={heading}>
          <Text color="secondaryText">{body}</Text>
        </Card>
      ))}
    </Screen>
  );
}

export function PrivacyScreen() {
  return <LegalScreen {...strings.legal.privacy} />;
}

export function TermsScreen() {
  return <LegalScreen {...strings.legal.terms} />;
}
