import { getChangedCollections, getRecordChange, type DiaryChange } from '../change';
import { getRecords } from '../collections';
import type { CollectionName, Diary } from '../model';
import { CommandError, type Command } from './command';

/** Collections that hold or receive references, which an undo must not leave dangling. */
const LINKED_COLLECTIONS: readonly CollectionName[] = [
  'medications',
  'shots',
  'sideEffects',
  'metrics',
  'metricEntries',
];

/** Restores the records that `change` touched. Settings and device state are left as they are. */
export function undoChange(change: DiaryChange, diaryAfterChange: Diary): Command {
  return ({ diary }) => {
    const modified = LINKED_COLLECTIONS.find((name) => diary[name] !== diaryAfterChange[name]);
    if (modified)
      throw new CommandError('undoExpired', `collection "${modified}" changed after the command`);

    return Object.fromEntries(
      getChangedCollections(change).map((name) => {
        const { added, removed } = getRecordChange(change, name);
        // Matches by id, because health sync replaces a new weight to add its sample id.
        const ids = new Set([...added, ...removed].map(({ id }) => id));
        return [
          name,
          { added: removed, removed: getRecords(diary, name).filter(({ id }) => ids.has(id)) },
        ];
      }),
    );
  };
}
