import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { DiaryRuntime } from '@/diary/runtime';

const TASK_NAME = 'refresh-diary';
const MIN_INTERVAL_MINUTES = 6 * 60;

/** Must run while the entry module loads, because the system starts the task with no screen. */
export function registerBackgroundRefresh(runtime: DiaryRuntime): void {
  defineTask(TASK_NAME, async () => {
    await runtime.refreshInBackground();
    const { loadStatus, failedTasks } = runtime.store.getState();
    const hasSucceeded = loadStatus === 'ready' && failedTasks.length === 0;
    return hasSucceeded ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES }).catch(
    runtime.services.logError,
  );
}
