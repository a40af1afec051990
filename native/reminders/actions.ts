import notifee, { EventType, type Event, type EventDetail } from '@notifee/react-native';
import { REMINDER_ACTION_TYPES, type ReminderAction } from '@/core/reminderPlan';
import type { Services } from '@/services/services';
import { parseReminderRecord } from './notification';

function parseAction({ notification, pressAction }: EventDetail): ReminderAction {
  const type = REMINDER_ACTION_TYPES.find((candidate) => candidate === pressAction?.id);
  const record = parseReminderRecord(notification);
  if (!type || !record)
    throw new Error(
      `cannot parse action "${pressAction?.id}" of notification "${notification?.id}"`,
    );
  const { medicationId, doseDate, leadTime, snoozeCount } = record;
  return { type, medicationId, doseDate, leadTime, snoozeCount };
}

/** Must run while the entry module loads: Notifee discards an event that has no handler. */
export function subscribeToActions(
  handler: (action: ReminderAction) => Promise<void>,
  logError: Services['logError'],
): void {
  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type !== EventType.ACTION_PRESS) return;
    try {
      await handler(parseAction(detail));
    } catch (error) {
      logError(error);
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
}
