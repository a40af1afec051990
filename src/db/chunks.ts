import type { RecordChange } from '@/core/change';

/**
 * In UTF-16 code units. A chunk stays far below Android's 2 MB row limit, and the largest
 * import stays below its limit of 999 keys per batch.
 */
export const MAX_CHUNK_LENGTH = 96_000;

export interface Chunk {
  readonly records: readonly object[];
  /** Length of the serialized `records`. */
  readonly length: number;
}

function getSerializedLength(record: object): number {
  return JSON.stringify(record).length + 1;
}

function removeRecords(chunks: readonly Chunk[], removed: readonly object[]): Chunk[] {
  if (removed.length === 0) return [...chunks];
  const removedRecords = new Set(removed);
  const remainingChunks = chunks.map((chunk) => {
    const records = chunk.records.filter((record) => !removedRecords.has(record));
    return records.length === chunk.records.length
      ? chunk
      : { records, length: JSON.stringify(records).length };
  });
  return remainingChunks.slice(
    0,
    remainingChunks.findLastIndex((chunk) => chunk.records.length > 0) + 1,
  );
}

/** Added records go to the last chunk. Chunks that do not change keep their identity. */
export function updateChunks(
  chunks: readonly Chunk[],
  { added, removed }: Required<RecordChange<object>>,
): Chunk[] {
  const updatedChunks = removeRecords(chunks, removed);
  if (added.length === 0) return updatedChunks;

  const lastChunk = updatedChunks.pop();
  let openChunk = { records: [...(lastChunk?.records ?? [])], length: lastChunk?.length ?? 1 };
  for (const record of added) {
    const recordLength = getSerializedLength(record);
    if (openChunk.length + recordLength > MAX_CHUNK_LENGTH) {
      updatedChunks.push(openChunk);
      openChunk = { records: [], length: 1 };
    }
    openChunk.records.push(record);
    openChunk.length += recordLength;
  }
  return [...updatedChunks, openChunk];
}
