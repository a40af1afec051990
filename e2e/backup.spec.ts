import { readFileSync, writeFileSync } from 'node:fs';
import { expect, test } from './AppPage';

const SAMPLE_TEXT = readFileSync('src/core/backup/__tests__/fixtures/backup-v1.json', 'utf8');
const SAMPLE_EXPORT_TIME = '2027-01-27T12:00';

async function openSettingsPage(app, title) {
  await app.getTab('Settings').click();
  await app.getRow(title).click();
}

async function downloadFile(app, buttonLabel) {
  const downloadEvent = app.page.waitForEvent('download');
  await app.getButton(buttonLabel).click();
  const download = await downloadEvent;
  return { name: download.suggestedFilename(), text: readFileSync(await download.path(), 'utf8') };
}

/** The file has another name and extension than an export, as after a mail client saved it. */
async function importContent(app, content, openPicker = () => openSettingsPage(app, 'Import')) {
  const path = test.info().outputPath('attachment (1).txt');
  writeFileSync(path, content);
  const chooserEvent = app.page.waitForEvent('filechooser');
  await openPicker();
  await (await chooserEvent).setFiles(path);
}

async function confirmDeleteAll(app) {
  await app.getButton('Delete all data').click();
  await app.answerDialog('Delete');
  await expect(app.getButton('Accept')).toBeVisible();
}

async function restoreFromOnboarding(app, content) {
  await app.getButton('Accept').click();
  await importContent(app, content, () => app.getButton('Restore a backup').click());
  await expect(app.getHeading('Backup imported')).toBeVisible();
}

async function restoreSample(app, content = SAMPLE_TEXT) {
  await app.open();
  await app.setClock(SAMPLE_EXPORT_TIME);
  await restoreFromOnboarding(app, content);
  await app.getButton('Done').click();
}

test('export, delete all and import return every record, and the summary matches', async ({
  app,
}) => {
  await app.openWithSample('elevenWeeks');
  const { device: _device, ...original } = await app.readDiary();
  await openSettingsPage(app, 'Delete all data');
  const backup = await downloadFile(app, 'Export JSON');
  await confirmDeleteAll(app);
  expect((await app.readDiary()).shots).toEqual([]);

  await restoreFromOnboarding(app, backup.text);

  await expect(app.getText('202 added')).toBeVisible();
  await expect(app.getText('Shots and doses 11 added')).toBeVisible();
  await app.getButton('Done').click();
  await expect(app.getButton('Log Shot')).toBeVisible();
  await app.open();
  expect(await app.readDiary()).toMatchObject(original);
});

test('Settings says when the last backup was made', async ({ app }) => {
  await app.openWithSample('elevenWeeks');
  await openSettingsPage(app, 'Export');
  const backup = await downloadFile(app, 'Export JSON');
  await app.getButton('Back').click();

  expect(backup.name).toBe('injection-diary-2027-01-07.json');
  await expect(app.getText('Last exported 7 Jan')).toBeVisible();
});

test('each unusable file gets its own message and changes nothing', async ({ app }) => {
  const contentByMessage = {
    'This file is empty': '',
    'cut off or damaged': SAMPLE_TEXT.slice(0, 1000),
    'This is a CSV spreadsheet': 'Date,Dose,Unit\r\n2027-01-04,0.25,mg\r\n',
    'not an Injection Diary backup': '{"recipes":[]}',
    '“severity” is 9': SAMPLE_TEXT.replace('"severity":4', '"severity":9'),
    'larger than 50 MB': Buffer.alloc(50_000_001),
  };
  await app.openWithSample('elevenWeeks');
  const original = await app.readDiary();

  await importContent(app, SAMPLE_TEXT.replace('"schemaVersion": 1', '"schemaVersion": 99'));
  await expect(app.screen.getByRole('alert')).toContainText('backup version 99');
  for (const [message, content] of Object.entries(contentByMessage)) {
    await importContent(app, content, () => app.getButton('Choose file').click());
    await expect(app.screen.getByRole('alert')).toContainText(message);
  }

  await app.open();
  expect(await app.readDiary()).toEqual(original);
});

test('a failed write is shown and leaves the log whole', async ({ app }) => {
  app.allowConsoleError(/storage write/);
  await app.openWithSample('elevenWeeks');
  const original = await app.readDiary();
  await app.setPhoneState({ failsWrites: true });

  await importContent(app, SAMPLE_TEXT);

  await expect(app.screen.getByRole('alert')).toContainText('could not store this');
  await app.open();
  expect(await app.readDiary()).toEqual(original);
});

test('a file saved by a Windows editor restores the next due date', async ({ app }) => {
  await restoreSample(app, `\ufeff${SAMPLE_TEXT.replaceAll('\n', '\r\n')}`);
  await expect(app.getText('Mon 1 Feb, 08:00')).toBeVisible();
});

