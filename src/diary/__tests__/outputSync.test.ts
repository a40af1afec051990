import { archiveMedication, updateMedication } from '@/core/commands/medications';
import { updatePreferences } from '@/core/commands/settings';
import { deleteShot, saveShot, skipDose } from '@/core/commands/shots';
import { saveWeight } from '@/core/commands/weights';
import { buildSnapshot } from '@/presenters/snapshot';
import { createDose, GERMAN_LOCALE } from '../../../test/builders';
import { launchWithMedication } from '../../../test/TestApp';

// The dose of 11 January is taken, and a reminder of the next one is displayed.
let app, medication, shot;
beforeEach(async () => {
  ({ app, medication } = await launchWithMedication());
  shot = await app.logShotAt(medication, '2027-01-11 08:00');
  app.setTime('2027-01-18 07:00');
  await app.activatePlus();
});

// Not `app.executeCommand`, which syncs the outputs itself.
const executeCommand = (command) => app.runtime.executeCommand(command);

function pressWithAppClosed(type) {
  app.startProcess();
  return app.pressAction(type);
}

function refreshAfter(changePhone) {
  changePhone();
  return app.runtime.refreshInBackground();
}

test.each([
  [
    'a shot',
    () =>
      executeCommand(
        saveShot({ ...shot, id: undefined, takenAt: app.now, countsFor: '2027-01-18' }),
      ),
  ],
  ['a skip', () => executeCommand(skipDose(medication.id, '2027-01-18'))],
  ['an edit', () => executeCommand(saveShot({ ...shot, site: 'thighLeft' }))],
  ['a deletion', () => executeCommand(deleteShot(shot.id))],
  [
    'a new time',
    () => executeCommand(updateMedication(medication.id, { ...medication, timeOfDay: '20:00' })),
  ],
  [
    'a new dose',
    () => executeCommand(updateMedication(medication.id, { ...medication, dose: createDose('1') })),
  ],
  ['archiving', () => executeCommand(archiveMedication(medication.id))],
  ['a weight', () => executeCommand(saveWeight({ kg: 91, measuredAt: app.now }))],
  ['the privacy setting', () => executeCommand(updatePreferences({ showMedicationNames: true }))],
  ['the end of Plus', () => app.services.billing.expireSubscription()],
  ['Take with the app closed', () => pressWithAppClosed('take')],
  ['Skip with the app closed', () => pressWithAppClosed('skip')],
  ['a new time zone', () => refreshAfter(() => setTimeZone('Asia/Kolkata'))],
  ['a new locale', () => refreshAfter(() => Object.assign(app, { locale: GERMAN_LOCALE }))],
  ['a background refresh', () => refreshAfter(() => app.setTime('2027-02-01 03:00'))],
])('%s rewrites the snapshot of the widgets and the watch', async (_, runTrigger) => {
  const previous = app.snapshot;
  app.setTime(app.now + 1000);
  await runTrigger();
  await app.waitUntilIdle();
  const { revision } = app.snapshot;
  expect(revision).toBeGreaterThan(previous.revision);
  expect(app.snapshot).not.toEqual({ ...previous, revision });
  expect(app.snapshot).toEqual(buildSnapshot(app.diary, app.now, app.state.formatter, revision));
  expect(app.phone.getState().watchSnapshot).toEqual(app.snapshot);
});

describe.each([
  ['reminders', 'rebuildAll', 'reminders'],
  ['watch', 'publishSnapshot', 'watchSnapshot'],
])('when %s.%s fails once', (service, method, task) => {
  beforeEach(async () => {
    jest.spyOn(app.services[service], method).mockRejectedValueOnce(new Error('injected failure'));
    await executeCommand(deleteShot(shot.id));
    await app.waitUntilIdle();
  });

  test('the widgets are still updated', () => {
    expect(app.snapshot.medications[0].lastLine).toBe('None logged yet');
  });

  test('the failure is recorded until the next sync succeeds', async () => {
    expect(app.state.failedTasks).toEqual([task]);
    await app.runtime.refreshInForeground();
    expect(app.state.failedTasks).toEqual([]);
  });
});
