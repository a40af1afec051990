import { readFileSync } from 'node:fs';
import { TestApp } from '../../../../test/TestApp';
import { importBackup } from '../importBackup';
import { summarizeImport } from '../importSummary';
import { readBackup } from '../readBackup';

/** A version 1 file. Every later release must import it, so it is never edited. */
export const SAMPLE_TEXT = readFileSync(require.resolve('./fixtures/backup-v1.json'), 'utf8');

export function launchApp(options = {}) {
  return TestApp.launch({ time: '2027-01-27 12:00', ...options });
}

/** The text of the sample after `editFile` has mutated its parsed form. */
export function editSample(editFile) {
  const file = JSON.parse(SAMPLE_TEXT);
  editFile(file);
  return JSON.stringify(file);
}

export async function importText(app, text) {
  const backup = await readBackup(text);
  return summarizeImport(backup, await app.executeCommand(importBackup(backup)), app.now);
}

export async function launchWithBackup(text = SAMPLE_TEXT, options = {}) {
  const app = await launchApp(options);
  await importText(app, text);
  return app;
}

const OPTIONAL_FIELDS = {
  medications: ['firstDueDate', 'rescheduledAt'],
  shots: ['takenOn', 'countsFor'],
  metricEntries: ['shotId', 'note'],
  nutrition: ['createdAt'],
  settings: ['goalWeightKg', 'deletedHealthSampleIds', 'showMedicationNames', 'freeMedicationId'],
};

export function removeOptionalFields(file) {
  for (const [name, fields] of Object.entries(OPTIONAL_FIELDS)) {
    for (const record of [file[name]].flat()) fields.forEach((field) => delete record[field]);
  }
}
