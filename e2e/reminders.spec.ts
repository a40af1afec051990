import { expect, test, WIDE_VIEWPORT } from './AppPage';

test.use({ viewport: WIDE_VIEWPORT });

test.beforeEach(async ({ app }) => {
  await app.openWithSample('noEntries');
  await app.getPanelButton('To next reminder').click();
});

test('a reminder states the day and time, without the name or dose', async ({ app }) => {
  await expect(app.panel.getByRole('article')).toHaveText(
    'Shot dueMon 11 Jan, 08:00TakeSnoozeSkip',
  );
});

test('Snooze fires again after one hour', async ({ app }) => {
  await app.getPanelButton('Snooze').click();
  await expect(app.getText('Reminders: snoozed until today 21:00 · Mon 07:00')).toBeVisible();
  await app.setClock('2027-01-10T20:59');
  await expect(app.panel.getByRole('article')).toBeHidden();
  await app.setClock('2027-01-10T21:01');
  await expect(app.panel.getByRole('article')).toBeVisible();
});

test('Snooze is not offered after three snoozes', async ({ app }) => {
  for (const time of ['21:00', '22:00', '23:00']) {
    await app.getPanelButton('Snooze').click();
    await expect(app.screen).toContainText(`snoozed until today ${time}`);
    await app.getPanelButton('+1 hour').click();
  }
  await expect(app.panel.getByRole('article').getByRole('button')).toHaveText(['Take', 'Skip']);
});

test('Skip records a skipped dose and advances the due date', async ({ app }) => {
  await app.getPanelButton('Skip').click();
  await expect(app.getText('Mon 18 Jan, 08:00')).toBeVisible();
  await app.openHistory();
  await expect(app.getRow('Mon 11 Jan')).toContainText('Skipped');
});

test('Take logs the scheduled dose at the default site', async ({ app }) => {
  await app.getPanelButton('Take').click();
  await app.openHistory();
  await expect(app.getRow('Wegovy · Left abdomen')).toContainText('0.25 mg');
});

test('Take with Plus lets the site be added from Home', async ({ app }) => {
  await app.activatePlus();
  await app.getPanelButton('Take').click();
  await app.getButton('Add site').click();
  await app.screen.getByRole('radio', { name: 'Right thigh' }).click();
  await app.saveForm();
  await expect(app.getText('Today · Right thigh')).toBeVisible();
});

test('Take while Log Shot is open makes Save ask before adding a second shot', async ({ app }) => {
  await app.getButton('Log Shot').click();
  await app.getPanelButton('Take').click();
  await expect.poll(async () => (await app.readDiary()).shots.length).toBe(1);
  await app.getButton('Save').click();
  await expect(app.dialog).toContainText('Mon 11 Jan is already logged');
});

test('a lead time added in Settings is booked', async ({ app }) => {
  await app.open('/settings/reminders');
  await app.screen.getByRole('checkbox', { name: 'On the day' }).click();
  await expect(app.getText('Reminders: Mon 07:00 · Mon 08:00')).toBeVisible();
});
