import type { Instant } from '@/core/calendar';
import type { Snapshot } from '@/core/snapshot';
import { createFormatter } from '@/i18n/formatter';
import { buildWidgetViews } from '../../native/androidWidgets/views/buildWidgetViews';
import { DESIGN_SIZES } from '../../native/androidWidgets/views/layout';
import { getLocale } from '../../native/device';
import { AndroidWidgetView } from './AndroidWidgetView';

interface AndroidWidgetPreviewProps {
  readonly snapshot: Snapshot | null;
  readonly now: Instant;
  readonly size: 'small' | 'medium';
  readonly colorScheme: 'light' | 'dark';
}

export function AndroidWidgetPreview({
  snapshot,
  now,
  size,
  colorScheme,
}: AndroidWidgetPreviewProps) {
  const formatter = createFormatter(getLocale());
  const views = buildWidgetViews({ snapshot, now, size: DESIGN_SIZES[size], formatter });
  return <AndroidWidgetView widget={views[colorScheme]} size={DESIGN_SIZES[size]} />;
}
