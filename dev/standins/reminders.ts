import type { ReminderAction, ReminderActionType } from '@/core/reminderPlan';
import type { Clock } from '@/services/clock';
import type { ReminderNotification, ReminderPermission, Reminders } from '@/services/reminders';
import type { PhoneStore } from './phoneState';

export interface RemindersStandIn extends Reminders {
  /** Displays the pending notifications whose time has come. */
  fireDueNotifications(): void;
  pressAction(notification: ReminderNotification, type: ReminderActionType): Promise<void>;
}

function omitNotification(notifications: readonly ReminderNotification[], id: string) {
  return notifications.filter(({ notificationId }) => notificationId !== id);
}

export function createRemindersStandIn(phone: PhoneStore, clock: Clock): RemindersStandIn {
  let actionHandler: ((action: ReminderAction) => Promise<void>) | undefined;

  async function getPermission(): Promise<ReminderPermission> {
    const { deniesNotifications, wasNotificationPromptShown, deniesExactAlarms } = phone.getState();
    const answer = wasNotificationPromptShown ? 'granted' : 'undetermined';
    return {
      notifications: deniesNotifications ? 'denied' : answer,
      exactAlarms: !deniesExactAlarms,
    };
  }

  function fireDueNotifications(): void {
    const {
      pendingNotifications,
      displayedNotifications,
      deniesNotifications,
      wasNotificationPromptShown,
    } = phone.getState();
    const due = pendingNotifications.filter(({ fireAt }) => fireAt <= clock.getNow());
    if (due.length === 0) return;
    const isPermitted = wasNotificationPromptShown && !deniesNotifications;
    phone.setState({
      pendingNotifications: pendingNotifications.filter(
        (notification) => !due.includes(notification),
      ),
      displayedNotifications: isPermitted
        ? [...displayedNotifications, ...due]
        : displayedNotifications,
    });
  }

  async function cancel(notificationId: string): Promise<void> {
    phone.setState((state) => ({
      pendingNotifications: omitNotification(state.pendingNotifications, notificationId),
      displayedNotifications: omitNotification(state.displayedNotifications, notificationId),
    }));
  }

  return {
    getPermission,
    fireDueNotifications,
    cancel,
    async schedule(notification) {
      await cancel(notification.notificationId);
      phone.setState((state) => ({
        pendingNotifications: [...state.pendingNotifications, notification],
      }));
    },
    async display(notification) {
      await cancel(notification.notificationId);
      phone.setState((state) => ({
        displayedNotifications: [...state.displayedNotifications, notification],
      }));
    },
    async rebuildAll(plan) {
      fireDueNotifications();
      phone.setState((state) => ({
        pendingNotifications: plan.notifications,
        displayedNotifications: state.displayedNotifications.filter(plan.isOpen),
      }));
    },
    onAction(handler) {
      actionHandler = handler;
    },
    async pressAction({ notificationId, medicationId, doseDate, leadTime, snoozeCount }, type) {
      await cancel(notificationId);
      await actionHandler?.({ type, medicationId, doseDate, leadTime, snoozeCount });
    },
    requestPermission() {
      phone.setState({ wasNotificationPromptShown: true });
      return getPermission();
    },
    openNotificationSettings: async () => phone.setState({ openedSettings: 'notifications' }),
    openAlarmSettings: async () => phone.setState({ openedSettings: 'alarms' }),
  };
}
