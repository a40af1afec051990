import { router } from 'expo-router';
import * as v from 'valibot';
import { saveWeight } from '@/core/commands/weights';
import type { WeightEntry } from '@/core/model';
import { Card, Divider, Footnote } from '@/design/Card';
import { TextField } from '@/design/fields';
import { RulerIcon } from '@/design/icons';
import { ListRow } from '@/design/ListRow';
import { Text } from '@/design/Text';
import { useDiaryField, useFormatter, useRuntime, useWeightUnit } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { DateTimeField } from '../shared/dateFields';
import { createPastInstantSchema } from '../shared/fieldSchemas';
import { FormScreen } from '../shared/FormScreen';
import { RecordRoute } from '../shared/RecordRoute';
import { useEntryForm } from '../shared/useEntryForm';
import { useField } from '../shared/useField';
import { HealthBanner } from './HealthBanner';
import { useWeightEntry } from './useWeightEntry';
import { useWeightInput } from './useWeightInput';

const text = strings.weight;

export function WeightScreen() {
  // The units can be changed from within the form. That resets it, so typed digits are not reinterpreted.
  const unit = useWeightUnit();
  return (
    <RecordRoute collection="weights">
      {(entry) => <WeightForm key={unit} entry={entry} />}
    </RecordRoute>
  );
}

function WeightForm({ entry }: { entry: WeightEntry | undefined }) {
  const { clock, device } = useRuntime().services;
  const { formatWeight } = useFormatter();
  const { healthSync } = useDiaryField('settings');
  const describeWeight = useWeightEntry();
  const { unit, initialText, weightSchema } = useWeightInput(entry?.kg ?? null);
  const form = useEntryForm({
    defaultValues: { weight: initialText, measuredAt: entry?.measuredAt ?? null },
    createSchema: () =>
      v.object({
        weight: weightSchema,
        measuredAt: createPastInstantSchema(clock.getNow(), entry?.measuredAt),
      }),
    buildRequest: ({ weight: kg, measuredAt }) => ({
      command: saveWeight({ id: entry?.id, kg, measuredAt }),
      confirmation: entry ? strings.common.changesSaved : text.saved(formatWeight(kg, unit)),
    }),
  });
  const weight = useField(form, 'weight');
  const measuredAt = useField(form, 'measuredAt');
  const typedKg = v.safeParse(weightSchema, weight.value);
  const describeSync = entry ? text.editStaysHere : text.alsoSavedTo;

  return (
    <FormScreen
      title={entry ? text.edit : text.log}
      form={form}
      deleteRequest={entry && describeWeight(entry).deleteRequest}
    >
      <Card>
        <TextField
          {...weight}
          label={text.title}
          unit={unit}
          inputMode="decimal"
          autoFocus={!entry}
        />
        <DateTimeField {...measuredAt} />
        <Divider />
        <BmiRow kg={typedKg.success ? typedKg.output : null} />
      </Card>
      <HealthBanner />
      {healthSync && (
        <Footnote>{describeSync(strings.terms.healthStore[device.platform])}</Footnote>
      )}
    </FormScreen>
  );
}

function BmiRow({ kg }: { kg: number | null }) {
  const { formatBmi, formatHeight } = useFormatter();
  const { heightCm, unitSystem } = useDiaryField('settings');
  return (
    <ListRow
      compact
      icon={RulerIcon}
      title={text.bmi(kg === null ? strings.common.noValue : formatBmi(kg, heightCm))}
      subtitle={
        heightCm === null ? text.heightMissing : text.atHeight(formatHeight(heightCm, unitSystem))
      }
      trailing={
        <Text variant="label" color="accent">
          {heightCm === null ? text.setHeight : strings.common.change}
        </Text>
      }
      onPress={() => router.navigate('/settings/units')}
    />
  );
}
