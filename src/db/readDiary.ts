import * as v from 'valibot';
import { buildCollections, EMPTY_DIARY, getRecordComparator } from '@/core/collections';
import type { CollectionName, Diary, RecordByCollection } from '@/core/model';
import type { KeyValueStorage } from '@/services/storage';
import type { Chunk } from './chunks';
import { StorageReadError } from './errors';
import { DEVICE_KEY, getChunkKey, MANIFEST_KEY, SETTINGS_KEY } from './keys';
import {
  deviceStateSchema,
  manifestSchema,
  RECORD_SCHEMAS,
  settingsSchema,
  STORAGE_VERSION,
  versionSchema,
} from './storedSchema';

/** Most of a long log. No dose or due date depends on them, so Home need not wait for their validation. */
const BULK_COLLECTIONS: readonly CollectionName[] = [
  'weights',
  'sideEffects',
  'metricEntries',
  'nutrition',
];

export type RawEntries = Record<string, string | null>;

/** A diary and its layout in storage. Only a successful read yields one, and a write requires one. */
export interface StoredDiary {
  readonly diary: Diary;
  /** Empty until the first write. */
  readonly chunks: ReadonlyMap<CollectionName, readonly Chunk[]>;
}

/** Every stored value, unparsed. */
export async function readRawEntries(storage: KeyValueStorage): Promise<RawEntries> {
  try {
    return await storage.getMany(await storage.getAllKeys());
  } catch (error) {
    throw new StorageReadError('unreadable', 'storage read failed', error);
  }
}

function validateValue<Output>(
  key: string,
  value: unknown,
  schema: v.GenericSchema<unknown, Output>,
): Output {
  const result = v.safeParse(schema, value, { abortEarly: true });
  if (result.success) return result.output;
  const path = v.getDotPath(result.issues[0]) ?? 'root';
  throw new StorageReadError('damaged', `stored key "${key}" is invalid at ${path}`);
}

function parseEntry<Output>(
  entries: RawEntries,
  key: string,
  schema: v.GenericSchema<unknown, Output>,
): Output {
  return validateValue(key, entries[key], v.pipe(v.string(), v.parseJson(), schema));
}

function parseChunks<Name extends CollectionName>(
  entries: RawEntries,
  name: Name,
  chunkCount: number | undefined,
) {
  if (chunkCount === undefined)
    throw new StorageReadError('damaged', `manifest has no chunk count for "${name}"`);
  const recordSchema: v.GenericSchema<unknown, RecordByCollection[Name]> =
    BULK_COLLECTIONS.includes(name) ? v.nonNullable(v.any()) : RECORD_SCHEMAS[name];
  return Array.from({ length: chunkCount }, (_, index) => {
    const key = getChunkKey(name, index);
    return {
      records: parseEntry(entries, key, v.array(recordSchema)),
      length: entries[key]?.length ?? 0,
    };
  });
}

function validateBulkRecords({ chunks }: StoredDiary): void {
  for (const name of BULK_COLLECTIONS) {
    chunks
      .get(name)
      ?.forEach(({ records }, index) =>
        validateValue(getChunkKey(name, index), records, v.array(RECORD_SCHEMAS[name])),
      );
  }
}

function parseDiary(entries: RawEntries): StoredDiary {
  const chunks = new Map<CollectionName, Chunk[]>();
  if (Object.keys(entries).length === 0) return { diary: EMPTY_DIARY, chunks };

  const { version } = parseEntry(entries, MANIFEST_KEY, versionSchema);
  if (version !== STORAGE_VERSION) {
    const failure = version > STORAGE_VERSION ? 'newerVersion' : 'damaged';
    throw new StorageReadError(
      failure,
      `stored version is ${version}, expected ${STORAGE_VERSION}`,
    );
  }

  const { chunkCounts } = parseEntry(entries, MANIFEST_KEY, manifestSchema);
  const collections = buildCollections((name) => {
    const collectionChunks = parseChunks(entries, name, chunkCounts[name]);
    chunks.set(name, collectionChunks);
    return collectionChunks.flatMap((chunk) => chunk.records).sort(getRecordComparator(name));
  });
  const settings = parseEntry(entries, SETTINGS_KEY, settingsSchema);
  const device = parseEntry(entries, DEVICE_KEY, deviceStateSchema);
  return { diary: { ...collections, settings, device }, chunks };
}

/**
 * Only storage without any key is an empty diary. Anything missing or invalid throws `StorageReadError`.
 * `displayDiary` is awaited before the records of `BULK_COLLECTIONS` are validated.
 */
export async function readDiary(
  storage: KeyValueStorage,
  displayDiary?: (diary: Diary) => Promise<void>,
): Promise<StoredDiary> {
  const stored = parseDiary(await readRawEntries(storage));
  await displayDiary?.(stored.diary);
  validateBulkRecords(stored);
  return stored;
}
