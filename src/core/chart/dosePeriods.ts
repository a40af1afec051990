import { addCalendarDays, getStartOfDay, toLocalDate, type Instant } from '../calendar';
import { getDoseSteps, type DoseStep } from '../doseTotals';
import type { Diary, Medication, Shot } from '../model';
import { getMedicationShots } from '../shots';

export interface DosePeriod extends DoseStep {
  readonly medication: Medication;
  readonly start: Instant;
  readonly end: Instant;
}

/** Each step lasts until the next one, or at most one interval past its last shot. */
export function getDosePeriods(medication: Medication, shots: readonly Shot[]): DosePeriod[] {
  return getDoseSteps(shots, medication.dose.unit).map((step, index, steps) => {
    const intervalEnd = getStartOfDay(
      addCalendarDays(toLocalDate(step.lastTakenAt), medication.intervalDays + 1),
    );
    const end = Math.min(intervalEnd, steps[index + 1]?.firstTakenAt ?? Infinity);
    return { ...step, medication, start: step.firstTakenAt, end };
  });
}

/**
 * The periods of all medications on one timeline without overlap. Where two medications were
 * taken side by side, the one that started first is shown.
 */
export function getSequentialDosePeriods({
  medications,
  shots,
}: Pick<Diary, 'medications' | 'shots'>): DosePeriod[] {
  const periodsByMedication = medications
    .map((medication) => getDosePeriods(medication, getMedicationShots(shots, medication.id)))
    .sort((left, right) => (left[0]?.start ?? 0) - (right[0]?.start ?? 0));

  const timeline: DosePeriod[] = [];
  for (const period of periodsByMedication.flat()) {
    const previous = timeline.pop();
    if (!previous) timeline.push(period);
    else if (period.start >= previous.lastTakenAt && period.start > previous.start)
      timeline.push({ ...previous, end: Math.min(previous.end, period.start) }, period);
    else if (period.end > previous.end) timeline.push(previous, { ...period, start: previous.end });
    else timeline.push(previous);
  }
  return timeline;
}
