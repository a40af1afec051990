import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { G, Line, Text as SvgText, type TextProps } from 'react-native-svg';
import { CHART_FONT_SIZE, type TimeChartGeometry } from '@/core/chart/timeChart';
import { useTheme } from '@/design/theme';
import { fontFamilies } from '@/design/tokens';
import { useFormatter, useToday } from '@/diary/hooks';

/** The width is 0 until the first layout, and keeps its value while the screen is hidden. */
export function useChartWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  return [width, ({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)];
}

export function ChartLabel(props: TextProps) {
  const { colors } = useTheme();
  return (
    <SvgText
      fontFamily={fontFamilies.semibold}
      fontSize={CHART_FONT_SIZE}
      fill={colors.secondaryText}
      {...props}
    />
  );
}

export function ChartAxes({
  geometry: { plot, valueTicks, dateTicks },
}: {
  geometry: TimeChartGeometry;
}) {
  const { colors } = useTheme();
  const { formatNumber, formatLocalDate, getDateStyle } = useFormatter();
  const today = useToday();
  const dateStyle = getDateStyle(dateTicks[0]?.date ?? today, today);
  return (
    <G>
      {valueTicks.map(({ value, y }) => (
        <G key={value}>
          <Line
            x1={plot.x}
            x2={plot.x + plot.width}
            y1={y}
            y2={y}
            stroke={colors.secondaryText}
            opacity={0.18}
          />
          <ChartLabel x={0} y={y + 4}>
            {formatNumber(value, 5)}
          </ChartLabel>
        </G>
      ))}
      {dateTicks.map(({ date, x, anchor }) => (
        <ChartLabel key={date} x={x} y={plot.height + 17} textAnchor={anchor}>
          {formatLocalDate(date, dateStyle)}
        </ChartLabel>
      ))}
    </G>
  );
}
