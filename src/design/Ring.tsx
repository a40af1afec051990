import { View } from 'react-native';
import Svg, { Circle, Text as SvgText } from 'react-native-svg';
import type { Tone } from './Icon';
import { fontFamilies, type Colors } from './tokens';

export interface RingColors {
  readonly track: string;
  readonly arc: string;
  readonly value: string;
  readonly caption: string;
}

export function getRingColors(colors: Colors, tone: Tone): RingColors {
  return {
    track: colors[`${tone}Tint`],
    arc: colors[tone],
    value: colors.text,
    caption: colors.secondaryText,
  };
}

interface RingProps {
  readonly size: number;
  /** From 0 to 1. */
  readonly progress: number;
  readonly value: string;
  readonly caption: string;
  readonly colors: RingColors;
}

const RADIUS = 45.5;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: 50, cy: 50, r: RADIUS, strokeWidth: 9, fill: 'none' };

/** A countdown ring. Its text is part of the drawing and scales with `size`. */
export function Ring({ size, progress, value, caption, colors }: RingProps) {
  const valueFontSize = Math.min(28, 118 / Math.max(value.length, value.length > 2 ? 5.5 : 1));
  return (
    <View accessible role="img" aria-label={`${value} ${caption}`}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle {...CIRCLE} stroke={colors.track} />
        <Circle
          {...CIRCLE}
          stroke={colors.arc}
          strokeLinecap="round"
          strokeDasharray={[Math.max(0.01, progress * CIRCUMFERENCE), CIRCUMFERENCE]}
          transform="rotate(-90 50 50)"
        />
        <SvgText
          x={50}
          y={52}
          textAnchor="middle"
          fontFamily={fontFamilies.bold}
          fontSize={valueFontSize}
          fill={colors.value}
        >
          {value}
        </SvgText>
        <SvgText
          x={50}
          y={66}
          textAnchor="middle"
          fontFamily={fontFamilies.medium}
          fontSize={11}
          fill={colors.caption}
        >
          {caption}
        </SvgText>
      </Svg>
    </View>
  );
}
