// The schedule rules, written without any code from src/.

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function getLocalDate(instant) {
  const offsetMs = new Date(instant).getTimezoneOffset() * 60_000;
  return new Date(instant - offsetMs).toISOString().slice(0, 10);
}

export function getDueAt({ timeOfDay }, date) {
  return Date.parse(`${date}T${timeOfDay}`);
}

function findScheduledDay({ frequency, weekday }, firstDate) {
  let date = firstDate;
  while (frequency === 'weekly' && new Date(date).getUTCDay() !== weekday) date = addDays(date, 1);
  return date;
}

export function getFirstDueDate(schedule, now) {
  const today = getLocalDate(now);
  return findScheduledDay(schedule, getDueAt(schedule, today) >= now ? today : addDays(today, 1));
}

export function getNextDueDate(medication, shots) {
  const settling = shots.filter(({ countsFor }) => countsFor !== null);
  const lowerBounds = settling.map(({ countsFor }) => addDays(countsFor, 1));
  if (medication.frequency !== 'everyNDays' || settling.length === 0)
    return findScheduledDay(medication, [...lowerBounds, medication.firstDueDate].sort().at(-1));

  const taken = settling.filter(({ status }) => status === 'taken');
  const skipped = settling.filter((skip) =>
    taken.every((shot) => shot.countsFor !== skip.countsFor),
  );
  const anchor = [
    ...taken.map(({ takenOn, takenAt }) => ({ date: takenOn, takenAt })),
    ...skipped.map(({ countsFor, takenAt }) => ({ date: countsFor, takenAt })),
  ]
    .sort((left, right) => left.date.localeCompare(right.date) || left.takenAt - right.takenAt)
    .at(-1);
  const dueDate = [...lowerBounds, addDays(anchor.date, medication.intervalDays)].sort().at(-1);
  const precedesSchedule =
    dueDate < medication.startDate || anchor.takenAt <= (medication.rescheduledAt ?? -Infinity);
  return precedesSchedule ? [dueDate, medication.firstDueDate].sort().at(-1) : dueDate;
}

/** The first unsettled dose that is due after `instant`. */
export function findDoseAfter(medication, shots, instant) {
  let date = getNextDueDate(medication, shots);
  const elapsedDays = (instant - getDueAt(medication, date)) / DAY_MS;
  const missedCount = Math.max(0, Math.floor(elapsedDays / medication.intervalDays) - 1);
  date = addDays(date, missedCount * medication.intervalDays);
  while (getDueAt(medication, date) <= instant) date = addDays(date, medication.intervalDays);
  return date;
}
