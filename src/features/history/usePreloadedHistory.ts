import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { useRuntime } from '@/diary/hooks';

/** For another tab's screen. Mounts History, the slowest tab to open, once the app is idle. */
export function usePreloadedHistory(): void {
  const { clock } = useRuntime().services;
  const navigation = useNavigation<{ preload(name: string): void }>();
  useEffect(
    () => void clock.waitForIdle().then(() => navigation.preload('history')),
    [clock, navigation],
  );
}
