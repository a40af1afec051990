import { createDose, parseLocalTime } from '../../../test/builders';
import { NotifeeTestApp } from './NotifeeTestApp';

afterEach(() => jest.restoreAllMocks());

describe.each(['ios', 'android'])('on %s with the app closed', (platform) => {
  let app;
  beforeEach(async () => {
    app = await NotifeeTestApp.launchWithMedication(platform);
    await app.advanceTo('2027-01-11 07:00');
    app.startProcess();
  });

  test('Take stores the shot', async () => {
    await app.notifee.pressAction('take');
    // The copy excludes any write that the ended process had not finished.
    app.storedEntries = new Map(app.storedEntries);
    await app.restart();
    expect(app.diary.shots).toMatchObject([
      {
        status: 'taken',
        countsFor: '2027-01-11',
        takenAt: parseLocalTime('2027-01-11 07:00'),
        dose: createDose('0.25'),
        source: 'notification',
      },
    ]);
  });

  test("Take dismisses the dose's other reminder", async () => {
    await app.notifee.pressAction('take');
    expect(app.displayedIds).toEqual([]);
  });

  test('a Take that is delivered twice stores one shot', async () => {
    const notification = app.notifee.latestDisplayed;
    await app.notifee.pressAction('take', { notification });
    await app.notifee.pressAction('take', { notification });
    expect(app.diary.shots).toHaveLength(1);
  });

  test('a press that arrives as a foreground event is handled too', async () => {
    await app.notifee.pressAction('take', { isForeground: true });
    expect(app.diary.shots).toHaveLength(1);
  });

  test('Skip stores a skipped dose', async () => {
    await app.notifee.pressAction('skip');
    expect(app.diary.shots).toMatchObject([{ status: 'skipped', countsFor: '2027-01-11' }]);
  });

  test('a snooze is armed for an hour later, and survives a restart', async () => {
    await app.notifee.pressAction('snooze');
    await app.restart();
    const snoozedId = app.getReminderId('2027-01-11', 'h1', 1);
    expect(app.notifee.alarms.get(snoozedId)).toBe(parseLocalTime('2027-01-11 08:00'));
  });

  test('Snooze is not offered after three snoozes', async () => {
    for (const time of ['08:00', '09:00', '10:00']) {
      await app.notifee.pressAction('snooze');
      await app.advanceTo(`2027-01-11 ${time}`);
    }
    expect(app.notifee.getActionIds()).toEqual(['take', 'skip']);
  });

  test('a read-only medication offers Snooze alone', async () => {
    await app.activatePlus();
    await app.addMedication({ name: 'Compound', catalogId: null, weekday: 3 });
    await app.expirePlus();
    await app.advanceTo('2027-01-13 07:00');
    expect(app.notifee.getActionIds()).toEqual(['snooze']);
  });

  test('a Take that cannot be stored displays a failure', async () => {
    app.phone.setState({ failsWrites: true });
    await app.notifee.pressAction('take');
    expect(app.notifee.latestDisplayed.title).toBe('Take was not saved');
  });

  test('a press with damaged data is logged and stores nothing', async () => {
    const notification = { ...app.notifee.latestDisplayed, data: { doseDate: 'soon' } };
    await app.notifee.pressAction('take', { notification });
    expect(String(app.loggedErrors)).toContain('cannot parse action "take"');
    expect(app.diary.shots).toEqual([]);
  });
});
