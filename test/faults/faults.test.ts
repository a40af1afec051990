import { runHistory } from './history';

// `npm run test:faults` runs many more.
const HISTORY_COUNT = 60;
const LENGTH_FACTOR = 2;

test('two years of use with kills and failures lose and double nothing', async () => {
  let faultCount = 0;
  for (let seed = 1; seed <= HISTORY_COUNT; seed++)
    faultCount += (await runHistory(seed, LENGTH_FACTOR)).faultCount;
  // `runHistory` asserts the invariants. This guards against faults that never fire.
  expect(faultCount).toBeGreaterThan(HISTORY_COUNT);
}, 300_000);
