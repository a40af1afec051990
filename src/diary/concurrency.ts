/** Returns a function that runs tasks one at a time, in call order. */
export function createSerialQueue() {
  let tail: Promise<unknown> = Promise.resolve();
  return function enqueueTask<Value>(task: () => Promise<Value>): Promise<Value> {
    const result = tail.then(task);
    tail = Promise.allSettled([result]);
    return result;
  };
}

/** Serializes runs of `task`. Calls made while a run is waiting to start share that run. */
export function coalesceRuns(task: () => Promise<void>): () => Promise<void> {
  const enqueueTask = createSerialQueue();
  let waitingRun: Promise<void> | null = null;
  return () => {
    waitingRun ??= enqueueTask(() => {
      waitingRun = null;
      return task();
    });
    return waitingRun;
  };
}
