import { NativeModules } from 'react-native';
import { HOUR_MS } from '@/core/calendar';
import { APP_ID } from '../../appId';
import { createHealthKit } from '../healthKit';

const MEASURED_AT = Date.UTC(2027, 0, 5, 7, 30, 0, 250);
const ENTRY = { id: 'weight-1', kg: 80.5, measuredAt: MEASURED_AT };

const getKgPerUnit = (unit) => (unit === 'kg' ? 1 : 0.45359237);
const parseInputDate = (text) => (/\.\d{3}/.test(text) ? Date.parse(text) : undefined);
const formatOutputDate = (instant) =>
  new Date(instant + HOUR_MS).toISOString().replace('Z', '+0100');

/** As in the real module: methods on the prototype, pounds by default, and no id from a save. */
class FakeHealthKit {
  samples = [];
  hasHealthData = true;
  isLocked = false;
  writeStatus = 2;

  isAvailable(callback) {
    callback(null, this.hasHealthData);
  }

  initHealthKit({ permissions }, callback) {
    if (!this.hasHealthData) return callback({ message: 'HealthKit data is not available' });
    this.requestedPermissions = permissions;
    callback(null, true);
  }

  getAuthStatus(_options, callback) {
    callback(null, { permissions: { read: [this.writeStatus], write: [this.writeStatus] } });
  }

  getWeightSamples({ unit, startDate }, callback) {
    const since = parseInputDate(startDate);
    if (since === undefined) return callback({ message: 'startDate is required in options' });
    if (this.isLocked) return callback({ message: 'the phone is locked' });
    const samples = this.samples
      .filter(({ measuredAt }) => measuredAt >= since)
      .map(({ id, sourceId, kg, measuredAt }) => ({
        id,
        sourceId,
        value: kg / getKgPerUnit(unit),
        startDate: formatOutputDate(measuredAt),
      }));
    callback(null, samples);
  }

  saveWeight({ unit, value, startDate }, callback) {
    if (this.writeStatus !== 2) return callback({ message: 'not authorized' });
    this.samples.push({
      id: `own-${this.samples.length}`,
      sourceId: APP_ID,
      kg: value * getKgPerUnit(unit),
      measuredAt: parseInputDate(startDate) ?? Date.now(),
    });
    callback(null, value);
  }
}

const health = createHealthKit(APP_ID);
let healthKit;
beforeEach(() => {
  healthKit = NativeModules.AppleHealthKit = new FakeHealthKit();
});

test("another app's sample is read in kilograms, at its exact time", async () => {
  healthKit.samples.push({ id: 'scale-1', sourceId: 'scale', kg: 81.2, measuredAt: MEASURED_AT });
  expect(await health.readWeights(0)).toEqual([
    { id: 'scale-1', kg: 81.2, measuredAt: MEASURED_AT },
  ]);
});

test("a weight is written in kilograms, at the entry's time", async () => {
  await health.writeWeight(ENTRY);
  expect(healthKit.samples).toMatchObject([{ kg: 80.5, measuredAt: MEASURED_AT }]);
});

test('the weight that a save returns is not taken for a sample id', async () => {
  expect(await health.writeWeight(ENTRY)).toBeNull();
});

test('a written weight is not read back', async () => {
  await health.writeWeight(ENTRY);
  expect(await health.readWeights(0)).toEqual([]);
});

test('a retried write adds no second sample', async () => {
  await health.writeWeight(ENTRY);
  await health.writeWeight(ENTRY);
  expect(healthKit.samples).toHaveLength(1);
});

test.each([{ kg: 80.51 }, { measuredAt: MEASURED_AT - 1000 }])(
  'an entry that differs only in %j is written',
  async (difference) => {
    await health.writeWeight(ENTRY);
    await health.writeWeight({ ...ENTRY, id: 'weight-2', ...difference });
    expect(healthKit.samples).toHaveLength(2);
  },
);

test('a failed read rejects instead of returning no samples', async () => {
  healthKit.isLocked = true;
  await expect(health.readWeights(0)).rejects.toThrow('the phone is locked');
});

test('a denied write rejects', async () => {
  healthKit.writeStatus = 1;
  await expect(health.writeWeight(ENTRY)).rejects.toThrow('not authorized');
});

test.each([
  [0, { canRead: false, canWrite: false }],
  [1, { canRead: true, canWrite: false }],
  [2, { canRead: true, canWrite: true }],
])('a prompt that ends in status %i yields %j', async (writeStatus, expected) => {
  healthKit.writeStatus = writeStatus;
  expect(await health.requestAccess()).toEqual(expected);
});

test('the prompt asks for weight only', async () => {
  await health.requestAccess();
  expect(healthKit.requestedPermissions).toEqual({ read: ['Weight'], write: ['Weight'] });
});

test('a device without HealthKit has no access', async () => {
  healthKit.hasHealthData = false;
  expect(await health.requestAccess()).toEqual({ canRead: false, canWrite: false });
});
