import type { Instant } from '../calendar';
import type { WeightEntry } from '../model';
import { isWeightInRange } from '../weight';
import type { Command } from './command';
import { assertNotFuture, assertValid, requireRecord } from './guards';
import { findEditedRecord, upsertRecord } from './records';

export interface WeightInput {
  /** The entry to edit. Absent for a new entry. */
  readonly id?: string;
  readonly kg: number;
  readonly measuredAt: Instant;
}

/** Only a new entry is queued for the health store, which offers no way to edit a sample. */
export function saveWeight({ id, kg, measuredAt }: WeightInput): Command {
  return ({ diary, now, createId }) => {
    const existing = findEditedRecord(diary.weights, id);
    assertValid(isWeightInRange(kg), 'kg', kg);
    if (measuredAt !== existing?.measuredAt) assertNotFuture('measuredAt', measuredAt, now);
    if (existing) return { weights: upsertRecord(existing, { ...existing, kg, measuredAt }) };

    const entry: WeightEntry = {
      id: createId(),
      kg,
      measuredAt,
      source: 'manual',
      healthSampleId: null,
    };
    const pendingHealthWeightIds = [...diary.device.pendingHealthWeightIds, entry.id];
    return {
      weights: { added: [entry] },
      device: diary.settings.healthSync ? { pendingHealthWeightIds } : undefined,
    };
  };
}

export function deleteWeight(id: string): Command {
  return ({ diary }) => {
    const entry = requireRecord(diary.weights, id);
    const weights = { removed: [entry] };
    if (entry.healthSampleId === null) return { weights };
    const deletedHealthSampleIds = [
      ...new Set([...diary.settings.deletedHealthSampleIds, entry.healthSampleId]),
    ];
    return { weights, settings: { deletedHealthSampleIds } };
  };
}
