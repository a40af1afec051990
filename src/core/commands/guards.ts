import { toEpochMinute, type Instant } from '../calendar';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../limits';
import type { Medication } from '../model';
import { canUseFeature, getReadOnlyReason, type PlusFeature } from '../tiers';
import { CommandError, PlusRequiredError, type CommandContext } from './command';

export function requireRecord<Entry extends { id: string }>(
  records: readonly Entry[],
  id: string,
): Entry {
  const record = records.findLast((candidate) => candidate.id === id);
  if (!record) throw new CommandError('recordNotFound', `no record has id "${id}"`);
  return record;
}

export function requireWritableMedication({ diary, now }: CommandContext, id: string): Medication {
  const medication = requireRecord(diary.medications, id);
  const reason = getReadOnlyReason(diary, medication, now);
  if (reason)
    throw new CommandError('medicationReadOnly', `medication "${id}" requires feature "${reason}"`);
  return medication;
}

export function assertFeature({ diary, now }: CommandContext, feature: PlusFeature): void {
  if (!canUseFeature(feature, diary.settings, now)) throw new PlusRequiredError(feature);
}

export function assertValid(isValid: boolean, field: string, value: unknown): asserts isValid {
  if (!isValid)
    throw new CommandError('invalidValue', `invalid ${field}: ${JSON.stringify(value)}`);
}

/** Compares whole minutes, the resolution at which times are entered and shown. */
export function isInFuture(instant: Instant, now: Instant): boolean {
  return toEpochMinute(instant) > toEpochMinute(now);
}

export function assertNotFuture(field: string, instant: Instant, now: Instant): void {
  assertValid(Number.isSafeInteger(instant), field, instant);
  if (isInFuture(instant, now))
    throw new CommandError('futureDate', `${field} ${instant} is after now ${now}`);
}

export function normalizeNote(note: string): string {
  const trimmed = note.trim();
  assertValid(trimmed.length <= MAX_NOTE_LENGTH, 'note length', trimmed.length);
  return trimmed;
}

export function normalizeName(name: string): string {
  const trimmed = name.trim();
  assertValid(
    trimmed.length > 0 && trimmed.length <= MAX_NAME_LENGTH,
    'name length',
    trimmed.length,
  );
  return trimmed;
}
