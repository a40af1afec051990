import { DAILY_TABLET, parseLocalTime } from '../../../test/builders';
import { launchWithMedication } from '../../../test/TestApp';
import { updatePreferences } from '../commands/settings';
import { getNextDoseReminders } from '../reminderPlan';

const ANDROID_ALARM_LIMIT = 50;
const ALL_LEAD_TIMES = ['h1', 'h12', 'dayOf'];

const getFireTimes = (app, date) =>
  app.pendingNotifications.filter(({ doseDate }) => doseDate === date).map(({ fireAt }) => fireAt);

test.each([
  ['08:00', ['2027-01-10 20:00', '2027-01-11 07:00', '2027-01-11 08:00']],
  ['19:00', ['2027-01-11 07:00', '2027-01-11 09:00', '2027-01-11 18:00']],
  ['10:00', ['2027-01-10 22:00', '2027-01-11 09:00']],
  ['21:00', ['2027-01-11 09:00', '2027-01-11 20:00']],
])('a dose at %s has reminders at %j', async (timeOfDay, expected) => {
  const { app } = await launchWithMedication({ timeOfDay, leadTimes: ALL_LEAD_TIMES });
  expect(getFireTimes(app, '2027-01-11')).toEqual(expected.map(parseLocalTime));
});

test('a reminder whose time has passed is dropped', async () => {
  const { app } = await launchWithMedication({}, { time: '2027-01-11 06:00' });
  expect(getFireTimes(app, '2027-01-11')).toEqual([parseLocalTime('2027-01-11 07:00')]);
});

test('a medication without lead times has no reminders', async () => {
  const { app } = await launchWithMedication({ leadTimes: [] });
  expect(app.pendingNotifications).toEqual([]);
});

test("Home lists only the next dose's reminders", async () => {
  const { app, medication } = await launchWithMedication();
  expect(getNextDoseReminders(app.diary, medication, app.now)).toMatchObject([
    { doseDate: '2027-01-11', leadTime: 'h12' },
    { doseDate: '2027-01-11', leadTime: 'h1' },
  ]);
});

test("three weeks of ignored reminders leave the fourth week's booked", async () => {
  const { app } = await launchWithMedication();
  app.setTime('2027-01-28 12:00');
  expect(app.displayedNotifications).toHaveLength(6);
  expect(getFireTimes(app, '2027-02-01')).toHaveLength(2);
});

test.each([
  ['a launch', (app) => app.restart()],
  ['a foreground', (app) => app.runtime.refreshInForeground()],
  ['a background refresh', (app) => app.runtime.refreshInBackground()],
  ['an action', (app) => app.pressAction('snooze')],
])('%s tops the reminders up', async (_, runTrigger) => {
  const { app } = await launchWithMedication(DAILY_TABLET);
  const expectedCount = app.pendingNotifications.length;
  app.setTime('2027-01-20 07:00');
  await runTrigger(app);
  expect(app.pendingNotifications).toHaveLength(expectedCount);
});

test('a daily tablet does not crowd a weekly shot out of the cap', async () => {
  const { app } = await launchWithMedication({ ...DAILY_TABLET, leadTimes: ALL_LEAD_TIMES });
  await app.activatePlus();
  const weekly = await app.addMedication({ leadTimes: ALL_LEAD_TIMES });
  expect(app.pendingNotifications.length).toBeLessThanOrEqual(ANDROID_ALARM_LIMIT);
  expect(app.pendingNotifications).toContainEqual(
    expect.objectContaining({ medicationId: weekly.id, doseDate: '2027-02-08' }),
  );
});

test('a time that a clock change repeats fires once', async () => {
  const { app } = await launchWithMedication(
    { frequency: 'daily', timeOfDay: '01:30', leadTimes: ['dayOf'] },
    { time: '2027-10-30 12:00' },
  );
  for (const time of ['2027-10-31T01:10Z', '2027-10-31T03:00Z']) {
    app.setTime(Date.parse(time));
    await app.restart();
  }
  expect(app.displayedNotifications).toMatchObject([{ fireAt: Date.parse('2027-10-31T00:30Z') }]);
});

test('travel rebuilds the reminders at the local wall-clock time', async () => {
  const { app } = await launchWithMedication({ leadTimes: ['h1'] });
  setTimeZone('Asia/Kolkata');
  await app.runtime.refreshInForeground();
  expect(app.pendingNotifications[0]).toMatchObject({
    fireAt: Date.parse('2027-01-11T07:00+05:30'),
    body: 'Mon 11 Jan, 08:00',
  });
});

test.each([
  [{}, {}, 'Shot due', 'Mon 11 Jan, 08:00'],
  [{ route: 'oral' }, {}, 'Dose due', 'Mon 11 Jan, 08:00'],
  [{}, { showMedicationNames: true }, 'Wegovy 0.25 mg due', 'Mon 11 Jan, 08:00'],
])(
  'a reminder for %j with preferences %j reads "%s", "%s"',
  async (fields, preferences, title, body) => {
    const { app } = await launchWithMedication(fields);
    await app.executeCommand(updatePreferences(preferences));
    expect(app.pendingNotifications[0]).toMatchObject({ title, body });
  },
);
