import { Stack, useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { DialogProvider } from '@/design/Dialog';
import { useTheme } from '@/design/theme';
import { hideToast, ToastHost } from '@/design/Toast';
import { useDiaryState } from '@/diary/hooks';

const PUSHED_ROUTES = [
  'medication/[id]',
  'metrics/index',
  'settings/reminders',
  'settings/widgets',
  'settings/watch',
  'settings/export',
  'settings/delete',
];
const MODAL_ROUTES = [
  'log/shot',
  'log/weight',
  'log/side-effect',
  'log/nutrition',
  'log/metric',
  'medication/new',
  'medication/edit',
  'metrics/edit',
  'settings/units',
  'settings/maintenance',
  'plus',
];
/** Reachable before onboarding is complete. */
const PUBLIC_ROUTES = ['privacy', 'terms'];
const MODAL_OPTIONS = { presentation: 'fullScreenModal' } as const;

export function RootStack() {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const isOnboarded = useDiaryState((state) => state.diary.device.onboardingCompleted);
  const isDisclaimerAccepted = useDiaryState((state) => state.diary.settings.disclaimerAccepted);
  return (
    <Stack
      screenLayout={({ children }) => <ScreenOverlays>{children}</ScreenOverlays>}
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'none' : 'default',
        contentStyle: { backgroundColor: colors.page },
      }}
    >
      <Stack.Screen name="(tabs)" />
      <Stack.Protected guard={isOnboarded}>
        {PUSHED_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
        {MODAL_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} options={MODAL_OPTIONS} />
        ))}
      </Stack.Protected>
      <Stack.Protected guard={!isOnboarded}>
        <Stack.Screen name="onboarding/index" options={{ animation: 'none' }} />
      </Stack.Protected>
      <Stack.Protected guard={!isOnboarded && isDisclaimerAccepted}>
        <Stack.Screen name="onboarding/setup" />
      </Stack.Protected>
      <Stack.Screen name="settings/import" />
      {PUBLIC_ROUTES.map((name) => (
        <Stack.Screen key={name} name={name} options={MODAL_OPTIONS} />
      ))}
    </Stack>
  );
}

function ScreenOverlays({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  // An earlier confirmation must not cover the controls of a newly opened screen.
  useEffect(hideToast, []);
  return (
    <>
      <DialogProvider isFocused={isFocused}>{children}</DialogProvider>
      {isFocused && <ToastHost />}
    </>
  );
}
