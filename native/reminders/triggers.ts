import notifee, { AlarmType, TriggerType } from '@notifee/react-native';
import { dequal } from 'dequal/lite';
import type { ReminderNotification, ReminderPermission } from '@/services/reminders';
import { toNotifeeNotification } from './notification';

/** Notifee throws on a timestamp that is not in the future, so a nearer one is moved to this delay. */
const MIN_TRIGGER_DELAY_MS = 5000;
const DELETE_POLL_INTERVAL_MS = 50;
const DELETE_TIMEOUT_MS = 2000;

/** On Android a cancel resolves before its row is deleted, and that delete would erase a new row. */
async function waitUntilDeleted(id: string): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < DELETE_TIMEOUT_MS; elapsedMs += DELETE_POLL_INTERVAL_MS) {
    if (!(await notifee.getTriggerNotificationIds()).includes(id)) return;
    await new Promise((resolve) => setTimeout(resolve, DELETE_POLL_INTERVAL_MS));
  }
  throw new Error(`cancelled trigger "${id}" was not deleted within ${DELETE_TIMEOUT_MS} ms`);
}

/** Creates and cancels triggers. It remembers only this process's, so each launch re-arms them all. */
export function createTriggerScheduler() {
  const armedTriggers = new Map<string, [ReminderNotification, ReminderPermission]>();
  const cancelledIds = new Set<string>();

  async function armTrigger(
    reminder: ReminderNotification,
    permission: ReminderPermission,
  ): Promise<void> {
    const id = reminder.notificationId;
    if (cancelledIds.delete(id)) await waitUntilDeleted(id);
    await notifee.createTriggerNotification(toNotifeeNotification(reminder), {
      type: TriggerType.TIMESTAMP,
      timestamp: Math.max(reminder.fireAt, Date.now() + MIN_TRIGGER_DELAY_MS),
      alarmManager: {
        // Without the permission, Notifee drops an exact alarm and reports success.
        type: permission.exactAlarms
          ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
          : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
      },
    });
    armedTriggers.set(id, [reminder, permission]);
  }

  async function cancelTrigger(id: string): Promise<void> {
    // A second delete could run after `waitUntilDeleted` has seen the first.
    if (cancelledIds.has(id)) return;
    armedTriggers.delete(id);
    await notifee.cancelTriggerNotification(id);
    cancelledIds.add(id);
  }

  function wasArmed(reminder: ReminderNotification, permission: ReminderPermission): boolean {
    return dequal(armedTriggers.get(reminder.notificationId), [reminder, permission]);
  }

  return { armTrigger, cancelTrigger, wasArmed };
}
