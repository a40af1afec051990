import { isWithinLimits } from '../decimal';
import { MAX_METRIC_UNIT_LENGTH, METRIC_VALUE_LIMITS } from '../limits';
import type { CustomMetric, MetricEntry } from '../model';
import { CommandError, type Command } from './command';
import {
  assertFeature,
  assertNotFuture,
  assertValid,
  normalizeName,
  normalizeNote,
  requireRecord,
} from './guards';
import { findEditedRecord, upsertRecord } from './records';

// In both inputs, `id` is the record to edit and is absent for a new record.
export type MetricInput = Omit<CustomMetric, 'id'> & { readonly id?: string };
export type MetricEntryInput = Omit<MetricEntry, 'id'> & { readonly id?: string };

/** An existing metric keeps its kind, because its entries were validated against it. */
export function saveMetric(input: MetricInput): Command {
  return (context) => {
    assertFeature(context, 'customMetrics');
    const { metrics } = context.diary;
    const existing = findEditedRecord(metrics, input.id);
    const kind = existing?.kind ?? input.kind;
    const name = normalizeName(input.name);
    const unit = kind === 'number' ? input.unit.trim() : '';

    assertValid(unit.length <= MAX_METRIC_UNIT_LENGTH, 'unit length', unit.length);
    const isNameUsed = metrics.some(
      (metric) => metric !== existing && metric.name.toLowerCase() === name.toLowerCase(),
    );
    if (isNameUsed && name !== existing?.name)
      throw new CommandError('duplicateName', `another metric has name "${name}"`);
    return {
      metrics: upsertRecord(existing, { id: input.id ?? context.createId(), name, unit, kind }),
    };
  };
}

export function deleteMetric(id: string): Command {
  return ({ diary }) => ({
    metrics: { removed: [requireRecord(diary.metrics, id)] },
    metricEntries: { removed: diary.metricEntries.filter(({ metricId }) => metricId === id) },
  });
}

export function saveMetricEntry({
  id,
  metricId,
  value,
  recordedAt,
  shotId,
  note,
}: MetricEntryInput): Command {
  return (context) => {
    assertFeature(context, 'customMetrics');
    const { diary, now, createId } = context;
    const existing = findEditedRecord(diary.metricEntries, id);
    const { kind } = requireRecord(diary.metrics, metricId);
    assertValid(isWithinLimits(value, METRIC_VALUE_LIMITS[kind]), 'value', value);
    if (recordedAt !== existing?.recordedAt) assertNotFuture('recordedAt', recordedAt, now);
    if (shotId !== null) requireRecord(diary.shots, shotId);
    const entry = {
      id: id ?? createId(),
      metricId,
      value,
      recordedAt,
      shotId,
      note: normalizeNote(note),
    };
    return { metricEntries: upsertRecord(existing, entry) };
  };
}

export function deleteMetricEntry(id: string): Command {
  return ({ diary }) => ({ metricEntries: { removed: [requireRecord(diary.metricEntries, id)] } });
}
