import { router, useLocalSearchParams } from 'expo-router';
import { useDiaryState } from '@/diary/hooks';

const HISTORY_TABS = ['shots', 'weight', 'sideEffects', 'nutrition', 'metrics'] as const;
export type HistoryTab = (typeof HISTORY_TABS)[number];

export function openHistoryTab(tab: HistoryTab): void {
  router.navigate({ pathname: '/history', params: { tab } });
}

/** The tabs that apply to this diary, and the one that the route's `tab` parameter selects. */
export function useHistoryTabs(): { tabs: HistoryTab[]; selectedTab: HistoryTab } {
  const params = useLocalSearchParams<{ tab?: string }>();
  const hasNutrition = useDiaryState(({ diary }) => diary.settings.nutritionEnabled);
  const hasMetrics = useDiaryState(({ diary }) => diary.metrics.length > 0);
  const tabs = HISTORY_TABS.filter(
    (tab) => (tab !== 'nutrition' || hasNutrition) && (tab !== 'metrics' || hasMetrics),
  );
  return { tabs, selectedTab: tabs.find((tab) => tab === params.tab) ?? 'shots' };
}
