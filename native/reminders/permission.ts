import notifee, { AndroidNotificationSetting, AuthorizationStatus } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type { ReminderPermission } from '@/services/reminders';
import type { KeyValueStorage } from '@/services/storage';
import { CHANNEL_ID } from './notification';

/** Android reports "denied" before the first prompt too, so the prompt is recorded. */
const PROMPT_SHOWN_KEY = 'notificationPromptShown';

async function getNotificationStatus(
  status: AuthorizationStatus,
  storage: KeyValueStorage,
): Promise<ReminderPermission['notifications']> {
  if (status === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (status === AuthorizationStatus.DENIED) {
    const wasPromptShown =
      Platform.OS === 'ios' || (await storage.getAllKeys()).includes(PROMPT_SHOWN_KEY);
    return wasPromptShown ? 'denied' : 'undetermined';
  }
  return (await notifee.isChannelBlocked(CHANNEL_ID)) ? 'denied' : 'granted';
}

export async function getPermission(storage: KeyValueStorage): Promise<ReminderPermission> {
  const { authorizationStatus, android } = await notifee.getNotificationSettings();
  return {
    notifications: await getNotificationStatus(authorizationStatus, storage),
    exactAlarms: android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

export async function requestPermission(storage: KeyValueStorage): Promise<ReminderPermission> {
  await notifee.requestPermission({ badge: false, carPlay: false });
  await storage.setMany({ [PROMPT_SHOWN_KEY]: 'true' });
  return getPermission(storage);
}

export function openNotificationSettings(): Promise<void> {
  // Notifee's call does nothing on iOS.
  return Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings();
}
