import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { toLocalDate } from '@/core/calendar';
import type { DosePeriod } from '@/core/chart/dosePeriods';
import { buildTimeChart, estimateLabelWidth } from '@/core/chart/timeChart';
import { compareDoses, getDoseRatio } from '@/core/dose';
import { useTheme } from '@/design/theme';
import { useFormatter, useNow } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { ChartAxes, ChartLabel, useChartWidth } from './chartParts';

const HEIGHT = 160;

/** The logged doses as steps over time. Each step is labelled with its exact dose, so there is no value axis. */
export function DoseStepsChart({ periods }: { periods: readonly DosePeriod[] }) {
  const { colors } = useTheme();
  const { formatDose } = useFormatter();
  const now = useNow();
  const [width, onLayout] = useChartWidth();
  const [first, last] = [periods[0], periods.at(-1)];
  if (!first || !last) return null;

  const largestDose = periods
    .map(({ dose }) => dose)
    .reduce((left, right) => (compareDoses(left, right) >= 0 ? left : right));
  const range = {
    from: toLocalDate(first.start),
    to: toLocalDate(Math.max(last.start, Math.min(last.end, now))),
  };
  const geometry = buildTimeChart(
    { points: [], range, axisValues: [0, 1], hidesValueAxis: true },
    width,
    HEIGHT,
  );
  const baseline = geometry.plot.height;
  const steps = periods.map((period) => ({
    left: period === first ? 0 : geometry.getX(period.start),
    right: period === last ? width : geometry.getX(period.end),
    y: geometry.getY(getDoseRatio(period.dose, largestDose)),
    label: formatDose(period.dose),
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={strings.totals.stepsSummary(
        periods.length,
        formatDose(first.dose),
        formatDose(last.dose),
      )}
      onLayout={onLayout}
      style={styles.chart}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Path
            d={steps
              .map(({ left, right, y }) => `M${left} ${baseline}V${y}H${right}V${baseline}Z`)
              .join('')}
            fill={colors.accentTint}
          />
          <Path
            d={steps.map(({ left, right, y }) => `M${left} ${y}H${right}`).join('')}
            stroke={colors.accent}
            strokeWidth={3}
          />
          {steps
            .filter(({ left, right, label }) => right - left >= estimateLabelWidth(label))
            .map(({ left, right, y, label }) => (
              <ChartLabel
                key={left}
                x={(left + right) / 2}
                y={y - 7}
                textAnchor="middle"
                fill={colors.accent}
              >
                {label}
              </ChartLabel>
            ))}
          <ChartAxes geometry={geometry} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: HEIGHT } });
