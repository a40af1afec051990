import { readFile } from 'node:fs/promises';
import { expect, test } from './AppPage';

test.beforeEach(async ({ app }) => {
  await app.openWithSample('noEntries');
});

test('a failed write keeps the form, says so and can be retried', async ({ app }) => {
  app.allowConsoleError(/storage write/);
  await app.getButton('Log Weight').click();
  await app.getField('Weight').fill('80.4');
  await app.setPhoneState({ failsWrites: true });
  await app.getButton('Save').click();
  await expect(app.screen.getByRole('alert')).toContainText('Not saved');
  expect((await app.readDiary()).weights).toEqual([]);

  await app.setPhoneState({ failsWrites: false });
  await app.saveForm();
  await expect(app.getText('80.4 kg')).toBeVisible();
});

test('a failed read offers a retry instead of an empty log', async ({ app }) => {
  app.allowConsoleError(/storage read/);
  await app.setPhoneState({ failsReads: true });
  await app.open();
  await expect(app.getHeading('Your log could not be opened')).toBeVisible();

  await app.setPhoneState({ failsReads: false });
  await app.getButton('Try again').click();
  await expect(app.getText('Mon 11 Jan, 08:00')).toBeVisible();
});

test('damaged data is left untouched and can be shared', async ({ app, page }) => {
  app.allowConsoleError(/stored key "settings" is invalid/);
  await app.overwriteStorage({ settings: '{"heightCm":17' });
  await app.open();
  const downloadEvent = page.waitForEvent('download');
  await app.getButton('Share raw data').click();

  const rawEntries = JSON.parse(await readFile(await (await downloadEvent).path(), 'utf8'));
  expect(rawEntries.settings).toBe('{"heightCm":17');
  expect(rawEntries['medications/0']).toContain('Wegovy');
});

test('an invalid weight leads to the recovery screen', async ({ app }) => {
  app.allowConsoleError(/stored key "weights\/0" is invalid/);
  await app.openWithSample('elevenWeeks');
  await app.overwriteStorage({ 'weights/0': '[{"id":"1","kg":"heavy"}]' });
  await app.open();
  await expect(app.getHeading('Your log could not be opened')).toBeVisible();
});

test('the readable entries of a damaged log are exported as a backup', async ({ app, page }) => {
  app.allowConsoleError(/stored key "manifest" is invalid/);
  await app.logShot();
  await app.overwriteStorage({ manifest: '' });
  await app.open();
  await app.getButton('Recover entries').click();
  const downloadEvent = page.waitForEvent('download');
  await app.answerDialog('Export as a backup');

  const backup = JSON.parse(await readFile(await (await downloadEvent).path(), 'utf8'));
  expect(backup).toMatchObject({ schemaVersion: 1, shots: [{ doseValue: 0.25 }] });
});

test('a render error shows a recovery screen that leads back to the log', async ({ app, page }) => {
  app.allowConsoleError(/simulated render failure/);
  const formatter = await page.evaluateHandle(
    () => globalThis.devApp.runtime.store.getState().formatter,
  );
  await formatter.evaluate((original) => {
    const formatDose = () => {
      throw new Error('simulated render failure');
    };
    globalThis.devApp.runtime.store.setState({ formatter: { ...original, formatDose } });
  });
  await expect(app.getHeading('This screen ran into a problem')).toBeVisible();

  await formatter.evaluate((original) =>
    globalThis.devApp.runtime.store.setState({ formatter: original }),
  );
  await app.getButton('Try again').click();
  await expect(app.getText('Mon 11 Jan, 08:00')).toBeVisible();
});
