import { Banner } from '@/design/Banner';
import { AlarmClockIcon, BellOffIcon } from '@/design/icons';
import { useDiaryState, useRuntime } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { useActions } from '../shared/useActions';

const text = strings.reminders;

/** Shown if the system would block or delay a reminder that the user has asked for. */
export function ReminderBanner() {
  const {
    services: { reminders },
    requestReminderPermission,
  } = useRuntime();
  const { runAction } = useActions();
  const permission = useDiaryState((state) => state.reminderPermission);
  const hasReminders = useDiaryState(({ diary }) =>
    diary.medications.some(({ active, leadTimes }) => active && leadTimes.length > 0),
  );
  if (!permission || !hasReminders) return null;

  if (permission.notifications !== 'granted') {
    const action =
      permission.notifications === 'denied'
        ? {
            label: strings.common.openSettings,
            onPress: () => runAction(() => reminders.openNotificationSettings()),
          }
        : { label: text.allow, onPress: requestReminderPermission };
    return (
      <Banner
        icon={BellOffIcon}
        title={text.deniedTitle}
        message={text.deniedMessage}
        actions={[action]}
      />
    );
  }

  if (permission.exactAlarms) return null;
  const action = {
    label: strings.common.openSettings,
    onPress: () => runAction(() => reminders.openAlarmSettings()),
  };
  return (
    <Banner
      icon={AlarmClockIcon}
      title={text.inexactTitle}
      message={text.inexactMessage}
      actions={[action]}
    />
  );
}
