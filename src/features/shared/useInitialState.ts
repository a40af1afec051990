import { useState } from 'react';
import { useRuntime } from '@/diary/hooks';

/** The diary and the time when the screen opened, so that a form does not change as it saves or deletes. */
export function useInitialState() {
  const { store, services } = useRuntime();
  const [initialState] = useState(() => ({
    diary: store.getState().diary,
    now: services.clock.getNow(),
  }));
  return initialState;
}
