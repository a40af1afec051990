import { Linking } from 'react-native';
import { HOUR_MS } from '@/core/calendar';
import { APP_ID } from '../../appId';
import { createHealthConnect } from '../healthConnect';
import { resetStore } from './fakeHealthConnect';

jest.mock('react-native-health-connect', () => jest.requireActual('./fakeHealthConnect'));

const NOW = Date.now();
const getDaysAgo = (dayCount) => NOW - dayCount * 24 * HOUR_MS;
const ENTRY = { id: 'weight-1', kg: 80.5, measuredAt: getDaysAgo(2) };

const health = createHealthConnect(APP_ID, jest.fn());
let store;
beforeEach(() => {
  store = resetStore(APP_ID);
});

function addScaleRecord(ageInDays) {
  store.records.push({
    time: new Date(getDaysAgo(ageInDays)).toISOString(),
    weight: { inKilograms: 81.2 },
    metadata: { id: `scale-${ageInDays}`, dataOrigin: 'scale' },
  });
}

test("another app's record is read with its id, mass and time", async () => {
  addScaleRecord(1);
  expect(await health.readWeights(0)).toEqual([
    { id: 'scale-1', kg: 81.2, measuredAt: getDaysAgo(1) },
  ]);
});

test('ten years of records are read across pages', async () => {
  for (let ageInDays = 0; ageInDays < 3650; ageInDays++) addScaleRecord(ageInDays);
  await health.requestAccess();
  expect(await health.readWeights(0)).toHaveLength(3650);
});

test('the last 30 days are read if the history permission is refused', async () => {
  store.acceptsHistory = false;
  [29, 31].forEach(addScaleRecord);
  await health.requestAccess();
  expect(await health.readWeights(0)).toMatchObject([{ id: 'scale-29' }]);
});

test('a failed read rejects instead of returning no samples', async () => {
  store.failsReads = true;
  await expect(health.readWeights(0)).rejects.toThrow('simulated read failure');
});

test("a weight is written in kilograms, as a manual record at the entry's time", async () => {
  const id = await health.writeWeight(ENTRY);
  expect(store.records).toMatchObject([
    {
      time: new Date(ENTRY.measuredAt).toISOString(),
      weight: { inKilograms: 80.5 },
      metadata: { id, recordingMethod: 3 },
    },
  ]);
});

test('a retried write adds no second record', async () => {
  await health.writeWeight(ENTRY);
  await health.writeWeight(ENTRY);
  expect(store.records).toHaveLength(1);
});

test('a written weight is not read back', async () => {
  await health.writeWeight(ENTRY);
  expect(await health.readWeights(0)).toEqual([]);
});

test.each([
  [[], { canRead: false, canWrite: false }],
  [['read'], { canRead: true, canWrite: false }],
  [['write'], { canRead: false, canWrite: true }],
  [['read', 'write'], { canRead: true, canWrite: true }],
])('accepting %j yields %j', async (acceptedAccessTypes, expected) => {
  store.acceptedAccessTypes = acceptedAccessTypes;
  expect(await health.requestAccess()).toEqual(expected);
});

test.each([1, 2])('SDK status %i yields no access', async (sdkStatus) => {
  store.sdkStatus = sdkStatus;
  expect(await health.requestAccess()).toEqual({ canRead: false, canWrite: false });
});

test("the settings link opens Health Connect's settings", async () => {
  await health.openSettings();
  expect(store.wereSettingsOpened).toBe(true);
});

test('the settings link opens the store if Health Connect is not installed', async () => {
  store.sdkStatus = 2;
  await health.openSettings();
  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('market://'));
});
