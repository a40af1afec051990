import { EventEmitter } from 'node:events';
import { requireNativeModule } from 'expo';
import { createAppleBilling } from '../billing';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

const PRODUCT_ID = 'app.injectiondiary.plus';
const OFFER = { price: '19,99 €', periodUnit: 'year', periodCount: 1, isTrialAvailable: true };
const ACTIVE_STATUS = {
  isActive: true,
  isTrial: true,
  expiresAt: 1_800_000_000_000,
  willRenew: true,
};
const INACTIVE_STATUS = { isActive: false, isTrial: false, expiresAt: null, willRenew: false };

let store;
let billing;

beforeEach(() => {
  store = Object.assign(new EventEmitter(), {
    getOffer: jest.fn().mockResolvedValue(OFFER),
    getStatus: jest.fn().mockResolvedValue(INACTIVE_STATUS),
    purchase: jest.fn().mockResolvedValue({ kind: 'purchased', status: ACTIVE_STATUS }),
    syncPurchases: jest.fn().mockResolvedValue(),
  });
  requireNativeModule.mockReturnValue(store);
  billing = createAppleBilling();
});

test.each([
  [7, 'day', 'week'],
  [1, 'week', 'week'],
  [1, 'month', 'month'],
  [1, 'year', 'year'],
])('a period of %d %s is offered per %s', async (periodCount, periodUnit, period) => {
  store.getOffer.mockResolvedValue({ ...OFFER, periodCount, periodUnit });

  expect(await billing.getOffer()).toEqual({ price: '19,99 €', period, isTrialAvailable: true });
});

test('a period that the paywall cannot state rejects', async () => {
  store.getOffer.mockResolvedValue({ ...OFFER, periodCount: 3, periodUnit: 'month' });

  await expect(billing.getOffer()).rejects.toThrow('unsupported period: 3 month');
});

test('a trial purchases the Plus product for an eligible account', async () => {
  expect(await billing.startTrial()).toEqual({ kind: 'purchased', status: ACTIVE_STATUS });
  expect(store.purchase).toHaveBeenCalledWith(PRODUCT_ID);
});

test('a trial starts no purchase for an ineligible account', async () => {
  store.getOffer.mockResolvedValue({ ...OFFER, isTrialAvailable: false });

  expect(await billing.startTrial()).toEqual({ kind: 'trialUsed' });
  expect(store.purchase).not.toHaveBeenCalled();
});

test.each(['pending', 'cancelled', 'refused'])('a %s purchase reports no status', async (kind) => {
  store.purchase.mockResolvedValue({ kind, status: INACTIVE_STATUS });

  expect(await billing.purchase()).toEqual({ kind });
});

test('restore reads the status after the App Store sync has finished', async () => {
  store.syncPurchases.mockImplementation(async () => {
    await Promise.resolve();
    store.getStatus.mockResolvedValue(ACTIVE_STATUS);
  });

  expect(await billing.restore()).toEqual(ACTIVE_STATUS);
});

test.each([
  ['getOffer', 'getOffer'],
  ['getStatus', 'getStatus'],
  ['startTrial', 'getOffer'],
  ['purchase', 'purchase'],
  ['restore', 'syncPurchases'],
])('%s rejects if the native %s rejects', async (method, nativeMethod) => {
  store[nativeMethod].mockRejectedValue(new Error('network error'));

  await expect(billing[method]()).rejects.toThrow('network error');
});

test('onChange reports updates of the Plus product only', () => {
  const listener = jest.fn();
  billing.onChange(listener);

  store.emit('onPlusStatusChange', { productId: 'another.product', status: INACTIVE_STATUS });
  store.emit('onPlusStatusChange', { productId: PRODUCT_ID, status: ACTIVE_STATUS });

  expect(listener.mock.calls).toEqual([[ACTIVE_STATUS]]);
});
