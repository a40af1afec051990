import { EMPTY_DIARY } from '../../collections';
import { readBackup } from '../readBackup';
import { writeBackup } from '../writeBackup';

test.each([0, 1, 500, 501, 1001])(
  '%d records, written in batches, are all read back',
  async (length) => {
    const weights = Array.from({ length }, (_, index) => ({
      id: `weight-${index}`,
      kg: 80,
      measuredAt: Date.UTC(2027, 0, 1, index),
      source: 'manual',
      healthSampleId: null,
    }));
    const text = await writeBackup({ ...EMPTY_DIARY, weights }, Date.UTC(2028, 0));
    expect((await readBackup(text)).weights).toEqual(weights);
  },
);
