// Usage: npm run test:faults -- [history count] [first seed]
// Runs outside Jest, whose sandbox makes a history several times slower.
import { runHistory } from './history';

async function runHistories(historyCount = 10_000, firstSeed = 1) {
  if (!(historyCount > 0) || !Number.isInteger(firstSeed))
    throw new Error(`invalid history count ${historyCount} or first seed ${firstSeed}`);
  let stepCount = 0;
  let faultCount = 0;
  for (let seed = firstSeed; seed < firstSeed + historyCount; seed++) {
    const result = await runHistory(seed);
    stepCount += result.stepCount;
    faultCount += result.faultCount;
  }
  console.log(`${historyCount} histories passed: ${stepCount} steps, ${faultCount} with a fault`);
}

globalThis.getTimeZone = () => process.env.TZ;
globalThis.setTimeZone = (timeZone) => {
  process.env.TZ = timeZone;
};

runHistories(...process.argv.slice(2).map(Number)).catch((error) => {
  console.error(error);
  process.exitCode = 1;
});
