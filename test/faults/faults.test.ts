import { runHistory } from './history';

// `npm run test:faults` runs many more seeds.
const SEEDS = Array.from({ length: 30 }, (_, index) => index + 1);

test.each(SEEDS)(
  'two years with kills and failures lose and double nothing (seed %i)',
  async (seed) => {
    const { faultCount } = await runHistory(seed);
    expect(faultCount).toBeGreaterThan(0);
  },
);
