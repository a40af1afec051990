import { applyWatchMessage } from '@/core/commands/watchActions';
import { parseWatchAction, type WatchMessage } from '@/core/watchAction';
import { coalesceRuns } from './concurrency';
import type { SyncContext } from './syncContext';

function getTapTime(message: WatchMessage): number {
  return parseWatchAction(message.json)?.performedAt ?? 0;
}

/** Returns a function that moves the watch's actions from the inbox into the diary, oldest first. */
export function createWatchSync({
  services: { watch },
  executeCommand,
  runTask,
}: SyncContext): () => Promise<void> {
  return coalesceRuns(() =>
    runTask('watchInbox', async () => {
      const messages = await watch.readInbox();
      for (const message of messages.sort((left, right) => getTapTime(left) - getTapTime(right))) {
        await executeCommand(applyWatchMessage(message));
        await watch.removeFromInbox(message.id);
      }
    }),
  );
}
