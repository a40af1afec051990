import * as fc from 'fast-check';
import { describeBackupProblem } from '@/presenters/backupProblem';
import { PROPERTY_SEED } from '../../../../test/builders';
import { BackupError } from '../errors';
import { writeBackup } from '../writeBackup';
import { editSample, importText, launchApp, removeOptionalFields, SAMPLE_TEXT } from './helpers';

const BOUNDARY_VALUES = [
  ...[undefined, null, true, '', ' ', [], {}, '__proto__', 'constructor', '\ud800', '\0'],
  ...[0, 1, -1, 6, 365, 0.1 + 0.2, 1e-7, 1e21, '-0', '1,5', 'x'.repeat(200), 'x'.repeat(2000)],
  ...['0000-01-01', '0200-01-01', '9000-12-31', '9999-12-31', '2027-02-29', '24:00', '23:59'],
  ...['0200-01-02T00:00+14:00', '9000-12-01T24:00-14:00', '1970-01-01T00:00:00.0009Z'],
  ...['daily', 'weekly', 'everyNDays', 'skipped', 'scale1to5', 'medication-2', 'shot-2'],
];

function listSlots(node) {
  if (node === null || typeof node !== 'object') return [];
  return Object.keys(node).flatMap((key) => [{ parent: node, key }, ...listSlots(node[key])]);
}

const mutationArbitrary = fc.record({
  slotIndex: fc.noBias(fc.nat()),
  value: fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...BOUNDARY_VALUES) },
    { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2 }) },
  ),
});

const mutatedFileArbitrary = fc
  .tuple(fc.boolean(), fc.array(mutationArbitrary, { minLength: 1, maxLength: 2 }))
  .map(([isMinimal, mutations]) =>
    editSample((file) => {
      if (isMinimal) removeOptionalFields(file);
      const slots = listSlots(file);
      for (const { slotIndex, value } of mutations) {
        const { parent, key } = slots[slotIndex % slots.length];
        parent[key] = value;
      }
    }),
  );

const splicedTextArbitrary = fc
  .tuple(fc.noBias(fc.nat(SAMPLE_TEXT.length)), fc.nat(3), fc.string({ maxLength: 2 }))
  .map(
    ([index, removedLength, inserted]) =>
      SAMPLE_TEXT.slice(0, index) + inserted + SAMPLE_TEXT.slice(index + removedLength),
  );

/** Returns whether `text` was accepted. */
async function checkImport(text) {
  const app = await launchApp();
  try {
    await importText(app, text);
  } catch (error) {
    if (!(error instanceof BackupError)) throw error;
    expect(describeBackupProblem(error.problem)).not.toContain('undefined');
    return false;
  }
  const imported = app.diary;
  await app.restart();
  expect(app.diary).toEqual(imported);
  expect(app.loggedErrors).toEqual([]);
  const summary = await importText(app, await writeBackup(app.diary, app.now));
  expect(summary.total).toMatchObject({ added: 0, updated: 0 });
  return true;
}

test.each([
  ['replaced values', mutatedFileArbitrary],
  ['spliced text', splicedTextArbitrary],
])('a file with %s is rejected, or survives a restart and an export', async (_name, arbitrary) => {
  const outcomes = new Set();
  await fc.assert(
    fc.asyncProperty(arbitrary, async (text) => void outcomes.add(await checkImport(text))),
    { seed: PROPERTY_SEED, numRuns: 500 },
  );
  expect(outcomes).toEqual(new Set([true, false]));
});
