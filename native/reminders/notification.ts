import notifee, {
  AndroidCategory,
  AndroidImportance,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import * as v from 'valibot';
import { isLocalDate } from '@/core/calendar';
import { LEAD_TIMES } from '@/core/model';
import {
  toReminderRecord,
  type ReminderActionType,
  type ReminderRecord,
} from '@/core/reminderPlan';
import { lightColors } from '@/design/tokens';
import { strings } from '@/i18n/strings';
import type { ReminderNotification } from '@/services/reminders';

export const CHANNEL_ID = 'reminders';
/** The drawable that plugins/withNotificationIcon.ts generates. */
const SMALL_ICON = 'notification_icon';

/** iOS attaches buttons to a category, so each combination needs its own. */
const ACTION_SETS: readonly (readonly ReminderActionType[])[] = [
  ['take', 'snooze', 'skip'],
  ['take', 'skip'],
  ['snooze'],
  [],
];

const integerText = v.pipe(v.string(), v.digits(), v.transform(Number));
const dataSchema = v.object({
  medicationId: v.string(),
  doseDate: v.pipe(v.string(), v.check(isLocalDate)),
  leadTime: v.picklist(LEAD_TIMES),
  snoozeCount: integerText,
  fireAt: integerText,
});

function getCategoryId(actions: readonly ReminderActionType[]): string {
  return ['reminder', ...actions].join('-');
}

/** Each call does nothing on the other platform. */
export async function registerChannelAndCategories(): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: strings.reminders.channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.setNotificationCategories(
    ACTION_SETS.map((actions) => ({
      id: getCategoryId(actions),
      actions: actions.map((id) => ({ id, title: strings.reminders.actions[id] })),
    })),
  );
}

export function toNotifeeNotification(reminder: ReminderNotification): Notification {
  const { medicationId, doseDate, leadTime, snoozeCount, fireAt, actions } = reminder;
  return {
    id: reminder.notificationId,
    // Notifee parses an Android title as HTML, and a medication's name is free text.
    title:
      Platform.OS === 'android'
        ? reminder.title.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
        : reminder.title,
    body: reminder.body,
    data: {
      medicationId,
      doseDate,
      leadTime,
      snoozeCount: String(snoozeCount),
      fireAt: String(fireAt),
    },
    android: {
      channelId: CHANNEL_ID,
      category: AndroidCategory.REMINDER,
      smallIcon: SMALL_ICON,
      color: lightColors.accent,
      pressAction: { id: 'default' },
      actions: actions.map((id) => ({ title: strings.reminders.actions[id], pressAction: { id } })),
    },
    ios: { sound: 'default', categoryId: getCategoryId(actions) },
  };
}

/** Null if `notification` is not a reminder, such as the group summary that Android adds. */
export function parseReminderRecord(notification: Notification | undefined): ReminderRecord | null {
  const result = v.safeParse(dataSchema, notification?.data);
  return result.success ? toReminderRecord(result.output) : null;
}
