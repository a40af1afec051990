import { isEmptyChange, type DiaryChange } from '@/core/change';
import { EMPTY_DIARY } from '@/core/collections';
import type { Command } from '@/core/commands/command';
import type { Diary } from '@/core/model';
import { StorageReadError } from '@/db/errors';
import { readDiary, type StoredDiary } from '@/db/readDiary';
import { writeChange } from '@/db/writeChange';
import type { Services } from '@/services/services';
import { createSerialQueue } from './concurrency';
import type { DiaryStore } from './state';

export interface CommandResult {
  readonly change: DiaryChange;
  /** The diary after `change`. */
  readonly diary: Diary;
}

/** Resolves once the change is on disk. If it rejects, nothing has changed. */
export type ExecuteCommand = (command: Command) => Promise<CommandResult>;

/** The only writer of storage and of `DiaryState.diary`. */
export function createCommandQueue(store: DiaryStore, { storage, clock, createId }: Services) {
  const enqueueTask = createSerialQueue();
  let stored: StoredDiary | null = null;

  function displayDiary(diary: Diary): Promise<void> {
    store.setState({ loadStatus: 'validating', diary, now: clock.getNow() });
    return clock.waitForPaint();
  }

  async function loadOnce(onParsed?: typeof displayDiary): Promise<StoredDiary> {
    if (stored) return stored;
    try {
      stored = await readDiary(storage, onParsed);
    } catch (error) {
      store.setState({
        loadStatus: error instanceof StorageReadError ? error.failure : 'unreadable',
        diary: EMPTY_DIARY,
      });
      throw error;
    }
    store.setState({ loadStatus: 'ready', diary: stored.diary, now: clock.getNow() });
    return stored;
  }

  const executeCommand: ExecuteCommand = (command) =>
    enqueueTask(async () => {
      const current = await loadOnce();
      const change = command({ diary: current.diary, now: clock.getNow(), createId });
      if (isEmptyChange(change)) return { change, diary: current.diary };

      stored = await writeChange(storage, current, change);
      store.setState({ diary: stored.diary, now: clock.getNow() });
      return { change, diary: stored.diary };
    });

  return {
    executeCommand,
    loadDiary: () => enqueueTask(() => loadOnce()),
    /** For a launch with a screen, which is drawn before the validation finishes. */
    loadAndDisplayDiary: () => enqueueTask(() => loadOnce(displayDiary)),
    /** Queued, because it may reload the app and must not interrupt a write. */
    syncTimeZone: () => enqueueTask(() => clock.syncTimeZone()),
  };
}
