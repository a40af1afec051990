import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { createClock } from '../clock';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ clearInitialURL: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

const setSystemTimeZone = (timeZone) => getCalendars.mockReturnValue([{ timeZone }]);

let clock;
beforeEach(() => {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 7, 12, 0, 45) });
  reloadAppAsync.mockReset();
  setSystemTimeZone('Europe/London');
  clock = createClock();
});
afterEach(() => jest.useRealTimers());

test('onMinute fires at the start of each minute', () => {
  const tickTimes = [];
  clock.onMinute(() => tickTimes.push(clock.getNow()));
  jest.advanceTimersByTime(100_000);
  expect(tickTimes).toEqual([Date.UTC(2027, 0, 7, 12, 1), Date.UTC(2027, 0, 7, 12, 2)]);
});

test('a listener can unsubscribe during its own tick', () => {
  const listener = jest.fn(() => unsubscribe());
  const unsubscribe = clock.onMinute(listener);
  jest.advanceTimersByTime(300_000);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('an unchanged time zone does not reload the app', async () => {
  await clock.syncTimeZone();
  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('a new time zone reloads the app and blocks the caller meanwhile', async () => {
  setSystemTimeZone('America/New_York');
  const onSettled = jest.fn();
  clock.syncTimeZone().then(onSettled, onSettled);
  await jest.advanceTimersByTimeAsync(4000);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  expect(onSettled).not.toHaveBeenCalled();
});

test('a reload that does not happen is reported', async () => {
  setSystemTimeZone('America/New_York');
  const assertion = expect(clock.syncTimeZone()).rejects.toThrow('did not reload');
  await jest.advanceTimersByTimeAsync(5000);
  await assertion;
});

test('a reload that Android refuses in a headless task is tried again later', async () => {
  setSystemTimeZone('America/New_York');
  reloadAppAsync.mockRejectedValue(new Error('no current activity'));
  await expect(clock.syncTimeZone()).rejects.toThrow('no current activity');
  await expect(clock.syncTimeZone()).rejects.toThrow('no current activity');
});

test('waitForPaint resolves before an earlier waitForIdle', async () => {
  globalThis.requestIdleCallback = (callback) => setTimeout(callback, 0);
  const resolvedCalls = [];
  void clock.waitForIdle().then(() => resolvedCalls.push('waitForIdle'));
  void clock.waitForPaint().then(() => resolvedCalls.push('waitForPaint'));
  await jest.runAllTimersAsync();
  expect(resolvedCalls).toEqual(['waitForPaint', 'waitForIdle']);
});
