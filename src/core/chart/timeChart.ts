import { ticks } from 'd3-array';
import { findPartitionIndex, splitIntoRuns } from '../arrays';
import {
  addCalendarDays,
  countDaysBetween,
  getNoon,
  getStartOfDay,
  type Instant,
  type LocalDate,
} from '../calendar';
import { roundDecimal } from '../decimal';
import type { DateRange } from '../periods';

// Geometry only, so that the screen and the PDF draw the same chart.

export interface ChartPoint {
  readonly instant: Instant;
  readonly value: number;
}

/** A labelled period behind the line. */
export interface TimeBand {
  readonly start: Instant;
  readonly end: Instant;
  readonly label: string;
}

export interface ValueRange {
  readonly min: number;
  readonly max: number;
}

export interface Rectangle {
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly height: number;
}

export interface TimeChartData {
  /** Oldest first, and within `range`. */
  readonly points: readonly ChartPoint[];
  readonly range: DateRange;
  readonly timeBands?: readonly TimeBand[];
  /** A horizontal band, which the value axis always includes. */
  readonly valueBand?: ValueRange;
  /** Values that the value axis always includes. */
  readonly axisValues?: readonly number[];
  /** The least distance from the bottom of the value axis to its top. 1 by default. */
  readonly minValueSpan?: number;
  readonly hidesValueAxis?: boolean;
}

export interface TimeChartGeometry {
  readonly plot: Rectangle;
  /** SVG path data. */
  readonly linePath: string;
  /** Every point of a sparse chart, or only the last of a dense one. */
  readonly markers: readonly { x: number; y: number }[];
  readonly valueTicks: readonly { value: number; y: number }[];
  readonly dateTicks: readonly { date: LocalDate; x: number; anchor: 'start' | 'middle' | 'end' }[];
  /** `label` is null where the band is too narrow for it. */
  readonly timeBands: readonly (Rectangle & { label: string | null })[];
  readonly valueBand: Rectangle | null;
  getX(instant: Instant): number;
  getY(value: number): number;
  findNearestPoint(x: number): ChartPoint | undefined;
}

export const CHART_FONT_SIZE = 11;
export const BAND_LABEL_INSET = 6;
const CHARACTER_WIDTH = 6.2;
const DATE_AXIS_HEIGHT = 22;
/** Keeps the line clear of the band labels above it and of the plot's edges. */
const LINE_INSETS = { top: 30, bottom: 12, horizontal: 7 };
const MAX_MARKER_COUNT = 16;

export function estimateLabelWidth(label: string): number {
  return label.length * CHARACTER_WIDTH;
}

function getValueDomain({
  points,
  valueBand,
  axisValues = [],
  minValueSpan = 1,
}: TimeChartData): ValueRange {
  const values = [
    ...points.map(({ value }) => value),
    ...axisValues,
    ...(valueBand ? [valueBand.min, valueBand.max] : []),
  ];
  const min = values.reduce((left, right) => Math.min(left, right), values[0] ?? 0);
  const max = values.reduce((left, right) => Math.max(left, right), min);
  const padding = Math.max(0, minValueSpan - (max - min)) / 2;
  return { min: min - padding, max: max + padding };
}

/** Keeps the lowest and highest point of each two-unit column, so the path is bounded by the width. */
function downsamplePoints(
  points: readonly ChartPoint[],
  getX: (instant: Instant) => number,
): ChartPoint[] {
  return splitIntoRuns(
    points,
    (first, point) => getX(point.instant) - getX(first.instant) < 2,
  ).flatMap((column) => {
    const lowest = column.reduce((left, right) => (right.value < left.value ? right : left));
    const highest = column.reduce((left, right) => (right.value > left.value ? right : left));
    return column.filter(
      (point) => point === lowest || point === highest || point === points.at(-1),
    );
  });
}

function getDateTicks(
  { range: { from, to }, points }: TimeChartData,
  plot: Rectangle,
  getX: (instant: Instant) => number,
): TimeChartGeometry['dateTicks'] {
  const dayCount = countDaysBetween(from, to);
  const middleDate = addCalendarDays(from, Math.round(dayCount / 2));
  const middleTick = { date: middleDate, x: getX(getNoon(middleDate)), anchor: 'middle' } as const;
  if (dayCount === 0) return [{ ...middleTick, x: getX(points[0]?.instant ?? getNoon(from)) }];
  return [
    { date: from, x: plot.x, anchor: 'start' },
    ...(dayCount > 3 ? [middleTick] : []),
    { date: to, x: plot.x + plot.width, anchor: 'end' },
  ];
}

export function buildTimeChart(
  data: TimeChartData,
  width: number,
  height: number,
): TimeChartGeometry {
  const { points, range, timeBands = [], valueBand } = data;
  const domain = getValueDomain(data);
  const tickValues = data.hidesValueAxis ? [] : ticks(domain.min, domain.max, 4);
  const valueAxisWidth = Math.max(
    0,
    ...tickValues.map((value) => estimateLabelWidth(String(value)) + 12),
  );
  const plot = {
    x: valueAxisWidth,
    y: 0,
    width: width - valueAxisWidth,
    height: height - DATE_AXIS_HEIGHT,
  };

  const start = getStartOfDay(range.from);
  const end = getStartOfDay(addCalendarDays(range.to, 1));
  const lineWidth = plot.width - 2 * LINE_INSETS.horizontal;
  const lineHeight = plot.height - LINE_INSETS.top - LINE_INSETS.bottom;
  const getX = (instant: Instant) =>
    plot.x + LINE_INSETS.horizontal + ((instant - start) / (end - start)) * lineWidth;
  const getY = (value: number) =>
    LINE_INSETS.top + ((domain.max - value) / (domain.max - domain.min)) * lineHeight;
  const toPosition = ({ instant, value }: ChartPoint) => ({
    x: roundDecimal(getX(instant), 1),
    y: roundDecimal(getY(value), 1),
  });

  function toBandRectangle(band: TimeBand) {
    const left = band.start <= start ? plot.x : getX(band.start);
    const right = band.end >= end ? width : getX(band.end);
    const fitsLabel = right - left >= estimateLabelWidth(band.label) + BAND_LABEL_INSET;
    return { ...plot, x: left, width: right - left, label: fitsLabel ? band.label : null };
  }

  function findNearestPoint(x: number): ChartPoint | undefined {
    const index = findPartitionIndex(points, (point) => getX(point.instant) < x);
    const [before, after] = [points[index - 1], points[index]];
    if (!before || !after) return before ?? after;
    return x - getX(before.instant) < getX(after.instant) - x ? before : after;
  }

  return {
    plot,
    linePath: downsamplePoints(points, getX)
      .map(toPosition)
      .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x} ${y}`)
      .join(''),
    markers: (points.length <= MAX_MARKER_COUNT ? points : points.slice(-1)).map(toPosition),
    valueTicks: tickValues.map((value) => ({ value, y: getY(value) })),
    dateTicks: getDateTicks(data, plot, getX),
    timeBands: timeBands
      .filter((band) => band.end > start && band.start < end)
      .map(toBandRectangle),
    valueBand: valueBand
      ? { ...plot, y: getY(valueBand.max), height: getY(valueBand.min) - getY(valueBand.max) }
      : null,
    getX,
    getY,
    findNearestPoint,
  };
}
