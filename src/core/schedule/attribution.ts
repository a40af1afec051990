import { findPartitionIndex } from '../arrays';
import {
  addCalendarDays,
  countDaysBetween,
  getLaterDate,
  HOUR_MS,
  toLocalDate,
  type Instant,
  type LocalDate,
} from '../calendar';
import type { Medication, Shot } from '../model';
import {
  findLastTakenShot,
  findLatestSettlingShot,
  findSettlingShot,
  isSettling,
  isTaken,
} from '../shots';
import { alignToWeekday, getDueAt, getLatestOccurrence, getNextDueDate } from './dueDates';

/** Two times this close belong to one dose on any schedule, even with midnight between them. */
export const SAME_EVENT_WINDOW_MS = 3 * HOUR_MS;

/**
 * The dose that a shot logged by hand at `takenAt` settles, or null if it is extra.
 * `shots` excludes the shot itself. The result may already be taken or skipped.
 */
export function attributeShot(
  medication: Medication,
  shots: readonly Shot[],
  takenAt: Instant,
): LocalDate | null {
  // A shot entered twice must not settle the following dose.
  const sameEvent = shots
    .slice(
      findPartitionIndex(shots, (shot) => shot.takenAt <= takenAt - SAME_EVENT_WINDOW_MS),
      findPartitionIndex(shots, (shot) => shot.takenAt < takenAt + SAME_EVENT_WINDOW_MS),
    )
    .findLast((shot) => isTaken(shot) && isSettling(shot));
  if (sameEvent) return sameEvent.countsFor;

  switch (medication.frequency) {
    case 'weekly':
      return attributeWeeklyShot(medication, shots, takenAt);
    case 'daily':
      return attributeDailyShot(medication, shots, takenAt);
    case 'everyNDays':
      return attributeIntervalShot(medication, shots, takenAt);
  }
}

/** The doses that the user may choose for a shot at `takenAt`, in date order. */
export function getAttributionChoices(
  medication: Medication,
  shots: readonly Shot[],
  takenAt: Instant,
): LocalDate[] {
  const date = toLocalDate(takenAt);
  if (medication.frequency === 'everyNDays')
    return [attributeIntervalShot(medication, shots, takenAt) ?? date];

  const onOrAfter = alignToWeekday(medication, date);
  const before = addCalendarDays(onOrAfter, -medication.intervalDays);
  return onOrAfter === date
    ? [before, date, addCalendarDays(date, medication.intervalDays)]
    : [before, onOrAfter];
}

function isDueAndUnsettled(
  medication: Medication,
  shots: readonly Shot[],
  doseDate: LocalDate,
): boolean {
  return doseDate >= medication.firstDueDate && !findSettlingShot(shots, doseDate);
}

function attributeWeeklyShot(
  medication: Medication,
  shots: readonly Shot[],
  takenAt: Instant,
): LocalDate | null {
  const date = toLocalDate(takenAt);
  const nextDate = alignToWeekday(medication, date);
  if (nextDate === date) return date;

  const previousDate = addCalendarDays(nextDate, -medication.intervalDays);
  const daysToNext = countDaysBetween(date, nextDate);
  if (daysToNext > 1 && isDueAndUnsettled(medication, shots, previousDate)) return previousDate;
  if (daysToNext < countDaysBetween(previousDate, date)) return nextDate;

  // A skip counts too. Otherwise a shot on the day after it would settle the dose six days ahead.
  const isFirstShot = !shots.some((shot) => shot.takenAt <= takenAt);
  const setupDate = getLaterDate(medication.startDate, toLocalDate(medication.createdAt));
  return isFirstShot && date >= setupDate ? nextDate : null;
}

function attributeDailyShot(
  medication: Medication,
  shots: readonly Shot[],
  takenAt: Instant,
): LocalDate {
  const date = toLocalDate(takenAt);
  const nextDate = addCalendarDays(date, 1);
  const isJustBeforeNext = getDueAt(medication, nextDate) - takenAt < SAME_EVENT_WINDOW_MS;
  if (isJustBeforeNext) return nextDate;

  const previousDate = addCalendarDays(date, -1);
  const isPreviousNearer =
    takenAt - getDueAt(medication, previousDate) < getDueAt(medication, date) - takenAt;
  return isPreviousNearer && isDueAndUnsettled(medication, shots, previousDate)
    ? previousDate
    : date;
}

/** The skipped dose within half an interval of `date`, if any. */
function findNearbySkippedDate(
  medication: Medication,
  shots: readonly Shot[],
  date: LocalDate,
): LocalDate | null {
  const skip = shots
    .filter(isSettling)
    .findLast(
      (shot) =>
        !isTaken(shot) &&
        Math.abs(countDaysBetween(date, shot.countsFor)) <= medication.intervalDays / 2,
    );
  return skip?.countsFor ?? null;
}

function attributeIntervalShot(
  medication: Medication,
  shots: readonly Shot[],
  takenAt: Instant,
): LocalDate | null {
  const date = toLocalDate(takenAt);
  const lastShot = findLastTakenShot(shots);
  if (lastShot && (takenAt <= lastShot.takenAt || date <= lastShot.takenOn)) return null;

  const latest = findLatestSettlingShot(shots);
  if (latest && !isTaken(latest) && date <= latest.countsFor)
    return findNearbySkippedDate(medication, shots, date);

  const pendingDate = getLatestOccurrence(medication, getNextDueDate(medication, shots), date);
  // A shot a whole interval early settles its own date. Otherwise the due date that it
  // produces would be on or before the date that it settled.
  return addCalendarDays(date, medication.intervalDays) <= pendingDate ? date : pendingDate;
}
