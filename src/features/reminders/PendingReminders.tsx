import { countDaysBetween, DAYS_PER_WEEK, toLocalDate } from '@/core/calendar';
import type { Medication } from '@/core/model';
import { getNextDoseReminders, type ReminderRecord } from '@/core/reminderPlan';
import { IconCaption } from '@/design/Figure';
import { BellIcon, BellOffIcon } from '@/design/icons';
import { useDiary, useFormatter, useCurrentMinute } from '@/diary/hooks';
import { strings } from '@/i18n/strings';

const text = strings.reminders;

export function PendingReminders({ medication }: { medication: Medication }) {
  const formatter = useFormatter();
  const now = useCurrentMinute();
  const reminders = getNextDoseReminders(useDiary(), medication, now);

  function describeReminder({ fireAt, snoozeCount }: ReminderRecord): string {
    const dayCount = countDaysBetween(toLocalDate(now), toLocalDate(fireAt));
    const day =
      dayCount === 0
        ? text.today
        : formatter.formatInstant(fireAt, dayCount < DAYS_PER_WEEK ? 'shortWeekday' : 'day');
    const time = `${day} ${formatter.formatTime(fireAt)}`;
    return snoozeCount > 0 ? text.snoozedUntil(time) : time;
  }

  if (reminders.length > 0)
    return (
      <IconCaption icon={BellIcon}>{text.pending(reminders.map(describeReminder))}</IconCaption>
    );
  return medication.leadTimes.length === 0 ? (
    <IconCaption icon={BellOffIcon}>{text.off}</IconCaption>
  ) : null;
}
