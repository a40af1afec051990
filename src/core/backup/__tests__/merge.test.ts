import { importHealthSamples } from '@/core/commands/healthSamples';
import { setHealthSync, updatePreferences } from '@/core/commands/settings';
import { deleteWeight, saveWeight } from '@/core/commands/weights';
import { findFreeMedication, getReadOnlyReason, isPlusActive } from '@/core/tiers';
import { createDose } from '../../../../test/builders';
import { archiveDuplicates, findDuplicateMedications } from '../duplicateMedications';
import { editSample, importText, launchApp, launchWithBackup, SAMPLE_TEXT } from './helpers';

const getIds = (records) => records.map(({ id }) => id);

describe('records', () => {
  test('the file wins, and the summary counts and names what it changed', async () => {
    const app = await launchWithBackup();
    const text = editSample((file) => {
      file.medications[0].doseValue = 0.5;
      file.medications[1].name = 'B12';
      file.nutrition.push({ id: 'meal-2', date: '2027-01-13', waterMl: 250 });
    });

    const summary = await importText(app, text);

    expect(app.diary.medications[0].dose).toEqual(createDose('0.5'));
    expect(summary.total).toEqual({ added: 1, updated: 2, unchanged: 12 });
    expect(summary.changedMedications).toMatchObject([
      { before: { dose: createDose('0.25') }, after: { dose: createDose('0.5') } },
    ]);
  });

  test('records that only the diary has stay', async () => {
    const app = await launchApp();
    await app.executeCommand(saveWeight({ kg: 87, measuredAt: app.now }));
    await importText(app, SAMPLE_TEXT);
    expect(app.diary.weights.map(({ kg }) => kg)).toEqual([90.718474, 88.4, 87]);
  });

  test('a shot may belong to a medication that only the diary has', async () => {
    const app = await launchWithBackup(editSample((file) => (file.shots = [])));
    await importText(
      app,
      editSample((file) => (file.medications = [])),
    );
    expect(app.diary.shots).toHaveLength(4);
  });

  test('reminders follow the imported schedule', async () => {
    const app = await launchWithBackup();
    const fireTimes = app.pendingNotifications.map(({ fireAt }) => new Date(fireAt).toISOString());
    expect(fireTimes.slice(0, 3)).toEqual([
      '2027-01-31T09:00:00.000Z',
      '2027-01-31T20:00:00.000Z',
      '2027-02-01T07:00:00.000Z',
    ]);
  });

  test('an entry linked to an unknown shot is kept without the link, and reported', async () => {
    const app = await launchApp();
    const summary = await importText(
      app,
      editSample((file) => file.shots.shift()),
    );
    expect(app.diary.sideEffects).toMatchObject([{ id: 'effect-1', shotId: null }]);
    expect(summary.unlinkedEntryCount).toBe(2);
  });

  test('an unknown catalog id gives a custom medication, and is reported', async () => {
    const app = await launchApp();
    const text = editSample((file) => (file.medications[0].catalogId = 'newProduct'));
    const summary = await importText(app, text);
    expect(app.diary.medications[0]).toMatchObject({ name: 'Wegovy', catalogId: null });
    expect(summary.unlistedMedicationNames).toEqual(['Wegovy']);
  });

  test('entries dated after the clock of the phone are kept, and reported', async () => {
    const app = await launchApp({ time: '2027-01-24 12:00' });
    const summary = await importText(app, SAMPLE_TEXT);
    expect(summary).toMatchObject({ total: { added: 14 }, futureEntryCount: 3 });
  });

  test('two shots for one dose are both kept, and reported', async () => {
    const app = await launchWithBackup();
    const summary = await importText(
      app,
      editSample((file) => (file.shots[3].id = 'shot-5')),
    );
    expect(app.diary.shots).toHaveLength(5);
    expect(summary.duplicateDoseCount).toBe(1);
  });
});

