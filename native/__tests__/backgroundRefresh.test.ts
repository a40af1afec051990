import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { MAX_PENDING_REMINDERS } from '@/core/reminderPlan';
import { registerBackgroundRefresh } from '../backgroundRefresh';
import { NotifeeTestApp } from '../reminders/__tests__/NotifeeTestApp';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(),
}));

let app;
beforeEach(async () => {
  registerTaskAsync.mockResolvedValue();
  app = await NotifeeTestApp.launchWithMedication('android');
  await app.advanceTo('2027-03-01 12:00');
  app.startProcess();
  registerBackgroundRefresh(app.runtime);
});
afterEach(() => jest.restoreAllMocks());

function runRegisteredTask() {
  const [taskName] = registerTaskAsync.mock.lastCall;
  return new Map(defineTask.mock.calls).get(taskName)();
}

test('the task tops up the reminders with the app closed', async () => {
  expect(app.notifee.alarms.size).toBeLessThan(MAX_PENDING_REMINDERS);
  expect(await runRegisteredTask()).toBe('success');
  expect(app.notifee.alarms.size).toBe(MAX_PENDING_REMINDERS);
});

test('the task reports failure if the diary cannot be read', async () => {
  app.phone.setState({ failsReads: true });
  expect(await runRegisteredTask()).toBe('failed');
});
