import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { HouseIcon, ListIcon, PlusIcon, SettingsIcon, SyringeIcon } from '@/design/icons';
import { TabBar } from '@/design/TabBar';
import { useDiaryState } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { DeferredWhileHidden } from './DeferredWhileHidden';

const { tabs } = strings.shell;
const TABS = [
  { name: 'index', label: tabs.home, icon: HouseIcon },
  { name: 'history', label: tabs.history, icon: ListIcon },
  { name: 'log', label: tabs.log, icon: PlusIcon, isRaised: true },
  { name: 'medications', label: tabs.medications, icon: SyringeIcon },
  { name: 'settings', label: tabs.settings, icon: SettingsIcon },
];

export function TabsLayout() {
  const isOnboarded = useDiaryState((state) => state.diary.device.onboardingCompleted);
  // Every unavailable route falls back to the tabs, so this one redirect covers them all.
  if (!isOnboarded) return <Redirect href="/onboarding" />;

  return (
    <Tabs
      screenLayout={({ children }) => <DeferredWhileHidden>{children}</DeferredWhileHidden>}
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <TabBar
          tabs={TABS}
          selectedIndex={state.index}
          onSelect={({ name }) => navigation.navigate(name)}
        />
      )}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
