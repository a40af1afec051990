import { dequal } from 'dequal/lite';
import { indexById } from '../arrays';
import type { DiaryChange, RecordChange } from '../change';
import type { Command, CommandContext } from '../commands/command';
import type { CollectionName, Diary, Settings, WeightEntry } from '../model';
import { canUseFeature, findFreeMedication } from '../tiers';
import { completeRecords } from './completeRecords';
import { createFieldError } from './errors';
import { MAX_ID_LIST_LENGTH, type Backup, type BackupSettings } from './format';
import { assertValidReferences } from './references';

function mergeRecords<Entry extends { id: string }>(
  existingRecords: readonly Entry[],
  importedRecords: readonly Entry[],
): Required<RecordChange<Entry>> {
  const existingById = indexById(existingRecords);
  const added = importedRecords.filter((record) => !dequal(existingById.get(record.id), record));
  return { added, removed: added.flatMap(({ id }) => existingById.get(id) ?? []) };
}

/** Keeps one entry per health sample, and no synced entry that the other side deleted. */
function mergeWeights(
  diary: Diary,
  importedWeights: readonly WeightEntry[],
  fileSettings: BackupSettings,
): RecordChange<WeightEntry> {
  const existingById = indexById(diary.weights);
  const importedById = indexById(importedWeights);
  const importedSampleIds = new Set(importedWeights.map((entry) => entry.healthSampleId));
  const deletedInDiary = new Set(diary.settings.deletedHealthSampleIds);
  const deletedInFile = new Set(fileSettings.deletedHealthSampleIds);
  const isDeleted = (entry: WeightEntry, sampleIds: ReadonlySet<string | null>) =>
    entry.source === 'health' && sampleIds.has(entry.healthSampleId);

  const { added, removed } = mergeRecords(
    diary.weights,
    importedWeights.filter(
      (entry) => existingById.has(entry.id) || !isDeleted(entry, deletedInDiary),
    ),
  );
  const superseded = diary.weights
    .filter((entry) => entry.healthSampleId !== null && !importedById.has(entry.id))
    .filter(
      (entry) => importedSampleIds.has(entry.healthSampleId) || isDeleted(entry, deletedInFile),
    );
  return { added, removed: [...removed, ...superseded] };
}

function mergeDeletedSampleIds(current: Settings, file: BackupSettings): string[] {
  const ids = [
    ...new Set([...current.deletedHealthSampleIds, ...(file.deletedHealthSampleIds ?? [])]),
  ];
  if (JSON.stringify(ids).length <= MAX_ID_LIST_LENGTH) return ids;
  const field = 'settings.deletedHealthSampleIds';
  throw createFieldError({ record: null, field, value: ids, rule: 'idListLength' });
}

/** Without Plus, the medication that is writable now stays so. */
function getFreeMedicationId({ diary, now }: CommandContext, file: BackupSettings): string | null {
  if (canUseFeature('multipleMedications', diary.settings, now))
    return diary.settings.freeMedicationId;
  return findFreeMedication(diary)?.id ?? file.freeMedicationId ?? null;
}

/** Health sync needs this phone's permission, so a file changes it no more than it changes Plus. */
function mergeSettings(
  context: CommandContext,
  file: BackupSettings,
): Required<Omit<BackupSettings, 'healthSync'>> {
  const current = context.diary.settings;
  const goalWeightKg = file.goalWeightKg ?? current.goalWeightKg;
  return {
    heightCm: file.heightCm ?? current.heightCm,
    unitSystem: file.unitSystem ?? current.unitSystem,
    nutritionEnabled: file.nutritionEnabled ?? current.nutritionEnabled,
    maintenanceMode: (file.maintenanceMode ?? current.maintenanceMode) && goalWeightKg !== null,
    goalWeightKg,
    deletedHealthSampleIds: mergeDeletedSampleIds(current, file),
    disclaimerAccepted: current.disclaimerAccepted || file.disclaimerAccepted === true,
    showMedicationNames: file.showMedicationNames ?? current.showMedicationNames,
    freeMedicationId: getFreeMedicationId(context, file),
  };
}

/** Merges by id, and the file wins. Throws `BackupError` if the file does not fit the diary. */
export function importBackup(backup: Backup): Command {
  return (context) => {
    const { diary } = context;
    assertValidReferences(backup, diary);
    const imported = completeRecords(backup, diary);
    const settings = mergeSettings(context, backup.settings);
    return {
      medications: mergeRecords(diary.medications, imported.medications),
      shots: mergeRecords(diary.shots, imported.shots),
      weights: mergeWeights(diary, imported.weights, backup.settings),
      sideEffects: mergeRecords(diary.sideEffects, imported.sideEffects),
      metrics: mergeRecords(diary.metrics, imported.metrics),
      metricEntries: mergeRecords(diary.metricEntries, imported.metricEntries),
      nutrition: mergeRecords(diary.nutrition, imported.nutrition),
      settings,
      device: settings.disclaimerAccepted ? { onboardingCompleted: true } : undefined,
    } satisfies DiaryChange & Record<CollectionName, unknown>;
  };
}
