import type { Billing, PlusOffer, PurchaseOutcome } from '@/services/billing';
import { requireStoreBillingModule, type StoreOffer } from '../../modules/store-billing';

const PLUS_PRODUCT_ID = 'app.injectiondiary.plus';

/** StoreKit can report a weekly subscription as 7 days. */
const PERIODS_BY_DURATION: Record<string, PlusOffer['period']> = {
  '7 day': 'week',
  '1 week': 'week',
  '1 month': 'month',
  '1 year': 'year',
};

function toPlusOffer({ price, periodCount, periodUnit, isTrialAvailable }: StoreOffer): PlusOffer {
  const duration = `${periodCount} ${periodUnit}`;
  const period = PERIODS_BY_DURATION[duration];
  if (!period) throw new Error(`${PLUS_PRODUCT_ID} has an unsupported period: ${duration}`);
  return { price, period, isTrialAvailable };
}

export function createAppleBilling(): Billing {
  const store = requireStoreBillingModule();
  const getOffer = async () => toPlusOffer(await store.getOffer(PLUS_PRODUCT_ID));
  const getStatus = () => store.getStatus(PLUS_PRODUCT_ID);

  async function purchase(): Promise<PurchaseOutcome> {
    const { kind, status } = await store.purchase(PLUS_PRODUCT_ID);
    return kind === 'purchased' ? { kind, status } : { kind };
  }

  return {
    getOffer,
    getStatus,
    purchase,
    async startTrial() {
      // StoreKit has no separate trial call: it would charge an ineligible account immediately.
      const { isTrialAvailable } = await getOffer();
      return isTrialAvailable ? purchase() : { kind: 'trialUsed' };
    },
    async restore() {
      await store.syncPurchases();
      return getStatus();
    },
    onChange(listener) {
      store.addListener('onPlusStatusChange', ({ productId, status }) => {
        if (productId === PLUS_PRODUCT_ID) listener(status);
      });
    },
  };
}
