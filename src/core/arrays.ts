/** Binary search for the first index at which `isBefore` is false. `items` must be partitioned by it. */
export function findPartitionIndex<Item>(
  items: readonly Item[],
  isBefore: (item: Item) => boolean,
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isBefore(items[middle] as Item)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** `Map.groupBy`, which Hermes lacks. */
export function groupByKey<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export type NonEmptyArray<Item> = [Item, ...Item[]];

/** Splits `items` into runs of neighbours that `isSameRun` matches with the run's first item. */
export function splitIntoRuns<Item>(
  items: readonly Item[],
  isSameRun: (first: Item, item: Item) => boolean,
): NonEmptyArray<Item>[] {
  const runs: NonEmptyArray<Item>[] = [];
  for (const item of items) {
    const run = runs.at(-1);
    if (run && isSameRun(run[0], item)) run.push(item);
    else runs.push([item]);
  }
  return runs;
}

/** Where ids repeat, the record of the later list wins. */
export function indexById<Item extends { readonly id: string }>(
  ...lists: (readonly Item[])[]
): Map<string, Item> {
  const itemsById = new Map<string, Item>();
  for (const items of lists) {
    for (const item of items) itemsById.set(item.id, item);
  }
  return itemsById;
}

/** Caches the result of `compute` for each array. The arrays must not be mutated. */
export function memoizeByArray<Item, Result>(
  compute: (items: readonly Item[]) => Result,
): (items: readonly Item[]) => Result {
  const results = new WeakMap<readonly Item[], { result: Result }>();
  return (items) => {
    const entry = results.get(items) ?? { result: compute(items) };
    results.set(items, entry);
    return entry.result;
  };
}
