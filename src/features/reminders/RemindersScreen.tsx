import { toggleReminder } from '@/core/commands/medications';
import type { Medication } from '@/core/model';
import { Card, Footnote, ListCard } from '@/design/Card';
import { Screen } from '@/design/Screen';
import { useDiaryField } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { ReadOnlyBanner } from '../medications/ReadOnlyBanner';
import { useReadOnlyReason } from '../medications/useReadOnlyReason';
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
  return (
    <Card title={medication.name}>
      {isReadOnly ? (
        <ReadOnlyBanner medication={medication} />
      ) : (
        <LeadTimeChips
          value={medication.leadTimes}
          onToggle={(leadTime) => runCommand({ command: toggleReminder(medication.id, leadTime) })}
        />
      )}
      <PendingReminders medication={medication} />
    </Card>
  );
}
