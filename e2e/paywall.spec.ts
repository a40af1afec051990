import { expect, test } from './AppPage';

const START_TRIAL = 'Start 7-day free trial';

test.beforeEach(async ({ app }) => {
  await app.openWithSample('noEntries');
});

test('the Paywall names the tapped feature and continues to it after the purchase', async ({
  app,
}) => {
  await app.getButton('Log Shot').click();
  await app.screen.getByRole('radio', { name: 'Right thigh' }).click();
  await expect(app.getText('Record all eight injection sites.')).toBeVisible();
  await expect(app.screen).toContainText('7 days free, then $19.99 a year');
  await app.getButton(START_TRIAL).click();
  await expect(app.screen.getByRole('radio', { name: 'Right thigh' })).toBeChecked();
});

test('closing the Paywall leaves the feature locked', async ({ app }) => {
  await app.getButton('Log Shot').click();
  await app.screen.getByRole('radio', { name: 'Right thigh' }).click();
  await expect(app.getButton(START_TRIAL)).toBeVisible();
  await app.getButton('Close').click();
  await expect(app.screen.getByRole('radio', { name: 'Left abdomen' })).toBeChecked();
});

test.describe('on the Paywall', () => {
  test.beforeEach(async ({ app }) => {
    await app.open('/plus');
    await expect(app.getButton(START_TRIAL)).toBeEnabled();
  });

  test('the trial ends after seven days with the app open, and is not offered again', async ({
    app,
  }) => {
    await app.getButton(START_TRIAL).click();
    await expect(app.getText('Plus trial · Ends Thu 14 Jan')).toBeVisible();
    await app.setClock('2027-01-14T12:05');
    await expect(app.getButton('Subscribe')).toBeEnabled();
    await expect(app.getButton(START_TRIAL)).toBeHidden();
  });

  test('a trial that was used on another phone meanwhile is refused', async ({ app }) => {
    await app.setPhoneState({ subscription: { isTrial: true, expiresAt: 0 } });
    await app.getButton(START_TRIAL).click();
    await expect(app.getText('The free trial has been used')).toBeVisible();
    expect((await app.readDiary()).settings.plusActive).toBe(false);
  });

  test('a slow store shows a spinner and disables the buttons', async ({ app }) => {
    await app.setPhoneState({ storeBehavior: 'slow' });
    await app.getButton(START_TRIAL).click();
    await expect(app.screen.getByRole('progressbar')).toBeVisible();
    await expect(app.getButton(START_TRIAL)).toBeDisabled();
    await expect(app.getButton('Restore purchases')).toBeDisabled();
  });

  const MESSAGES_BY_BEHAVIOR = {
    refusing: 'The store declined the purchase',
    failing: 'The store could not be reached',
    pending: 'Waiting for approval',
  };

  for (const [storeBehavior, message] of Object.entries(MESSAGES_BY_BEHAVIOR)) {
    test(`a ${storeBehavior} store shows a message and leaves the tier unchanged`, async ({
      app,
    }) => {
      app.allowConsoleError(/simulated store failure/);
      await app.setPhoneState({ storeBehavior });
      await app.getButton(START_TRIAL).click();
      await expect(app.getText(message)).toBeVisible();
      expect((await app.readDiary()).settings.plusActive).toBe(false);
    });
  }
});

test('an unavailable store is explained, with nothing to buy', async ({ app }) => {
  await app.setPhoneState({ storeBehavior: 'unavailable' });
  await app.open('/plus');
  await expect(app.getText('The store is unavailable')).toBeVisible();
  await expect(app.screen.getByRole('button', { name: /trial|Subscribe/ })).toHaveCount(0);
});

test('Restore purchases in Settings activates an existing subscription', async ({ app }) => {
  await app.setPhoneState({
    subscription: { isTrial: false, expiresAt: Date.parse('2027-03-01T12:00Z') },
  });
  await app.getTab('Settings').click();
  await app.getRow('Restore purchases').click();
  await expect(app.getRow('Plus is active')).toContainText('Paid until Mon 1 Mar');
});
