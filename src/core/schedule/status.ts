import {
  addCalendarDays,
  countDaysBetween,
  toLocalDate,
  type Instant,
  type LocalDate,
} from '../calendar';
import type { Diary, Medication, Schedule } from '../model';
import { getMedicationShots } from '../shots';
import { getDueAt, getLatestOccurrence, getNextDueDate } from './dueDates';

export type DosePhase = 'counting' | 'shotDay' | 'due' | 'notLogged';

export interface DoseStatus {
  readonly phase: DosePhase;
  /** The dose that `phase` describes. */
  readonly doseDate: LocalDate;
  readonly dueAt: Instant;
  /** The first dose whose time has not come. */
  readonly upcomingDate: LocalDate;
  /** The latest unsettled dose whose time has passed, also after the countdown has resumed. */
  readonly missedDate: LocalDate | null;
}

export function getDoseStatus(
  schedule: Schedule,
  nextDueDate: LocalDate,
  now: Instant,
): DoseStatus {
  const today = toLocalDate(now);
  const latestDate = getLatestOccurrence(schedule, nextDueDate, today);
  const upcomingDate =
    getDueAt(schedule, latestDate) > now
      ? latestDate
      : addCalendarDays(latestDate, schedule.intervalDays);
  const missedDate =
    upcomingDate === nextDueDate ? null : addCalendarDays(upcomingDate, -schedule.intervalDays);

  const toStatus = (phase: DosePhase, doseDate: LocalDate): DoseStatus => ({
    phase,
    doseDate,
    dueAt: getDueAt(schedule, doseDate),
    upcomingDate,
    missedDate,
  });
  if (missedDate === today) return toStatus('due', missedDate);
  if (missedDate !== null && countDaysBetween(today, upcomingDate) > 1)
    return toStatus('notLogged', missedDate);
  return toStatus(upcomingDate === today ? 'shotDay' : 'counting', upcomingDate);
}

export function getMedicationStatus(
  diary: Pick<Diary, 'shots'>,
  medication: Medication,
  now: Instant,
): DoseStatus {
  const nextDueDate = getNextDueDate(medication, getMedicationShots(diary.shots, medication.id));
  return getDoseStatus(medication, nextDueDate, now);
}

/** The elapsed share of the interval that ends at the dose, from 0 to 1. */
export function getIntervalProgress(schedule: Schedule, status: DoseStatus, now: Instant): number {
  const intervalStart = getDueAt(
    schedule,
    addCalendarDays(status.doseDate, -schedule.intervalDays),
  );
  return Math.min(1, Math.max(0, (now - intervalStart) / (status.dueAt - intervalStart)));
}

export interface MedicationStatus {
  readonly medication: Medication;
  readonly status: DoseStatus;
}

/** The active medications, soonest dose first. */
export function getActiveStatuses(
  diary: Pick<Diary, 'medications' | 'shots'>,
  now: Instant,
): MedicationStatus[] {
  return diary.medications
    .filter(({ active }) => active)
    .map((medication) => ({ medication, status: getMedicationStatus(diary, medication, now) }))
    .sort((left, right) => left.status.dueAt - right.status.dueAt);
}
