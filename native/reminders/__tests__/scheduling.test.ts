import { updateMedication } from '@/core/commands/medications';
import { updatePreferences } from '@/core/commands/settings';
import { deleteShot } from '@/core/commands/shots';
import { MAX_PENDING_REMINDERS } from '@/core/reminderPlan';
import { buildReminderPlan } from '@/presenters/reminderNotifications';
import { createMedicationInput, parseLocalTime } from '../../../test/builders';
import { NotifeeTestApp } from './NotifeeTestApp';

afterEach(() => jest.restoreAllMocks());

const buildPlan = (app) => buildReminderPlan(app.diary, app.now, app.state.formatter);

describe.each(['ios', 'android'])('on %s', (platform) => {
  let app;
  let firstId;
  beforeEach(async () => {
    app = await NotifeeTestApp.launchWithMedication(platform);
    firstId = app.getReminderId('2027-01-11', 'h12');
  });

  test('each reminder is armed for its planned time', () => {
    const expected = buildPlan(app).notifications.map(({ notificationId, fireAt }) => [
      notificationId,
      fireAt,
    ]);
    expect(expected).toHaveLength(MAX_PENDING_REMINDERS);
    expect([...app.notifee.alarms]).toEqual(expected);
  });

  test('a reminder states the day and time, and no medication', async () => {
    await app.advanceTo('2027-01-10 20:00');
    expect(app.notifee.latestDisplayed).toMatchObject({
      title: 'Shot due',
      body: 'Mon 11 Jan, 08:00',
    });
  });

  test('a reminder has a sound', async () => {
    await app.advanceTo('2027-01-10 20:00');
    const { ios, android } = app.notifee.latestDisplayed;
    expect((ios ?? app.notifee.channels.get(android.channelId)).sound).toBe('default');
  });

  test('the fourth week is reminded after three weeks of ignored reminders', async () => {
    await app.advanceTo('2027-02-01 07:00');
    expect(app.displayedIds).toHaveLength(8);
    expect(app.notifee.latestDisplayed.body).toBe('Mon 1 Feb, 08:00');
  });

  test('an unchanged plan creates no trigger', async () => {
    app.notifee.createdIds = [];
    await app.runtime.syncOutputs();
    expect(app.notifee.createdIds).toEqual([]);
  });

  test('a launch re-arms triggers whose alarms the system dropped', async () => {
    app.notifee.alarms.clear();
    await app.restart();
    expect(app.notifee.alarms.size).toBe(MAX_PENDING_REMINDERS);
  });

  test('a rebuild restores a trigger whose row is missing', async () => {
    app.notifee.rows.delete(firstId);
    await app.runtime.syncOutputs();
    expect(app.notifee.rows.has(firstId)).toBe(true);
  });

  test('granting notifications re-arms every trigger', async () => {
    app = await NotifeeTestApp.launchWithMedication(platform, { isAuthorized: null });
    app.notifee.alarms.clear();
    await app.runtime.requestReminderPermission();
    expect(app.notifee.alarms.size).toBe(MAX_PENDING_REMINDERS);
  });

  test('a new time of day moves the triggers', async () => {
    await app.executeCommand(
      updateMedication(app.medication.id, createMedicationInput({ timeOfDay: '10:00' })),
    );
    expect(app.notifee.alarms.get(firstId)).toBe(parseLocalTime('2027-01-10 22:00'));
  });

  test('replacing every reminder stays within the system limit', async () => {
    await app.executeCommand(
      updateMedication(app.medication.id, createMedicationInput({ leadTimes: ['dayOf'] })),
    );
    const expectedIds = buildPlan(app).notifications.map(({ notificationId }) => notificationId);
    expect([...app.notifee.alarms.keys()]).toEqual(expectedIds);
  });

  test('logging a shot and deleting it at once keeps its reminders', async () => {
    const shot = await app.logShot(app.medication);
    await app.executeCommand(deleteShot(shot.id));
    await app.advanceTo('2027-01-10 20:00');
    expect(app.displayedIds).toEqual([firstId]);
  });

  test("logging a shot clears the dose's displayed and pending reminders", async () => {
    await app.advanceTo('2027-01-10 20:00');
    await app.logShot(app.medication);
    await app.advanceTo('2027-01-11 07:00');
    expect(app.displayedIds).toEqual([]);
  });

  test('a rebuild keeps the displayed reminder of an open dose', async () => {
    await app.advanceTo('2027-01-10 20:00');
    await app.restart();
    expect(app.displayedIds).toEqual([firstId]);
  });

  test('a launch two seconds before a reminder arms it', async () => {
    app.notifee.alarms.clear();
    app.setTime('2027-01-10 20:00', -2000);
    await app.restart();
    await app.advanceTo('2027-01-10 20:01');
    expect(app.displayedIds).toEqual([firstId]);
  });

  test('a reminder whose time passes during a rebuild still fires', async () => {
    const plan = buildPlan(app);
    app.notifee.alarms.clear();
    app.startProcess();
    app.setTime('2027-01-10 20:00', 1);
    await app.services.reminders.rebuildAll(plan);
    await app.advanceTo('2027-01-10 20:01');
    expect(app.displayedIds).toEqual([firstId]);
  });

  test('a reminder that fires during a rebuild is not armed again', async () => {
    const plan = buildPlan(app);
    await app.advanceTo('2027-01-10 20:00');
    await app.services.reminders.rebuildAll(plan);
    expect(app.notifee.alarms.has(firstId)).toBe(false);
  });

  test('one failing trigger is reported and does not stop the others', async () => {
    app.notifee.alarms.clear();
    app.notifee.failingIds.add(firstId);
    await app.restart();
    expect(app.state.failedTasks).toContain('reminders');
    expect(app.notifee.alarms.size).toBe(MAX_PENDING_REMINDERS - 1);
  });

  test('a cancelled reminder does not fire', async () => {
    await app.services.reminders.cancel(firstId);
    await app.advanceTo('2027-01-10 20:00');
    expect(app.displayedIds).toEqual([]);
  });

  test('a reminder that is cancelled and scheduled again fires', async () => {
    await app.services.reminders.cancel(firstId);
    await app.services.reminders.schedule(buildPlan(app).notifications[0]);
    await app.advanceTo('2027-01-10 20:00');
    expect(app.displayedIds).toEqual([firstId]);
  });
});

