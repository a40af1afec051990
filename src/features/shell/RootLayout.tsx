import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { DialogProvider } from '@/design/Dialog';
import { FONT_SOURCES } from '@/design/fonts';
import { useDiaryState, useRuntime } from '@/diary/hooks';
import { StorageRecoveryScreen } from './RecoveryScreens';
import { RootStack } from './RootStack';
import { useAppLifecycle } from './useAppLifecycle';

void preventAutoHideAsync();

export function RootLayout() {
  const { services } = useRuntime();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const loadStatus = useDiaryState((state) =>
    state.loadStatus === 'validating' ? 'ready' : state.loadStatus,
  );
  // The system font is an acceptable fallback.
  const isReady = loadStatus !== 'loading' && (areFontsLoaded || fontError !== null);
  useAppLifecycle();

  useEffect(() => {
    if (fontError) services.logError(fontError);
  }, [fontError, services]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <>
      <StatusBar style="auto" />
      {loadStatus === 'ready' ? (
        <RootStack />
      ) : (
        <DialogProvider>
          <StorageRecoveryScreen failure={loadStatus} />
        </DialogProvider>
      )}
    </>
  );
}
