import {
  addCalendarDays,
  HOUR_MS,
  toEpochMinute,
  toInstant,
  type Instant,
  type LocalDate,
} from './calendar';
import {
  LEAD_TIMES,
  type Diary,
  type LeadTime,
  type Medication,
  type ReminderKey,
  type Snooze,
} from './model';
import { getDueAt, getNextDueDate, isScheduledDate } from './schedule/dueDates';
import { getMedicationStatus } from './schedule/status';
import { getMedicationShots } from './shots';

/** Android allows 50 pending notifications and iOS 64. */
export const MAX_PENDING_REMINDERS = 45;
export const MAX_SNOOZE_COUNT = 3;
export const SNOOZE_DURATION_MS = HOUR_MS;
const DAY_OF_TIME = '09:00';

export const REMINDER_ACTION_TYPES = ['take', 'snooze', 'skip'] as const;
export type ReminderActionType = (typeof REMINDER_ACTION_TYPES)[number];

export interface ReminderRecord extends ReminderKey {
  /** Derived from the key and `snoozeCount`, so a rebuild replaces a reminder instead of doubling it. */
  readonly notificationId: string;
  readonly snoozeCount: number;
  readonly fireAt: Instant;
}

/** A button press. The key and `snoozeCount` are those of the notification that was pressed. */
export interface ReminderAction extends ReminderKey {
  readonly type: ReminderActionType;
  readonly snoozeCount: number;
}

export function toReminderRecord({
  medicationId,
  doseDate,
  leadTime,
  snoozeCount,
  fireAt,
}: Snooze): ReminderRecord {
  const notificationId = [medicationId, doseDate, leadTime, snoozeCount].join('/');
  return { notificationId, medicationId, doseDate, leadTime, snoozeCount, fireAt };
}

export function getFireAt(
  medication: Medication,
  doseDate: LocalDate,
  leadTime: LeadTime,
): Instant {
  const dueAt = getDueAt(medication, doseDate);
  switch (leadTime) {
    case 'h1':
      return dueAt - HOUR_MS;
    case 'h12':
      return dueAt - 12 * HOUR_MS;
    case 'dayOf':
      return Math.min(dueAt, toInstant(doseDate, DAY_OF_TIME));
  }
}

/** The future reminders of one dose. */
function getDoseReminders(
  medication: Medication,
  doseDate: LocalDate,
  now: Instant,
): ReminderRecord[] {
  return LEAD_TIMES.filter((leadTime) => medication.leadTimes.includes(leadTime))
    .map((leadTime) => {
      const fireAt = getFireAt(medication, doseDate, leadTime);
      return toReminderRecord({
        medicationId: medication.id,
        doseDate,
        leadTime,
        snoozeCount: 0,
        fireAt,
      });
    })
    .filter(({ fireAt }) => fireAt > now);
}

/** Appends each candidate, unless its dose already has a reminder on the same minute. */
function appendDistinct(
  reminders: ReminderRecord[],
  candidates: readonly ReminderRecord[],
): ReminderRecord[] {
  for (const candidate of candidates) {
    const isCovered = reminders.some(
      ({ medicationId, doseDate, fireAt }) =>
        doseDate === candidate.doseDate &&
        medicationId === candidate.medicationId &&
        toEpochMinute(fireAt) === toEpochMinute(candidate.fireAt),
    );
    if (!isCovered) reminders.push(candidate);
  }
  return reminders;
}

/** Whether a dose still warrants its reminders: scheduled, with neither it nor a later dose settled. */
export function isDoseOpen(diary: Diary, medicationId: string, doseDate: LocalDate): boolean {
  const medication = diary.medications.find(({ id }) => id === medicationId);
  if (!medication?.active) return false;
  const shots = getMedicationShots(diary.shots, medicationId);
  return (
    doseDate >= getNextDueDate(medication, shots) && isScheduledDate(medication, shots, doseDate)
  );
}

function getSnoozedReminders(diary: Diary, now: Instant): ReminderRecord[] {
  return diary.device.snoozes
    .filter(
      (snooze) => snooze.fireAt > now && isDoseOpen(diary, snooze.medicationId, snooze.doseDate),
    )
    .map(toReminderRecord);
}

function sortByFireAt(reminders: ReminderRecord[]): ReminderRecord[] {
  return reminders.sort((left, right) => left.fireAt - right.fireAt);
}

/**
 * Every reminder that should be pending, soonest first. The cap is filled one dose per medication
 * at a time, so a daily medication cannot displace a weekly one.
 */
export function planReminders(diary: Diary, now: Instant): ReminderRecord[] {
  const schedules = diary.medications
    .filter((medication) => medication.active && medication.leadTimes.length > 0)
    .map((medication) => ({
      medication,
      firstDate: getMedicationStatus(diary, medication, now).upcomingDate,
    }));

  // Snoozes come first, so that a merge keeps their count.
  const reminders = appendDistinct([], getSnoozedReminders(diary, now));
  for (
    let doseIndex = 0;
    schedules.length > 0 && reminders.length < MAX_PENDING_REMINDERS;
    doseIndex++
  ) {
    const round = schedules.flatMap(({ medication, firstDate }) =>
      getDoseReminders(
        medication,
        addCalendarDays(firstDate, doseIndex * medication.intervalDays),
        now,
      ),
    );
    appendDistinct(reminders, sortByFireAt(round));
  }
  return sortByFireAt(reminders.slice(0, MAX_PENDING_REMINDERS));
}

/** The pending reminders of the medication's current dose and its snoozes, soonest first. */
export function getNextDoseReminders(
  diary: Diary,
  medication: Medication,
  now: Instant,
): ReminderRecord[] {
  const { doseDate } = getMedicationStatus(diary, medication, now);
  const snoozed = getSnoozedReminders(diary, now).filter(
    ({ medicationId }) => medicationId === medication.id,
  );
  return sortByFireAt(
    appendDistinct([], [...snoozed, ...getDoseReminders(medication, doseDate, now)]),
  );
}
