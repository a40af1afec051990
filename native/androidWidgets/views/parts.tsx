// The widget library calls components as plain functions, which the React Compiler's hooks break.
'use no memo';

import type { ReactNode } from 'react';
import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type FlexWidgetStyle,
} from 'react-native-android-widget';
import type { SnapshotMedication } from '@/core/snapshot';
import { fontFamilies, radii, type ColorName } from '@/design/tokens';
import { drawIcon, type IconName } from './drawings';
import type { WidgetLayout } from './layout';

const TEXT_STYLES = {
  figure: { fontSize: 36, fontFamily: fontFamilies.bold, color: 'text' },
  headline: { fontSize: 26, fontFamily: fontFamilies.bold, color: 'text' },
  title: { fontSize: 17, fontFamily: fontFamilies.bold, color: 'text' },
  label: { fontSize: 13.5, fontFamily: fontFamilies.semibold, color: 'text' },
  caption: { fontSize: 12, fontFamily: fontFamilies.medium, color: 'secondaryText' },
  footnote: { fontSize: 10.5, fontFamily: fontFamilies.medium, color: 'secondaryText' },
} as const;

/** An upper bound on Manrope's mean character width in dates and headlines. */
const CHARACTER_WIDTH_EM = 0.58;
const ICON_SIZE = 15;
const ICON_GAP = 6;

interface LineProps {
  readonly layout: WidgetLayout;
  readonly text: string;
  readonly variant: keyof typeof TEXT_STYLES;
  readonly color?: ColorName;
  /** Shrinking is the default, because a truncated date or time would mislead. */
  readonly overflow?: 'shrink' | 'truncate';
}

export function Line({ layout, text, variant, color, overflow = 'shrink' }: LineProps) {
  const style = TEXT_STYLES[variant];
  const maxFontSize =
    overflow === 'shrink' ? layout.contentWidth / (text.length * CHARACTER_WIDTH_EM) : Infinity;
  return (
    <TextWidget
      text={text}
      maxLines={1}
      truncate="END"
      // The widget is a fixed-size image. Resizing it enlarges the text instead.
      allowFontScaling={false}
      style={{
        fontFamily: style.fontFamily,
        fontSize: Math.min(style.fontSize * layout.scale, maxFontSize),
        color: layout.colors[color ?? style.color],
      }}
    />
  );
}

interface HeaderProps {
  readonly layout: WidgetLayout;
  readonly icon: IconName;
  readonly title: string;
  readonly color: ColorName;
}

export function Header({ layout, icon, title, color }: HeaderProps) {
  const iconSize = ICON_SIZE * layout.scale;
  return (
    <FlexWidget style={{ flexDirection: 'row', alignItems: 'center' }}>
      <SvgWidget
        svg={drawIcon(icon, layout.colors[color])}
        style={{ width: iconSize, height: iconSize, marginRight: ICON_GAP * layout.scale }}
      />
      <Line layout={layout} variant="label" color={color} text={title} />
    </FlexWidget>
  );
}

interface MedicationLineProps {
  readonly layout: WidgetLayout;
  readonly medication: SnapshotMedication;
}

/** The name has the layout weight, so that it is truncated and the dose never is. */
export function MedicationLine({ layout, medication }: MedicationLineProps) {
  return (
    <FlexWidget style={{ flexDirection: 'row' }}>
      <FlexWidget style={{ flex: 1 }}>
        <Line
          layout={layout}
          variant="caption"
          color="text"
          overflow="truncate"
          text={medication.name}
        />
      </FlexWidget>
      <Line layout={layout} variant="caption" color="text" text={` · ${medication.doseText}`} />
    </FlexWidget>
  );
}

interface CardProps {
  readonly layout: WidgetLayout;
  readonly url: string;
  readonly accessibilityLabel: string;
  readonly style: FlexWidgetStyle;
  readonly children: ReactNode;
}

/**
 * A widget's root and its only click target. The library identifies a target by the millisecond
 * of its creation, so a second one can cancel the first.
 */
export function Card({ layout, url, accessibilityLabel, style, children }: CardProps) {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: url }}
      accessibilityLabel={accessibilityLabel}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: layout.padding,
        borderRadius: radii.card,
        backgroundColor: layout.colors.card,
        ...style,
      }}
    >
      {children}
    </FlexWidget>
  );
}
