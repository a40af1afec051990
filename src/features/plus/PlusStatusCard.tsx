import { router } from 'expo-router';
import { ActivityIndicator } from 'react-native';
import { ListCard } from '@/design/Card';
import { RepeatIcon, SparklesIcon } from '@/design/icons';
import { ListRow } from '@/design/ListRow';
import { useTheme } from '@/design/theme';
import { useDiaryState } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { StoreNoticeBanner } from './StoreNoticeBanner';
import { usePlusStatus } from './usePlusStatus';
import { useStoreRequests } from './useStoreRequests';

const text = strings.plus;

export function PlusStatusCard() {
  const { colors } = useTheme();
  const { title, subtitle } = usePlusStatus();
  const { isBusy, notice, restorePurchases } = useStoreRequests();
  const isStoreUnreachable = useDiaryState((state) => state.failedTasks.includes('billing'));
  return (
    <>
      <ListCard>
        <ListRow
          icon={SparklesIcon}
          title={title}
          subtitle={subtitle}
          onPress={() => router.navigate('/plus')}
        />
        <ListRow
          icon={RepeatIcon}
          title={text.restore}
          subtitle={isStoreUnreachable ? text.lastCheckFailed : undefined}
          disabled={isBusy}
          trailing={isBusy && <ActivityIndicator aria-label={text.waiting} color={colors.accent} />}
          onPress={restorePurchases}
        />
      </ListCard>
      <StoreNoticeBanner notice={notice} />
    </>
  );
}
