import { createDose } from '../../../../test/builders';
import { launchWithMedication } from '../../../../test/TestApp';
import { isEmptyChange } from '../../change';
import { updateMedication } from '../medications';
import { deleteMetric, saveMetric, saveMetricEntry } from '../metrics';
import { saveNutrition } from '../nutrition';
import { updatePreferences } from '../settings';
import { deleteShot, saveShot } from '../shots';
import { saveSideEffect } from '../sideEffects';
import { saveWeight } from '../weights';

const NEXT_MINUTE = Date.parse('2027-01-07T12:01Z');
const SAVE_COMMANDS = {
  medications: (medication) => updateMedication(medication.id, medication),
  shots: saveShot,
  weights: saveWeight,
  sideEffects: saveSideEffect,
  metrics: saveMetric,
  metricEntries: saveMetricEntry,
  nutrition: saveNutrition,
};

// The diary has one record in each collection.
let app, shot;
beforeEach(async () => {
  ({ app } = await launchWithMedication());
  await app.activatePlus();
  shot = await app.logShot(app.diary.medications[0]);
  const link = { shotId: shot.id, note: '' };
  await app.executeCommand(saveWeight({ kg: 80, measuredAt: app.now }));
  await app.executeCommand(
    saveSideEffect({ type: 'nausea', severity: 4, occurredAt: app.now, ...link }),
  );
  await app.executeCommand(saveMetric({ name: 'Mood', unit: '', kind: 'scale1to5' }));
  await app.executeCommand(
    saveMetricEntry({ metricId: app.diary.metrics[0].id, value: 3, recordedAt: app.now, ...link }),
  );
  await app.executeCommand(
    saveNutrition({
      date: '2027-01-07',
      calories: null,
      proteinG: null,
      fiberG: null,
      waterMl: 250,
    }),
  );
});

const saveRecord = (name, fields) =>
  app.executeCommand(SAVE_COMMANDS[name]({ ...app.diary[name][0], ...fields }));

test.each(Object.keys(SAVE_COMMANDS))(
  'saving an untouched record of %s changes nothing',
  async (name) => {
    app.setTime('2027-02-01 12:00');
    setTimeZone('Pacific/Kiritimati');
    expect(isEmptyChange((await saveRecord(name)).change)).toBe(true);
  },
);

test.each([
  ['shots', { takenAt: NEXT_MINUTE }, 'futureDate'],
  ['weights', { measuredAt: NEXT_MINUTE }, 'futureDate'],
  ['sideEffects', { occurredAt: NEXT_MINUTE }, 'futureDate'],
  ['metricEntries', { recordedAt: NEXT_MINUTE }, 'futureDate'],
  ['nutrition', { date: '2027-01-08' }, 'futureDate'],
  ['shots', { id: undefined }, 'doseAlreadyTaken'],
  ['shots', { countsFor: '2027-02-30' }, 'invalidValue'],
  ['shots', { dose: { centimicrograms: 12_500, unit: 'mg' } }, 'invalidValue'],
  ['weights', { kg: 19.99 }, 'invalidValue'],
  ['weights', { kg: 400.01 }, 'invalidValue'],
  ['weights', { id: 'deleted' }, 'recordNotFound'],
  ['sideEffects', { severity: 6 }, 'invalidValue'],
  ['sideEffects', { shotId: 'deleted' }, 'recordNotFound'],
  ['metrics', { id: undefined, name: ' mood ' }, 'duplicateName'],
  ['metricEntries', { value: 2.5 }, 'invalidValue'],
  ['nutrition', { waterMl: null }, 'invalidValue'],
  ['nutrition', { calories: -1 }, 'invalidValue'],
  ['medications', { name: ' ' }, 'invalidValue'],
  ['medications', { timeOfDay: '24:00' }, 'invalidValue'],
])('a record of %s with %j is refused as %s', async (name, fields, code) => {
  await expect(saveRecord(name, fields)).rejects.toMatchObject({ code });
});

test.each([
  ['shots', 'note', 2000],
  ['sideEffects', 'note', 2000],
  ['medications', 'name', 80],
  ['metrics', 'name', 80],
])('in %s, a %s has at most %i characters', async (name, field, maxLength) => {
  await saveRecord(name, { [field]: 'x'.repeat(maxLength) });
  await expect(saveRecord(name, { [field]: 'x'.repeat(maxLength + 1) })).rejects.toMatchObject({
    code: 'invalidValue',
  });
  expect(app.diary[name][0][field]).toHaveLength(maxLength);
});

test('editing a medication does not rewrite its shots', async () => {
  await saveRecord('medications', { dose: createDose('50', 'mcg'), timeOfDay: '20:00' });
  expect(app.diary.shots).toEqual([shot]);
});

test.each([
  [true, '0.5'],
  [false, '0.25'],
])(
  'after a 0.5 mg shot with updatesScheduledDose %s, Take records %s mg',
  async (updatesScheduledDose, expected) => {
    await saveRecord('shots', { dose: createDose('0.5'), updatesScheduledDose });
    app.setTime('2027-01-18 07:00');
    await app.pressAction('take');
    expect(app.diary.shots[1].dose).toEqual(createDose(expected));
  },
);

test('saving an untouched shot keeps an imported skip of the same dose', async () => {
  await app.executeCommand(() => ({
    shots: { added: [{ ...shot, id: 'skip', status: 'skipped' }] },
  }));
  await app.executeCommand(saveShot(shot));
  expect(app.diary.shots).toHaveLength(2);
});

test('deleting a shot keeps the entries linked to it, without the link', async () => {
  await app.executeCommand(deleteShot(shot.id));
  expect(app.diary).toMatchObject({
    shots: [],
    sideEffects: [{ shotId: null }],
    metricEntries: [{ shotId: null }],
  });
});

test('deleting a metric deletes its entries', async () => {
  await app.executeCommand(deleteMetric(app.diary.metrics[0].id));
  expect(app.diary.metricEntries).toEqual([]);
});

test.each([
  [{ unitSystem: 'imperial' }, { unitSystem: 'metric' }],
  [{ nutritionEnabled: true }, { nutritionEnabled: false }],
])('switching to %j and back changes nothing stored', async (...preferences) => {
  const expected = new Map(app.storedEntries);
  for (const preference of preferences) await app.executeCommand(updatePreferences(preference));
  expect(app.storedEntries).toEqual(expected);
});
