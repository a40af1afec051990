import { Banner } from '@/design/Banner';
import { useDiaryState, useRuntime } from '@/diary/hooks';
import { strings } from '@/i18n/strings';

export function SyncFailureBanners() {
  const { refreshInForeground } = useRuntime();
  const actions = [{ label: strings.common.tryAgain, onPress: refreshInForeground }];
  // Health has its own banner. An unreachable store is normal offline, and shows in Settings.
  return useDiaryState((state) => state.failedTasks)
    .filter((task) => task !== 'health' && task !== 'billing')
    .map((task) => <Banner key={task} title={strings.home.syncFailures[task]} actions={actions} />);
}
