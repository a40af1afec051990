import { router } from 'expo-router';
import { ChipGroup } from '@/design/Chips';
import { ScreenHeader } from '@/design/ScreenHeader';
import { useMainRoute } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { useHistoryTabs } from './historyTabs';

export function HistoryHeader() {
  const { tabs, selectedTab } = useHistoryTabs();
  const isOralOnly = useMainRoute() === 'oral';
  return (
    <>
      <ScreenHeader title={strings.shell.tabs.history} />
      <ChipGroup
        fill
        role="tab"
        label={strings.shell.tabs.history}
        options={tabs}
        getLabel={(tab) =>
          tab === 'shots' && isOralOnly ? strings.history.dosesTab : strings.history.tabs[tab]
        }
        value={selectedTab}
        onChange={(tab) => router.setParams({ tab })}
      />
    </>
  );
}
