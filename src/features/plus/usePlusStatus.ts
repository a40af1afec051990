import { toLocalDate } from '@/core/calendar';
import { isPlusActive } from '@/core/tiers';
import { useDiaryField, useDiaryState, useFormatter, useToday } from '@/diary/hooks';
import { strings } from '@/i18n/strings';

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
