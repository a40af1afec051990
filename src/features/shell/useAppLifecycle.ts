import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useRuntime } from '@/diary/hooks';

/** Refreshes the runtime on launch and on each foreground, and keeps `now` current. */
export function useAppLifecycle(): void {
  const runtime = useRuntime();

  useEffect(() => {
    const { clock, files, logError } = runtime.services;
    files.clearCache().catch(logError);
    // iOS also mounts the app when it launches it in the background for a reminder's button.
    void (AppState.currentState === 'background'
      ? runtime.refreshInBackground()
      : runtime.refreshInForeground());

    const unsubscribeClock = clock.onMinute(() => runtime.store.setState({ now: clock.getNow() }));
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void runtime.refreshInForeground();
    });
    return () => {
      unsubscribeClock();
      subscription.remove();
    };
  }, [runtime]);
}
