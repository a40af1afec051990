import { EMPTY_DIARY } from '@/core/collections';
import { clearDiary } from '@/core/commands/settings';
import { isPlusActive } from '@/core/tiers';
import { launchWithFullDiary } from '../../../test/fullDiary';

let app;
beforeEach(async () => {
  app = await launchWithFullDiary();
});

test('deleting all data leaves no trace of any entry in storage', async () => {
  const [sideEffect] = app.diary.sideEffects;
  const added = Array.from({ length: 150 }, (_, index) => ({
    ...sideEffect,
    id: `long-${index}`,
    note: 'x'.repeat(2000),
  }));
  await app.executeCommand(() => ({ sideEffects: { added } }));
  const { plusExpiresAt } = app.diary.settings;
  const { processedWatchActionIds } = app.diary.device;
  await app.executeCommand(clearDiary());

  const { manifest, settings, device, ...chunks } = Object.fromEntries(app.storedEntries);
  expect(new Set(Object.values(chunks))).toEqual(new Set(['[]']));
  expect(new Set(Object.values(JSON.parse(manifest).chunkCounts))).toEqual(new Set([0]));
  expect(JSON.parse(settings)).toEqual({
    ...EMPTY_DIARY.settings,
    plusActive: true,
    plusExpiresAt,
  });
  expect(JSON.parse(device)).toEqual({ ...EMPTY_DIARY.device, processedWatchActionIds });
});

test('it clears the reminders and both snapshots', async () => {
  await app.runtime.executeCommand(clearDiary());
  await app.waitUntilIdle();
  expect(app.phone.getState()).toMatchObject({
    pendingNotifications: [],
    displayedNotifications: [],
    widgetSnapshot: { medications: [] },
    watchSnapshot: { medications: [] },
  });
});

test('it leaves the purchase and the health store alone', async () => {
  await app.executeCommand(clearDiary());
  expect(isPlusActive(app.diary.settings, app.now)).toBe(true);
  expect(app.phone.getState().healthSamples).toHaveLength(2);
});

test.each([
  ['reminders', 'rebuildAll'],
  ['watch', 'publishSnapshot'],
  ['widgets', 'publishSnapshot'],
])(
  'a call of %s.%s that is in flight does not bring the old data back',
  async (service, method) => {
    const callService = app.services[service][method];
    let finishCall;
    jest.spyOn(app.services[service], method).mockImplementationOnce(async (argument) => {
      await new Promise((resolve) => (finishCall = resolve));
      await callService(argument);
    });
    void app.runtime.syncOutputs();
    await app.waitUntilIdle();
    await app.runtime.executeCommand(clearDiary());
    await app.waitUntilIdle();
    finishCall();
    await app.waitUntilIdle();
    expect(JSON.stringify(app.phone.getState())).not.toContain('Wegovy');
  },
);
