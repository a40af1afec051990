import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { createRandom } from '../../dev/samples/random';
import { TIME_ZONES } from '../builders';
import { DiaryModel } from './DiaryModel';
import * as entrySteps from './entrySteps';
import { FAULT_KINDS, FaultyApp, SERVICE_CALLS } from './FaultyApp';
import {
  assertDiaryMatches,
  assertRemindersMatch,
  assertSnapshotMatches,
  hasPlus,
} from './invariants';
import { DAY_MS, HOUR_MS } from './modelSchedule';
import * as remoteSteps from './remoteSteps';
import * as systemSteps from './systemSteps';

// Steps come in bursts, because most faults need several steps within one dose interval.
const BURST_COUNT = 3;
const BURST_LENGTHS = [3, 4, 5, 14];
const BURST_INTERVAL_MS = (731 * DAY_MS) / (BURST_COUNT - 1);
const FAULT_PROBABILITY = 0.4;
const UNDO_PROBABILITY = 0.2;

const WEIGHTED_STEPS = [
  [entrySteps.createMedication, 2],
  [entrySteps.editMedication, 2],
  [entrySteps.removeMedication, 1],
  [entrySteps.logShot, 7],
  [entrySteps.editShot, 3],
  [entrySteps.logWeight, 2],
  [entrySteps.logSideEffect, 2],
  [entrySteps.logNutrition, 2],
  [entrySteps.deleteEntry, 4],
  [remoteSteps.pressReminderButton, 8],
  [remoteSteps.tapWatch, 6],
  [remoteSteps.deliverWatchActions, 3],
  [systemSteps.travel, 2],
  [systemSteps.syncHealthSample, 3],
  [systemSteps.togglePlus, 2],
  [systemSteps.exportFile, 1],
  [systemSteps.importFile, 2],
  [systemSteps.deleteAllData, 1],
].flatMap(([createStep, weight]) => Array(weight).fill(createStep));

function pickFault(random) {
  if (random.getFraction() >= FAULT_PROBABILITY) return null;
  return {
    call: random.pickItem(['storage.setMany', random.pickItem(SERVICE_CALLS)]),
    kind: random.pickItem(FAULT_KINDS),
    skipCount: random.pickItem([0, 0, 0, 1]),
  };
}

/** Restarts the app until a launch meets no fault. */
async function recoverApp({ app, random }) {
  let outcome;
  do {
    outcome = await app.runWithFault(pickFault(random), () => app.restart());
    assert.ifError(outcome.error);
  } while (outcome.hasFaulted);
  assert.ifError(app.loggedErrors[0]);
}

function isLegitimateRefusal(app, error) {
  const needsPlus = ['plusRequired', 'medicationReadOnly'].includes(error.code);
  return needsPlus
    ? !hasPlus(app) && app.diary.medications.length > 0
    : error.code === 'doseAlreadyTaken';
}

/**
 * `createStep` returns null if the app has nothing to do. A step has a `command`, or a `run`
 * function that also syncs the outputs. Its `updateModel` is called if it took effect.
 */
async function runStep(history, createStep) {
  const { app, model, random, trace } = history;
  app.nextId = `entry-${trace.length}`;
  const fault = pickFault(random);
  trace.push({ time: app.now, name: createStep.name, ...fault });
  const step = await createStep(history);
  history.undoOffer = null;
  if (!step) return;

  const modelBefore = model.clone();
  const outcome = await app.runWithFault(
    fault,
    step.run ?? (() => app.runtime.executeCommand(step.command)),
  );
  if (outcome.hasFaulted) {
    history.faultCount++;
    await recoverApp(history);
  } else {
    assert.ifError(
      [outcome.error, ...app.loggedErrors].find(
        (error) => error && !isLegitimateRefusal(app, error),
      ),
    );
  }

  // What was reported as saved must be there. After a kill, the commit decides.
  const tookEffect = outcome.isResolved || (!outcome.error && outcome.hasCommitted);
  if (tookEffect) step.updateModel?.();
  if (tookEffect && step.canUndo && !outcome.hasFaulted)
    history.undoOffer = { ...outcome.value, modelBefore };
  model.syncHealth(app.phone.getState().healthSamples);
  assertDiaryMatches(history);

  const changedSchedule = () =>
    ['medications', 'shots'].some(
      (name) => !isDeepStrictEqual(model.records[name], modelBefore.records[name]),
    );
  if (outcome.hasFaulted || (tookEffect && step.run) || changedSchedule()) {
    assertRemindersMatch(history);
    assertSnapshotMatches(history);
  }
}

async function runSteps(history, lengthFactor) {
  const { app, random } = history;
  const startTime = app.now;
  await runStep(history, systemSteps.togglePlus);
  for (let burstIndex = 0; burstIndex < BURST_COUNT; burstIndex++) {
    app.setTime(startTime + burstIndex * BURST_INTERVAL_MS);
    const burstLength = random.pickItem(BURST_LENGTHS) * lengthFactor;
    for (let stepIndex = 0; stepIndex < burstLength; stepIndex++) {
      app.setTime(
        app.now + random.getInteger(60_000, random.pickItem([HOUR_MS, DAY_MS, 7 * DAY_MS])),
      );
      const hasMedication = history.model.listActiveMedications().length > 0;
      await runStep(
        history,
        hasMedication ? random.pickItem(WEIGHTED_STEPS) : entrySteps.createMedication,
      );
      if (history.undoOffer && random.getFraction() < UNDO_PROBABILITY)
        await runStep(history, entrySteps.undoLastChange);
    }
  }
  await runStep(history, remoteSteps.deliverWatchActions);
  await runStep(history, systemSteps.travel);
}

/**
 * Simulates two years of use in about 20 × `lengthFactor` steps.
 * Rejects with the seed and the steps if an invariant fails.
 */
export async function runHistory(seed, lengthFactor) {
  // Hashed, because consecutive seeds give this generator correlated sequences.
  const random = createRandom(createHash('sha256').update(String(seed)).digest().readUInt32BE());
  setTimeZone(random.pickItem(TIME_ZONES));
  const app = await FaultyApp.launch();
  app.setTime(app.now + random.getInteger(0, 365) * DAY_MS);
  const history = {
    app,
    random,
    model: new DiaryModel(),
    watchActions: { waiting: [], delivered: [] },
    backups: [],
    undoOffer: null,
    trace: [],
    faultCount: 0,
  };

  try {
    await runSteps(history, lengthFactor);
  } catch (error) {
    const lines = history.trace.map(
      ({ time, name, kind = '', call = '' }) =>
        `${new Date(time).toISOString()} ${name} ${kind} ${call}`,
    );
    throw new Error(
      `history with seed ${seed} and length factor ${lengthFactor} failed in ${getTimeZone()}:\n${lines.join('\n')}\n${error.stack}`,
    );
  }
  return { stepCount: history.trace.length, faultCount: history.faultCount };
}
