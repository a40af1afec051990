import * as fc from 'fast-check';
import { HOUR_MS } from '@/core/calendar';
import { skipDose } from '@/core/commands/shots';
import { PROPERTY_SEED } from '../../../../test/builders';
import { TestApp } from '../../../../test/TestApp';
import { writeBackup } from '../writeBackup';
import { editSample, importText, launchWithBackup, removeOptionalFields } from './helpers';

const SCHEDULES = [
  { frequency: 'weekly' },
  { frequency: 'daily', timeOfDay: '22:00' },
  { frequency: 'everyNDays', intervalDays: 3 },
];

async function restoreWithoutOptionalFields(app) {
  const file = JSON.parse(await writeBackup(app.diary, app.now));
  removeOptionalFields(file);
  return launchWithBackup(JSON.stringify(file));
}

test('a file without the optional fields derives the same medications and shots', async () => {
  const { diary: expected } = await launchWithBackup();
  const { diary } = await launchWithBackup(editSample(removeOptionalFields));
  expect(diary.medications).toEqual(expected.medications);
  expect(diary.shots).toEqual(expected.shots);
});

test('a file without the optional fields keeps those of the diary', async () => {
  const app = await launchWithBackup(
    editSample((file) => {
      file.shots[3].countsFor = '2027-02-01';
      file.medications[0].firstDueDate = '2027-01-18';
    }),
  );
  const summary = await importText(app, editSample(removeOptionalFields));
  expect(summary.total).toEqual({ added: 0, updated: 0, unchanged: 14 });
});

test.each(SCHEDULES)('replay attributes $frequency shots as logging by hand does', (schedule) => {
  const gapHours = fc.array(fc.oneof(fc.nat(30), fc.nat(300)), { maxLength: 12, size: 'max' });
  const property = fc.asyncProperty(gapHours, async (gaps) => {
    const app = await TestApp.launch();
    const medication = await app.addMedication(schedule);
    for (const gap of gaps) {
      app.setTime(app.now + (gap + 1) * HOUR_MS);
      await app.logShot(medication);
    }
    const restoredApp = await restoreWithoutOptionalFields(app);
    expect(restoredApp.diary.shots).toEqual(app.diary.shots);
  });
  return fc.assert(property, { seed: PROPERTY_SEED, numRuns: 25 });
});

test.each([
  [{ frequency: 'weekly' }, '2027-01-11 08:00', '2027-01-13 09:00', '2027-01-25'],
  [{ frequency: 'daily' }, '2027-01-08 08:00', '2027-01-08 20:00', '2027-01-10'],
  [SCHEDULES[2], '2027-01-08 08:00', '2027-01-10 20:00', '2027-01-14'],
])('replay counts an early skip for the next dose of %j', async (schedule, shot, skip, dueDate) => {
  const app = await TestApp.launch();
  const medication = await app.addMedication(schedule);
  app.setTime(shot);
  await app.logShot(medication);
  app.setTime(skip);
  await app.executeCommand(skipDose(medication.id, app.getNextDueDate(medication)));

  const restoredApp = await restoreWithoutOptionalFields(app);

  expect(restoredApp.getNextDueDate(medication)).toBe(dueDate);
});
