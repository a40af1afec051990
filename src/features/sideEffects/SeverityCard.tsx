import * as v from 'valibot';
import { SEVERITIES } from '@/core/model';
import { Card } from '@/design/Card';
import { ChipGroup } from '@/design/Chips';
import { FieldError } from '@/design/fields';
import { Row } from '@/design/layout';
import { Text } from '@/design/Text';
import { strings } from '@/i18n/strings';
import type { FieldProps } from '../shared/useField';

const text = strings.sideEffects;

export const severitySchema = v.picklist(SEVERITIES, text.severityRequired);

export function SeverityCard({ value, onChange, error }: FieldProps<number | null>) {
  return (
    <Card title={text.severity}>
      <ChipGroup<number>
        fill
        label={text.severity}
        options={SEVERITIES}
        getLabel={String}
        value={value}
        onChange={onChange}
      />
      <Row spread>
        <Text variant="caption">{text.mildest}</Text>
        <Text variant="caption" align="right">
          {text.severest}
        </Text>
      </Row>
      <FieldError message={error} />
    </Card>
  );
}
