import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { useEffect, useState } from 'react';
import { createDevApp, type DevApp } from './devApp';
import { DevRoot } from './DevRoot';

const devAppPromise = createDevApp();

registerRootComponent(function DevEntry() {
  const [devApp, setDevApp] = useState<DevApp>();
  useEffect(() => void devAppPromise.then(setDevApp), []);
  return devApp && <DevRoot devApp={devApp} />;
});
