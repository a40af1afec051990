import type { Instant } from '../calendar';
import type { WeightEntry } from '../model';
import { isWeightInRange } from '../weight';
import type { Command } from './command';
import { isInFuture } from './guards';
import { updateRecords } from './records';

export interface HealthSample {
  readonly id: string;
  readonly kg: number;
  readonly measuredAt: Instant;
}

/** Adds the samples that are new, in range and not deleted by the user. */
export function importHealthSamples(samples: readonly HealthSample[]): Command {
  return ({ diary, now }) => {
    // Sync may have been switched off, or all data deleted, while the samples were being read.
    if (!diary.settings.healthSync) return {};

    const knownIds = new Set([
      ...diary.settings.deletedHealthSampleIds,
      ...diary.weights.map((entry) => entry.healthSampleId),
    ]);
    const added: WeightEntry[] = [];
    for (const { id, kg, measuredAt } of samples) {
      const isUsable =
        isWeightInRange(kg) && Number.isSafeInteger(measuredAt) && !isInFuture(measuredAt, now);
      if (!isUsable || knownIds.has(id)) continue;
      knownIds.add(id);
      // The id derives from the sample, so a backup from another phone merges with it.
      added.push({ id: `health-${id}`, kg, measuredAt, source: 'health', healthSampleId: id });
    }
    return { weights: { added } };
  };
}

export function recordFullHealthSync(): Command {
  return ({ diary, now }) => (diary.settings.healthSync ? { device: { healthSyncedAt: now } } : {});
}

/** Dequeues a weight. `sampleId` is null if the store returns none or nothing was written. */
export function completeHealthWrite(weightId: string, sampleId: string | null): Command {
  return ({ diary }) => {
    const written = sampleId === null ? [] : diary.weights.filter(({ id }) => id === weightId);
    return {
      weights: updateRecords(written, { healthSampleId: sampleId }),
      device: {
        pendingHealthWeightIds: diary.device.pendingHealthWeightIds.filter((id) => id !== weightId),
      },
    };
  };
}
