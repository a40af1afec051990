import { router } from 'expo-router';
import { completeOnboarding } from '@/core/commands/settings';
import { Button } from '@/design/Button';
import { ListCard } from '@/design/Card';
import { DownloadIcon } from '@/design/icons';
import { Screen } from '@/design/Screen';
import { strings } from '@/i18n/strings';
import { HealthSyncRow, NotificationsRow, NutritionRow } from '../settings/settingRows';
import { UnitsAndHeightCard } from '../settings/UnitsAndHeightCard';
import { useHeightForm } from '../settings/useHeightForm';
import { SubmitButton } from '../shared/SubmitButton';
import { HealthBanner } from '../weight/HealthBanner';

const text = strings.onboarding;

export function SetupScreen() {
  const { form, height } = useHeightForm(completeOnboarding, () =>
    router.navigate('/medication/new'),
  );
  return (
    <Screen
      title={text.setupTitle}
      subtitle={text.setupSubtitle}
      footer={<SubmitButton form={form} label={text.continue} />}
    >
      <UnitsAndHeightCard {...height} />
      <ListCard>
        <NotificationsRow />
        <HealthSyncRow />
        <NutritionRow />
      </ListCard>
      <HealthBanner />
      <Button
        variant="tinted"
        icon={DownloadIcon}
        label={text.restore}
        onPress={() => router.navigate('/settings/import')}
      />
    </Screen>
  );
}
