import * as v from 'valibot';
import { enableMaintenanceMode } from '@/core/commands/settings';
import { BAND_HALF_WIDTH_KG } from '@/core/maintenance';
import { Card, Footnote } from '@/design/Card';
import { TextField } from '@/design/fields';
import { useDiaryField, useFormatter } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { PlusGate } from '../plus/PlusGate';
import { FormScreen } from '../shared/FormScreen';
import { useEntryForm } from '../shared/useEntryForm';
import { useField } from '../shared/useField';
import { useWeightInput } from './useWeightInput';

const text = strings.weight;

export function MaintenanceScreen() {
  return (
    <PlusGate feature="maintenanceMode">
      <MaintenanceForm />
    </PlusGate>
  );
}

function MaintenanceForm() {
  const { formatWeight } = useFormatter();
  const { unit, initialText, weightSchema } = useWeightInput(
    useDiaryField('settings').goalWeightKg,
  );
  const form = useEntryForm({
    defaultValues: { goalWeight: initialText },
    createSchema: () => v.object({ goalWeight: weightSchema }),
    buildRequest: ({ goalWeight }) => ({
      command: enableMaintenanceMode(goalWeight),
      confirmation: text.maintenanceSaved,
    }),
  });
  const goalWeight = useField(form, 'goalWeight');

  return (
    <FormScreen title={text.maintenanceMode} form={form}>
      <Card>
        <TextField {...goalWeight} label={text.goalWeight} unit={unit} inputMode="decimal" />
      </Card>
      <Footnote>{text.maintenanceNote(formatWeight(BAND_HALF_WIDTH_KG, unit))}</Footnote>
    </FormScreen>
  );
}
