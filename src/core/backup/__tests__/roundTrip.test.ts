import * as fc from 'fast-check';
import { COLLECTION_NAMES, countRecords, EMPTY_DIARY } from '@/core/collections';
import { clearDiary } from '@/core/commands/settings';
import { PROPERTY_SEED } from '../../../../test/builders';
import { readBackup } from '../readBackup';
import { writeBackup } from '../writeBackup';
import { collectionsArbitrary, settingsArbitrary } from './diaryArbitrary';
import { editSample, importText, launchApp, launchWithBackup, SAMPLE_TEXT } from './helpers';

function checkEveryDiary(checkApp) {
  const property = fc.asyncProperty(
    collectionsArbitrary,
    settingsArbitrary,
    async (collections, settings) => {
      const app = await launchApp();
      await app.executeCommand(() => ({
        ...Object.fromEntries(COLLECTION_NAMES.map((name) => [name, { added: collections[name] }])),
        settings,
        device: { onboardingCompleted: true },
      }));
      await checkApp(app);
    },
  );
  return fc.assert(property, { seed: PROPERTY_SEED, numRuns: 40 });
}

test('the generated diaries cover every collection', () => {
  const [collections] = fc.sample(collectionsArbitrary, { seed: PROPERTY_SEED, numRuns: 1 });
  expect(Object.keys(collections)).toEqual(COLLECTION_NAMES);
});

test('export, delete and import give back the same diary after a restart', () =>
  checkEveryDiary(async (app) => {
    const original = app.diary;
    const text = await writeBackup(original, app.now);
    await app.executeCommand(clearDiary());
    expect(app.diary).toEqual(EMPTY_DIARY);

    const summary = await importText(app, text);
    await app.restart();

    expect(summary.total).toEqual({ added: countRecords(original), updated: 0, unchanged: 0 });
    expect(app.diary).toEqual(original);
  }));

test('importing a file twice adds nothing', () =>
  checkEveryDiary(async (app) => {
    const text = await writeBackup(app.diary, app.now);
    const restoredApp = await launchWithBackup(text);

    const summary = await importText(restoredApp, text);

    expect(summary.total).toEqual({ added: 0, updated: 0, unchanged: countRecords(app.diary) });
  }));

test('the writer reproduces the frozen version 1 sample', async () => {
  const { diary, now } = await launchWithBackup();
  const plusExpiresAt = Date.UTC(2028, 0, 7, 12);
  const settings = { ...diary.settings, healthSync: true, plusActive: true, plusExpiresAt };

  const text = await writeBackup({ ...diary, settings }, now);

  expect(JSON.parse(text)).toEqual(JSON.parse(SAMPLE_TEXT));
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'a restore in %s keeps the due dates',
  async (timeZone) => {
    setTimeZone(timeZone);
    const app = await launchWithBackup();
    const dueDates = app.diary.medications.map((medication) => app.getNextDueDate(medication));
    expect(dueDates).toEqual(['2027-02-01', '2027-01-31']);
  },
);

test('deleting all data leaves no entry in storage', async () => {
  const app = await launchWithBackup();
  const ids = COLLECTION_NAMES.flatMap((name) => app.diary[name].map(({ id }) => id));

  await app.executeCommand(clearDiary());

  const storedText = [...app.storedEntries.values()].join();
  expect(ids.filter((id) => storedText.includes(id))).toEqual([]);
});

test('reading a long file reports rising progress that ends at 1', async () => {
  const text = editSample((file) => {
    file.nutrition = Array.from({ length: 2000 }, (_, id) => ({ ...file.nutrition[0], id }));
  });
  const fractions = [];

  await readBackup(text, (fraction) => void fractions.push(fraction));

  expect(fractions.slice(-4).map((fraction) => Math.round(fraction * 4))).toEqual([1, 2, 3, 4]);
  expect(fractions.at(-1)).toBe(1);
});
