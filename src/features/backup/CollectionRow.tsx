import type { CollectionName } from '@/core/model';
import { Row } from '@/design/layout';
import { Text } from '@/design/Text';
import { strings } from '@/i18n/strings';

export function CollectionRow({ name, detail }: { name: CollectionName; detail: string | number }) {
  return (
    <Row spread wrap gap="xs" accessible>
      <Text variant="label">{strings.backup.collections[name]} </Text>
      <Text color="secondaryText">{detail}</Text>
    </Row>
  );
}
