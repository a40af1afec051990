import { MAX_BACKUP_BYTES } from '@/core/limits';
import { StorageWriteError } from '@/db/errors';
import { describeBackupProblem } from '@/presenters/backupProblem';
import { buildCsv } from '@/presenters/csv';
import { BackupError } from '../errors';
import { assertBackupSize } from '../readBackup';
import { editSample, importText, launchApp, launchWithBackup, SAMPLE_TEXT } from './helpers';

function setField(collection, field, value) {
  return editSample((file) => (file[collection][0][field] = value));
}

async function getRejectionMessage(promise) {
  const error = await promise.catch((reason) => reason);
  expect(error).toBeInstanceOf(BackupError);
  return describeBackupProblem(error.problem);
}

test.each([
  ['This file is empty', ''],
  ['This file is empty', '\ufeff \r\n'],
  ['cut off or damaged', SAMPLE_TEXT.slice(0, 900)],
  ['This is a CSV spreadsheet', 'Date;Dose;Unit\r\n2027-01-11;0,25;mg'],
  ['This is a PDF', '%PDF-1.4\n'],
  ['not JSON text saved as UTF-8', Buffer.from(`\ufeff${SAMPLE_TEXT}`, 'utf16le').toString()],
  ['not an Injection Diary backup', '{"version":3,"shots":[]}'],
  ['not an Injection Diary backup', '{"schemaVersion":1,"recipes":[]}'],
  ['not an Injection Diary backup', '[1, 2]'],
  ['backup version 99, and this app reads version 1', '{"schemaVersion":99}'],
  ['In this file, “shots” is missing.', editSample((file) => delete file.shots)],
  ['“settings.heightCm” is 1.7,', editSample((file) => (file.settings.heightCm = 1.7))],
  ['Weight 3 must be a set of fields.', editSample((file) => file.weights.push([]))],
  [
    'In side effect 1 (id “effect-1”), “severity” is 9, but must be a whole number from 1 to 5.',
    setField('sideEffects', 'severity', 9),
  ],
  ['Shot 3 (id “shot-3”) has the same id as shot 1.', setField('shots', 'id', 'shot-3')],
  [
    'In shot 1 (id “shot-1”), “medicationId” is “other”, but must be the id of a medication',
    setField('shots', 'medicationId', 'other'),
  ],
  ['“medicationId” is missing.', setField('shots', 'medicationId', undefined)],
  ['“doseValue” is 0.125, but must be a dose', setField('shots', 'doseValue', 0.125)],
  ['“doseValue” is “1,000”', setField('shots', 'doseValue', '1,000')],
  ['“doseValue” is 101', setField('medications', 'doseValue', 101)],
  ['“doseValue” is a list', setField('shots', 'doseValue', [1])],
  ['“doseUnit” is “ml”, but must be mg or mcg.', setField('shots', 'doseUnit', 'ml')],
  ['“takenAt” is “01/11/2027 07:30”', setField('shots', 'takenAt', '01/11/2027 07:30')],
  ['“takenAt” is “2027-01-11”', setField('shots', 'takenAt', '2027-01-11')],
  ['“takenAt” is “2026-02-30T08:00Z”', setField('shots', 'takenAt', '2026-02-30T08:00Z')],
  ['must be the date of “takenAt”', setField('shots', 'takenAt', '2027-01-04T08:00Z')],
  ['“countsFor” is “9999-12-31”', setField('shots', 'countsFor', '9999-12-31')],
  ['“note” is 2001 characters long', setField('shots', 'note', 'x'.repeat(2001))],
  ['In shot 1, “id” is 201 characters long', setField('shots', 'id', 'x'.repeat(201))],
  ['“name” is 81 characters long', setField('medications', 'name', 'x'.repeat(81))],
  ['“weekday” is 7', setField('medications', 'weekday', 7)],
  ['“intervalDays” is 0', editSample((file) => (file.medications[1].intervalDays = 0))],
  ['“kg” is 401', setField('weights', 'kg', 401)],
  ['“type” is “hiccups”, but must be nausea,', setField('sideEffects', 'type', 'hiccups')],
  ['“value” is 6, but must be a whole number', setField('metricEntries', 'value', 6)],
  ['“metricId” is “other”', setField('metricEntries', 'metricId', 'other')],
  ['“calories” is “1,000”', setField('nutrition', 'calories', '1,000')],
  [
    'must be an entry with an amount',
    editSample((file) => file.nutrition.push({ id: 'meal-2', date: '2027-01-12' })),
  ],
  [
    '“settings.deletedHealthSampleIds” is a list',
    editSample((file) => {
      file.settings.deletedHealthSampleIds = Array.from({ length: 4000 }, (_, index) =>
        String(index).padStart(200, '0'),
      );
    }),
  ],
])('rejects with "%s" and changes nothing', async (expectedMessage, text) => {
  const app = await launchApp();
  await app.addMedication();
  const storedEntries = new Map(app.storedEntries);

  expect(await getRejectionMessage(importText(app, text))).toContain(expectedMessage);
  expect(app.storedEntries).toEqual(storedEntries);
});

test("the app's own CSV export is recognized as a CSV", async () => {
  const app = await launchWithBackup();
  const csv = await buildCsv(app.diary, app.state.formatter);
  expect(await getRejectionMessage(importText(app, csv))).toContain('CSV spreadsheet');
});

test('a file cannot change the kind of an existing metric', async () => {
  const app = await launchWithBackup();
  const message = await getRejectionMessage(importText(app, setField('metrics', 'kind', 'number')));
  expect(message).toContain('the kind that this metric has in your log');
});

test('the size limit is inclusive', async () => {
  const checkSize = async (sizeBytes) => assertBackupSize(sizeBytes);
  await expect(checkSize(MAX_BACKUP_BYTES)).resolves.toBeUndefined();
  expect(await getRejectionMessage(checkSize(MAX_BACKUP_BYTES + 1))).toContain('larger than 50 MB');
});

test('a failed write leaves the old diary whole, in memory and after a restart', async () => {
  const app = await launchApp();
  await app.logShot(await app.addMedication());
  const original = app.diary;
  app.phone.setState({ failsWrites: true });

  await expect(importText(app, SAMPLE_TEXT)).rejects.toBeInstanceOf(StorageWriteError);

  expect(app.diary).toBe(original);
  await app.restart();
  expect(app.diary).toEqual(original);
});
