import * as fc from 'fast-check';
import { HOUR_MS } from '@/core/calendar';
import { deleteShot } from '@/core/commands/shots';
import { formatWeightAmount } from '@/core/weight';
import {
  createDose,
  createWatchMessage,
  parseLocalTime,
  PROPERTY_SEED,
} from '../../../test/builders';
import { FAULT_KINDS, FaultyApp } from '../../../test/faults/FaultyApp';
import { launchWithMedication } from '../../../test/TestApp';

const SHOT = { kind: 'shot', doseAmount: '0.25', doseUnit: 'mg', site: 'thighLeft' };
const WEIGHT = { kind: 'weight', weightTenths: 1803, weightUnit: 'lb' };
const SIDE_EFFECT = { kind: 'sideEffect', sideEffectType: 'nausea', severity: 2 };

async function launchWithWatch(schedule) {
  const { app, medication } = await launchWithMedication(schedule);
  await app.activatePlus();

  /** Delivers an action that was tapped at `time`, moving the clock forward to it if needed. */
  function deliverAction(time, fields) {
    const performedAt = parseLocalTime(time);
    app.setTime(Math.max(app.now, performedAt));
    app.services.watch.deliverMessages([
      createWatchMessage({ id: time, medicationId: medication.id, performedAt, ...fields }),
    ]);
    return app.waitUntilIdle();
  }
  return { app, medication, deliverAction };
}

test('a late shot has the time of the tap and the dose that the watch displayed', async () => {
  const { app, medication, deliverAction } = await launchWithWatch();
  app.setTime('2027-01-17 20:00');
  await app.editMedication(medication, { dose: createDose('0.5') });
  await deliverAction('2027-01-11 08:05', SHOT);
  expect(app.diary.shots).toMatchObject([
    {
      takenAt: parseLocalTime('2027-01-11 08:05'),
      countsFor: '2027-01-11',
      dose: createDose('0.25'),
      site: 'thighLeft',
      source: 'watch',
    },
  ]);
});

test('a weight in pounds comes back as it was set', async () => {
  const { app, deliverAction } = await launchWithWatch();
  await deliverAction('2027-01-08 08:00', WEIGHT);
  expect(formatWeightAmount(app.diary.weights[0].kg, 'lb')).toBe('180.3');
});

test('a watch clock that runs ahead dates nothing in the future', async () => {
  const { app, deliverAction } = await launchWithWatch();
  await deliverAction('2027-01-07 12:00', { ...SIDE_EFFECT, performedAt: app.now + HOUR_MS });
  expect(app.diary.sideEffects).toMatchObject([{ occurredAt: app.now }]);
});

test('an action made during Plus is accepted after Plus has ended', async () => {
  const { app, deliverAction } = await launchWithWatch();
  app.setTime('2027-01-12 12:00');
  await app.expirePlus();
  await deliverAction('2027-01-11 08:00', SHOT);
  expect(app.diary.shots).toMatchObject([{ site: 'thighLeft' }]);
});

const DAILY = { frequency: 'daily', timeOfDay: '22:00' };
const EVERY_DAY = { frequency: 'everyNDays', intervalDays: 1 };

test.each([
  [{}, '11 08:00', '11 08:05', 1],
  [{}, '11 20:00', '11 08:00', 1],
  [{}, '11 08:00', '13 08:00', 2],
  [DAILY, '07 23:50', '08 00:10', 1],
  [DAILY, '08 00:30', '08 00:31', 1],
  [DAILY, '08 00:10', '07 23:50', 1],
  [DAILY, '08 00:30', '08 22:00', 2],
  [DAILY, '07 22:00', '08 09:00', 2],
  [EVERY_DAY, '08 20:00', '08 08:00', 1],
  [EVERY_DAY, '09 08:00', '08 09:00', 2],
])(
  'on schedule %j, the phone on %s January and then a tap from %s are %i shots',
  async (schedule, phoneTime, watchTime, expectedCount) => {
    const { app, medication, deliverAction } = await launchWithWatch(schedule);
    await app.logShotAt(medication, `2027-01-${phoneTime}`);
    await deliverAction(`2027-01-${watchTime}`, SHOT);
    expect(app.diary.shots).toHaveLength(expectedCount);
    expect(app.diary.device.rejectedWatchActions).toEqual([]);
  },
);

