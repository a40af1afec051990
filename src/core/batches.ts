/** Receives the finished share of the work, from 0 to 1. Awaited, so that it can yield to the UI. */
export type ProgressListener = (fraction: number) => Promise<void> | void;

export type BatchMapper = ReturnType<typeof createBatchMapper>;

const BATCH_SIZE = 500;

/** Returns a function that maps a list batch by batch. Its calls process `totalCount` items in all. */
export function createBatchMapper(totalCount: number, onProgress?: ProgressListener) {
  let finishedCount = 0;
  return async function mapBatches<Item, Output>(
    items: readonly Item[],
    mapBatch: (batch: Item[], startIndex: number) => Output,
  ): Promise<Output[]> {
    const outputs: Output[] = [];
    for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
      const batch = items.slice(startIndex, startIndex + BATCH_SIZE);
      outputs.push(mapBatch(batch, startIndex));
      finishedCount += batch.length;
      await onProgress?.(finishedCount / totalCount);
    }
    return outputs;
  };
}
