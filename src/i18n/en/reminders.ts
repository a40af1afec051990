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
};
