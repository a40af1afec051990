import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { useEffect, useState } from 'react';
import { enableScreens } from 'react-native-screens';
import { ThemeProvider } from '@/design/ThemeProvider';
import { createDevApp, type DevApp } from './devApp';
import { DevRoot } from './DevRoot';

// On by default on phones. Without it, a browser leaves inactive tabs focusable.
enableScreens();

const devAppPromise = createDevApp();

registerRootComponent(function DevEntry() {
  const [devApp, setDevApp] = useState<DevApp>();
  useEffect(() => void devAppPromise.then(setDevApp), []);
  return (
    devApp && (
      <ThemeProvider>
        <DevRoot devApp={devApp} />
      </ThemeProvider>
    )
  );
});
