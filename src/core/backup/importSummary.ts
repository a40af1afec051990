import { dequal } from 'dequal/lite';
import { groupByKey, indexById } from '../arrays';
import type { Instant } from '../calendar';
import { getRecordChange, type DiaryChange } from '../change';
import { getNonEmptyCollections } from '../collections';
import { isInFuture } from '../commands/guards';
import { normalizeSchedule } from '../commands/medications';
import type { CollectionName, Diary, Medication } from '../model';
import { isTaken } from '../shots';
import { listEntryInstants } from './entryInstants';
import type { Backup } from './format';

export interface RecordCounts {
  readonly added: number;
  readonly updated: number;
  readonly unchanged: number;
}

export interface MedicationChange {
  readonly before: Medication;
  readonly after: Medication;
}

export interface ImportSummary {
  readonly total: RecordCounts;
  /** Only the collections that the file has records of. */
  readonly collections: readonly (RecordCounts & { readonly name: CollectionName })[];
  /** Medications whose dose, schedule or archived state the file changed. */
  readonly changedMedications: readonly MedicationChange[];
  readonly unlistedMedicationNames: readonly string[];
  /** Synced weights that were dropped as deleted by the user, or as a second copy of a sample. */
  readonly omittedWeightCount: number;
  /** Entries whose shot is in neither the file nor the diary. */
  readonly unlinkedEntryCount: number;
  readonly futureEntryCount: number;
  /** Scheduled doses that the import left with more than one taken shot. */
  readonly duplicateDoseCount: number;
  readonly needsHealthSync: boolean;
}

function countChanges(change: DiaryChange, name: CollectionName, importedCount: number) {
  const { added, removed } = getRecordChange(change, name);
  const removedById = indexById(removed);
  const updated = added.filter(({ id }) => removedById.has(id)).length;
  return { name, added: added.length - updated, updated, unchanged: importedCount - added.length };
}

function findChangedMedications(change: DiaryChange): MedicationChange[] {
  const { added, removed } = getRecordChange(change, 'medications');
  const removedById = indexById(removed);
  const getRegimen = (medication: Medication) => [
    medication.dose,
    normalizeSchedule(medication),
    medication.firstDueDate,
    medication.active,
  ];
  return added.flatMap((after) => {
    const before = removedById.get(after.id);
    return before && !dequal(getRegimen(before), getRegimen(after)) ? { before, after } : [];
  });
}

function countUnlinkedEntries(backup: Backup, diary: Diary): number {
  const shotsById = indexById(diary.shots);
  return [...backup.sideEffects, ...backup.metricEntries].filter(
    ({ shotId }) => shotId && !shotsById.has(shotId),
  ).length;
}

function countFutureEntries(backup: Backup, now: Instant): number {
  return listEntryInstants(backup).filter((instant) => isInFuture(instant, now)).length;
}

function countDuplicateDoses(change: DiaryChange, diary: Diary): number {
  const addedShots = new Set(change.shots?.added);
  const shotsByDose = groupByKey(
    diary.shots.filter((shot) => isTaken(shot) && shot.countsFor !== null),
    (shot) => `${shot.countsFor} ${shot.medicationId}`,
  );
  return [...shotsByDose.values()].filter(
    (shots) => shots.length > 1 && shots.some((shot) => addedShots.has(shot)),
  ).length;
}

/** `change` is the result of `importBackup(backup)`, and `diary` is the diary after it. */
export function summarizeImport(
  backup: Backup,
  { change, diary }: { readonly change: DiaryChange; readonly diary: Diary },
  now: Instant,
): ImportSummary {
  const weightsById = indexById(diary.weights);
  const countAbsentWeights = (weights: Backup['weights'] = []) =>
    weights.filter(({ id }) => !weightsById.has(id)).length;
  const skippedWeightCount = countAbsentWeights(backup.weights);

  const collections = getNonEmptyCollections(backup).map((name) =>
    countChanges(change, name, backup[name].length - (name === 'weights' ? skippedWeightCount : 0)),
  );
  const sumCounts = (key: keyof RecordCounts) =>
    collections.reduce((sum, counts) => sum + counts[key], 0);

  return {
    total: {
      added: sumCounts('added'),
      updated: sumCounts('updated'),
      unchanged: sumCounts('unchanged'),
    },
    collections,
    changedMedications: findChangedMedications(change),
    unlistedMedicationNames: backup.medications
      .filter((medication) => medication.isUnlisted)
      .map((medication) => medication.name),
    omittedWeightCount: skippedWeightCount + countAbsentWeights(change.weights?.removed),
    unlinkedEntryCount: countUnlinkedEntries(backup, diary),
    futureEntryCount: countFutureEntries(backup, now),
    duplicateDoseCount: countDuplicateDoses(change, diary),
    needsHealthSync: backup.settings.healthSync === true && !diary.settings.healthSync,
  };
}
