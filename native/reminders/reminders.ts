import notifee from '@notifee/react-native';
import { HOUR_MS } from '@/core/calendar';
import type { ReminderRecord } from '@/core/reminderPlan';
import { createSerialQueue } from '@/diary/concurrency';
import type { ReminderNotification, ReminderPlan, Reminders } from '@/services/reminders';
import type { Services } from '@/services/services';
import type { KeyValueStorage } from '@/services/storage';
import { subscribeToActions } from './actions';
import {
  parseReminderRecord,
  registerChannelAndCategories,
  toNotifeeNotification,
} from './notification';
import { getPermission, openNotificationSettings, requestPermission } from './permission';
import { createTriggerScheduler } from './triggers';

/** A trigger that is overdue by more than this has lost its alarm. */
const MAX_DELIVERY_DELAY_MS = 2 * HOUR_MS;

/** A plan omits past reminders, but Android delivers an inexact alarm after its time. */
function isAwaitingDelivery(record: ReminderRecord, plan: ReminderPlan): boolean {
  const overdueMs = Date.now() - record.fireAt;
  return overdueMs >= 0 && overdueMs < MAX_DELIVERY_DELAY_MS && plan.isOpen(record);
}

async function readPendingRecords(): Promise<ReminderRecord[]> {
  const pending = await notifee.getTriggerNotifications();
  return pending.flatMap(({ notification }) => parseReminderRecord(notification) ?? []);
}

async function dismissClosedReminders(plan: ReminderPlan): Promise<void> {
  for (const { notification } of await notifee.getDisplayedNotifications()) {
    const record = parseReminderRecord(notification);
    if (record && !plan.isOpen(record))
      await notifee.cancelDisplayedNotification(record.notificationId);
  }
}

function assertAllFulfilled(results: readonly PromiseSettledResult<void>[]): void {
  const failures = results.filter((result) => result.status === 'rejected');
  if (failures.length === 0) return;
  const reasons = new Set(failures.map(({ reason }) => String(reason)));
  throw new Error(`${failures.length} notification updates failed: ${[...reasons].join('; ')}`);
}

export function createReminders(
  storage: KeyValueStorage,
  logError: Services['logError'],
): Reminders {
  const { armTrigger, cancelTrigger, wasArmed } = createTriggerScheduler();
  const enqueueTask = createSerialQueue();
  let isRegistered = false;

  function enqueueUpdate(update: () => Promise<unknown>): Promise<void> {
    return enqueueTask(async () => {
      if (!isRegistered) await registerChannelAndCategories();
      isRegistered = true;
      await update();
    });
  }

  async function applyPlan(plan: ReminderPlan): Promise<void> {
    const [permission, pending] = await Promise.all([getPermission(storage), readPendingRecords()]);
    const pendingIds = new Set(pending.map(({ notificationId }) => notificationId));
    const plannedIds = new Set(plan.notifications.map(({ notificationId }) => notificationId));

    const isObsolete = (record: ReminderRecord) =>
      !plannedIds.has(record.notificationId) && !isAwaitingDelivery(record, plan);
    const isLost = ({ notificationId, fireAt }: ReminderRecord) =>
      !pendingIds.has(notificationId) && fireAt > Date.now();
    const needsArming = (reminder: ReminderNotification) =>
      !wasArmed(reminder, permission) || isLost(reminder);

    // Cancelling first keeps the number of triggers within the system's limit.
    const cancelResults = await Promise.allSettled(
      pending.filter(isObsolete).map(({ notificationId }) => cancelTrigger(notificationId)),
    );
    const updateResults = await Promise.allSettled([
      ...plan.notifications.filter(needsArming).map((reminder) => armTrigger(reminder, permission)),
      dismissClosedReminders(plan),
    ]);
    assertAllFulfilled([...cancelResults, ...updateResults]);
  }

  return {
    rebuildAll: (plan) => enqueueUpdate(() => applyPlan(plan)),
    schedule: (reminder) =>
      enqueueUpdate(async () => armTrigger(reminder, await getPermission(storage))),
    cancel: (id) =>
      enqueueUpdate(() =>
        Promise.all([cancelTrigger(id), notifee.cancelDisplayedNotification(id)]),
      ),
    display: (reminder) =>
      enqueueUpdate(() => notifee.displayNotification(toNotifeeNotification(reminder))),
    onAction: (handler) => subscribeToActions(handler, logError),
    getPermission: () => getPermission(storage),
    requestPermission: () => requestPermission(storage),
    openNotificationSettings,
    openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
  };
}
