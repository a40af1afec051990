import type { PlusStatus } from '@/core/commands/plus';

export interface PlusOffer {
  /** Formatted by the store, in the user's currency. */
  readonly price: string;
  readonly period: 'week' | 'month' | 'year';
  readonly isTrialAvailable: boolean;
}

export type PurchaseOutcome =
  | { readonly kind: 'purchased'; readonly status: PlusStatus }
  | { readonly kind: 'pending' | 'cancelled' | 'refused' | 'trialUsed' };

/** Every call rejects if the store is unreachable. A rejection never changes the tier. */
export interface Billing {
  /** Null if this platform has no store that the app can use. */
  getOffer(): Promise<PlusOffer | null>;
  getStatus(): Promise<PlusStatus>;
  startTrial(): Promise<PurchaseOutcome>;
  purchase(): Promise<PurchaseOutcome>;
  restore(): Promise<PlusStatus>;
  /** Reports renewals, refunds and approved pending purchases. */
  onChange(listener: (status: PlusStatus) => void): void;
}
