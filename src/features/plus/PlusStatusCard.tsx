import { router } from 'expo-router';
import { ActivityIndicator } from 'react-native';
import { toLocalDate } from '@/core/calendar';
import { isPlusActive } from '@/core/tiers';
import { ListCard } from '@/design/Card';
import { RepeatIcon, SparklesIcon } from '@/design/icons';
import { ListRow } from '@/design/ListRow';
import { useTheme } from '@/design/theme';
import { useDiaryField, useDiaryState, useFormatter, useToday } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { StoreNoticeBanner } from './StoreNoticeBanner';
import { useStoreRequests } from './useStoreRequests';

const text = strings.plus;

export function usePlusStatus(): {
  isActive: boolean;
  title: string;
  subtitle: string | undefined;
} {
  const { formatDay } = useFormatter();
  const today = useToday();
  const { plusExpiresAt } = useDiaryField('settings');
  const { plusIsTrial } = useDiaryField('device');
  const isActive = useDiaryState(({ diary, now }) => isPlusActive(diary.settings, now));
  const expiryDay =
    plusExpiresAt === null ? undefined : formatDay(toLocalDate(plusExpiresAt), today);

  if (!isActive)
    return {
      isActive,
      title: text.title,
      subtitle: expiryDay ? text.ended(expiryDay) : text.teaser,
    };
  if (plusIsTrial)
    return { isActive, title: text.trialTitle, subtitle: expiryDay && text.ends(expiryDay) };
  return { isActive, title: text.activeTitle, subtitle: expiryDay && text.paidUntil(expiryDay) };
}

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
