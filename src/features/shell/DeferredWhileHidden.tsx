import { useIsFocused } from 'expo-router';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { createStore } from 'zustand';
import { DisplayedStoreContext, useRuntime } from '@/diary/hooks';

/** Lets a hidden tab catch up with the diary when the app is idle, so that it does not slow a save. */
export function DeferredWhileHidden({ children }: { children: ReactNode }) {
  const {
    store,
    services: { clock },
  } = useRuntime();
  const isFocused = useIsFocused();
  const [displayedStore] = useState(() => createStore(() => store.getState()));

  useLayoutEffect(() => {
    const copyState = () => displayedStore.setState(store.getState(), true);
    copyState();
    return store.subscribe(isFocused ? copyState : () => clock.waitForIdle().then(copyState));
  }, [isFocused, store, displayedStore, clock]);

  return <DisplayedStoreContext value={displayedStore}>{children}</DisplayedStoreContext>;
}
