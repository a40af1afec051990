import type { Instant } from '@/core/calendar';
import { requireRecord } from '@/core/commands/guards';
import type { Diary } from '@/core/model';
import {
  isDoseOpen,
  MAX_SNOOZE_COUNT,
  planReminders,
  REMINDER_ACTION_TYPES,
  toReminderRecord,
  type ReminderAction,
  type ReminderRecord,
} from '@/core/reminderPlan';
import { getDueAt } from '@/core/schedule/dueDates';
import { getReadOnlyReason } from '@/core/tiers';
import type { Formatter } from '@/i18n/formatter';
import { strings } from '@/i18n/strings';
import type { ReminderNotification, ReminderPlan } from '@/services/reminders';

export function buildReminderPlan(diary: Diary, now: Instant, formatter: Formatter): ReminderPlan {
  function toNotification(record: ReminderRecord): ReminderNotification {
    const medication = requireRecord(diary.medications, record.medicationId);
    const isWritable = getReadOnlyReason(diary, medication, record.fireAt) === null;
    const canSnooze = record.snoozeCount < MAX_SNOOZE_COUNT;
    return {
      ...record,
      title: diary.settings.showMedicationNames
        ? strings.reminders.namedTitle(medication.name, formatter.formatDose(medication.dose))
        : strings.reminders.title[medication.route],
      body: formatter.formatDateTime(getDueAt(medication, record.doseDate)),
      actions: REMINDER_ACTION_TYPES.filter((type) => (type === 'snooze' ? canSnooze : isWritable)),
    };
  }

  return {
    notifications: planReminders(diary, now).map(toNotification),
    isOpen: ({ medicationId, doseDate }) => isDoseOpen(diary, medicationId, doseDate),
  };
}

/** Reports a failed button press, which may have run with no screen to show an error on. */
export function buildFailureNotification(
  action: ReminderAction,
  now: Instant,
): ReminderNotification {
  return {
    ...toReminderRecord({ ...action, fireAt: now }),
    title: strings.reminders.failedTitle(strings.reminders.actions[action.type]),
    body: strings.reminders.failedBody,
    actions: [],
  };
}
