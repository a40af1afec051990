import { DAILY_TABLET, parseLocalTime } from '../../../test/builders';
import { TestApp } from '../../../test/TestApp';
import {
  archiveMedication,
  chooseFreeMedication,
  deleteMedicationWithShots,
} from '../commands/medications';
import { deleteShot, saveShot, skipDose } from '../commands/shots';
import { getReadOnlyReason } from '../tiers';

// Three medications under Plus. The custom one was logged last, and Wegovy before it.
let app, tablet, tabletDose, weeklyShot;
beforeEach(async () => {
  app = await TestApp.launch();
  await app.activatePlus();
  tablet = await app.addMedication(DAILY_TABLET);
  const weekly = await app.addMedication();
  const custom = await app.addMedication({ name: 'Custom', catalogId: null });
  tabletDose = await app.logShotAt(tablet, '2027-01-10 08:00');
  weeklyShot = await app.logShotAt(weekly, '2027-01-11 08:00', { site: 'thighRight' });
  await app.logShotAt(custom, '2027-01-11 09:00');
});

const getWritableNames = () =>
  app.diary.medications
    .filter((medication) => !getReadOnlyReason(app.diary, medication, app.now))
    .map(({ name }) => name);

test('an unreachable store does not end Plus early', async () => {
  app.phone.setState({ storeBehavior: 'failing' });
  await app.restart();
  expect(getWritableNames()).toHaveLength(3);
});

test('Plus ends at its expiry without the store or a restart', () => {
  app.setTime(app.diary.settings.plusExpiresAt);
  expect(getWritableNames()).toEqual(['Wegovy']);
});

describe('after Plus ends', () => {
  beforeEach(() => app.expirePlus());

  test('the most recently logged listed medication stays writable', () => {
    expect(getWritableNames()).toEqual(['Wegovy']);
  });

  test.each([
    ['deleting', () => deleteShot(weeklyShot.id)],
    ['backdating', () => saveShot({ ...weeklyShot, takenAt: parseLocalTime('2027-01-09 08:00') })],
  ])('%s its last shot keeps it writable', async (_, createCommand) => {
    await app.executeCommand(createCommand());
    expect(getWritableNames()).toEqual(['Wegovy']);
  });

  test('the user may choose another listed medication', async () => {
    await app.executeCommand(chooseFreeMedication(tablet.id));
    expect(getWritableNames()).toEqual(['Rybelsus']);
  });

  test.each([
    ['a new shot', () => app.logShot(tablet)],
    ['a skip', () => app.executeCommand(skipDose(tablet.id, '2027-01-11'))],
    ['the deletion of a shot', () => app.executeCommand(deleteShot(tabletDose.id))],
    ['an edit', () => app.editMedication(tablet, { timeOfDay: '09:00' })],
  ])('a read-only medication refuses %s', async (_, runCommand) => {
    await expect(runCommand()).rejects.toMatchObject({ code: 'medicationReadOnly' });
  });

  test.each([archiveMedication, deleteMedicationWithShots])(
    'a read-only medication accepts %p',
    async (createCommand) => {
      await app.executeCommand(createCommand(tablet.id));
      expect(app.diary.medications.filter(({ active }) => active)).toHaveLength(2);
    },
  );

  test('every medication is still reminded, the read-only ones with Snooze alone', () => {
    const actions = app.diary.medications.map(
      ({ id }) => app.pendingNotifications.find(({ medicationId }) => medicationId === id).actions,
    );
    expect(actions).toEqual([['snooze'], ['take', 'snooze', 'skip'], ['snooze']]);
  });

  test('an edited shot keeps its site', async () => {
    await app.executeCommand(saveShot({ ...weeklyShot, note: 'Edited' }));
    expect(app.diary.shots[1]).toMatchObject({ site: 'thighRight', note: 'Edited' });
  });

  test('renewing makes every medication writable again', async () => {
    await app.activatePlus();
    expect(getWritableNames()).toHaveLength(3);
  });
});
