import { SEVERITIES, SIDE_EFFECT_TYPES, type SideEffectEntry } from '../model';
import type { Command } from './command';
import { assertNotFuture, assertValid, normalizeNote, requireRecord } from './guards';
import { findEditedRecord, upsertRecord } from './records';

/** `id` is the entry to edit, and is absent for a new entry. */
export type SideEffectInput = Omit<SideEffectEntry, 'id'> & { readonly id?: string };

export function saveSideEffect({
  id,
  type,
  severity,
  occurredAt,
  shotId,
  note,
}: SideEffectInput): Command {
  return ({ diary, now, createId }) => {
    const existing = findEditedRecord(diary.sideEffects, id);
    assertValid(SIDE_EFFECT_TYPES.includes(type), 'type', type);
    assertValid(SEVERITIES.includes(severity), 'severity', severity);
    if (occurredAt !== existing?.occurredAt) assertNotFuture('occurredAt', occurredAt, now);
    if (shotId !== null) requireRecord(diary.shots, shotId);
    const entry = {
      id: id ?? createId(),
      type,
      severity,
      occurredAt,
      shotId,
      note: normalizeNote(note),
    };
    return { sideEffects: upsertRecord(existing, entry) };
  };
}

export function deleteSideEffect(id: string): Command {
  return ({ diary }) => ({ sideEffects: { removed: [requireRecord(diary.sideEffects, id)] } });
}
