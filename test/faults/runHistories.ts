// Usage: npm run test:faults -- [history count] [first seed] [length factor]
// Runs outside Jest, whose sandbox makes a history slower.
import { runHistory } from './history';

function reportFailure(error) {
  console.error(error);
  process.exitCode = 1;
}

async function runHistories(historyCount = 10_000, firstSeed = 1, lengthFactor = 1) {
  if (
    ![historyCount, firstSeed, lengthFactor].every((value) => Number.isInteger(value) && value > 0)
  )
    throw new Error('history count, first seed and length factor must be positive integers');
  const results = [];
  for (let seed = firstSeed; seed < firstSeed + historyCount; seed++)
    await runHistory(seed, lengthFactor).then((result) => results.push(result), reportFailure);

  const sumField = (field) => results.reduce((sum, result) => sum + result[field], 0);
  console.log(`${results.length} of ${historyCount} histories passed`);
  console.log(`${sumField('stepCount')} steps, ${sumField('faultCount')} with a fault`);
}

globalThis.getTimeZone = () => process.env.TZ;
globalThis.setTimeZone = (timeZone) => {
  process.env.TZ = timeZone;
};

runHistories(...process.argv.slice(2).map(Number)).catch(reportFailure);
