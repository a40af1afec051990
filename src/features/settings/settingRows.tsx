import { router } from 'expo-router';
import { disableMaintenanceMode, setHealthSync, updatePreferences } from '@/core/commands/settings';
import { BellIcon, HeartIcon, LockIcon, SaladIcon, TargetIcon } from '@/design/icons';
import { SwitchRow, type ListRowContent } from '@/design/ListRow';
import { useDiaryField, useDiaryState, useRuntime } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { useActions } from '../shared/useActions';
import { useWeightBand } from '../weight/useWeightBand';

const text = strings.settings;

function PreferenceRow({
  name,
  ...content
}: ListRowContent & { name: 'nutritionEnabled' | 'showMedicationNames' }) {
  const { runCommand } = useActions();
  const value = useDiaryField('settings')[name];
  return (
    <SwitchRow
      {...content}
      value={value}
      onChange={(isOn) => runCommand({ command: updatePreferences({ [name]: isOn }) })}
    />
  );
}

export function NutritionRow() {
  return (
    <PreferenceRow
      name="nutritionEnabled"
      icon={SaladIcon}
      title={strings.nutrition.title}
      subtitle={text.nutritionDetail}
    />
  );
}

export function MedicationNamesRow() {
  const { platform } = useRuntime().services.device;
  return (
    <PreferenceRow
      name="showMedicationNames"
      icon={LockIcon}
      title={text.showNames}
      subtitle={text.showNamesDetail[platform]}
    />
  );
}

export function NotificationsRow() {
  const { services, requestReminderPermission } = useRuntime();
  const { runAction } = useActions();
  const permission = useDiaryState(
    (state) => state.reminderPermission?.notifications ?? 'undetermined',
  );
  return (
    <SwitchRow
      icon={BellIcon}
      title={text.notifications}
      subtitle={text.notificationStates[permission]}
      value={permission === 'granted'}
      // Once the prompt is answered, only the system's settings can change the permission.
      onChange={() =>
        runAction(
          permission === 'undetermined'
            ? requestReminderPermission
            : () => services.reminders.openNotificationSettings(),
        )
      }
    />
  );
}

export function HealthSyncRow() {
  const { services, syncHealth } = useRuntime();
  const { runAction, runCommand } = useActions();
  const { healthSync } = useDiaryField('settings');

  async function changeHealthSync(isOn: boolean) {
    const isSaved = await runCommand({ command: setHealthSync(isOn) });
    if (!isSaved || !isOn) return;
    await runAction(() => services.health.requestAccess());
    await syncHealth();
  }

  const subtitle = text.healthSyncDetail(strings.terms.healthStore[services.device.platform]);
  return (
    <SwitchRow
      icon={HeartIcon}
      title={text.healthSync}
      subtitle={subtitle}
      value={healthSync}
      onChange={changeHealthSync}
    />
  );
}

export function MaintenanceRow() {
  const { runCommand } = useActions();
  const band = useWeightBand();
  return (
    <SwitchRow
      icon={TargetIcon}
      title={strings.weight.maintenanceMode}
      subtitle={band?.label}
      value={band !== null}
      onChange={(isOn) =>
        isOn
          ? router.navigate('/settings/maintenance')
          : runCommand({ command: disableMaintenanceMode() })
      }
    />
  );
}
