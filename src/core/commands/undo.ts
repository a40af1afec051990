import { dequal } from 'dequal/lite';
import { getChangedCollections, getRecordChange, type DiaryChange } from '../change';
import { getRecords } from '../collections';
import type { CollectionName, Diary, Settings } from '../model';
import { CommandError, type Command } from './command';

/** Collections that hold or receive references, which an undo must not leave dangling. */
const LINKED_COLLECTIONS: readonly CollectionName[] = [
  'medications',
  'shots',
  'sideEffects',
  'metrics',
  'metricEntries',
];

/** The records of `diary` that have an id that `change` added or removed. */
function getTouchedRecords(diary: Diary, change: DiaryChange, name: CollectionName) {
  const { added, removed } = getRecordChange(change, name);
  const ids = new Set([...added, ...removed].map(({ id }) => id));
  return getRecords(diary, name).filter(({ id }) => ids.has(id));
}

function hasConflict(diary: Diary, change: DiaryChange, diaryAfterChange: Diary): boolean {
  // Health sync adds a sample id to a new weight, which is not an edit.
  const getContent = (source: Diary, name: CollectionName) =>
    getTouchedRecords(source, change, name).map((record) => ({ ...record, healthSampleId: null }));
  const wasCleared =
    diaryAfterChange.device.onboardingCompleted && !diary.device.onboardingCompleted;
  return (
    wasCleared ||
    LINKED_COLLECTIONS.some((name) => diary[name] !== diaryAfterChange[name]) ||
    getChangedCollections(change).some(
      (name) => !dequal(getContent(diary, name), getContent(diaryAfterChange, name)),
    )
  );
}

/** Takes restored weights off the list of deleted samples, which travels in a backup. */
function restoreSampleIds({ settings }: Diary, change: DiaryChange): Partial<Settings> | undefined {
  if (!change.settings?.deletedHealthSampleIds) return undefined;
  const restoredIds = getRecordChange(change, 'weights').removed.map(
    (entry) => entry.healthSampleId,
  );
  return {
    deletedHealthSampleIds: settings.deletedHealthSampleIds.filter(
      (id) => !restoredIds.includes(id),
    ),
  };
}

/** Restores the records that `change` touched, unless a later change conflicts with that. */
export function undoChange(change: DiaryChange, diaryAfterChange: Diary): Command {
  return ({ diary }) => {
    if (hasConflict(diary, change, diaryAfterChange))
      throw new CommandError('undoExpired', 'the diary changed after the command');

    const recordChanges: DiaryChange = Object.fromEntries(
      getChangedCollections(change).map((name) => [
        name,
        {
          added: getRecordChange(change, name).removed,
          removed: getTouchedRecords(diary, change, name),
        },
      ]),
    );
    return { ...recordChanges, settings: restoreSampleIds(diary, change) };
  };
}
