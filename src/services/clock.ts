import type { Instant } from '@/core/calendar';

export interface Clock {
  getNow(): Instant;
  /** Calls `listener` at the start of each minute. Returns the unsubscribe function. */
  onMinute(listener: () => void): () => void;
  /** Resolves once pending screen updates have been drawn. */
  waitForPaint(): Promise<void>;
  /** Resolves after `waitForPaint`, and after the screen updates that were waiting for that. */
  waitForIdle(): Promise<void>;
  /**
   * Resolves once `Date` uses the phone's current time zone. Hermes needs a reload for that,
   * in which case the promise never settles.
   */
  syncTimeZone(): Promise<void>;
}
