import * as fc from 'fast-check';
import { importBackup } from '@/core/backup/importBackup';
import { readBackup } from '@/core/backup/readBackup';
import { writeBackup } from '@/core/backup/writeBackup';
import { applyChange } from '@/core/change';
import { countRecords, EMPTY_DIARY } from '@/core/collections';
import { PROPERTY_SEED } from '../../../test/builders';
import { launchWithFullDiary } from '../../../test/fullDiary';
import { salvageDiary } from '../salvageDiary';

let app, entries;
beforeAll(async () => {
  app = await launchWithFullDiary();
  entries = Object.fromEntries(app.storedEntries);
});

const salvageAfterReplacing = (key, pattern, replacement) =>
  salvageDiary({ ...entries, [key]: entries[key].replace(pattern, replacement) });

test('a missing manifest loses no record and no setting', () => {
  expect(salvageDiary({ ...entries, manifest: null })).toEqual({
    ...app.diary,
    device: EMPTY_DIARY.device,
  });
});

test('a truncated chunk keeps the records before the cut', () => {
  expect(salvageAfterReplacing('shots/0', /.{10}$/, '').shots).toEqual(
    app.diary.shots.slice(0, -1),
  );
});

test('a chunk with a malformed start keeps the records after it', () => {
  expect(salvageAfterReplacing('shots/0', /^.{10}/, '\0').shots).toEqual(app.diary.shots.slice(1));
});

test('a shot with an impossible dose is omitted, not rounded', () => {
  expect(salvageAfterReplacing('shots/0', '25000', '25000.5').shots).toEqual(
    app.diary.shots.slice(1),
  );
});

test('a note with a brace survives in an undamaged chunk', () => {
  expect(salvageAfterReplacing('shots/0', 'New pen', ':-}').shots[0].note).toBe(':-}');
});

test('malformed settings are replaced by the defaults', () => {
  expect(salvageAfterReplacing('settings', /.$/, '').settings).toEqual(EMPTY_DIARY.settings);
});

test('whichever range of a value is zeroed, every salvaged record can be imported', async () => {
  const property = fc.asyncProperty(
    fc.constantFrom(...Object.keys(entries)),
    fc.nat(600),
    fc.integer({ min: 1, max: 300 }),
    async (key, offset, length) => {
      const start = offset % entries[key].length;
      const json =
        entries[key].slice(0, start) + '\0'.repeat(length) + entries[key].slice(start + length);
      const salvaged = salvageDiary({ ...entries, [key]: json });
      const backup = await readBackup(await writeBackup(salvaged, app.now));
      const change = importBackup(backup)({ diary: EMPTY_DIARY, now: app.now });
      expect(countRecords(applyChange(EMPTY_DIARY, change))).toBe(countRecords(salvaged));
    },
  );
  await fc.assert(property, { seed: PROPERTY_SEED, numRuns: 200 });
});
