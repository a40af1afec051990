import { router, useNavigation } from 'expo-router';
import { canUseFeature, type PlusFeature } from '@/core/tiers';
import { useRuntime } from '@/diary/hooks';

export function openPaywall(feature: PlusFeature): void {
  router.navigate({ pathname: '/plus', params: { feature } });
}

/** Returns a function that runs an action at once with Plus, or after a purchase on the Paywall. */
export function usePlusAction(feature: PlusFeature): (action: () => void) => void {
  const { store, services } = useRuntime();
  const navigation = useNavigation();
  const isUnlocked = () =>
    canUseFeature(feature, store.getState().diary.settings, services.clock.getNow());

  return (action) => {
    if (isUnlocked()) return action();
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      if (isUnlocked()) action();
    });
    openPaywall(feature);
  };
}
