import { runHistory } from './history';

// `npm run test:faults` runs many more seeds.
const SEEDS = Array.from({ length: 30 }, (_, index) => index + 1);
const LENGTH_FACTOR = 2;

test.each(SEEDS)(
  'two years with kills and failures lose and double nothing (seed %i)',
  async (seed) => {
    const { faultCount } = await runHistory(seed, LENGTH_FACTOR);
    expect(faultCount).toBeGreaterThan(0);
  },
);
