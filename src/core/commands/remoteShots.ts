import { HOUR_MS, toLocalDate, type LocalDate } from '../calendar';
import { isSameAmount, type Dose } from '../dose';
import type { InjectionSite, Medication, Shot, ShotSource } from '../model';
import { attributeShot, SAME_EVENT_WINDOW_MS } from '../schedule/attribution';
import { getMedicationShots, isDoseTaken, isTaken } from '../shots';
import { CommandError, type Command } from './command';
import { requireWritableMedication } from './guards';
import { saveShot } from './shots';

const DUPLICATE_WINDOW_MS = 24 * HOUR_MS;

interface RemoteShotInput {
  readonly medicationId: string;
  readonly dose: Dose;
  readonly site: InjectionSite | null;
}

/** Consecutive daily doses can be under 24 hours apart, so those must also share the dose date. */
function isSameDose(
  medication: Medication,
  shot: Shot,
  doseDate: LocalDate | null,
  takenAt: number,
): boolean {
  const gapMs = Math.abs(shot.takenAt - takenAt);
  if (!isTaken(shot) || gapMs >= DUPLICATE_WINDOW_MS) return false;
  if (medication.intervalDays > 1 || gapMs < SAME_EVENT_WINDOW_MS) return true;
  return doseDate === null ? shot.takenOn === toLocalDate(takenAt) : shot.countsFor === doseDate;
}

/**
 * Logs a shot at `now` from the watch or a reminder, where the user cannot confirm a duplicate.
 * A second report of the same dose adds only a site that the first one lacks.
 */
export function logRemoteShot(input: RemoteShotInput, source: ShotSource): Command {
  return (context) => {
    const medication = requireWritableMedication(context, input.medicationId);
    const shots = getMedicationShots(context.diary.shots, medication.id);
    const doseDate = attributeShot(medication, shots, context.now);

    const duplicate = shots.findLast((shot) => isSameDose(medication, shot, doseDate, context.now));
    if (duplicate && !isSameAmount(duplicate.dose, input.dose)) {
      throw new CommandError(
        'doseAlreadyTaken',
        `shot "${duplicate.id}" reports this dose with another amount`,
      );
    }
    if (duplicate) return saveShot({ ...duplicate, site: duplicate.site ?? input.site })(context);

    const countsFor = isDoseTaken(shots, doseDate) ? null : doseDate;
    return saveShot({ ...input, takenAt: context.now, countsFor, note: '' }, source)(context);
  };
}
