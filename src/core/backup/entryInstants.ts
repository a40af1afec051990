import { getStartOfDay, type Instant } from '../calendar';
import type { BackupCollections } from './format';

/** The time of every entry of a diary or a backup, in no order. */
export function listEntryInstants(entries: Omit<BackupCollections, 'medications'>): Instant[] {
  return [
    ...entries.shots.map((shot) => shot.takenAt),
    ...entries.weights.map((entry) => entry.measuredAt),
    ...entries.sideEffects.map((entry) => entry.occurredAt),
    ...entries.metricEntries.map((entry) => entry.recordedAt),
    ...entries.nutrition.map((entry) => getStartOfDay(entry.date)),
  ];
}
