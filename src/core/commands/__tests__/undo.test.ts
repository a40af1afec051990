import { createDose } from '../../../../test/builders';
import { launchWithMedication, TestApp } from '../../../../test/TestApp';
import { clearDiary, completeOnboarding, setHealthSync } from '../settings';
import { deleteShot, saveShot } from '../shots';
import { saveSideEffect } from '../sideEffects';
import { undoChange } from '../undo';
import { deleteWeight, saveWeight } from '../weights';

const EXPIRED = { code: 'undoExpired' };

/** Returns the function that the Undo button calls. */
async function executeWithUndo(app, command) {
  const { change, diary } = await app.executeCommand(command);
  return () => app.executeCommand(undoChange(change, diary));
}

test('undoing a shot restores the skip that it replaced and the scheduled dose', async () => {
  const { app } = await launchWithMedication();
  app.setTime('2027-01-11 07:00');
  await app.pressAction('skip');
  const expected = app.diary;
  const input = {
    ...app.diary.shots[0],
    id: undefined,
    dose: createDose('1'),
    updatesScheduledDose: true,
  };
  const runUndo = await executeWithUndo(app, saveShot(input));
  await runUndo();
  await app.restart();
  expect(app.diary).toEqual(expected);
});

test('undoing the deletion of a shot restores its links and the reminders', async () => {
  const { app, medication } = await launchWithMedication();
  const shot = await app.logShot(medication);
  await app.executeCommand(
    saveSideEffect({ type: 'nausea', severity: 1, occurredAt: app.now, shotId: shot.id, note: '' }),
  );
  const runUndo = await executeWithUndo(app, deleteShot(shot.id));
  await runUndo();
  expect(app.diary).toMatchObject({ shots: [shot], sideEffects: [{ shotId: shot.id }] });
  expect(app.pendingNotifications[0].doseDate).toBe('2027-01-18');
});

test('a deleted shot is not restored once its dose has been logged again', async () => {
  const { app, medication } = await launchWithMedication();
  const runUndo = await executeWithUndo(app, deleteShot((await app.logShot(medication)).id));
  await app.logShot(medication);
  await expect(runUndo()).rejects.toMatchObject(EXPIRED);
});

test('undoing a new weight does not discard a later edit of it', async () => {
  const app = await TestApp.launch();
  const runUndo = await executeWithUndo(app, saveWeight({ kg: 80, measuredAt: app.now }));
  await app.executeCommand(saveWeight({ ...app.diary.weights[0], kg: 81 }));
  await expect(runUndo()).rejects.toMatchObject(EXPIRED);
});

test('undo restores nothing after all data was deleted', async () => {
  const app = await TestApp.launch();
  await app.executeCommand(completeOnboarding({}));
  await app.executeCommand(saveWeight({ kg: 80, measuredAt: app.now }));
  const runUndo = await executeWithUndo(app, deleteWeight(app.diary.weights[0].id));
  await app.executeCommand(clearDiary());
  await expect(runUndo()).rejects.toMatchObject(EXPIRED);
});

test('a new weight can be undone after it was written to the health store', async () => {
  const app = await TestApp.launch();
  await app.executeCommand(setHealthSync(true));
  const runUndo = await executeWithUndo(app, saveWeight({ kg: 80, measuredAt: app.now }));
  await app.runtime.syncHealth();
  await runUndo();
  await app.restart();
  expect(app.diary.weights).toEqual([]);
});

test('a synced weight that is restored no longer counts as deleted', async () => {
  const app = await TestApp.launch();
  await app.executeCommand(setHealthSync(true));
  app.services.health.addSample({ id: 'sample', kg: 80, measuredAt: app.now });
  await app.runtime.syncHealth();
  const expected = app.diary;
  const runUndo = await executeWithUndo(app, deleteWeight(app.diary.weights[0].id));
  await runUndo();
  expect(app.diary).toEqual(expected);
});
