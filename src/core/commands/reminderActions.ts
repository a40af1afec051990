import { countDaysBetween, toLocalDate } from '../calendar';
import type { Medication, ReminderKey, Snooze } from '../model';
import {
  getFireAt,
  isDoseOpen,
  MAX_SNOOZE_COUNT,
  SNOOZE_DURATION_MS,
  type ReminderAction,
} from '../reminderPlan';
import { findLatestSettlingShot, getMedicationShots, isDoseTaken } from '../shots';
import { DEFAULT_SITE } from '../sites';
import { canUseFeature } from '../tiers';
import type { Command, CommandContext } from './command';
import { requireRecord, requireWritableMedication } from './guards';
import { logRemoteShot } from './remoteShots';
import { saveShot, skipDose } from './shots';

/** Idempotent, because the system can deliver one press twice. */
export function applyReminderAction(action: ReminderAction): Command {
  switch (action.type) {
    case 'take':
      return takeDose(action);
    case 'skip':
      return skipDose(action.medicationId, action.doseDate, 'notification');
    case 'snooze':
      return snoozeReminder(action);
  }
}

/** Whether a later dose is settled, or the countdown to the next one has resumed. */
function isOvertaken(
  { diary, now }: CommandContext,
  medication: Medication,
  doseDate: string,
): boolean {
  const daysLate = countDaysBetween(doseDate, toLocalDate(now));
  if (daysLate > 0 && daysLate >= medication.intervalDays - 1) return true;
  const latestSettledDate = findLatestSettlingShot(
    getMedicationShots(diary.shots, medication.id),
  )?.countsFor;
  return latestSettledDate !== doseDate && !isDoseOpen(diary, medication.id, doseDate);
}

function takeDose({ medicationId, doseDate }: ReminderKey): Command {
  return (context) => {
    const shots = getMedicationShots(context.diary.shots, medicationId);
    // An overtaken reminder's shot does not settle `doseDate`, so its id marks the press as applied.
    const overtakenShotId = `${medicationId}/${doseDate}`;
    if (isDoseTaken(shots, doseDate) || shots.some(({ id }) => id === overtakenShotId)) return {};

    const medication = requireWritableMedication(context, medicationId);
    const site = canUseFeature('injectionSites', context.diary.settings, context.now)
      ? null
      : DEFAULT_SITE;
    const shot = { medicationId, dose: medication.dose, site };
    if (isOvertaken(context, medication, doseDate)) {
      return logRemoteShot(shot, 'notification')({ ...context, createId: () => overtakenShotId });
    }
    return saveShot(
      { ...shot, takenAt: context.now, countsFor: doseDate, note: '' },
      'notification',
    )(context);
  };
}

/** A later time of day, or travel west, fires a snoozed reminder anew with a count of 0. */
function hasFiredAgain({ diary, now }: CommandContext, snooze: Snooze): boolean {
  const medication = requireRecord(diary.medications, snooze.medicationId);
  const fireAt = getFireAt(medication, snooze.doseDate, snooze.leadTime);
  const snoozedAt = snooze.fireAt - SNOOZE_DURATION_MS;
  return snoozedAt < fireAt && fireAt <= now;
}

function snoozeReminder({
  medicationId,
  doseDate,
  leadTime,
  snoozeCount,
}: ReminderAction): Command {
  return (context) => {
    const { diary, now } = context;
    const openSnoozes = diary.device.snoozes.filter((snooze) =>
      isDoseOpen(diary, snooze.medicationId, snooze.doseDate),
    );
    const previous = openSnoozes.find(
      (snooze) =>
        snooze.medicationId === medicationId &&
        snooze.doseDate === doseDate &&
        snooze.leadTime === leadTime,
    );
    const isRepeatedPress =
      previous !== undefined &&
      previous.snoozeCount > snoozeCount &&
      !hasFiredAgain(context, previous);
    if (
      isRepeatedPress ||
      snoozeCount >= MAX_SNOOZE_COUNT ||
      !isDoseOpen(diary, medicationId, doseDate)
    )
      return {};

    const snooze = {
      medicationId,
      doseDate,
      leadTime,
      snoozeCount: snoozeCount + 1,
      fireAt: now + SNOOZE_DURATION_MS,
    };
    return { device: { snoozes: [...openSnoozes.filter((other) => other !== previous), snooze] } };
  };
}
