import { groupByKey, indexById } from '../arrays';
import { getStartOfDay, toLocalDate } from '../calendar';
import { getRecordComparator } from '../collections';
import type {
  Collections,
  Diary,
  Medication,
  MetricEntry,
  NutritionEntry,
  Shot,
  WeightEntry,
} from '../model';
import { alignToWeekday, getFirstDueDate, hasDifferentDays } from '../schedule/dueDates';
import type { Backup } from './format';
import { replayShots } from './replayShots';

// A field that the file omits keeps the diary's value if that still applies, and is derived if not.

function completeMedications(backup: Backup, diary: Diary): Medication[] {
  const existingById = indexById(diary.medications);
  return backup.medications.map(({ isUnlisted: _isUnlisted, ...medication }) => {
    const existing = existingById.get(medication.id);
    const hasSameDates =
      existing?.startDate === medication.startDate && !hasDifferentDays(existing, medication);
    const fallback = hasSameDates
      ? existing
      : { firstDueDate: getFirstDueDate(medication, medication.createdAt), rescheduledAt: null };
    const { firstDueDate = fallback.firstDueDate, rescheduledAt = fallback.rescheduledAt } =
      medication;
    return { ...medication, firstDueDate: alignToWeekday(medication, firstDueDate), rescheduledAt };
  });
}

function completeShots(backup: Backup, diary: Diary, medications: readonly Medication[]): Shot[] {
  const existingById = indexById(diary.shots);
  const unattributedIds = new Set<string>();
  const shots = backup.shots.map((shot): Shot => {
    const existing = existingById.get(shot.id);
    const isSameEvent =
      existing?.takenAt === shot.takenAt && existing.medicationId === shot.medicationId;
    if (shot.countsFor === undefined && !isSameEvent) unattributedIds.add(shot.id);
    const fallback = isSameEvent
      ? existing
      : { takenOn: toLocalDate(shot.takenAt), countsFor: null };
    const { takenOn = fallback.takenOn, countsFor = fallback.countsFor } = shot;
    return { ...shot, takenOn, countsFor };
  });
  if (unattributedIds.size === 0) return shots;

  const mergedShots = [...indexById(diary.shots, shots).values()].sort(
    getRecordComparator('shots'),
  );
  const shotsByMedication = groupByKey(mergedShots, (shot) => shot.medicationId);
  const replayedById = indexById(
    [...indexById(diary.medications, medications).values()].flatMap((medication) =>
      replayShots(medication, shotsByMedication.get(medication.id) ?? [], unattributedIds),
    ),
  );
  return shots.map((shot) => replayedById.get(shot.id) ?? shot);
}

/** A backup may predate the weight's write to the health store, whose sample id must survive. */
function completeWeights(backup: Backup, diary: Diary): WeightEntry[] {
  const existingById = indexById(diary.weights);
  return backup.weights.map((entry) => ({
    ...entry,
    healthSampleId: entry.healthSampleId ?? existingById.get(entry.id)?.healthSampleId ?? null,
  }));
}

function completeMetricEntries(backup: Backup, diary: Diary): MetricEntry[] {
  const existingById = indexById(diary.metricEntries);
  return backup.metricEntries.map((entry) => {
    const fallback = existingById.get(entry.id) ?? { shotId: null, note: '' };
    const { shotId = fallback.shotId, note = fallback.note } = entry;
    return { ...entry, shotId, note };
  });
}

function completeNutrition(backup: Backup, diary: Diary): NutritionEntry[] {
  const existingById = indexById(diary.nutrition);
  return backup.nutrition.map((entry) => ({
    ...entry,
    createdAt:
      entry.createdAt ?? existingById.get(entry.id)?.createdAt ?? getStartOfDay(entry.date),
  }));
}

/** The records of `backup` as the diary stores them. A link to an unknown shot is cleared. */
export function completeRecords(backup: Backup, diary: Diary): Collections {
  const medications = completeMedications(backup, diary);
  const shots = completeShots(backup, diary, medications);
  const shotsById = indexById(diary.shots, shots);
  const clearDanglingLink = <Entry extends { shotId: string | null }>(entry: Entry): Entry =>
    entry.shotId === null || shotsById.has(entry.shotId) ? entry : { ...entry, shotId: null };
  return {
    medications,
    shots,
    weights: completeWeights(backup, diary),
    sideEffects: backup.sideEffects.map(clearDanglingLink),
    metrics: backup.metrics,
    metricEntries: completeMetricEntries(backup, diary).map(clearDanglingLink),
    nutrition: completeNutrition(backup, diary),
  };
}
