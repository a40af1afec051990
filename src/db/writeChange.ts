import * as v from 'valibot';
import { applyChange, getRecordChange, type DiaryChange } from '@/core/change';
import { COLLECTION_NAMES } from '@/core/collections';
import type { Diary } from '@/core/model';
import type { KeyValueStorage } from '@/services/storage';
import { updateChunks } from './chunks';
import { StorageWriteError } from './errors';
import { DEVICE_KEY, getChunkKey, MANIFEST_KEY, SETTINGS_KEY } from './keys';
import type { StoredDiary } from './readDiary';
import { deviceStateSchema, RECORD_SCHEMAS, settingsSchema, STORAGE_VERSION } from './storedSchema';

function assertMatchesSchema(name: string, schema: v.GenericSchema, value: unknown): void {
  const { issues } = v.safeParse(schema, value, { abortEarly: true });
  if (issues) throw new StorageWriteError(`"${name}" is invalid at ${v.getDotPath(issues[0])}`);
}

/** One value that `readDiary` refuses would make the whole diary unreadable at the next launch. */
function assertReadable(change: DiaryChange, diary: Diary): void {
  for (const name of COLLECTION_NAMES)
    assertMatchesSchema(name, v.array(RECORD_SCHEMAS[name]), getRecordChange(change, name).added);
  if (change.settings) assertMatchesSchema(SETTINGS_KEY, settingsSchema, diary.settings);
  if (change.device) assertMatchesSchema(DEVICE_KEY, deviceStateSchema, diary.device);
}

/** Writes the keys that `change` affects in one transaction, and returns the resulting state. */
export async function writeChange(
  storage: KeyValueStorage,
  stored: StoredDiary,
  change: DiaryChange,
): Promise<StoredDiary> {
  const diary = applyChange(stored.diary, change);
  assertReadable(change, diary);
  const chunks = new Map(stored.chunks);
  const chunkCounts: Record<string, number> = {};
  const entries: Record<string, string> = {};

  for (const name of COLLECTION_NAMES) {
    const oldChunks = stored.chunks.get(name) ?? [];
    const newChunks = updateChunks(oldChunks, getRecordChange(change, name));
    chunks.set(name, newChunks);
    chunkCounts[name] = newChunks.length;
    for (let index = 0; index < Math.max(oldChunks.length, newChunks.length); index++) {
      if (oldChunks[index] === newChunks[index]) continue;
      // A transaction cannot also remove keys, so a dropped chunk is overwritten with an empty list.
      entries[getChunkKey(name, index)] = JSON.stringify(newChunks[index]?.records ?? []);
    }
  }

  const isFirstWrite = stored.chunks.size === 0;
  if (isFirstWrite || change.settings) entries[SETTINGS_KEY] = JSON.stringify(diary.settings);
  if (isFirstWrite || change.device) entries[DEVICE_KEY] = JSON.stringify(diary.device);
  entries[MANIFEST_KEY] = JSON.stringify({ version: STORAGE_VERSION, chunkCounts });

  try {
    await storage.setMany(entries);
  } catch (error) {
    throw new StorageWriteError(`storage write of ${Object.keys(entries).length} keys failed`, {
      cause: error,
    });
  }
  return { diary, chunks };
}
