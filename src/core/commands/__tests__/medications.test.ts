import { createMedicationInput, DAILY_TABLET } from '../../../../test/builders';
import { launchWithMedication } from '../../../../test/TestApp';
import {
  addMedication,
  archiveMedication,
  deleteMedicationWithShots,
  resumeMedication,
  toggleReminder,
} from '../medications';

let app, medication, shot;
beforeEach(async () => {
  ({ app, medication } = await launchWithMedication());
  shot = await app.logShot(medication);
});

const switchMedication = () =>
  app.executeCommand(addMedication(createMedicationInput(DAILY_TABLET), medication.id));

test('Switch medication is free, and archives the current one with its shots', async () => {
  await switchMedication();
  expect(app.diary).toMatchObject({
    medications: [
      { name: 'Wegovy', active: false },
      { name: 'Rybelsus', active: true },
    ],
    shots: [shot],
  });
});

test('resuming a second medication requires Plus', async () => {
  await switchMedication();
  await expect(app.executeCommand(resumeMedication(medication.id))).rejects.toMatchObject({
    feature: 'multipleMedications',
  });
});

test('archiving keeps the shots and ends the reminders', async () => {
  await app.executeCommand(archiveMedication(medication.id));
  expect(app.diary.shots).toEqual([shot]);
  expect(app.pendingNotifications).toEqual([]);
});

test('deleting a medication with its shots keeps the shots of others', async () => {
  await switchMedication();
  const otherShot = await app.logShot(app.diary.medications[1]);
  await app.executeCommand(deleteMedicationWithShots(medication.id));
  expect(app.diary.shots).toEqual([otherShot]);
});

test.each([0, 1.5, 366])('an interval of %d days is refused', async (intervalDays) => {
  await expect(
    launchWithMedication({ frequency: 'everyNDays', intervalDays }),
  ).rejects.toMatchObject({ code: 'invalidValue' });
});

test('two reminders toggled before the first write finishes both change', async () => {
  await Promise.all(
    ['h12', 'dayOf'].map((leadTime) => app.executeCommand(toggleReminder(medication.id, leadTime))),
  );
  expect(app.getMedication(medication.id).leadTimes).toEqual(['h1', 'dayOf']);
});
