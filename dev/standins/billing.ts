import { HOUR_MS } from '@/core/calendar';
import type { PlusStatus } from '@/core/commands/plus';
import type { Billing, PurchaseOutcome } from '@/services/billing';
import type { Clock } from '@/services/clock';
import type { PhoneStore } from './phoneState';

const TRIAL_MS = 7 * 24 * HOUR_MS;
const PAID_MS = 365 * 24 * HOUR_MS;
const SLOW_RESPONSE_MS = 3000;

export interface BillingStandIn extends Billing {
  expireSubscription(): void;
  renewSubscription(): void;
}

export function createBillingStandIn(phone: PhoneStore, clock: Clock): BillingStandIn {
  let statusListener: ((status: PlusStatus) => void) | undefined;

  function readStatus(): PlusStatus {
    const { subscription } = phone.getState();
    const isActive = subscription !== null && clock.getNow() < subscription.expiresAt;
    const period = isActive ? subscription : { isTrial: false, expiresAt: null };
    return { isActive, ...period, willRenew: false };
  }

  function setSubscription(isTrial: boolean, durationMs: number): PlusStatus {
    phone.setState({ subscription: { isTrial, expiresAt: clock.getNow() + durationMs } });
    return readStatus();
  }

  async function contactStore(): Promise<void> {
    const { storeBehavior } = phone.getState();
    if (storeBehavior === 'failing') throw new Error('simulated store failure');
    if (storeBehavior === 'slow')
      await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
  }

  async function getStatus(): Promise<PlusStatus> {
    await contactStore();
    return readStatus();
  }

  async function buySubscription(isTrial: boolean): Promise<PurchaseOutcome> {
    await contactStore();
    const { storeBehavior, subscription } = phone.getState();
    if (storeBehavior === 'pending' || storeBehavior === 'cancelled')
      return { kind: storeBehavior };
    if (storeBehavior === 'refusing' || storeBehavior === 'unavailable') return { kind: 'refused' };
    if (isTrial && subscription !== null) return { kind: 'trialUsed' };
    return { kind: 'purchased', status: setSubscription(isTrial, isTrial ? TRIAL_MS : PAID_MS) };
  }

  function pushSubscription(durationMs: number): void {
    const status = setSubscription(false, durationMs);
    statusListener?.(status);
  }

  return {
    async getOffer() {
      await contactStore();
      const { storeBehavior, subscription } = phone.getState();
      return storeBehavior === 'unavailable'
        ? null
        : { price: '$19.99', period: 'year', isTrialAvailable: subscription === null };
    },
    getStatus,
    restore: getStatus,
    startTrial: () => buySubscription(true),
    purchase: () => buySubscription(false),
    onChange(listener) {
      statusListener = listener;
    },
    expireSubscription: () => pushSubscription(0),
    renewSubscription: () => pushSubscription(PAID_MS),
  };
}
