import { useRef, useState } from 'react';
import type { ProgressListener } from '@/core/batches';

const MAX_BLOCKING_MS = 100;

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

function createProgressListener(showProgress: (fraction: number) => void): ProgressListener {
  let resumedAt = performance.now();
  return async (fraction) => {
    if (fraction < 1 && performance.now() - resumedAt < MAX_BLOCKING_MS) return;
    showProgress(fraction);
    await yieldToEventLoop();
    resumedAt = performance.now();
  };
}

/** Runs one task at a time and lets the screen draw its progress, which is null while idle. */
export function useLongTask() {
  const [progress, setProgress] = useState<number | null>(null);
  const isRunning = useRef(false);

  async function runTask(task: (onProgress: ProgressListener) => Promise<unknown>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setProgress(0);
    await yieldToEventLoop();
    await task(createProgressListener(setProgress)).finally(() => {
      isRunning.current = false;
      setProgress(null);
    });
  }

  return { progress, runTask };
}
