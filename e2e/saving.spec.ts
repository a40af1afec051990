import { expect, test } from './AppPage';

test.beforeEach(async ({ app }) => {
  await app.openWithSample('noEntries');
});

test('the button reads "Saved" only once the write has finished', async ({ app, page }) => {
  await app.getButton('Log Shot').click();
  // Keeps the form open after the write.
  await page.evaluate(() => {
    globalThis.devApp.runtime.services.clock.waitForPaint = () => new Promise(() => {});
  });
  const resumeWrites = await app.suspendWrites();
  await app.getButton('Save').click();
  await expect(app.getButton('Saved')).toBeHidden();
  await resumeWrites();
  await expect(app.getButton('Saved')).toBeVisible();
});

test('Home shows a saved shot without waiting for idle time', async ({ app, page }) => {
  await page.evaluate(() => {
    globalThis.devApp.runtime.services.clock.waitForIdle = () => new Promise(() => {});
  });
  await app.logShot();
  await expect(app.getText('Mon 18 Jan, 08:00')).toBeVisible();
});

test('closing a form during its write leaves the screen below it open', async ({ app }) => {
  await app.getTab('Log').click();
  await app.getRow('Log Shot').click();
  const resumeWrites = await app.suspendWrites();
  await app.getButton('Save').click();
  await app.getButton('Close').click();
  await resumeWrites();
  await expect(app.getButton('Undo')).toBeVisible();
  await expect(app.getHeading('Log')).toBeVisible();
});
