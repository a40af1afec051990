import {
  addCalendarDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getLaterDate,
  getWeekday,
  toInstant,
  toLocalDate,
  type Instant,
  type LocalDate,
} from '../calendar';
import type { Medication, Schedule, Shot } from '../model';
import {
  findLatestSettlingShot,
  isSettling,
  isTaken,
  type SettlingShot,
  type ShotTiming,
} from '../shots';

// In this directory, `shots` are the shots and skips of one medication, oldest first.

export function getDueAt(schedule: Schedule, doseDate: LocalDate): Instant {
  return toInstant(doseDate, schedule.timeOfDay);
}

/** The first date on or after `date` that has the schedule's weekday, if it has one. */
export function alignToWeekday(schedule: Schedule, date: LocalDate): LocalDate {
  if (schedule.weekday === null) return date;
  return addCalendarDays(
    date,
    (schedule.weekday - getWeekday(date) + DAYS_PER_WEEK) % DAYS_PER_WEEK,
  );
}

/** The last of `firstDate`, `firstDate + intervalDays`, … that is not after `date`, else `firstDate`. */
export function getLatestOccurrence(
  schedule: Schedule,
  firstDate: LocalDate,
  date: LocalDate,
): LocalDate {
  const intervalCount = Math.max(
    0,
    Math.floor(countDaysBetween(firstDate, date) / schedule.intervalDays),
  );
  return addCalendarDays(firstDate, intervalCount * schedule.intervalDays);
}

/** The date of the first scheduled time that is before neither the start date nor `notBefore`. */
export function getFirstDueDate(schedule: Schedule, notBefore: Instant): LocalDate {
  const date = getLaterDate(schedule.startDate, toLocalDate(notBefore));
  return alignToWeekday(
    schedule,
    getDueAt(schedule, date) < notBefore ? addCalendarDays(date, 1) : date,
  );
}

/** An every-N-days interval runs from the day of a shot, or from the dose that a skip skipped. */
function getIntervalStart(shot: SettlingShot): LocalDate {
  return isTaken(shot) ? shot.takenOn : shot.countsFor;
}

/** The record that starts the current interval. After an edit, it may not settle the latest dose. */
function getIntervalAnchor(shots: readonly ShotTiming[]): SettlingShot {
  const takenDates = new Set(shots.filter(isTaken).map(({ countsFor }) => countsFor));
  return shots
    .filter(isSettling)
    .filter((shot) => isTaken(shot) || !takenDates.has(shot.countsFor))
    .reduce((anchor, shot) => (getIntervalStart(shot) >= getIntervalStart(anchor) ? shot : anchor));
}

/** The first unsettled dose after the latest settled one. It is in the past if it was missed. */
export function getNextDueDate(medication: Medication, shots: readonly ShotTiming[]): LocalDate {
  const latest = findLatestSettlingShot(shots);
  if (!latest) return medication.firstDueDate;

  const dayAfterSettled = addCalendarDays(latest.countsFor, 1);
  if (medication.frequency !== 'everyNDays') {
    return alignToWeekday(medication, getLaterDate(dayAfterSettled, medication.firstDueDate));
  }

  const anchor = getIntervalAnchor(shots);
  const intervalEnd = addCalendarDays(getIntervalStart(anchor), medication.intervalDays);
  const dueDate = getLaterDate(intervalEnd, dayAfterSettled);
  const precedesReschedule =
    medication.rescheduledAt !== null && anchor.takenAt <= medication.rescheduledAt;
  return precedesReschedule || dueDate < medication.startDate
    ? getLaterDate(dueDate, medication.firstDueDate)
    : dueDate;
}

/** The next two dates on which a changed `schedule` could begin. */
export function getRestartDates(
  schedule: Schedule,
  shots: readonly Shot[],
  now: Instant,
): [LocalDate, LocalDate] {
  const latest = findLatestSettlingShot(shots);
  let firstDate = getFirstDueDate(schedule, now);
  if (latest)
    firstDate = alignToWeekday(
      schedule,
      getLaterDate(firstDate, addCalendarDays(latest.countsFor, 1)),
    );

  if (latest && schedule.frequency === 'everyNDays') {
    const dayBefore = addCalendarDays(firstDate, -1);
    const intervalStart = getIntervalStart(getIntervalAnchor(shots));
    const previousDate = getLatestOccurrence(schedule, intervalStart, dayBefore);
    firstDate = addCalendarDays(previousDate, schedule.intervalDays);
  }
  return [firstDate, addCalendarDays(firstDate, schedule.intervalDays)];
}

export function hasDifferentDays(left: Schedule, right: Schedule): boolean {
  return (
    left.frequency !== right.frequency ||
    left.intervalDays !== right.intervalDays ||
    left.weekday !== right.weekday
  );
}

/** Whether the current schedule has a dose on `date`. A stale reminder may name another date. */
export function isScheduledDate(
  medication: Medication,
  shots: readonly Shot[],
  date: LocalDate,
): boolean {
  const firstDate =
    medication.frequency === 'everyNDays'
      ? getNextDueDate(medication, shots)
      : medication.firstDueDate;
  return getLatestOccurrence(medication, firstDate, date) === date;
}
