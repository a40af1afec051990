import * as fc from 'fast-check';
import { deleteMedicationWithShots } from '@/core/commands/medications';
import { updatePreferences } from '@/core/commands/settings';
import { saveShot } from '@/core/commands/shots';
import { saveWeight } from '@/core/commands/weights';
import { createMemoryStorage } from '../../../dev/standins/storage';
import { PROPERTY_SEED } from '../../../test/builders';
import { launchWithFullDiary } from '../../../test/fullDiary';
import { TestApp } from '../../../test/TestApp';
import { MAX_CHUNK_LENGTH } from '../chunks';
import { StorageWriteError } from '../errors';
import { readDiary } from '../readDiary';
import { writeChange } from '../writeChange';

/** JSON escapes each character of this note to six, which makes the largest possible record. */
function createLargeRecord(id, occurredAt) {
  return { id, type: 'nausea', severity: 1, occurredAt, shotId: null, note: '\u0001'.repeat(2000) };
}

async function writeLargeDiary() {
  const entries = new Map();
  const storage = createMemoryStorage(entries);
  const added = Array.from({ length: 30 }, (_, index) => createLargeRecord(`id-${index}`, index));
  const stored = await writeChange(storage, await readDiary(storage), { sideEffects: { added } });
  return { entries, storage, stored };
}

test('no chunk exceeds the maximum length', async () => {
  const { entries } = await writeLargeDiary();
  expect(Math.max(...[...entries.values()].map(({ length }) => length))).toBeLessThanOrEqual(
    MAX_CHUNK_LENGTH,
  );
});

test('a new record rewrites only the last chunk and the manifest, even if it is backdated', async () => {
  const { storage, stored } = await writeLargeDiary();
  const setMany = jest.spyOn(storage, 'setMany');
  await writeChange(storage, stored, { sideEffects: { added: [createLargeRecord('new', -1)] } });
  expect(Object.keys(setMany.mock.calls[0][0])).toEqual(['sideEffects/4', 'manifest']);
});

test('after any additions and removals, a read returns the records in time order', async () => {
  const stepArbitrary = fc.record({
    addedTimes: fc.array(fc.nat(50), { maxLength: 12 }),
    removalStart: fc.nat(15),
    removalCount: fc.nat(15),
    restarts: fc.boolean(),
  });
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 4, maxLength: 8 }),
    async (steps) => {
      const storage = createMemoryStorage();
      const expectedIds = new Set();
      let stored = await readDiary(storage);
      let idCount = 0;
      for (const { addedTimes, removalStart, removalCount, restarts } of steps) {
        // An id starts with its time, so sorted ids are in time order.
        const added = addedTimes.map((time) =>
          createLargeRecord(`${100 + time}-${idCount++}`, time),
        );
        const removed = stored.diary.sideEffects.slice(removalStart, removalStart + removalCount);
        for (const { id } of added) expectedIds.add(id);
        for (const { id } of removed) expectedIds.delete(id);
        const written = await writeChange(storage, stored, { sideEffects: { added, removed } });
        const read = await readDiary(storage);
        for (const { diary } of [written, read])
          expect(diary.sideEffects.map(({ id }) => id)).toEqual([...expectedIds].sort());
        stored = restarts ? read : written;
      }
    },
  );
  await fc.assert(property, { seed: PROPERTY_SEED, numRuns: 40 });
});

test('a command that changes several collections is one write', async () => {
  const app = await launchWithFullDiary();
  const setMany = jest.spyOn(app.services.storage, 'setMany');
  await app.executeCommand(deleteMedicationWithShots(app.diary.medications[0].id));
  expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual([
    ['medications/0', 'shots/0', 'sideEffects/0', 'manifest'],
  ]);
});

test('an entry is not shown before its write has finished', async () => {
  const app = await TestApp.launch();
  jest.spyOn(app.services.storage, 'setMany').mockReturnValue(new Promise(() => {}));
  void app.executeCommand(saveWeight({ kg: 80, measuredAt: app.now }));
  await app.waitUntilIdle();
  expect(app.diary.weights).toEqual([]);
});

test('a failed write changes nothing, and does not leak into the next write', async () => {
  const app = await TestApp.launch();
  app.phone.setState({ failsWrites: true });
  await expect(app.executeCommand(saveWeight({ kg: 80, measuredAt: app.now }))).rejects.toThrow(
    StorageWriteError,
  );
  expect(app.diary.weights).toEqual([]);
  app.phone.setState({ failsWrites: false });
  await app.executeCommand(saveWeight({ kg: 81, measuredAt: app.now }));
  await app.restart();
  expect(app.diary.weights).toMatchObject([{ kg: 81 }]);
});

test('commands that start together, before the first read, are all stored', async () => {
  const app = await TestApp.launch();
  app.startProcess();
  await Promise.all(
    [80, 81, 82].map((kg) => app.executeCommand(saveWeight({ kg, measuredAt: app.now }))),
  );
  await app.restart();
  expect(app.diary.weights.map(({ kg }) => kg)).toEqual([80, 81, 82]);
});

test.each([
  ['setting', () => updatePreferences({ heightCm: undefined })],
  ['record', ({ shots }) => saveShot({ ...shots[0], takenAt: Date.UTC(-1, 0) })],
])('a %s that could not be read back is not written', async (_, createCommand) => {
  const app = await launchWithFullDiary();
  await expect(app.executeCommand(createCommand(app.diary))).rejects.toThrow(StorageWriteError);
  await app.restart();
  expect(app.state.loadStatus).toBe('ready');
});
