'use no memo';

import type { Instant } from '@/core/calendar';
import { HOME_URL } from '@/core/links';
import { selectDisplay, type Snapshot } from '@/core/snapshot';
import { darkColors, lightColors, type Colors } from '@/design/tokens';
import type { Formatter } from '@/i18n/formatter';
import { strings } from '@/i18n/strings';
import { createLayout, type WidgetSize } from './layout';
import { MediumCountdown } from './MediumCountdown';
import { NoticeWidget } from './NoticeWidget';
import { SmallCountdown } from './SmallCountdown';

interface WidgetInput {
  readonly snapshot: Snapshot | null;
  readonly now: Instant;
  readonly size: WidgetSize;
  readonly formatter: Formatter;
}

const NO_DATA_NOTICE = { ...strings.snapshot.noData, footer: '', url: HOME_URL };
const COUNTDOWN_VIEWS = { small: SmallCountdown, medium: MediumCountdown };

function buildView({ snapshot, now, size, formatter }: WidgetInput, colors: Colors) {
  const layout = createLayout(size, colors);
  const display = selectDisplay(snapshot, now);
  switch (display.kind) {
    case 'noData':
      return <NoticeWidget layout={layout} icon="drop" notice={NO_DATA_NOTICE} />;
    case 'notice': {
      const icon = display.notice.kind === 'withoutPlus' ? 'lock' : 'drop';
      return <NoticeWidget layout={layout} icon={icon} notice={display.notice} />;
    }
    case 'countdowns': {
      const CountdownView = COUNTDOWN_VIEWS[layout.variant];
      const weekday = formatter.formatInstant(now, 'shortWeekday');
      return (
        <CountdownView
          {...display.countdowns[0]}
          layout={layout}
          showsName={snapshot?.showsNames ?? false}
          asOfLine={strings.system.widgetAsOf(`${weekday} ${formatter.formatTime(now)}`)}
        />
      );
    }
  }
}

/** The launcher picks one of the pair, so a widget follows dark mode without a redraw. */
export function buildWidgetViews(input: WidgetInput) {
  return { light: buildView(input, lightColors), dark: buildView(input, darkColors) };
}