test('the watch adds its site to a shot that Take recorded without one', async () => {
  const { app, deliverAction } = await launchWithWatch();
  app.setTime('2027-01-11 08:00');
  await app.pressAction('take');
  await deliverAction('2027-01-11 08:01', SHOT);
  expect(app.diary.shots).toMatchObject([{ site: 'thighLeft' }]);
});

test.each([
  [{ ...SHOT, doseAmount: '0.5' }, 'doseAlreadyTaken'],
  [{ ...SHOT, doseAmount: '0.125' }, 'invalidValue'],
  [{ ...SHOT, medicationId: 'deleted' }, 'recordNotFound'],
  [{ ...WEIGHT, weightTenths: 440 }, 'invalidValue'],
  [{ ...SIDE_EFFECT, severity: 6 }, 'invalidValue'],
  [{ ...SIDE_EFFECT, version: 2 }, 'invalidValue'],
])('the action %j is kept for the user as %s', async (action, reason) => {
  const { app, medication, deliverAction } = await launchWithWatch();
  const shot = await app.logShotAt(medication, '2027-01-11 08:00');
  await deliverAction('2027-01-11 08:05', action);
  await app.restart();
  expect(app.diary).toMatchObject({
    shots: [shot],
    weights: [],
    sideEffects: [],
    device: { rejectedWatchActions: [{ reason }] },
  });
});

test('a repeated delivery does not restore a deleted entry', async () => {
  const { app, deliverAction } = await launchWithWatch();
  await deliverAction('2027-01-11 08:00', SHOT);
  await app.executeCommand(deleteShot(app.diary.shots[0].id));
  await deliverAction('2027-01-11 08:00', SHOT);
  expect(app.diary.shots).toEqual([]);
});

test('actions that arrive late, twice and out of order, with kills, are each recorded once', async () => {
  const ids = ['0', '1', '2', '3', '4'];
  const faultArbitrary = fc.record({
    call: fc.constantFrom(
      'storage.getMany',
      'watch.readInbox',
      'storage.setMany',
      'watch.removeFromInbox',
      'watch.publishSnapshot',
    ),
    kind: fc.constantFrom(...FAULT_KINDS),
  });
  const property = fc.asyncProperty(
    fc.constantFrom('weekly', 'daily', 'everyNDays'),
    fc.array(fc.constantFrom(SHOT, SHOT, WEIGHT, SIDE_EFFECT), { minLength: 5, maxLength: 5 }),
    fc.shuffledSubarray([...ids, ...ids], { minLength: 10 }),
    fc.array(fc.option(faultArbitrary), { minLength: 10, maxLength: 10 }),
    async (frequency, actions, arrivalOrder, faults) => {
      const app = await FaultyApp.launch();
      app.nextId = 'medication';
      await app.activatePlus();
      await app.addMedication({ frequency, leadTimes: [] });
      const messages = actions.map((fields, index) =>
        createWatchMessage({
          ...fields,
          id: ids[index],
          medicationId: 'medication',
          performedAt: app.now + index * 48 * HOUR_MS,
        }),
      );
      app.setTime('2027-02-01 12:00');

      for (const [index, id] of arrivalOrder.entries()) {
        app.startProcess();
        await app.runWithFault({ ...faults[index], skipCount: 0 }, async () =>
          app.services.watch.deliverMessages([messages[id]]),
        );
      }
      await app.restart();

      const { shots, weights, sideEffects } = app.diary;
      expect([...shots, ...weights, ...sideEffects].map(({ id }) => id).sort()).toEqual(ids);
      expect([...app.snapshot.watch.acknowledgedActionIds].sort()).toEqual(ids);
    },
  );
  await fc.assert(property, { seed: PROPERTY_SEED, numRuns: 25 });
});
