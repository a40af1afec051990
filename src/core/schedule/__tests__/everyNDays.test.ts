import { parseLocalTime } from '../../../../test/builders';
import { launchWithMedication } from '../../../../test/TestApp';
import { skipDose } from '../../commands/shots';

// Every 7 days at 08:00, first due on 8 January.
let app, medication;
beforeEach(async () => {
  ({ app, medication } = await launchWithMedication({ frequency: 'everyNDays', intervalDays: 7 }));
});

function skipDoseAt(doseDate, time = `${doseDate} 09:00`) {
  app.setTime(time);
  return app.executeCommand(skipDose(medication.id, doseDate));
}

test.each([
  ['on time', '2027-01-15 08:00', '2027-01-22'],
  ['early', '2027-01-10 08:00', '2027-01-17'],
  ['late', '2027-01-19 23:59', '2027-01-26'],
  ['several intervals late', '2027-02-20 08:00', '2027-02-27'],
])('the next dose is due 7 days after a shot that is %s', async (_, time, expected) => {
  await app.logShotAt(medication, '2027-01-08 08:00');
  await app.logShotAt(medication, time);
  expect(app.getNextDueDate(medication)).toBe(expected);
});

test.each([
  ['on the same day as', '2027-01-08 20:00'],
  ['older than', '2027-01-06 08:00'],
])('a shot %s the latest is extra', async (_, time) => {
  await app.logShotAt(medication, '2027-01-08 08:00');
  expect((await app.logShotAt(medication, time)).countsFor).toBeNull();
  expect(app.getNextDueDate(medication)).toBe('2027-01-15');
});

test('a first shot from before the set-up starts the interval', async () => {
  await app.logShotAt(medication, '2027-01-04 08:00');
  expect(app.getNextDueDate(medication)).toBe('2027-01-11');
});

test('a skip counts from the dose that it skipped, not from the tap', async () => {
  await skipDoseAt('2027-01-08', '2027-01-11 09:00');
  expect(app.getNextDueDate(medication)).toBe('2027-01-15');
});

test('reminders go on every 7 days from an unlogged dose', async () => {
  app.setTime('2027-01-16 12:00');
  await app.restart();
  const doseDates = new Set(app.pendingNotifications.map(({ doseDate }) => doseDate));
  expect([...doseDates].slice(0, 3)).toEqual(['2027-01-22', '2027-01-29', '2027-02-05']);
});

test('a backdated shot that the user gives a dose does not outrank a later shot', async () => {
  await app.logShotAt(medication, '2027-01-12 08:00');
  await app.logShotAt(medication, '2027-01-10 08:00', { countsFor: '2027-01-10' });
  expect(app.getNextDueDate(medication)).toBe('2027-01-19');
});

test('a backdated shot replaces the skip nearest to it, not the latest skip', async () => {
  await skipDoseAt('2027-01-08');
  await skipDoseAt('2027-01-15');
  await app.logShotAt(medication, '2027-01-09 08:00');
  expect(app.diary.shots).toMatchObject([
    { status: 'taken', countsFor: '2027-01-08' },
    { status: 'skipped', countsFor: '2027-01-15' },
  ]);
  expect(app.getNextDueDate(medication)).toBe('2027-01-22');
});

test('a shot backdated to long before a skip is extra', async () => {
  await skipDoseAt('2027-01-08');
  expect((await app.logShotAt(medication, '2026-12-20 08:00')).countsFor).toBeNull();
  expect(app.getNextDueDate(medication)).toBe('2027-01-15');
});

test('the preview of a shot that replaces a skip counts from the shot', async () => {
  await skipDoseAt('2027-01-08', '2027-01-07 20:00');
  app.setTime('2027-01-07 21:00');
  expect(app.previewShot(medication)).toMatchObject({
    replacesSkip: true,
    nextDueDate: '2027-01-14',
  });
});

test('correcting the date of an earlier shot does not make it extra', async () => {
  const existing = await app.logShotAt(medication, '2027-01-08 08:00');
  await app.logShotAt(medication, '2027-01-15 08:00');
  const takenAt = parseLocalTime('2027-01-09 08:00');
  expect(app.previewShot(medication, { existing, takenAt })).toMatchObject({
    countsFor: '2027-01-08',
    nextDueDate: '2027-01-22',
  });
});

test('correcting the date of the latest shot moves the next dose', async () => {
  await app.logShotAt(medication, '2027-01-08 08:00');
  const existing = await app.logShotAt(medication, '2027-01-15 08:00');
  const takenAt = parseLocalTime('2027-01-13 08:00');
  expect(app.previewShot(medication, { existing, takenAt }).nextDueDate).toBe('2027-01-20');
});

test('travel to a zone where the shot has another date moves no due date', async () => {
  await app.logShotAt(medication, '2027-01-08 23:00');
  setTimeZone('Australia/Lord_Howe');
  await app.restart();
  expect(app.getNextDueDate(medication)).toBe('2027-01-15');
});
