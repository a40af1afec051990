import { updateMedication } from '@/core/commands/medications';
import type { LeadTime, Medication } from '@/core/model';
import { Card, Footnote, ListCard } from '@/design/Card';
import { Screen } from '@/design/Screen';
import { useDiaryField } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { ReadOnlyBanner, useReadOnlyReason } from '../medications/ReadOnlyBanner';
import { MedicationNamesRow, NotificationsRow } from '../settings/settingRows';
import { useActions } from '../shared/useActions';
import { LeadTimeChips } from './LeadTimeChips';
import { PendingReminders } from './PendingReminders';
import { ReminderBanner } from './ReminderBanner';

export function RemindersScreen() {
  const medications = useDiaryField('medications').filter(({ active }) => active);
  return (
    <Screen title={strings.settings.reminders} exit="back">
      <ReminderBanner />
      {medications.map((medication) => (
        <MedicationReminders key={medication.id} medication={medication} />
      ))}
      <ListCard>
        <NotificationsRow />
        <MedicationNamesRow />
      </ListCard>
      <Footnote>{strings.reminders.explanation}</Footnote>
    </Screen>
  );
}

function MedicationReminders({ medication }: { medication: Medication }) {
  const { runCommand } = useActions();
  const isReadOnly = useReadOnlyReason(medication) !== null;
  const saveLeadTimes = (leadTimes: readonly LeadTime[]) =>
    runCommand({ command: updateMedication(medication.id, { ...medication, leadTimes }) });
  return (
    <Card title={medication.name}>
      {isReadOnly ? (
        <ReadOnlyBanner medication={medication} />
      ) : (
        <LeadTimeChips value={medication.leadTimes} onChange={saveLeadTimes} />
      )}
      <PendingReminders medication={medication} />
    </Card>
  );
}
