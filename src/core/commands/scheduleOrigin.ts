import { isLocalDate, type Instant, type LocalDate } from '../calendar';
import type { Medication, Schedule } from '../model';
import { alignToWeekday, getDueAt, getFirstDueDate, hasDifferentDays } from '../schedule/dueDates';
import { assertValid } from './guards';

// The medication forms preview the next dose with the same functions that the commands save with.

type ScheduleOrigin = Pick<Medication, 'firstDueDate' | 'rescheduledAt'>;

/** `resumed` is the archived medication of the same product, if there is one. */
export function getAddedOrigin(
  resumed: Medication | undefined,
  schedule: Schedule,
  now: Instant,
): ScheduleOrigin {
  return { firstDueDate: getFirstDueDate(schedule, now), rescheduledAt: resumed ? now : null };
}

export function getEditedOrigin(
  medication: Medication,
  schedule: Schedule,
  now: Instant,
  restartDate?: LocalDate,
): ScheduleOrigin {
  if (hasDifferentDays(medication, schedule)) {
    const isScheduled =
      restartDate !== undefined &&
      isLocalDate(restartDate) &&
      restartDate >= schedule.startDate &&
      alignToWeekday(schedule, restartDate) === restartDate;
    assertValid(isScheduled, 'restartDate', restartDate);
    return { firstDueDate: restartDate, rescheduledAt: now };
  }

  const { firstDueDate, rescheduledAt } = medication;
  const movesStartDate = schedule.startDate !== medication.startDate;
  if (movesStartDate && schedule.startDate > firstDueDate) {
    return { firstDueDate: alignToWeekday(schedule, schedule.startDate), rescheduledAt: now };
  }

  // A first dose that is still ahead follows the edit, unless the user chose its date.
  const followsStartDate = alignToWeekday(medication, medication.startDate) === firstDueDate;
  const movesFirstDose =
    (movesStartDate && followsStartDate) ||
    (schedule.timeOfDay !== medication.timeOfDay && rescheduledAt === null);
  if (movesFirstDose && getDueAt(medication, firstDueDate) > now) {
    const earliestDate = getFirstDueDate(schedule, now);
    return {
      firstDueDate: earliestDate < firstDueDate ? earliestDate : firstDueDate,
      rescheduledAt,
    };
  }
  return { firstDueDate, rescheduledAt };
}
