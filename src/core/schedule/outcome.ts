import { toLocalDate, type Instant, type LocalDate } from '../calendar';
import type { Medication, Shot } from '../model';
import { findSettlingShot } from '../shots';
import { attributeShot } from './attribution';
import { getNextDueDate } from './dueDates';

/** A dose date, "none" for an extra shot, or "automatic" to follow `attributeShot`. */
export type AttributionChoice = LocalDate | 'none' | 'automatic';

export interface ShotDraft {
  /** The shot that is being edited, if any. */
  readonly existing: Shot | undefined;
  readonly takenAt: Instant;
  readonly attribution: AttributionChoice;
}

export interface ShotOutcome {
  readonly countsFor: LocalDate | null;
  /** The dose that the shot would have settled, had another shot not taken it. */
  readonly alreadyTakenDate: LocalDate | null;
  readonly replacesSkip: boolean;
  readonly nextDueDate: LocalDate;
}

function getRequestedDate(
  medication: Medication,
  otherShots: readonly Shot[],
  { existing, takenAt, attribution }: ShotDraft,
): LocalDate | null {
  if (attribution !== 'automatic') return attribution === 'none' ? null : attribution;
  // Only a daily dose depends on the time of day.
  const keepsDose =
    existing &&
    (medication.frequency === 'daily'
      ? takenAt === existing.takenAt
      : toLocalDate(takenAt) === toLocalDate(existing.takenAt));
  return keepsDose ? existing.countsFor : attributeShot(medication, otherShots, takenAt);
}

/** What saving `draft` would do to the schedule. */
export function previewShotOutcome(
  medication: Medication,
  shots: readonly Shot[],
  draft: ShotDraft,
): ShotOutcome {
  const { existing, takenAt } = draft;
  const otherShots = shots.filter(({ id }) => id !== existing?.id);
  const requestedDate = getRequestedDate(medication, otherShots, draft);
  const settlingShot =
    requestedDate === existing?.countsFor ? undefined : findSettlingShot(otherShots, requestedDate);
  const isAlreadyTaken = settlingShot?.status === 'taken';
  const countsFor = isAlreadyTaken ? null : requestedDate;

  const takenOn = takenAt === existing?.takenAt ? existing.takenOn : toLocalDate(takenAt);
  const draftShot = { status: 'taken', takenAt, takenOn, countsFor } as const;
  return {
    countsFor,
    alreadyTakenDate: isAlreadyTaken ? requestedDate : null,
    replacesSkip: settlingShot?.status === 'skipped',
    nextDueDate: getNextDueDate(medication, [...otherShots, draftShot]),
  };
}
