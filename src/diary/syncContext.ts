import type { Services } from '@/services/services';
import type { RunTask } from './backgroundTasks';
import type { ExecuteCommand } from './commandQueue';
import type { DiaryStore } from './state';

export interface SyncContext {
  readonly store: DiaryStore;
  readonly services: Services;
  readonly executeCommand: ExecuteCommand;
  readonly runTask: RunTask;
}
