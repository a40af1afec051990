import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` in a second, interruptible render, so that their screen starts to slide in sooner. */
export function DeferredMount({ children }: { children: ReactNode }) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
