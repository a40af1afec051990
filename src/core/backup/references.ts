import { indexById } from '../arrays';
import { isWithinLimits } from '../decimal';
import { METRIC_VALUE_LIMITS } from '../limits';
import type { Diary } from '../model';
import { createFieldError } from './errors';
import type { Backup } from './format';

function assertShotsHaveMedication(backup: Backup, diary: Diary): void {
  const medicationIds = new Set([...diary.medications, ...backup.medications].map(({ id }) => id));
  backup.shots.forEach(({ id, medicationId: value }, index) => {
    if (medicationIds.has(value)) return;
    const record = { collection: 'shots', index, id } as const;
    throw createFieldError({ record, field: 'medicationId', value, rule: 'knownMedication' });
  });
}

/** The diary's entries were validated against the kind that their metric has now. */
function assertMetricKindsUnchanged(backup: Backup, diary: Diary): void {
  const existingById = indexById(diary.metrics);
  backup.metrics.forEach(({ id, kind }, index) => {
    const existing = existingById.get(id);
    if (!existing || existing.kind === kind) return;
    const record = { collection: 'metrics', index, id } as const;
    throw createFieldError({ record, field: 'kind', value: kind, rule: 'unchangedMetricKind' });
  });
}

function assertEntriesMatchMetric(backup: Backup, diary: Diary): void {
  const metricsById = indexById(diary.metrics, backup.metrics);
  backup.metricEntries.forEach(({ id, metricId, value }, index) => {
    const record = { collection: 'metricEntries', index, id } as const;
    const metric = metricsById.get(metricId);
    if (!metric)
      throw createFieldError({ record, field: 'metricId', value: metricId, rule: 'knownMetric' });
    if (metric.kind === 'scale1to5' && !isWithinLimits(value, METRIC_VALUE_LIMITS.scale1to5))
      throw createFieldError({ record, field: 'value', value, rule: 'severity' });
  });
}

/** A reference may point into the file or into the diary. Throws `BackupError` otherwise. */
export function assertValidReferences(backup: Backup, diary: Diary): void {
  assertShotsHaveMedication(backup, diary);
  assertMetricKindsUnchanged(backup, diary);
  assertEntriesMatchMetric(backup, diary);
}
