import { useRoute } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { createStore } from 'zustand';
import { DisplayedStoreContext, useRuntime } from '@/diary/hooks';

/** Lets an unselected tab catch up with the diary when the app is idle, so that it does not slow a save. */
export function DeferredWhileHidden({ children }: { children: ReactNode }) {
  const {
    store,
    services: { clock },
  } = useRuntime();
  const { key } = useRoute();
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  const [displayedStore] = useState(() => createStore(() => store.getState()));

  useLayoutEffect(() => {
    const copyState = () => displayedStore.setState(store.getState(), true);
    copyState();
    return store.subscribe(isSelected ? copyState : () => clock.waitForIdle().then(copyState));
  }, [isSelected, store, displayedStore, clock]);

  return <DisplayedStoreContext value={displayedStore}>{children}</DisplayedStoreContext>;
}
