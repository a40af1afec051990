import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Instant } from '@/core/calendar';
import { EMPTY_DIARY } from '@/core/collections';
import type { Diary } from '@/core/model';
import type { ReadFailure } from '@/db/errors';
import { createFormatter, type Formatter } from '@/i18n/formatter';
import type { ReminderPermission } from '@/services/reminders';
import type { Services } from '@/services/services';

/** Work that runs without a screen, so that its failure is recorded instead of thrown. */
export type BackgroundTask =
  | 'reminders'
  | 'permission'
  | 'widgets'
  | 'watchSnapshot'
  | 'watchInbox'
  | 'health'
  | 'billing'
  | 'timeZone';

export interface DiaryState {
  /** While "validating", the diary is displayed, but commands and syncs wait. */
  readonly loadStatus: 'loading' | 'validating' | 'ready' | ReadFailure;
  /** Exactly what storage holds. Meaningful only while `loadStatus` is "validating" or "ready". */
  readonly diary: Diary;
  /** Updated each minute and with each change. */
  readonly now: Instant;
  readonly formatter: Formatter;
  /** Null until first read. */
  readonly reminderPermission: ReminderPermission | null;
  readonly isHealthAccessDenied: boolean;
  /** Forms with unsaved edits, which a reload would discard. */
  readonly editedFormCount: number;
  /** Tasks whose latest run failed. */
  readonly failedTasks: readonly BackgroundTask[];
}

export type DiaryStore = StoreApi<DiaryState>;

export function createDiaryStore({ clock, device }: Services): DiaryStore {
  return createStore<DiaryState>(() => ({
    loadStatus: 'loading',
    diary: EMPTY_DIARY,
    now: clock.getNow(),
    formatter: createFormatter(device.getLocale()),
    reminderPermission: null,
    isHealthAccessDenied: false,
    editedFormCount: 0,
    failedTasks: [],
  }));
}
