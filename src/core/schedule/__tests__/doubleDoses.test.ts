import { addMedication } from '@/core/commands/medications';
import { createMedicationInput, parseLocalTime } from '../../../../test/builders';
import { TestApp } from '../../../../test/TestApp';

let app;
beforeEach(async () => {
  app = await TestApp.launch();
});

test('switching back to a product does not make its taken dose due again', async () => {
  const wegovy = await app.addMedication();
  app.setTime('2027-01-11 06:00');
  await app.logShot(wegovy);
  await app.executeCommand(
    addMedication(createMedicationInput({ name: 'Ozempic', catalogId: 'ozempic' }), wegovy.id),
  );
  const ozempic = app.diary.medications.find(({ active }) => active);
  await app.executeCommand(addMedication(createMedicationInput(), ozempic.id));

  expect(app.diary.medications).toMatchObject([
    { id: wegovy.id, active: true },
    { id: ozempic.id, active: false },
  ]);
  expect(app.getNextDueDate(wegovy)).toBe('2027-01-18');
});

test.each([
  {
    schedule: { frequency: 'daily', timeOfDay: '23:30' },
    times: ['2027-01-08 00:10', '2027-01-08 00:15'],
    doseDate: '2027-01-07',
  },
  {
    schedule: { frequency: 'weekly' },
    times: ['2027-01-15 19:00', '2027-01-15 19:05'],
    doseDate: '2027-01-11',
  },
])(
  'a late $schedule.frequency shot entered twice does not settle the next dose',
  async ({ schedule, times, doseDate }) => {
    const medication = await app.addMedication(schedule);
    app.setTime(times[0]);
    await app.logShot(medication);
    const outcome = app.previewShot(medication, { takenAt: parseLocalTime(times[1]) });
    expect(outcome).toMatchObject({ countsFor: null, alreadyTakenDate: doseDate });
  },
);

test('a midnight tablet taken five minutes early is not due again at midnight', async () => {
  const medication = await app.addMedication({ frequency: 'daily', timeOfDay: '00:00' });
  app.setTime('2027-01-07 23:55');
  await app.logShot(medication);
  expect(app.getNextDueDate(medication)).toBe('2027-01-09');
});

test('a past shot does not make an every-N-days dose due before the start date', async () => {
  const medication = await app.addMedication({
    frequency: 'everyNDays',
    intervalDays: 5,
    startDate: '2027-02-01',
  });
  await app.logShot(medication, { takenAt: parseLocalTime('2026-12-20 08:00') });
  expect(app.getNextDueDate(medication)).toBe('2027-02-01');
});
