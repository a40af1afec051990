import type { StoreApi } from 'zustand/vanilla';
import type { Instant } from '@/core/calendar';
import type { HealthSample } from '@/core/commands/healthSamples';
import type { Snapshot } from '@/core/snapshot';
import type { WatchMessage } from '@/core/watchAction';
import type { ReminderNotification } from '@/services/reminders';

export const STORE_BEHAVIORS = [
  'normal',
  'slow',
  'refusing',
  'failing',
  'pending',
  'cancelled',
  'unavailable',
] as const;
export const HEALTH_BEHAVIORS = ['granted', 'denied', 'failing'] as const;

/** Everything that a phone keeps outside the app's process. It outlives a restart of the app. */
export interface PhoneState {
  readonly clockOffsetMs: number;
  readonly failsReads: boolean;
  readonly failsWrites: boolean;

  readonly deniesNotifications: boolean;
  readonly wasNotificationPromptShown: boolean;
  readonly deniesExactAlarms: boolean;
  readonly pendingNotifications: readonly ReminderNotification[];
  readonly displayedNotifications: readonly ReminderNotification[];

  readonly storeBehavior: (typeof STORE_BEHAVIORS)[number];
  readonly subscription: { readonly isTrial: boolean; readonly expiresAt: Instant } | null;

  readonly healthBehavior: (typeof HEALTH_BEHAVIORS)[number];
  readonly healthSamples: readonly (HealthSample & { readonly isOwn: boolean })[];

  readonly widgetSnapshot: Snapshot | null;

  readonly isWatchInRange: boolean;
  /** The latest snapshot that the phone sent, and the latest that the watch received. */
  readonly watchContext: Snapshot | null;
  readonly watchSnapshot: Snapshot | null;
  /** Actions on the watch that the phone has not acknowledged. */
  readonly watchOutbox: readonly WatchMessage[];
  /** Actions on the phone's disk that the diary has not stored. */
  readonly watchInbox: readonly WatchMessage[];

  /** The system settings page that the app last opened. */
  readonly openedSettings: 'notifications' | 'alarms' | 'health' | null;
}

export type PhoneStore = StoreApi<PhoneState>;

export const INITIAL_PHONE_STATE: PhoneState = {
  clockOffsetMs: 0,
  failsReads: false,
  failsWrites: false,
  deniesNotifications: false,
  wasNotificationPromptShown: false,
  deniesExactAlarms: false,
  pendingNotifications: [],
  displayedNotifications: [],
  storeBehavior: 'normal',
  subscription: null,
  healthBehavior: 'granted',
  healthSamples: [],
  widgetSnapshot: null,
  isWatchInRange: true,
  watchContext: null,
  watchSnapshot: null,
  watchOutbox: [],
  watchInbox: [],
  openedSettings: null,
};
