import { clearDiary, setHealthSync } from '@/core/commands/settings';
import { deleteWeight, saveWeight } from '@/core/commands/weights';
import { parseLocalTime } from '../../../test/builders';
import { TestApp } from '../../../test/TestApp';

let app;
beforeEach(async () => {
  app = await TestApp.launch();
  await app.executeCommand(setHealthSync(true));
  await app.runtime.syncHealth();
});

const addSample = (fields) =>
  app.services.health.addSample({ id: 'sample', kg: 80, measuredAt: app.now, ...fields });
const getWrittenWeights = () =>
  app.phone
    .getState()
    .healthSamples.filter(({ isOwn }) => isOwn)
    .map(({ kg }) => kg);

async function logWeight(kg, measuredAt = app.now) {
  await app.executeCommand(saveWeight({ kg, measuredAt }));
  await app.waitUntilIdle();
}

async function logWhileUnreachable(weights) {
  app.phone.setState({ healthBehavior: 'failing' });
  for (const kg of weights) await logWeight(kg);
  app.phone.setState({ healthBehavior: 'granted' });
}

/** Runs `command` while the next call of the health store's `method` is in flight. */
function executeDuring(method, command) {
  const callStore = app.services.health[method];
  jest.spyOn(app.services.health, method).mockImplementationOnce(async (argument) => {
    await app.executeCommand(command);
    return callStore(argument);
  });
}

test('ten syncs import a sample once', async () => {
  addSample();
  for (let index = 0; index < 10; index++) await app.runtime.refreshInForeground();
  expect(app.diary.weights).toMatchObject([{ kg: 80, source: 'health', healthSampleId: 'sample' }]);
});

test('a manual weight is written with its date as soon as it is saved', async () => {
  const measuredAt = parseLocalTime('2027-01-03 07:00');
  await logWeight(81, measuredAt);
  expect(app.phone.getState().healthSamples).toMatchObject([{ kg: 81, measuredAt }]);
});

test('a written weight does not return as a second entry, even if the store lists it', async () => {
  await logWeight(81);
  addSample(app.phone.getState().healthSamples[0]);
  await app.restart();
  expect(app.diary.weights).toMatchObject([{ source: 'manual' }]);
});

test('nothing is read or written while sync is off', async () => {
  await app.executeCommand(setHealthSync(false));
  addSample();
  await logWeight(81);
  await app.restart();
  expect(app.diary.weights).toMatchObject([{ kg: 81 }]);
  expect(getWrittenWeights()).toEqual([]);
});

test.each([
  ['deletion', (entry) => deleteWeight(entry.id), []],
  ['edit', (entry) => saveWeight({ ...entry, kg: 79 }), [{ kg: 79 }]],
])('the %s of a synced weight survives the next sync', async (_, createCommand, expected) => {
  addSample();
  await app.restart();
  await app.executeCommand(createCommand(app.diary.weights[0]));
  await app.restart();
  expect(app.diary.weights).toMatchObject(expected);
});

test.each([
  ['2026-11-01 08:00', '2027-01-07 12:01'],
  ['2020-01-01 08:00', '2027-01-08 12:00'],
])('a sample back-dated to %s is imported by %s', async (sampleTime, syncTime) => {
  addSample({ measuredAt: parseLocalTime(sampleTime) });
  app.setTime(syncTime);
  await app.runtime.refreshInForeground();
  expect(app.diary.weights).toHaveLength(1);
});

test('samples outside 20 to 400 kg are passed over', async () => {
  for (const kg of [19.9, 20, 400, 400.1, NaN]) addSample({ id: String(kg), kg });
  await app.restart();
  expect(app.diary.weights.map(({ kg }) => kg)).toEqual([20, 400]);
});

test.each([
  ['denied', { isHealthAccessDenied: true }],
  ['failing', { failedTasks: ['health'] }],
])('with the store %s, a weight is saved and the state is %j', async (healthBehavior, expected) => {
  app.phone.setState({ healthBehavior });
  await logWeight(81);
  expect(app.state).toMatchObject({ ...expected, diary: { weights: [{ kg: 81 }] } });
});

test('a failed write is tried again after a restart', async () => {
  await logWhileUnreachable([81]);
  await app.restart();
  expect(getWrittenWeights()).toEqual([81]);
});

test('concurrent syncs write a weight once', async () => {
  await logWhileUnreachable([81]);
  const writeWeight = jest.spyOn(app.services.health, 'writeWeight');
  await Promise.all(Array.from({ length: 10 }, () => app.runtime.syncHealth()));
  expect(writeWeight).toHaveBeenCalledTimes(1);
});

test('a weight that the store refuses does not block the next one', async () => {
  await logWhileUnreachable([81, 82]);
  jest
    .spyOn(app.services.health, 'writeWeight')
    .mockRejectedValueOnce(new Error('injected failure'));
  await app.runtime.syncHealth();
  expect(getWrittenWeights()).toEqual([82]);
  expect(app.state.failedTasks).toEqual(['health']);
});

test('a weight that is deleted before its write is never written', async () => {
  await logWhileUnreachable([81]);
  await app.executeCommand(deleteWeight(app.diary.weights[0].id));
  await app.restart();
  expect(getWrittenWeights()).toEqual([]);
});

describe.each([
  ['deleting all data', clearDiary()],
  ['switching sync off', setHealthSync(false)],
])('%s', (_, command) => {
  test('during a read imports nothing', async () => {
    addSample();
    executeDuring('readWeights', command);
    await app.runtime.syncHealth();
    expect(app.diary.weights).toEqual([]);
  });

  test('during a write stops the later writes', async () => {
    await logWhileUnreachable([81, 82]);
    executeDuring('writeWeight', command);
    await app.runtime.syncHealth();
    expect(getWrittenWeights()).toEqual([81]);
  });
});
