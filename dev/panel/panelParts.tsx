import { router } from 'expo-router';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { HOME_URL } from '@/core/links';
import { Chip } from '@/design/Chips';
import type { DevApp } from '../devApp';
import type { PhoneState } from '../standins/phoneState';

export const DevAppContext = createContext<DevApp | null>(null);

export function useDevApp(): DevApp {
  const devApp = use(DevAppContext);
  if (!devApp) throw new Error('useDevApp requires a DevAppContext provider');
  return devApp;
}

export function usePhoneState<Key extends keyof PhoneState>(key: Key): PhoneState[Key] {
  return useStore(useDevApp().phone, (state) => state[key]);
}

/** Changes a system setting and returns to the app, as a user would. */
export function useSystemSettings(): (settings: Partial<PhoneState>) => void {
  const { phone, runtime } = useDevApp();
  return (settings) => {
    phone.setState(settings);
    void runtime.refreshInForeground();
  };
}

export function PhoneToggle({
  name,
  label,
}: {
  name: 'deniesNotifications' | 'deniesExactAlarms' | 'failsReads' | 'failsWrites';
  label: string;
}) {
  const changeSettings = useSystemSettings();
  const isOn = usePhoneState(name);
  return (
    <Chip
      role="checkbox"
      label={label}
      isSelected={isOn}
      onPress={() => changeSettings({ [name]: !isOn })}
    />
  );
}

export function openAppUrl(url: string): void {
  router.navigate(url.replace(HOME_URL, '/'));
}
