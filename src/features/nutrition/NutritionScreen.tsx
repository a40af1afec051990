import { useLocalSearchParams } from 'expo-router';
import * as v from 'valibot';
import { isLocalDate, type LocalDate } from '@/core/calendar';
import { saveNutrition } from '@/core/commands/nutrition';
import { NUTRIENT_LIMITS } from '@/core/limits';
import { NUTRIENTS, type Nutrient, type NutritionEntry } from '@/core/model';
import { mapNutrients } from '@/core/nutrition';
import { Card, Footnote } from '@/design/Card';
import { TextField } from '@/design/fields';
import { Cell, Row } from '@/design/layout';
import { useDiaryField, useFormatter, useToday } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { DateField } from '../shared/dateFields';
import { createOptionalNumberSchema } from '../shared/fieldSchemas';
import { FormScreen } from '../shared/FormScreen';
import { RecordRoute } from '../shared/RecordRoute';
import { RedirectHome } from '../shared/RedirectHome';
import { useEntryForm, type EntryForm } from '../shared/useEntryForm';
import { useField } from '../shared/useField';
import { useNutritionEntry } from './useNutritionEntry';

const text = strings.nutrition;

type NutritionValues = Record<Nutrient, string> & { date: LocalDate };

export function NutritionScreen() {
  if (!useDiaryField('settings').nutritionEnabled) return <RedirectHome />;
  return (
    <RecordRoute collection="nutrition">{(entry) => <NutritionForm entry={entry} />}</RecordRoute>
  );
}

function createNutritionSchema() {
  return v.pipe(
    v.object(mapNutrients((nutrient) => createOptionalNumberSchema(NUTRIENT_LIMITS[nutrient]))),
    v.forward(
      v.check(
        (amounts) => NUTRIENTS.some((nutrient) => amounts[nutrient] !== null),
        text.amountRequired,
      ),
      ['calories'],
    ),
  );
}

function NutritionForm({ entry }: { entry: NutritionEntry | undefined }) {
  const { formatNumber } = useFormatter();
  const today = useToday();
  const describeEntry = useNutritionEntry();
  const { date: linkedDate = today } = useLocalSearchParams<{ date?: string }>();
  const amountTexts = mapNutrients((nutrient) => {
    const amount = entry?.[nutrient] ?? null;
    return amount === null ? '' : formatNumber(amount);
  });

  const form = useEntryForm({
    defaultValues: {
      ...amountTexts,
      date: entry?.date ?? (isLocalDate(linkedDate) ? linkedDate : today),
    },
    createSchema: createNutritionSchema,
    buildRequest: (amounts, { date }) => ({
      command: saveNutrition({ ...amounts, id: entry?.id, date }),
      confirmation: entry ? strings.common.changesSaved : text.saved,
    }),
  });
  const date = useField(form, 'date');

  return (
    <FormScreen
      title={entry ? text.edit : text.log}
      form={form}
      deleteRequest={entry && describeEntry(entry).deleteRequest}
    >
      <Card>
        <Row wrap gap="md" align="flex-start">
          {NUTRIENTS.map((nutrient) => (
            <NutrientField key={nutrient} form={form} nutrient={nutrient} />
          ))}
        </Row>
        <DateField {...date} label={strings.common.date} lastDate={today} />
      </Card>
      <Footnote>{text.formNote}</Footnote>
    </FormScreen>
  );
}

function NutrientField({
  form,
  nutrient,
}: {
  form: EntryForm<NutritionValues>;
  nutrient: Nutrient;
}) {
  // The "at least one amount" error is attached to the calories field, and any field can clear it.
  const field = useField(form, nutrient, ['calories']);
  const { label, unit } = text.nutrients[nutrient];
  return (
    <Cell minWidth={120}>
      <TextField
        {...field}
        label={label}
        unit={unit}
        inputMode={NUTRIENT_LIMITS[nutrient].fractionDigits > 0 ? 'decimal' : 'numeric'}
      />
    </Cell>
  );
}
