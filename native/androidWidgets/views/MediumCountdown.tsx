'use no memo';

import { FlexWidget, OverlapWidget, SvgWidget } from 'react-native-android-widget';
import { spacing } from '@/design/tokens';
import { buildCountdownLabel, type CountdownProps } from './countdown';
import { drawRing } from './drawings';
import { Card, Line, MedicationLine } from './parts';

const RING_SIZE = 114;
const RING_TEXT_WIDTH = 72;
const BUTTON_HEIGHT = 42;
const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;

function Ring({ layout, entry }: Pick<CountdownProps, 'layout' | 'entry'>) {
  const { colors, scale } = layout;
  const size = { width: RING_SIZE * scale, height: RING_SIZE * scale };
  const textLayout = { ...layout, contentWidth: RING_TEXT_WIDTH * scale };
  const isDayCount = entry.phase === 'counting';
  // The large figure's line height leaves a gap below its digits.
  const unitOffset = isDayCount ? spacing.xs * scale : 0;
  const svg =
    entry.phase === 'notLogged'
      ? drawRing(entry.progress, colors.notice, colors.noticeTint)
      : drawRing(entry.progress, colors.accent, colors.accentTint);
  return (
    <OverlapWidget style={size}>
      <SvgWidget svg={svg} style={size} />
      <FlexWidget style={{ ...size, ...CENTERED }}>
        <Line
          layout={textLayout}
          variant={isDayCount ? 'figure' : 'headline'}
          text={entry.ringValue}
        />
        <FlexWidget style={{ marginTop: -unitOffset, marginBottom: unitOffset }}>
          <Line layout={textLayout} variant="caption" text={entry.ringUnit} />
        </FlexWidget>
      </FlexWidget>
    </OverlapWidget>
  );
}

function LogButton({ layout, medication }: Pick<CountdownProps, 'layout' | 'medication'>) {
  const height = BUTTON_HEIGHT * layout.scale;
  return (
    <FlexWidget
      style={{
        ...CENTERED,
        width: 'match_parent',
        height,
        marginTop: spacing.sm * layout.scale,
        borderRadius: height / 2,
        backgroundColor: layout.colors.accent,
      }}
    >
      <Line layout={layout} variant="label" color="onAccent" text={medication.logLabel} />
    </FlexWidget>
  );
}

export function MediumCountdown(props: CountdownProps) {
  const { layout, medication, entry, showsName, asOfLine } = props;
  const isMissed = entry.phase === 'notLogged';
  const ringLayout = { ...layout, contentWidth: RING_SIZE * layout.scale };
  const textWidth = layout.contentWidth - ringLayout.contentWidth - layout.padding;
  const textLayout = { ...layout, contentWidth: textWidth };
  const lineGap = 3 * layout.scale;
  return (
    <Card
      layout={layout}
      url={medication.logUrl}
      accessibilityLabel={buildCountdownLabel(props)}
      style={{ flexDirection: 'row', alignItems: 'center' }}
    >
      <FlexWidget style={{ alignItems: 'center', flexGap: lineGap }}>
        <Ring layout={layout} entry={entry} />
        <Line layout={ringLayout} variant="footnote" text={asOfLine} />
      </FlexWidget>
      <FlexWidget
        style={{ width: textWidth, marginLeft: layout.padding, flexGap: showsName ? 0 : lineGap }}
      >
        <Line
          layout={textLayout}
          variant="title"
          color={isMissed ? 'notice' : 'text'}
          text={entry.title}
        />
        {showsName && <MedicationLine layout={textLayout} medication={medication} />}
        <Line
          layout={textLayout}
          variant="label"
          text={isMissed ? entry.dueLine : entry.dueDateTime}
        />
        <Line layout={textLayout} variant="caption" text={entry.footer} />
        <LogButton layout={textLayout} medication={medication} />
      </FlexWidget>
    </Card>
  );
}
