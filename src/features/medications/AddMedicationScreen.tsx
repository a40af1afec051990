import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { LocalDate } from '@/core/calendar';
import { addMedication, findArchivedProduct } from '@/core/commands/medications';
import { getAddedOrigin } from '@/core/commands/scheduleOrigin';
import { updatePreferences } from '@/core/commands/settings';
import type { Medication, Schedule } from '@/core/model';
import { getDueAt, getNextDueDate } from '@/core/schedule/dueDates';
import { getMedicationShots } from '@/core/shots';
import { canActivateMedication } from '@/core/tiers';
import { useDialog } from '@/design/Dialog';
import { useFormatter, useNow, useRuntime, useToday } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { PlusGate } from '../plus/PlusGate';
import { FormScreen } from '../shared/FormScreen';
import { useActions } from '../shared/useActions';
import { useEntryForm } from '../shared/useEntryForm';
import { useInitialState } from '../shared/useInitialState';
import { CatalogScreen } from './CatalogScreen';
import { MedicationFields } from './MedicationFields';
import {
  createCustomValues,
  createMedicationSchema,
  createProductValues,
  type MedicationValues,
} from './medicationValues';

const text = strings.medications;

/** With a `replacedId` parameter this is "Switch medication". */
export function AddMedicationScreen() {
  const { replacedId } = useLocalSearchParams<{ replacedId?: string }>();
  const { diary, now } = useInitialState();
  const today = useToday();
  const [defaultValues, setDefaultValues] = useState<MedicationValues | null>(null);
  const replaced = diary.medications.find(({ id, active }) => active && id === replacedId);
  const title = replaced ? text.switch : text.add;

  return (
    <PlusGate
      feature="multipleMedications"
      isExempt={canActivateMedication(diary, now, replaced?.id)}
    >
      {defaultValues ? (
        <AddMedicationForm
          title={title}
          defaultValues={defaultValues}
          replaced={replaced}
          onChangeProduct={() => setDefaultValues(null)}
        />
      ) : (
        <CatalogScreen
          title={title}
          excludedProductId={replaced?.catalogId}
          subtitle={replaced && text.switchSubtitle(replaced.name)}
          onSelectProduct={(product) => setDefaultValues(createProductValues(product, today))}
          onSelectCustom={(name) => setDefaultValues(createCustomValues(name, today))}
        />
      )}
    </PlusGate>
  );
}

interface AddMedicationFormProps {
  readonly title: string;
  readonly defaultValues: MedicationValues;
  readonly replaced: Medication | undefined;
  readonly onChangeProduct: () => void;
}

function AddMedicationForm({
  title,
  defaultValues,
  replaced,
  onChangeProduct,
}: AddMedicationFormProps) {
  const { store, requestReminderPermission } = useRuntime();
  const { runCommand } = useActions();
  const showDialog = useDialog();
  const formatter = useFormatter();
  const now = useNow();
  const { medications, shots } = useInitialState().diary;

  function getFirstDate(schedule: Schedule): LocalDate {
    const resumed = findArchivedProduct(medications, defaultValues.catalogId);
    const origin = getAddedOrigin(resumed, schedule, now);
    if (!resumed) return origin.firstDueDate;
    return getNextDueDate(
      { ...resumed, ...schedule, ...origin },
      getMedicationShots(shots, resumed.id),
    );
  }

  async function finishSetup() {
    const { diary, reminderPermission } = store.getState();
    const activeMedications = diary.medications.filter(({ active }) => active);
    const hasReminders = activeMedications.some(({ leadTimes }) => leadTimes.length > 0);
    if (hasReminders && reminderPermission?.notifications === 'undetermined')
      await requestReminderPermission();

    if (activeMedications.length === 2 && !replaced && !diary.settings.showMedicationNames) {
      const { accept, ...question } = text.namesOffer;
      const showMedicationNames = await showDialog({
        ...question,
        buttons: [{ value: true, label: accept }],
      });
      if (showMedicationNames)
        await runCommand({ command: updatePreferences({ showMedicationNames }) });
    }
    router.dismissTo('/');
  }

  const form = useEntryForm({
    defaultValues,
    createSchema: (values) => createMedicationSchema(values, formatter),
    buildRequest: (input) => ({
      command: addMedication(input, replaced?.id),
      confirmation: text.addedMessage(input.name),
      canUndo: false,
    }),
    onSaved: finishSetup,
  });

  return (
    <FormScreen title={title} form={form}>
      <MedicationFields
        form={form}
        onChangeProduct={onChangeProduct}
        describeNextDose={(schedule, route) =>
          text.firstDue(route, formatter.formatDateTime(getDueAt(schedule, getFirstDate(schedule))))
        }
      />
    </FormScreen>
  );
}
