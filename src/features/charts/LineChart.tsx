import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';
import {
  BAND_LABEL_INSET,
  buildTimeChart,
  type ChartPoint,
  type TimeChartData,
  type TimeChartGeometry,
} from '@/core/chart/timeChart';
import { Text } from '@/design/Text';
import { createThemedStyles, useTheme } from '@/design/theme';
import { radii, spacing } from '@/design/tokens';
import { useFormatter, useToday } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { ChartAxes, ChartLabel, useChartWidth } from './chartParts';

const HEIGHT = 204;

interface LineChartProps {
  readonly name: string;
  readonly data: TimeChartData;
  readonly formatValue: (value: number) => string;
  readonly selectedPoint: ChartPoint | undefined;
  readonly onSelectPoint: (point: ChartPoint | undefined) => void;
}

export function LineChart({
  name,
  data,
  formatValue,
  selectedPoint,
  onSelectPoint,
}: LineChartProps) {
  const styles = useStyles();
  const { formatDateRange } = useFormatter();
  const today = useToday();
  const [width, onLayout] = useChartWidth();
  const values = data.points.map(({ value }) => value);
  if (values.length === 0) {
    return (
      <View style={styles.empty}>
        <Text color="secondaryText" align="center">
          {strings.history.emptyRange}
        </Text>
      </View>
    );
  }

  const geometry = buildTimeChart(data, width, HEIGHT);
  const summary = strings.history.chartSummary({
    name,
    range: formatDateRange(data.range, today),
    entryCount: values.length,
    first: formatValue(values[0] ?? 0),
    latest: formatValue(values.at(-1) ?? 0),
    lowest: formatValue(values.reduce((left, right) => Math.min(left, right))),
    highest: formatValue(values.reduce((left, right) => Math.max(left, right))),
  });

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-6, 6])
    .failOffsetY([-12, 12])
    .onUpdate(({ x }) => onSelectPoint(geometry.findNearestPoint(x)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => {
      const point = geometry.findNearestPoint(x);
      onSelectPoint(point === selectedPoint ? undefined : point);
    });

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={summary}
        collapsable={false}
        onLayout={onLayout}
        style={styles.chart}
      >
        {width > 0 && (
          <Svg width={width} height={HEIGHT}>
            <ChartBands geometry={geometry} />
            <ChartAxes geometry={geometry} />
            <ChartLine geometry={geometry} selectedPoint={selectedPoint} />
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}

function ChartBands({ geometry: { timeBands, valueBand } }: { geometry: TimeChartGeometry }) {
  const { colors } = useTheme();
  return (
    <G>
      {timeBands
        .filter((band) => band.width > 1)
        .map(({ label, ...rectangle }, index, bands) => (
          <G key={index}>
            <Rect
              {...rectangle}
              width={rectangle.width - 1}
              rx={6}
              fill={colors.accentTint}
              opacity={(bands.length - index) % 2 === 1 ? 0.9 : 0.45}
            />
            {label !== null && (
              <ChartLabel x={rectangle.x + BAND_LABEL_INSET} y={16} fill={colors.accent}>
                {label}
              </ChartLabel>
            )}
          </G>
        ))}
      {valueBand && (
        <Rect
          {...valueBand}
          fill={colors.accent}
          fillOpacity={0.12}
          stroke={colors.accent}
          strokeOpacity={0.6}
          strokeDasharray="4 4"
        />
      )}
    </G>
  );
}

function ChartLine({
  geometry,
  selectedPoint,
}: Pick<LineChartProps, 'selectedPoint'> & { geometry: TimeChartGeometry }) {
  const { colors } = useTheme();
  const selected = selectedPoint && {
    x: geometry.getX(selectedPoint.instant),
    y: geometry.getY(selectedPoint.value),
  };
  return (
    <G>
      {selected && (
        <Line
          x1={selected.x}
          x2={selected.x}
          y1={0}
          y2={geometry.plot.height}
          stroke={colors.text}
          strokeDasharray="2 3"
        />
      )}
      <Path
        d={geometry.linePath}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2.4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <G stroke={colors.card} strokeWidth={2}>
        {geometry.markers.map(({ x, y }, index) => (
          <Circle key={index} cx={x} cy={y} r={5} fill={colors.accent} />
        ))}
        {selected && <Circle cx={selected.x} cy={selected.y} r={6} fill={colors.text} />}
      </G>
    </G>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { height: HEIGHT },
  empty: {
    height: HEIGHT,
    justifyContent: 'center',
    padding: spacing.lg,
    borderRadius: radii.field,
    backgroundColor: colors.page,
  },
}));
