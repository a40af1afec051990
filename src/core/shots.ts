import { groupByKey, memoizeByArray } from './arrays';
import { getNoon, type Instant, type LocalDate } from './calendar';
import type { Shot } from './model';

const NO_SHOTS: readonly Shot[] = [];
const groupByMedication = memoizeByArray((shots: readonly Shot[]) =>
  groupByKey(shots, (shot) => shot.medicationId),
);
const groupByDoseDate = memoizeByArray((shots: readonly Shot[]) =>
  groupByKey(shots, (shot) => shot.countsFor),
);

/** One medication's shots, oldest first. The result is stable while `shots` is. */
export function getMedicationShots(shots: readonly Shot[], medicationId: string): readonly Shot[] {
  return groupByMedication(shots).get(medicationId) ?? NO_SHOTS;
}

/** The fields of a shot that the schedule depends on. */
export type ShotTiming = Pick<Shot, 'status' | 'takenAt' | 'takenOn' | 'countsFor'>;

export function isTaken(shot: ShotTiming): boolean {
  return shot.status === 'taken';
}

export function findLastTakenShot(shots: readonly Shot[]): Shot | undefined {
  return shots.findLast(isTaken);
}

export function getSettlingShots(shots: readonly Shot[], doseDate: LocalDate): readonly Shot[] {
  return groupByDoseDate(shots).get(doseDate) ?? NO_SHOTS;
}

/** The record that settles `doseDate`. If an import left both a shot and a skip, the shot. */
export function findSettlingShot(
  shots: readonly Shot[],
  doseDate: LocalDate | null,
): Shot | undefined {
  if (doseDate === null) return undefined;
  const settlingShots = getSettlingShots(shots, doseDate);
  return settlingShots.find(isTaken) ?? settlingShots[0];
}

export function isDoseTaken(shots: readonly Shot[], doseDate: LocalDate | null): boolean {
  return findSettlingShot(shots, doseDate)?.status === 'taken';
}

export type SettlingShot<Entry extends ShotTiming = ShotTiming> = Entry & {
  readonly countsFor: LocalDate;
};

/** The shot or skip that settles the latest dose. */
export function findLatestSettlingShot<Entry extends ShotTiming>(
  shots: readonly Entry[],
): SettlingShot<Entry> | undefined {
  let latest: SettlingShot<Entry> | undefined;
  for (const shot of shots) {
    if (isSettling(shot) && (!latest || shot.countsFor >= latest.countsFor)) latest = shot;
  }
  return latest;
}

export function isSettling<Entry extends ShotTiming>(shot: Entry): shot is SettlingShot<Entry> {
  return shot.countsFor !== null;
}

/** A skip is listed and counted on the day that it skipped, not on the day of the tap. */
export function getHistoryInstant(shot: ShotTiming): Instant {
  return isTaken(shot) || shot.countsFor === null ? shot.takenAt : getNoon(shot.countsFor);
}

export const sortForHistory = memoizeByArray((shots: readonly Shot[]): readonly Shot[] =>
  [...shots].sort((left, right) => getHistoryInstant(left) - getHistoryInstant(right)),
);
