import type { ReminderKey } from '@/core/model';
import type { ReminderAction, ReminderActionType, ReminderRecord } from '@/core/reminderPlan';

export interface ReminderNotification extends ReminderRecord {
  readonly title: string;
  readonly body: string;
  /** Take, Snooze and Skip; Take and Skip; Snooze alone; or none. */
  readonly actions: readonly ReminderActionType[];
}

export interface ReminderPlan {
  /** Every notification that should be pending, soonest first. */
  readonly notifications: readonly ReminderNotification[];
  /** False if a displayed notification with this key must be dismissed. */
  isOpen(key: ReminderKey): boolean;
}

export interface ReminderPermission {
  readonly notifications: 'granted' | 'denied' | 'undetermined';
  /** False if Android may deliver reminders late. */
  readonly exactAlarms: boolean;
}

export interface Reminders {
  schedule(notification: ReminderNotification): Promise<void>;
  /** Removes a pending or displayed notification. */
  cancel(notificationId: string): Promise<void>;
  /** Makes the phone's notifications match `plan`. Tries every one before it rejects. */
  rebuildAll(plan: ReminderPlan): Promise<void>;
  /** Displays a notification now, ignoring `fireAt`. */
  display(notification: ReminderNotification): Promise<void>;
  /** The service keeps the process alive until `handler` settles. */
  onAction(handler: (action: ReminderAction) => Promise<void>): void;
  getPermission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  openNotificationSettings(): Promise<void>;
  openAlarmSettings(): Promise<void>;
}
