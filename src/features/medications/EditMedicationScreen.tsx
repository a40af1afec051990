import { router } from 'expo-router';
import { countDaysBetween, toLocalDate, type LocalDate } from '@/core/calendar';
import { updateMedication, type MedicationInput } from '@/core/commands/medications';
import { getEditedOrigin } from '@/core/commands/scheduleOrigin';
import type { Medication, Schedule } from '@/core/model';
import { getNextDueDate, getRestartDates, hasDifferentDays } from '@/core/schedule/dueDates';
import { getDoseStatus } from '@/core/schedule/status';
import { findLastTakenShot, getMedicationShots } from '@/core/shots';
import { useDialog } from '@/design/Dialog';
import { useDiaryField, useFormatter, useNow, useToday } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { PlusGate } from '../plus/PlusGate';
import { FormScreen } from '../shared/FormScreen';
import { RecordRoute } from '../shared/RecordRoute';
import { RedirectHome } from '../shared/RedirectHome';
import { useEntryForm } from '../shared/useEntryForm';
import { MedicationFields } from './MedicationFields';
import { createMedicationSchema, toMedicationValues } from './medicationValues';
import { useReadOnlyReason } from './useReadOnlyReason';

const text = strings.medications;

export function EditMedicationScreen() {
  return (
    <RecordRoute collection="medications">
      {(medication) => (medication ? <GatedForm medication={medication} /> : <RedirectHome />)}
    </RecordRoute>
  );
}

function GatedForm({ medication }: { medication: Medication }) {
  const readOnlyReason = useReadOnlyReason(medication);
  return (
    <PlusGate feature={readOnlyReason ?? 'multipleMedications'} isExempt={readOnlyReason === null}>
      <EditMedicationForm medication={medication} />
    </PlusGate>
  );
}

function EditMedicationForm({ medication }: { medication: Medication }) {
  const showDialog = useDialog();
  const formatter = useFormatter();
  const now = useNow();
  const today = useToday();
  const shots = getMedicationShots(useDiaryField('shots'), medication.id);

  function askRestartDate(schedule: Schedule): Promise<LocalDate | undefined> {
    const lastShot = findLastTakenShot(shots);
    return showDialog({
      title: text.restartTitle,
      message: text.restartMessage(formatter.formatSchedule(schedule)),
      choices: getRestartDates(schedule, shots, now).map((date) => ({
        value: date,
        label: formatter.formatDay(date, today),
        detail:
          lastShot &&
          text.daysAfterLast(
            medication.route,
            countDaysBetween(toLocalDate(lastShot.takenAt), date),
          ),
      })),
    });
  }

  async function buildRequest(input: MedicationInput) {
    const changesDays = hasDifferentDays(medication, input);
    const restartDate = changesDays ? await askRestartDate(input) : undefined;
    if (changesDays && restartDate === undefined) return undefined;
    return {
      command: updateMedication(medication.id, input, restartDate),
      confirmation: strings.common.changesSaved,
    };
  }

  function describeNextDose(schedule: Schedule): string {
    if (hasDifferentDays(medication, schedule)) return text.restartHint;
    const edited = { ...medication, ...schedule, ...getEditedOrigin(medication, schedule, now) };
    return strings.shots.nextDue(
      formatter.formatDateTime(getDoseStatus(edited, getNextDueDate(edited, shots), now).dueAt),
    );
  }

  const form = useEntryForm({
    defaultValues: toMedicationValues(medication, today, formatter),
    createSchema: (values) => createMedicationSchema(values, formatter),
    buildRequest,
    onSaved: () => router.dismissTo('/'),
  });

  return (
    <FormScreen title={text.edit} form={form}>
      <MedicationFields form={form} describeNextDose={describeNextDose} />
    </FormScreen>
  );
}
