import type { PlusStatus } from '@/core/commands/plus';
import type { Billing, PurchaseOutcome } from '@/services/billing';

const INACTIVE: PlusStatus = { isActive: false, isTrial: false, expiresAt: null, willRenew: false };
const REFUSED: PurchaseOutcome = { kind: 'refused' };

/** Google Play is reachable only through its billing library, which the app does not include. */
export function createUnavailableBilling(): Billing {
  return {
    getOffer: async () => null,
    getStatus: async () => INACTIVE,
    restore: async () => INACTIVE,
    startTrial: async () => REFUSED,
    purchase: async () => REFUSED,
    onChange() {},
  };
}
