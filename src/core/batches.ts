/** Receives the finished share of the work, from 0 to 1. Awaited, so that it can yield to the UI. */
export type ProgressListener = (fraction: number) => Promise<void> | void;

export type BatchMapper = ReturnType<typeof createBatchMapper>;

const BATCH_SIZE = 500;

/** Returns an asynchronous `map`. Its calls together process `totalCount` items. */
export function createBatchMapper(totalCount: number, onProgress?: ProgressListener) {
  let finishedCount = 0;
  return async function mapInBatches<Item, Output>(
    items: readonly Item[],
    mapItem: (item: Item, index: number) => Output,
  ): Promise<Output[]> {
    const outputs: Output[] = [];
    for (let start = 0; start < items.length; start += BATCH_SIZE) {
      const batch = items.slice(start, start + BATCH_SIZE);
      outputs.push(...batch.map((item, offset) => mapItem(item, start + offset)));
      finishedCount += batch.length;
      await onProgress?.(finishedCount / totalCount);
    }
    return outputs;
  };
}
