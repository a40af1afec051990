import { Banner } from '@/design/Banner';
import { InfoIcon } from '@/design/icons';
import { useAnnouncement } from '@/design/useAnnouncement';
import { strings } from '@/i18n/strings';
import type { StoreNotice } from './useStoreRequests';

export function StoreNoticeBanner({ notice }: { notice: StoreNotice | null }) {
  const content = notice === null ? undefined : strings.plus.notices[notice];
  useAnnouncement(content?.title);
  return content ? (
    <Banner icon={InfoIcon} tone={notice === 'restored' ? 'accent' : 'notice'} {...content} />
  ) : null;
}
