import { parseLocalTime } from '../../../../test/builders';
import { launchWithMedication } from '../../../../test/TestApp';
import { skipDose } from '../../commands/shots';
import { getAttributionChoices } from '../attribution';

// Unless a test says otherwise: weekly on Monday 08:00, set up on Thursday 7 January at 12:00.
const toJanuary = (day) => day && `2027-01-${day}`;

test.each([
  [['07 12:05'], '11', '18'],
  [['04 08:00'], '04', '11'],
  [['05 08:00'], null, '11'],
  [['11 07:30'], '11', '18'],
  [['11 08:00', '17 20:00'], '18', '25'],
  [['11 08:00', '20 19:00'], '18', '25'],
  [['11 08:00', '22 19:00'], '18', '25'],
  [['17 20:00'], '18', '25'],
  [['19 09:00'], '18', '25'],
  [['11 08:00', '11 09:00'], null, '18'],
  [['11 08:00', '13 09:00'], null, '18'],
  [['11 08:00', '14 23:59'], null, '18'],
  [['11 08:00', '15 00:00'], '18', '25'],
  [['16 23:59'], '11', '18'],
  [['18 08:00', '12 08:00'], '11', '25'],
])(
  'weekly shots on %j January: the last counts for %s, next due %s',
  async (times, countsFor, nextDue) => {
    const { app, medication } = await launchWithMedication();
    let shot;
    for (const time of times) shot = await app.logShotAt(medication, toJanuary(time));
    expect(shot.countsFor).toBe(toJanuary(countsFor));
    expect(app.getNextDueDate(medication)).toBe(toJanuary(nextDue));
  },
);

test.each([
  ['weekly', '08:00', '11 10:00', '11 10:05', '11', '18'],
  ['daily', '08:00', '07 07:00', '07 07:50', '07', '08'],
  ['daily', '22:00', '07 12:00', '08 00:30', '07', '08'],
  ['daily', '22:00', '07 12:00', '08 09:59', '07', '08'],
  ['daily', '22:00', '07 12:00', '08 10:00', '08', '09'],
  ['daily', '22:00', '07 23:00', '08 00:30', '08', '09'],
  ['daily', '08:00', '07 07:00', '08 00:30', '08', '09'],
])(
  '%s at %s, set up on %s: a shot on %s counts for %s, next due %s',
  async (frequency, timeOfDay, setupTime, shotTime, countsFor, nextDue) => {
    const { app, medication } = await launchWithMedication(
      { frequency, timeOfDay },
      { time: toJanuary(setupTime) },
    );
    const shot = await app.logShotAt(medication, toJanuary(shotTime));
    expect(shot.countsFor).toBe(toJanuary(countsFor));
    expect(app.getNextDueDate(medication)).toBe(toJanuary(nextDue));
  },
);

test.each([
  [{}, '2027-01-11'],
  [{ weekday: 0 }, '2027-01-10'],
  [{ weekday: 4, timeOfDay: '11:59' }, '2027-01-14'],
  [{ weekday: 4, timeOfDay: '12:00' }, '2027-01-07'],
  [{ startDate: '2026-06-01' }, '2027-01-11'],
  [{ startDate: '2027-02-02' }, '2027-02-08'],
  [{ frequency: 'daily' }, '2027-01-08'],
])('the first dose of %j is due on %s', async (schedule, expected) => {
  const { app, medication } = await launchWithMedication(schedule);
  expect(app.getNextDueDate(medication)).toBe(expected);
});

test('a shot on a skipped day replaces the skip', async () => {
  const { app, medication } = await launchWithMedication();
  app.setTime('2027-01-11 07:00');
  await app.pressAction('skip');
  await app.logShotAt(medication, '2027-01-11 19:00');
  expect(app.diary.shots).toMatchObject([{ status: 'taken', countsFor: '2027-01-11' }]);
});

test('a shot on the day after a skipped first dose leaves the next dose due', async () => {
  const { app, medication } = await launchWithMedication();
  app.setTime('2027-01-11 09:00');
  await app.executeCommand(skipDose(medication.id, '2027-01-11'));
  await app.logShotAt(medication, '2027-01-12 09:00');
  expect(app.getNextDueDate(medication)).toBe('2027-01-18');
});

test('the preview of a second shot on one day names the dose that is already taken', async () => {
  const { app, medication } = await launchWithMedication();
  await app.logShotAt(medication, '2027-01-11 08:00');
  expect(app.previewShot(medication)).toMatchObject({
    countsFor: null,
    alreadyTakenDate: '2027-01-11',
  });
});

test('the user may choose the dose before or the next', async () => {
  const { medication } = await launchWithMedication();
  expect(getAttributionChoices(medication, [], parseLocalTime('2027-01-13 09:00'))).toEqual([
    '2027-01-11',
    '2027-01-18',
  ]);
});

test.each([
  ['2027-01-11', '2027-01-18'],
  ['2027-01-18', '2027-01-25'],
  ['none', '2027-01-11'],
])('choosing %s previews the next due date %s', async (attribution, expected) => {
  const { app, medication } = await launchWithMedication();
  app.setTime('2027-01-13 09:00');
  expect(app.previewShot(medication, { attribution }).nextDueDate).toBe(expected);
});

test('moving a weekly shot to another day attributes it anew', async () => {
  const { app, medication } = await launchWithMedication();
  const existing = await app.logShotAt(medication, '2027-01-18 08:00');
  const takenAt = parseLocalTime('2027-01-12 08:00');
  expect(app.previewShot(medication, { existing, takenAt })).toMatchObject({
    countsFor: '2027-01-11',
    nextDueDate: '2027-01-18',
  });
});

test('correcting the minutes of a daily dose taken the evening before keeps its dose', async () => {
  const { app, medication } = await launchWithMedication({ frequency: 'daily' });
  app.setTime('2027-01-07 20:10');
  await app.pressAction('take');
  const draft = { existing: app.diary.shots[0], takenAt: parseLocalTime('2027-01-07 20:05') };
  expect(app.previewShot(medication, draft).countsFor).toBe('2027-01-08');
});

test('moving a daily dose from the evening to just after midnight gives it to the day before', async () => {
  const { app, medication } = await launchWithMedication({
    frequency: 'daily',
    timeOfDay: '22:00',
  });
  const existing = await app.logShotAt(medication, '2027-01-08 21:00');
  const takenAt = parseLocalTime('2027-01-08 00:30');
  expect(app.previewShot(medication, { existing, takenAt }).countsFor).toBe('2027-01-07');
});