test('a file that claims Plus leaves the PDF behind the Paywall', async ({ app }) => {
  await restoreSample(app);
  await openSettingsPage(app, 'Export');
  await app.getButton('Export PDF').click();
  await expect(app.getHeading('Injection Diary Plus')).toBeVisible();
});

test('the summary names a medication whose dose the file changed', async ({ app }) => {
  await restoreSample(app);
  await importContent(app, SAMPLE_TEXT.replace('"doseValue":0.25', '"doseValue":0.5'));
  await expect(app.getText('The file changed Wegovy')).toBeVisible();
  await expect(app.screen.getByText(/Before: 0.25 mg.*\sNow: 0.5 mg/)).toBeVisible();
});

test('a medication that is active twice must be resolved before Done', async ({ app }) => {
  await app.openWithSample('elevenWeeks');
  await app.setClock(SAMPLE_EXPORT_TIME);
  await importContent(app, SAMPLE_TEXT);
  await expect(app.getHeading('Which Wegovy stays active?')).toBeVisible();
  await expect(app.getButton('Done')).toBeHidden();

  await app.getRow('0.25 mg · Weekly on Monday, 08:00').click();
  await app.getButton('Done').click();

  const activeMedications = (await app.readDiary()).medications.filter(({ active }) => active);
  expect(activeMedications.map(({ id }) => id)).toEqual(['medication-1', 'medication-2']);
});

test('a long import shows its progress', async ({ app }) => {
  const file = JSON.parse(SAMPLE_TEXT);
  file.nutrition = Array.from({ length: 100_000 }, (_, id) => ({ ...file.nutrition[0], id }));
  await restoreSample(app);

  await importContent(app, JSON.stringify(file));

  await expect(app.screen.getByRole('progressbar')).toBeVisible();
  await expect(app.getText('Nutrition entries 100000 added')).toBeVisible({ timeout: 60_000 });
});

test('the CSV downloads with its byte-order mark and exact doses', async ({ app }) => {
  await app.openWithSample('elevenWeeks');
  await openSettingsPage(app, 'Export');
  const csv = await downloadFile(app, 'Export CSV');
  expect(csv.name).toBe('injection-diary-2027-01-07.csv');
  expect(csv.text).toMatch(/^\ufeffDate,Time,.*,Shot,Wegovy,Taken,0\.25,mg,/s);
});

for (const locale of ['en-GB', 'en-US']) {
  test.describe(`the PDF in ${locale}`, () => {
    test.use({ locale });

    test('prints on exactly the pages that it numbers', async ({ app, context }) => {
      await app.openWithSample('twoYears');
      await openSettingsPage(app, 'Export');
      await app.getRadio('All time').click();
      await app.getButton('Export PDF').click();

      const printPage = await context.newPage();
      await printPage.setContent(await app.page.locator('iframe').getAttribute('srcdoc'));
      const pdf = await printPage.pdf({ preferCSSPageSize: true });

      const printedPageCount = pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
      await expect(printPage.getByText(`1 of ${printedPageCount}`, { exact: true })).toBeVisible();
    });
  });
}

test('the PDF covers the dates that the user chose', async ({ app }) => {
  await app.openWithSample('elevenWeeks');
  await app.activatePlus();
  await openSettingsPage(app, 'Export');
  await app.getRadio('Choose dates').click();
  await app.pickDateTime('From', { date: '2027-01-01' });
  await app.getButton('Export PDF').click();

  const report = app.page.frameLocator('iframe').locator('body');
  await expect(report).toContainText('1 Jan – 7 Jan 2027');
  await expect(report).toContainText('1 taken, 0 skipped');
});

test('cancelling Delete all keeps the log', async ({ app }) => {
  await app.openWithSample('elevenWeeks');
  await openSettingsPage(app, 'Delete all data');
  await app.getButton('Delete all data').click();
  await app.answerDialog('Cancel');
  await expect(app.dialog).toBeHidden();
  expect((await app.readDiary()).shots).toHaveLength(11);
});

test('Delete all clears reminders, snapshots and cached exports, and keeps Plus', async ({
  app,
}) => {
  const readPhoneState = () => app.page.evaluate(() => globalThis.devApp.phone.getState());
  await app.openWithSample('twoYears');
  await openSettingsPage(app, 'Export');
  await app.getButton('Export PDF').click();
  await expect(app.page.locator('iframe')).toHaveCount(1);
  await app.getButton('Back').click();
  expect(JSON.stringify(await readPhoneState())).toContain('Wegovy');

  await openSettingsPage(app, 'Delete all data');
  await confirmDeleteAll(app);

  await expect(app.page.locator('iframe')).toHaveCount(0);
  await expect.poll(async () => JSON.stringify(await readPhoneState())).not.toContain('Wegovy');
  expect((await readPhoneState()).pendingNotifications).toEqual([]);
  expect((await app.readDiary()).settings.plusActive).toBe(true);
});
