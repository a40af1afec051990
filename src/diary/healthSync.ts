import { HOUR_MS } from '@/core/calendar';
import {
  completeHealthWrite,
  importHealthSamples,
  recordFullHealthSync,
} from '@/core/commands/healthSamples';
import { coalesceRuns } from './concurrency';
import type { SyncContext } from './syncContext';

const DAY_MS = 24 * HOUR_MS;
/** Each sync rereads this window. One sync a day rereads everything, for older back-dated samples. */
const RECENT_WINDOW_MS = 90 * DAY_MS;

/** Returns a function that imports new health samples and writes the queued manual weights. */
export function createHealthSync({
  store,
  services,
  executeCommand,
  runTask,
}: SyncContext): () => Promise<void> {
  const { health, clock } = services;

  async function importSamples(): Promise<void> {
    const now = clock.getNow();
    const { healthSyncedAt } = store.getState().diary.device;
    const isFullSync = healthSyncedAt === null || Math.abs(now - healthSyncedAt) >= DAY_MS;
    const samples = await health.readWeights(isFullSync ? 0 : now - RECENT_WINDOW_MS);
    await executeCommand(importHealthSamples(samples));
    if (isFullSync) await executeCommand(recordFullHealthSync());
  }

  async function writePendingWeight(weightId: string): Promise<void> {
    const { weights, device } = store.getState().diary;
    // Switching sync off or deleting all data empties the queue while an earlier write runs.
    if (!device.pendingHealthWeightIds.includes(weightId)) return;
    const entry = weights.findLast(({ id }) => id === weightId);
    const sampleId = entry ? await health.writeWeight(entry) : null;
    await executeCommand(completeHealthWrite(weightId, sampleId));
  }

  return coalesceRuns(() =>
    runTask('health', async () => {
      if (!store.getState().diary.settings.healthSync) return;
      const { canRead, canWrite } = await health.getAccess();
      store.setState({ isHealthAccessDenied: !canRead || !canWrite });

      // A weight that the store refuses must block neither the later ones nor the import.
      const errors: unknown[] = [];
      const collectError = (error: unknown) => errors.push(error);
      const weightIds = canWrite ? store.getState().diary.device.pendingHealthWeightIds : [];
      for (const weightId of weightIds) await writePendingWeight(weightId).catch(collectError);
      if (canRead) await importSamples().catch(collectError);
      if (errors.length > 0)
        throw new Error(`health sync failed: ${errors.join('; ')}`, { cause: errors[0] });
    }),
  );
}
