import { expect, test } from './AppPage';

test.beforeEach(async ({ app }) => {
  await app.openWithSample('noEntries');
});

test('shot day counts down in hours and minutes', async ({ app }) => {
  await app.setClock('2027-01-11T06:36');
  await expect(app.getHeading('Shot day')).toBeVisible();
  await expect(app.screen.getByRole('img', { name: '1h 24m to go' })).toBeVisible();
  await expect(app.getText('Reminder: today 07:00')).toBeVisible();
});

test('a dose past its time reads "Due today"', async ({ app }) => {
  await app.setClock('2027-01-11T09:00');
  await expect(app.getText('Due today').last()).toBeVisible();
  await expect(app.getText('Since 08:00')).toBeVisible();
});

test('a missed dose reads "Not logged" beside the next date', async ({ app }) => {
  await app.setClock('2027-01-13T09:00');
  await expect(app.getText('Not logged · was due Mon 11 Jan')).toBeVisible();
  await expect(app.getText('Mon 18 Jan, 08:00')).toBeVisible();
});

test('Skip settles the missed dose', async ({ app }) => {
  await app.setClock('2027-01-13T09:00');
  await app.getButton('Skip').click();
  await app.openHistory();
  await expect(app.getRow('Mon 11 Jan')).toContainText('Skipped');
});

const BANNER_CASES = [
  {
    state: { deniesNotifications: true },
    title: 'Notifications are off',
    settings: 'notifications',
  },
  { state: { deniesExactAlarms: true }, title: 'Reminders may be late', settings: 'alarms' },
];

for (const { state, title, settings } of BANNER_CASES) {
  test(`"${title}" links to its system setting and leaves the schedule visible`, async ({
    app,
  }) => {
    await app.setPhoneState(state);
    await app.foregroundApp();
    await expect(app.getText(title)).toBeVisible();
    await expect(app.getText('Mon 11 Jan, 08:00')).toBeVisible();
    await app.getButton('Open settings').click();
    expect((await app.readPhoneState()).openedSettings).toBe(settings);
  });
}

test('a missed dose is still mentioned after the countdown resumes', async ({ app }) => {
  await app.setClock('2027-01-17T08:00');
  await expect(app.screen.getByRole('img', { name: '1d 0h to go' })).toBeVisible();
  await expect(app.getText('Not logged · was due Mon 11 Jan')).toBeVisible();
});
