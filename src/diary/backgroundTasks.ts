import type { Services } from '@/services/services';
import type { BackgroundTask, DiaryStore } from './state';

/** Never rejects: a failure is logged and recorded in `failedTasks`, which the screens display. */
export type RunTask = (name: BackgroundTask, task: () => Promise<unknown>) => Promise<void>;

export function createTaskRunner(store: DiaryStore, { logError }: Services): RunTask {
  function setFailed(name: BackgroundTask, hasFailed: boolean): void {
    const { failedTasks } = store.getState();
    if (failedTasks.includes(name) === hasFailed) return;
    store.setState({
      failedTasks: hasFailed
        ? [...failedTasks, name]
        : failedTasks.filter((other) => other !== name),
    });
  }

  return async (name, task) => {
    try {
      await task();
      setFailed(name, false);
    } catch (error) {
      logError(error);
      setFailed(name, true);
    }
  };
}
