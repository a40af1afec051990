import type { PlusFeature } from '@/core/tiers';
import { Badge } from '@/design/Badge';
import { useCanUseFeature } from '@/diary/hooks';
import { strings } from '@/i18n/strings';

/** Marks a control that opens the Paywall. */
export function PlusBadge({ feature }: { feature: PlusFeature }) {
  return useCanUseFeature(feature) ? null : <Badge label={strings.common.plus} />;
}