describe('on android only', () => {
  let app;
  beforeEach(async () => {
    app = await NotifeeTestApp.launchWithMedication('android');
  });

  test('reminders still fire after the exact-alarm permission is revoked', async () => {
    app.notifee.allowsExactAlarms = false;
    app.notifee.alarms.clear();
    await app.runtime.refreshInForeground();
    await app.advanceTo('2027-01-10 20:00');
    expect(app.displayedIds).toHaveLength(1);
  });

  test('granting the exact-alarm permission makes every alarm exact', async () => {
    app = await NotifeeTestApp.launchWithMedication('android', { allowsExactAlarms: false });
    app.notifee.allowsExactAlarms = true;
    await app.runtime.refreshInForeground();
    const { AlarmType } = jest.requireActual('@notifee/react-native');
    const alarmTypes = [...app.notifee.rows.values()].map(
      ({ trigger }) => trigger.alarmManager.type,
    );
    expect(new Set(alarmTypes)).toEqual(new Set([AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE]));
  });

  test('a rebuild keeps an alarm that the system has delayed', async () => {
    app.setTime('2027-01-10 20:30');
    await app.restart();
    await app.notifee.fireDueAlarms();
    expect(app.displayedIds).toHaveLength(1);
  });

  test('logging the shot cancels an alarm that the system has delayed', async () => {
    app.setTime('2027-01-10 20:30');
    await app.logShot(app.medication);
    await app.notifee.fireDueAlarms();
    expect(app.displayedIds).toEqual([]);
  });

  test('a rebuild deletes long-overdue triggers, which a reboot would fire', async () => {
    app.notifee.alarms.clear();
    app.setTime('2027-01-12 12:00');
    await app.restart();
    await app.notifee.fireDueAlarms();
    expect(app.notifee.rows.has(app.getReminderId('2027-01-11', 'h1'))).toBe(false);
  });

  test("a rebuild leaves the system's group summary alone", async () => {
    app.notifee.displayed.set('0', { id: '0' });
    await app.services.reminders.rebuildAll(buildPlan(app));
    expect(app.displayedIds).toEqual(['0']);
  });

  test('tapping a reminder opens the app', async () => {
    await app.advanceTo('2027-01-10 20:00');
    expect(app.notifee.latestDisplayed.android.pressAction.launchActivity).toBe('default');
  });

  test("markup in a medication's name is escaped", async () => {
    await app.activatePlus();
    await app.addMedication({ name: 'A <b', catalogId: null, weekday: 5, leadTimes: ['h1'] });
    await app.executeCommand(updatePreferences({ showMedicationNames: true }));
    await app.advanceTo('2027-01-08 07:00');
    expect(app.notifee.latestDisplayed.title).toBe('A &lt;b 0.25 mg due');
  });
});
