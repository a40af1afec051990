import * as v from 'valibot';
import { createBatchMapper, type BatchMapper, type ProgressListener } from '../batches';
import { COLLECTION_NAMES, countRecords } from '../collections';
import { MAX_BACKUP_BYTES } from '../limits';
import type { CollectionName } from '../model';
import { BackupError, createFieldError, type FileProblemKind } from './errors';
import { parseId, parseIntegerOption } from './fieldParsers';
import { defineObject, isJsonObject } from './fieldSchemas';
import { fileSettingsSchema } from './fileSchema';
import { BACKUP_VERSION, type Backup, type BackupCollections } from './format';
import { parseFields, RECORD_READERS } from './recordReaders';

type UnreadCollections = Record<CollectionName, unknown[]>;

const jsonSchema = v.pipe(v.string(), v.parseJson());
const rootSchema = defineObject({ settings: fileSettingsSchema });
/** A first line with at least three short, printable, delimited cells. */
const CSV_HEADER_PATTERN = /^([^\0\n{,;\t]{1,80}[,;\t]){2}/;

/** Call it before reading the file into memory. */
export function assertBackupSize(sizeBytes: number): void {
  if (sizeBytes > MAX_BACKUP_BYTES) throw new BackupError({ kind: 'tooLarge' });
}

function classifyInvalidJson(text: string): FileProblemKind {
  if (text === '') return 'empty';
  if (text.startsWith('%PDF')) return 'pdf';
  if (text.startsWith('{')) return 'malformedJson';
  return CSV_HEADER_PATTERN.test(text) ? 'csv' : 'notJson';
}

function parseJson(text: string): unknown {
  // Trimming also removes a byte-order mark.
  const trimmed = text.trim();
  const result = v.safeParse(jsonSchema, trimmed);
  if (!result.success) throw new BackupError({ kind: classifyInvalidJson(trimmed) });
  return result.output;
}

function assertBackupShape(root: unknown): asserts root is UnreadCollections {
  if (!isJsonObject(root) || root.schemaVersion === undefined)
    throw new BackupError({ kind: 'notBackup' });
  if (parseIntegerOption(root.schemaVersion, [BACKUP_VERSION]) === undefined)
    throw new BackupError({ kind: 'unknownVersion', version: root.schemaVersion });
  if (COLLECTION_NAMES.every((name) => root[name] === undefined))
    throw new BackupError({ kind: 'notBackup' });

  for (const name of COLLECTION_NAMES) {
    if (!Array.isArray(root[name]))
      throw createFieldError({ record: null, field: name, value: root[name], rule: 'list' });
  }
}

async function readCollection(
  collection: CollectionName,
  inputs: unknown[],
  mapBatches: BatchMapper,
) {
  const firstIndexById = new Map<string, number>();
  function readRecord(input: unknown, index: number) {
    const id = isJsonObject(input) ? (parseId(input.id) ?? null) : null;
    const location = { collection, index, id };
    const record = RECORD_READERS[collection](input, location);
    const firstIndex = firstIndexById.get(record.id);
    if (firstIndex !== undefined)
      throw new BackupError({ kind: 'duplicateId', record: location, firstIndex });
    firstIndexById.set(record.id, index);
    return record;
  }
  const batches = await mapBatches(inputs, (batch, startIndex) =>
    batch.map((input, offset) => readRecord(input, startIndex + offset)),
  );
  return batches.flat();
}

/** Validates all that does not depend on the diary. Rejects with `BackupError` and nothing else. */
export async function readBackup(text: string, onProgress?: ProgressListener): Promise<Backup> {
  const root = parseJson(text);
  assertBackupShape(root);
  const { settings } = parseFields(rootSchema, root, null);

  const mapBatches = createBatchMapper(countRecords(root), onProgress);
  const collections: Partial<Record<CollectionName, unknown>> = {};
  for (const name of COLLECTION_NAMES)
    collections[name] = await readCollection(name, root[name], mapBatches);
  return { ...(collections as BackupCollections), settings };
}
