import * as fc from 'fast-check';
import { addCalendarDays, HOUR_MS, toInstant } from '@/core/calendar';
import { selectDisplay } from '@/core/snapshot';
import { DAILY_TABLET, parseLocalTime, PROPERTY_SEED, TIME_ZONES } from '../../../test/builders';
import { launchWithMedication, TestApp } from '../../../test/TestApp';
import { buildSnapshot } from '../snapshot';

async function launchWithWidgets() {
  const { app } = await launchWithMedication();
  await app.activatePlus();
  return app;
}

const getDisplayAt = (app, time) => selectDisplay(app.snapshot, parseLocalTime(time));

test.each([
  ['2027-01-07 12:00', { phase: 'counting', headline: '4 days', detail: 'Mon 08:00' }],
  ['2027-01-10 00:00', { phase: 'counting', headline: '1 day' }],
  ['2027-01-11 07:59', { phase: 'shotDay', detail: 'Today 08:00' }],
  ['2027-01-11 08:00', { phase: 'due', headline: 'Due today' }],
  [
    '2027-01-13 12:00',
    { title: 'Not logged', detail: 'Was due Mon 11 Jan', footer: 'Next: Mon 18 Jan' },
  ],
  ['2027-01-17 00:00', { phase: 'counting', dueLine: 'Next: Mon 18 Jan, 08:00' }],
])('at %s, the snapshot of 7 January displays %j', async (time, expected) => {
  expect(getDisplayAt(await launchWithWidgets(), time).countdowns[0].entry).toMatchObject(expected);
});

test('the soonest medication comes first', async () => {
  const app = await launchWithWidgets();
  await app.addMedication(DAILY_TABLET);
  const { countdowns } = selectDisplay(app.snapshot, app.now);
  expect(countdowns.map(({ medication }) => medication.name)).toEqual(['Rybelsus', 'Wegovy']);
});

test('no entry names the medication or its dose', async () => {
  const { snapshot } = await launchWithWidgets();
  const texts = snapshot.medications[0].entries
    .flatMap(Object.values)
    .filter((value) => typeof value === 'string');
  expect(texts.join()).not.toMatch(/Wegovy|0\.25/);
});

test('after five weeks and a day it asks for the app to be opened', async () => {
  expect(getDisplayAt(await launchWithWidgets(), '2027-02-12 00:00').notice.kind).toBe('expired');
});

test('the end of a trial is worked out ahead', async () => {
  const { app } = await launchWithMedication();
  await app.services.billing.startTrial();
  await app.restart();
  expect(getDisplayAt(app, '2027-01-14 11:59').kind).toBe('countdowns');
  expect(getDisplayAt(app, '2027-01-14 12:00').notice.kind).toBe('withoutPlus');
});

test('without Plus it holds no medication', async () => {
  const { app } = await launchWithMedication();
  expect(app.snapshot.medications).toEqual([]);
});

test('without a medication it asks for one', async () => {
  const app = await TestApp.launch();
  await app.activatePlus();
  expect(selectDisplay(app.snapshot, app.now).notice.kind).toBe('noMedication');
});

test.each([null, { version: 99 }])('the snapshot %j displays "No data"', (snapshot) => {
  expect(selectDisplay(snapshot, 0)).toEqual({ kind: 'noData' });
});

function getVisibleContent(snapshot, instant) {
  const { notice, countdowns } = selectDisplay(snapshot, instant);
  return (
    notice?.kind ?? countdowns.map(({ medication, entry }) => ({ ...medication, entries: [entry] }))
  );
}

test('at any moment of five weeks, an old snapshot displays what a fresh one would', async () => {
  const timeArbitrary = fc.constantFrom('00:00', '01:30', '01:45', '02:15', '08:00', '23:59');
  const scenarioArbitrary = fc.record({
    zone: fc.constantFrom(...TIME_ZONES),
    // The five weeks from each date hold the clock changes of at least two zones.
    startDate: fc.constantFrom('2027-03-05', '2027-10-01', '2027-10-20'),
    startTime: timeArbitrary,
    billingCall: fc.constantFrom('purchase', 'purchase', 'startTrial'),
    hasShot: fc.boolean(),
    schedules: fc.array(
      fc.record({
        frequency: fc.constantFrom('weekly', 'daily', 'everyNDays'),
        intervalDays: fc.integer({ min: 1, max: 40 }),
        weekday: fc.nat(6),
        timeOfDay: timeArbitrary,
      }),
      { minLength: 1, maxLength: 2 },
    ),
    moments: fc.array(
      fc.tuple(
        fc.integer({ min: 1, max: 35 }),
        timeArbitrary,
        fc.oneof(fc.nat(1), fc.nat(24 * HOUR_MS)),
      ),
      { minLength: 6, maxLength: 6 },
    ),
  });

  const property = fc.asyncProperty(
    scenarioArbitrary,
    async ({ zone, startDate, startTime, billingCall, hasShot, schedules, moments }) => {
      setTimeZone(zone);
      const app = await TestApp.launch({ time: `${startDate} ${startTime}` });
      await app.services.billing[billingCall]();
      await app.restart();
      for (const schedule of schedules) await app.addMedication(schedule);
      if (hasShot) await app.logShot(app.diary.medications[0]);

      for (const [dayCount, time, leadMs] of moments) {
        const instant = Math.max(
          app.now,
          toInstant(addCalendarDays(startDate, dayCount), time) - leadMs,
        );
        const fresh = buildSnapshot(app.diary, instant, app.state.formatter);
        expect(getVisibleContent(app.snapshot, instant)).toEqual(getVisibleContent(fresh, instant));
      }
    },
  );
  await fc.assert(property, { seed: PROPERTY_SEED, numRuns: 50 });
});
