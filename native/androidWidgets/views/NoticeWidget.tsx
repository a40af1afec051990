'use no memo';

import { FlexWidget } from 'react-native-android-widget';
import type { SnapshotNotice } from '@/core/snapshot';
import { strings } from '@/i18n/strings';
import type { IconName } from './drawings';
import type { WidgetLayout } from './layout';
import { Card, Header, Line } from './parts';

interface NoticeWidgetProps {
  readonly layout: WidgetLayout;
  readonly icon: IconName;
  readonly notice: Pick<SnapshotNotice, 'headline' | 'detail' | 'footer' | 'url'>;
}

export function NoticeWidget({ layout, icon, notice }: NoticeWidgetProps) {
  const { appName } = strings.common;
  return (
    <Card
      layout={layout}
      url={notice.url}
      accessibilityLabel={`${appName}. ${notice.headline}, ${notice.detail}.`}
      style={{ justifyContent: 'space-between' }}
    >
      <Header layout={layout} icon={icon} color="accent" title={appName} />
      <FlexWidget>
        <Line layout={layout} variant="headline" text={notice.headline} />
        <Line layout={layout} variant="label" text={notice.detail} />
      </FlexWidget>
      <Line layout={layout} variant="caption" text={notice.footer} />
    </Card>
  );
}
