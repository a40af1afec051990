import { createUnavailableBilling } from '../billing';

const billing = createUnavailableBilling();

test('there is no offer', async () => {
  expect(await billing.getOffer()).toBeNull();
});

test.each(['startTrial', 'purchase'])('%s is refused', async (method) => {
  expect(await billing[method]()).toEqual({ kind: 'refused' });
});

test.each(['getStatus', 'restore'])('%s never grants Plus', async (method) => {
  expect((await billing[method]()).isActive).toBe(false);
});
