import { Banner } from '@/design/Banner';
import { useDiaryState, useRuntime } from '@/diary/hooks';
import { strings } from '@/i18n/strings';

export function SyncFailureBanners() {
  const { refreshInForeground } = useRuntime();
  const actions = [{ label: strings.common.tryAgain, onPress: refreshInForeground }];
  const canNotify = useDiaryState((state) => state.reminderPermission?.notifications === 'granted');
  // Health and missing notification access have their own banners. Settings reports the store.
  return useDiaryState((state) => state.failedTasks)
    .filter((task) => task !== 'health' && task !== 'billing')
    .filter((task) => task !== 'reminders' || canNotify)
    .map((task) => <Banner key={task} title={strings.home.syncFailures[task]} actions={actions} />);
}
