import { findPartitionIndex } from './arrays';
import { buildCollections, COLLECTION_NAMES, getRecordComparator, getRecords } from './collections';
import type { CollectionName, DeviceState, Diary, RecordByCollection, Settings } from './model';

/** An update removes the old record and adds the new one. `removed` holds the diary's own objects. */
export interface RecordChange<Entry> {
  readonly added?: readonly Entry[];
  readonly removed?: readonly Entry[];
}

type RecordChanges = {
  readonly [Name in CollectionName]?: RecordChange<RecordByCollection[Name]>;
};

/** Everything that one command changes. It is stored in one atomic write. */
export interface DiaryChange extends RecordChanges {
  readonly settings?: Partial<Settings>;
  readonly device?: Partial<DeviceState>;
}

export function getRecordChange<Name extends CollectionName>(
  change: RecordChanges,
  name: Name,
): Required<RecordChange<RecordByCollection[Name]>> {
  return { added: change[name]?.added ?? [], removed: change[name]?.removed ?? [] };
}

export function getChangedCollections(change: DiaryChange): CollectionName[] {
  return COLLECTION_NAMES.filter((name) => {
    const { added, removed } = getRecordChange(change, name);
    return added.length + removed.length > 0;
  });
}

export function isEmptyChange(change: DiaryChange): boolean {
  return !change.settings && !change.device && getChangedCollections(change).length === 0;
}

function applyRecordChange<Name extends CollectionName>(
  diary: Diary,
  change: DiaryChange,
  name: Name,
): readonly RecordByCollection[Name][] {
  const { added, removed } = getRecordChange(change, name);
  const removedRecords = new Set(removed);
  const records = getRecords(diary, name);
  const kept =
    removed.length === 0 ? records : records.filter((record) => !removedRecords.has(record));
  if (added.length === 0) return kept;

  // Only the tail from the earliest added record is sorted, which is usually that record alone.
  const compareRecords = getRecordComparator(name);
  const earliest = added.reduce((left, right) => (compareRecords(left, right) <= 0 ? left : right));
  const tailIndex = findPartitionIndex(kept, (record) => compareRecords(record, earliest) < 0);
  return kept.slice(0, tailIndex).concat(kept.slice(tailIndex).concat(added).sort(compareRecords));
}

/** Unchanged parts keep their identity, which selectors and memoization rely on. */
export function applyChange(diary: Diary, change: DiaryChange): Diary {
  return {
    ...buildCollections((name) => applyRecordChange(diary, change, name)),
    settings: change.settings ? { ...diary.settings, ...change.settings } : diary.settings,
    device: change.device ? { ...diary.device, ...change.device } : diary.device,
  };
}
