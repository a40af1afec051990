import type { ComponentType } from 'react';
import { ScreenFrame } from '@/design/Screen';
import { MetricsHistory } from '../metrics/MetricsHistory';
import { NutritionHistory } from '../nutrition/NutritionHistory';
import { ShotsHistory } from '../shots/ShotsHistory';
import { SideEffectsHistory } from '../sideEffects/SideEffectsHistory';
import { WeightHistory } from '../weight/WeightHistory';
import { HistoryHeader } from './HistoryHeader';
import { useHistoryTabs, type HistoryTab } from './historyTabs';

const TAB_COMPONENTS: Record<HistoryTab, ComponentType> = {
  shots: ShotsHistory,
  weight: WeightHistory,
  sideEffects: SideEffectsHistory,
  nutrition: NutritionHistory,
  metrics: MetricsHistory,
};

export function HistoryScreen() {
  const TabContent = TAB_COMPONENTS[useHistoryTabs().selectedTab];
  return (
    <ScreenFrame>
      <HistoryHeader />
      <TabContent />
    </ScreenFrame>
  );
}