describe('Plus', () => {
  test('a file does not grant it', async () => {
    const app = await launchWithBackup();
    expect(app.diary.settings).toMatchObject({ plusActive: false, plusExpiresAt: null });
  });

  test('a file does not set it to renew', async () => {
    const app = await launchApp();
    await importText(
      app,
      editSample((file) => (file.settings.plusRenews = true)),
    );
    expect(app.diary.settings.plusRenews).toBe(false);
  });

  test('a file does not end it', async () => {
    const app = await launchApp();
    await app.activatePlus();
    const plusEnded = { plusActive: false, plusExpiresAt: null };
    await importText(
      app,
      editSample((file) => Object.assign(file.settings, plusEnded)),
    );
    expect(isPlusActive(app.diary.settings, app.now)).toBe(true);
  });

  test('without it, the writable medication stays so and the others arrive read-only', async () => {
    const app = await launchApp();
    await app.activatePlus();
    await app.addMedication({ name: 'Mounjaro', catalogId: 'mounjaro' });
    await app.expirePlus();

    await importText(
      app,
      editSample((file) => (file.settings.freeMedicationId = 'medication-1')),
    );

    const reasons = app.diary.medications.map((medication) =>
      getReadOnlyReason(app.diary, medication, app.now),
    );
    expect(reasons).toEqual(['multipleMedications', 'customMedications', null]);
  });
});

test('keeping one of two identical medications archives the other', async () => {
  const app = await launchApp();
  const local = await app.addMedication();
  await importText(app, SAMPLE_TEXT);
  expect(findDuplicateMedications(app.diary.medications).map(getIds)).toEqual([
    ['medication-1', local.id],
  ]);

  await app.executeCommand(archiveDuplicates('medication-1'));

  expect(app.getMedication(local.id).active).toBe(false);
  expect(findFreeMedication(app.diary).id).toBe('medication-1');
});

describe('health sync', () => {
  test('is offered again instead of switched on', async () => {
    const app = await launchApp();
    const summary = await importText(app, SAMPLE_TEXT);
    expect(app.diary.settings.healthSync).toBe(false);
    expect(summary.needsHealthSync).toBe(true);
  });

  test('a deleted synced weight stays deleted, and a deleted manual one returns', async () => {
    const app = await launchWithBackup();
    await app.executeCommand(deleteWeight('health-sample-2'));
    await app.executeCommand(deleteWeight('weight-1'));

    const summary = await importText(app, SAMPLE_TEXT);

    expect(getIds(app.diary.weights)).toEqual(['weight-1']);
    expect(summary).toMatchObject({ total: { added: 1, unchanged: 12 }, omittedWeightCount: 1 });
  });

  test('syncing before a restore leaves no duplicate and no deleted sample', async () => {
    const app = await launchApp();
    await app.executeCommand(setHealthSync(true));
    const sampleIds = ['sample-0', 'sample-1', 'sample-2', 'sample-3'];
    await app.executeCommand(
      importHealthSamples(sampleIds.map((id) => ({ id, kg: 90, measuredAt: app.now }))),
    );

    await importText(app, SAMPLE_TEXT);

    expect(getIds(app.diary.weights)).toEqual(['weight-1', 'health-sample-2', 'health-sample-3']);
  });

  test('the deleted sample ids of the diary and the file are united', async () => {
    const app = await launchWithBackup();
    await importText(
      app,
      editSample((file) => (file.settings.deletedHealthSampleIds = ['other'])),
    );
    expect(app.diary.settings.deletedHealthSampleIds).toEqual(['sample-0', 'other']);
  });

  test('a weight keeps a sample id that the file predates', async () => {
    const app = await launchWithBackup();
    await importText(
      app,
      editSample((file) => (file.weights[0].healthSampleId = null)),
    );
    expect(app.diary.weights[0].healthSampleId).toBe('sample-1');
  });
});

describe('settings', () => {
  test.each([
    { onPhone: false, inFile: false, expected: false },
    { onPhone: true, inFile: false, expected: true },
    { onPhone: false, inFile: true, expected: true },
  ])('onboarding completes only with an accepted disclaimer: %j', async (acceptance) => {
    const app = await launchApp();
    await app.executeCommand(updatePreferences({ disclaimerAccepted: acceptance.onPhone }));
    const text = editSample((file) => (file.settings.disclaimerAccepted = acceptance.inFile));
    await importText(app, text);
    expect(app.diary.device.onboardingCompleted).toBe(acceptance.expected);
  });

  test('a file with no height keeps the height of the diary', async () => {
    const app = await launchWithBackup();
    await importText(
      app,
      editSample((file) => (file.settings.heightCm = null)),
    );
    expect(app.diary.settings.heightCm).toBe(170.18);
  });

  test('Maintenance Mode stays off without a goal weight', async () => {
    const app = await launchWithBackup(editSample((file) => delete file.settings.goalWeightKg));
    expect(app.diary.settings.maintenanceMode).toBe(false);
  });
});
