import { COLLECTION_NAMES, EMPTY_DIARY } from '@/core/collections';
import { saveWeight } from '@/core/commands/weights';
import { createMemoryStorage } from '../../../dev/standins/storage';
import { TestApp } from '../../../test/TestApp';
import { StorageReadError } from '../errors';
import { readDiary } from '../readDiary';
// What version 1 wrote, with each value parsed. Every release must read it, so it is never edited.
import STORAGE_V1 from './fixtures/storage-v1.json';

async function launchWithSample() {
  const app = await TestApp.launch({ time: '2027-01-25 07:10' });
  app.storedEntries = new Map(
    Object.entries(STORAGE_V1).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  app.phone.setState({
    subscription: { isTrial: false, expiresAt: STORAGE_V1.settings.plusExpiresAt },
  });
  app.startProcess();
  await app.runtime.refreshInBackground();
  return app;
}

const replaceText =
  (key, pattern, replacement) =>
  ({ storedEntries }) =>
    storedEntries.set(key, storedEntries.get(key).replace(pattern, replacement));

test('storage without any key is an empty diary', async () => {
  expect((await readDiary(createMemoryStorage())).diary).toEqual(EMPTY_DIARY);
});

test('storage version 1 is read with every field', async () => {
  const { settings, device } = STORAGE_V1;
  const collections = Object.fromEntries(
    COLLECTION_NAMES.map((name) => [name, STORAGE_V1[`${name}/0`]]),
  );
  expect((await launchWithSample()).diary).toMatchObject({ ...collections, settings, device });
});

test.each([
  ['a failed read', 'unreadable', (app) => app.phone.setState({ failsReads: true })],
  ['a newer version', 'newerVersion', replaceText('manifest', '"version":1', '"version":2')],
  ['a missing manifest', 'damaged', (app) => app.storedEntries.delete('manifest')],
  ['a missing chunk', 'damaged', (app) => app.storedEntries.delete('shots/0')],
  ['a missing chunk count', 'damaged', replaceText('manifest', '"shots":1,', '')],
  ['missing settings', 'damaged', (app) => app.storedEntries.delete('settings')],
  ['a truncated chunk', 'damaged', replaceText('shots/0', /.{10}$/, '')],
  ['an impossible dose', 'damaged', replaceText('shots/0', '25000', '25000.5')],
  ['a null record', 'damaged', replaceText('weights/0', '[', '[null,')],
  ['a field of the wrong type', 'damaged', replaceText('weights/0', '80.5', 'null')],
])(
  '%s is reported as %s, and overwrites neither storage nor the outputs',
  async (_, loadStatus, injectFault) => {
    const app = await launchWithSample();
    injectFault(app);
    const expectedEntries = new Map(app.storedEntries);
    const expectedPhoneState = app.phone.getState();

    await app.restart();
    await expect(app.executeCommand(saveWeight({ kg: 80, measuredAt: app.now }))).rejects.toThrow(
      StorageReadError,
    );
    await app.runtime.syncOutputs();
    expect(app.state.loadStatus).toBe(loadStatus);
    expect(app.storedEntries).toEqual(expectedEntries);
    expect(app.phone.getState()).toEqual(expectedPhoneState);
  },
);

test('a retry after a failed read loads the diary', async () => {
  const app = await launchWithSample();
  const { diary } = app;
  app.phone.setState({ failsReads: true });
  await app.restart();
  app.phone.setState({ failsReads: false });
  await app.runtime.refreshInBackground();
  expect(app.state).toMatchObject({ loadStatus: 'ready', diary });
});

async function launchWithoutPaint(injectFault) {
  const app = await launchWithSample();
  injectFault(app);
  app.startProcess();
  jest.spyOn(app.services.clock, 'waitForPaint').mockReturnValue(new Promise(() => {}));
  void app.runtime.refreshInForeground();
  await app.waitUntilIdle();
  return app;
}

test('an invalid dose is reported before the diary is displayed', async () => {
  const app = await launchWithoutPaint(replaceText('shots/0', '25000', '25000.5'));
  expect(app.state).toMatchObject({ loadStatus: 'damaged', diary: EMPTY_DIARY });
});

test('a command does not write while the displayed diary is still being validated', async () => {
  const app = await launchWithoutPaint(replaceText('weights/0', '80.5', 'null'));
  const expectedEntries = new Map(app.storedEntries);
  void app.executeCommand(saveWeight({ kg: 80, measuredAt: app.now }));
  await app.waitUntilIdle();
  expect(app.state.loadStatus).toBe('validating');
  expect(app.storedEntries).toEqual(expectedEntries);
});

test('a command in a process without a screen does not wait for a paint', async () => {
  const app = await TestApp.launch();
  app.startProcess();
  jest.spyOn(app.services.clock, 'waitForPaint').mockReturnValue(new Promise(() => {}));
  await app.executeCommand(saveWeight({ kg: 80, measuredAt: app.now }));
  expect(app.diary.weights).toMatchObject([{ kg: 80 }]);
});
