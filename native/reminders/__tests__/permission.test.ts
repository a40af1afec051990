import { NotifeeTestApp } from './NotifeeTestApp';

const { launchWithMedication } = NotifeeTestApp;

afterEach(() => jest.restoreAllMocks());

describe.each(['ios', 'android'])('on %s', (platform) => {
  test('the permission is undetermined before the first prompt', async () => {
    const app = await launchWithMedication(platform, { isAuthorized: null });
    expect(app.state.reminderPermission.notifications).toBe('undetermined');
  });

  test('an accepted prompt grants the permission', async () => {
    const app = await launchWithMedication(platform, { isAuthorized: null });
    await app.runtime.requestReminderPermission();
    expect(app.state.reminderPermission).toEqual({ notifications: 'granted', exactAlarms: true });
  });

  test('a refused prompt is still denied after a restart', async () => {
    const app = await launchWithMedication(platform, { isAuthorized: null, acceptsPrompt: false });
    await app.runtime.requestReminderPermission();
    await app.restart();
    expect(app.state.reminderPermission.notifications).toBe('denied');
  });

  test('the notification settings open', async () => {
    const app = await launchWithMedication(platform);
    await app.services.reminders.openNotificationSettings();
    expect(app.notifee.openedSettings).toEqual([platform === 'ios' ? 'app' : 'notifications']);
  });
});

test('a blocked Android channel counts as denied', async () => {
  const app = await launchWithMedication('android', { isChannelBlocked: true });
  expect(app.state.reminderPermission.notifications).toBe('denied');
});

test('a missing exact-alarm permission is reported', async () => {
  const app = await launchWithMedication('android', { allowsExactAlarms: false });
  expect(app.state.reminderPermission.exactAlarms).toBe(false);
});
