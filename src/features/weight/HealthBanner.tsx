import { Banner } from '@/design/Banner';
import { HeartIcon } from '@/design/icons';
import { useDiaryState, useRuntime } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { useActions } from '../shared/useActions';

export function HealthBanner() {
  const { health, device } = useRuntime().services;
  const { runAction } = useActions();
  const isOff = useDiaryState(
    (state) =>
      state.diary.settings.healthSync &&
      (state.isHealthAccessDenied || state.failedTasks.includes('health')),
  );
  if (!isOff) return null;
  return (
    <Banner
      icon={HeartIcon}
      title={strings.weight.healthOffTitle}
      message={strings.weight.healthOffMessage[device.platform]}
      actions={[
        {
          label: strings.common.openSettings,
          onPress: () => runAction(() => health.openSettings()),
        },
      ]}
    />
  );
}
