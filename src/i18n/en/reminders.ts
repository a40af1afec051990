import type { Route } from '@/core/model';
import type { ReminderActionType } from '@/core/reminderPlan';

export const reminders = {
  channelName: 'Reminders',
  title: { injection: 'Shot due', oral: 'Dose due' } satisfies Record<Route, string>,
  namedTitle: (name: string, dose: string) => `${name} ${dose} due`,
  actions: { take: 'Take', snooze: 'Snooze', skip: 'Skip' } satisfies Record<
    ReminderActionType,
    string
  >,
  failedTitle: (action: string) => `${action} was not saved`,
  failedBody: 'Open Injection Diary to check your log.',
  pending: (times: readonly string[]) =>
    `${times.length === 1 ? 'Reminder' : 'Reminders'}: ${times.join(' · ')}`,
  today: 'today',
  snoozedUntil: (time: string) => `snoozed until ${time}`,
  off: 'Reminders are off',
  allow: 'Allow notifications',
  deniedTitle: 'Notifications are off',
  deniedMessage: 'Reminders cannot appear. Your schedule still shows here.',
  inexactTitle: 'Reminders may be late',
  inexactMessage: 'Allow “Alarms & reminders” so that Android delivers them on time.',
  explanation:
    '“On the day” is at 09:00, or at the due time if that is earlier. On a reminder, Take logs your scheduled dose, Snooze repeats it after an hour (up to three times), and Skip records a skipped dose.',
};
