import { groupByKey } from './arrays';
import { getNoon, type Instant, type LocalDate } from './calendar';
import type { Shot } from './model';

const NO_SHOTS: readonly Shot[] = [];
const groupCache = new WeakMap<readonly Shot[], Map<string, Shot[]>>();

/** One medication's shots, oldest first. The result is stable while `shots` is. */
export function getMedicationShots(shots: readonly Shot[], medicationId: string): readonly Shot[] {
  let groups = groupCache.get(shots);
  if (!groups) {
    groups = groupByKey(shots, (shot) => shot.medicationId);
    groupCache.set(shots, groups);
  }
  return groups.get(medicationId) ?? NO_SHOTS;
}

/** The fields of a shot that the schedule depends on. */
export type ShotTiming = Pick<Shot, 'status' | 'takenAt' | 'takenOn' | 'countsFor'>;

export function isTaken(shot: ShotTiming): boolean {
  return shot.status === 'taken';
}

export function findLastTakenShot(shots: readonly Shot[]): Shot | undefined {
  return shots.findLast(isTaken);
}

/** The record that settles `doseDate`. If an import left both a shot and a skip, the shot. */
export function findSettlingShot(
  shots: readonly Shot[],
  doseDate: LocalDate | null,
): Shot | undefined {
  if (doseDate === null) return undefined;
  const settlingShots = shots.filter((shot) => shot.countsFor === doseDate);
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

export function sortForHistory(shots: readonly Shot[]): Shot[] {
  return [...shots].sort((left, right) => getHistoryInstant(left) - getHistoryInstant(right));
}
