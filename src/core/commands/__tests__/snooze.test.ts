import { parseLocalTime } from '../../../../test/builders';
import { launchWithMedication } from '../../../../test/TestApp';
import { HOUR_MS } from '../../calendar';
import { getMedicationStatus } from '../../schedule/status';

let app, medication;
beforeEach(async () => {
  ({ app, medication } = await launchWithMedication({ leadTimes: ['h1'] }));
  app.setTime('2027-01-11 07:00');
});

async function snoozeAndWait(snoozeCount) {
  for (let index = 0; index < snoozeCount; index++) {
    await app.pressAction('snooze');
    await app.restart();
    app.setTime(app.now + HOUR_MS);
  }
}

test('a snooze is booked an hour after the tap and survives a restart', async () => {
  app.setTime('2027-01-11 07:20');
  await app.pressAction('snooze');
  app.phone.setState({ pendingNotifications: [] });
  await app.restart();
  expect(app.pendingNotifications[0]).toMatchObject({
    fireAt: parseLocalTime('2027-01-11 08:20'),
    snoozeCount: 1,
  });
});

test('Snooze is no longer offered after three snoozes', async () => {
  await snoozeAndWait(3);
  expect(app.displayedNotifications).toMatchObject([{ actions: ['take', 'skip'] }]);
});

test('a fourth snooze books nothing', async () => {
  await snoozeAndWait(4);
  expect(app.displayedNotifications).toEqual([]);
});

test('a snooze does not move the due time', async () => {
  await snoozeAndWait(2);
  expect(getMedicationStatus(app.diary, medication, app.now).dueAt).toBe(
    parseLocalTime('2027-01-11 08:00'),
  );
});

test('a press that is delivered twice does not postpone the snooze', async () => {
  const [reminder] = app.displayedNotifications;
  await app.pressAction('snooze', reminder);
  app.setTime('2027-01-11 07:30');
  await app.pressAction('snooze', reminder);
  expect(app.pendingNotifications[0].fireAt).toBe(parseLocalTime('2027-01-11 08:00'));
});

test('logging the shot cancels the snooze', async () => {
  await app.pressAction('snooze');
  await app.logShot(medication);
  expect(app.pendingNotifications[0].doseDate).toBe('2027-01-18');
});

test('a snooze that ends on the minute of another reminder of the dose replaces it', async () => {
  await app.editMedication(medication, { leadTimes: ['h1', 'dayOf'] });
  app.setTime(app.now + 20_000);
  await snoozeAndWait(1);
  expect(app.displayedNotifications).toMatchObject([{ leadTime: 'h1', snoozeCount: 1 }]);
});

test('a reminder that fires again for a later time of day can be snoozed again', async () => {
  await snoozeAndWait(1);
  await app.editMedication(medication, { timeOfDay: '20:00' });
  app.setTime('2027-01-11 19:00');
  await app.pressAction('snooze');
  expect(app.pendingNotifications[0].fireAt).toBe(app.now + HOUR_MS);
});

test('a reminder that fires again after travel west can be snoozed again', async () => {
  await snoozeAndWait(1);
  setTimeZone('America/New_York');
  await app.restart();
  app.setTime('2027-01-11 07:00');
  await app.pressAction('snooze');
  expect(app.pendingNotifications[0].fireAt).toBe(app.now + HOUR_MS);
});
