import { toLocalDate, type Instant, type LocalDate } from '../calendar';
import type { Medication, Shot } from '../model';
import { findSettlingShot, isTaken } from '../shots';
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

export interface ShotAttribution {
  readonly countsFor: LocalDate | null;
  /** The dose that the shot would have settled, had another shot not taken it. */
  readonly alreadyTakenDate: LocalDate | null;
  readonly replacesSkip: boolean;
}

export interface ShotOutcome extends ShotAttribution {
  readonly nextDueDate: LocalDate;
}

/** Whether moving `shot` to `takenAt` is a correction that leaves it with the same dose. */
function keepsDose(
  medication: Medication,
  otherShots: readonly Shot[],
  shot: Shot,
  takenAt: Instant,
): boolean {
  const date = toLocalDate(takenAt);
  const isSameDate = date === toLocalDate(shot.takenAt);
  switch (medication.frequency) {
    case 'weekly':
      return isSameDate;
    case 'daily':
      return (
        isSameDate &&
        attributeShot(medication, otherShots, takenAt) ===
          attributeShot(medication, otherShots, shot.takenAt)
      );
    case 'everyNDays':
      return isSameDate || staysBeforeNextShot(otherShots.filter(isTaken), shot, date);
  }
}

/** Whether `shot` has a later shot, and `date` keeps it strictly between its neighbours. */
function staysBeforeNextShot(takenShots: readonly Shot[], shot: Shot, date: LocalDate): boolean {
  const previous = takenShots.findLast(({ takenAt }) => takenAt <= shot.takenAt);
  const next = takenShots.find(({ takenAt }) => takenAt > shot.takenAt);
  return next !== undefined && date < next.takenOn && (!previous || date > previous.takenOn);
}

function getRequestedDate(
  medication: Medication,
  otherShots: readonly Shot[],
  { existing, takenAt, attribution }: ShotDraft,
): LocalDate | null {
  if (attribution !== 'automatic') return attribution === 'none' ? null : attribution;
  return existing && keepsDose(medication, otherShots, existing, takenAt)
    ? existing.countsFor
    : attributeShot(medication, otherShots, takenAt);
}

export function getOtherShots(shots: readonly Shot[], { existing }: ShotDraft): readonly Shot[] {
  return existing ? shots.filter(({ id }) => id !== existing.id) : shots;
}

/** The dose that saving `draft` would settle. */
export function attributeDraft(
  medication: Medication,
  shots: readonly Shot[],
  draft: ShotDraft,
): ShotAttribution {
  const otherShots = getOtherShots(shots, draft);
  const requestedDate = getRequestedDate(medication, otherShots, draft);
  const settlingShot =
    requestedDate === draft.existing?.countsFor
      ? undefined
      : findSettlingShot(otherShots, requestedDate);
  const isAlreadyTaken = settlingShot?.status === 'taken';
  return {
    countsFor: isAlreadyTaken ? null : requestedDate,
    alreadyTakenDate: isAlreadyTaken ? requestedDate : null,
    replacesSkip: settlingShot?.status === 'skipped',
  };
}

/** What saving `draft` would do to the schedule. */
export function previewShotOutcome(
  medication: Medication,
  shots: readonly Shot[],
  draft: ShotDraft,
): ShotOutcome {
  const { existing, takenAt } = draft;
  const attribution = attributeDraft(medication, shots, draft);
  const takenOn = takenAt === existing?.takenAt ? existing.takenOn : toLocalDate(takenAt);
  const draftShot = {
    status: 'taken',
    takenAt,
    takenOn,
    countsFor: attribution.countsFor,
  } as const;
  return {
    ...attribution,
    nextDueDate: getNextDueDate(medication, [...getOtherShots(shots, draft), draftShot]),
  };
}
