import { addCalendarDays, getNoon } from '../../calendar';
import { buildTimeChart } from '../timeChart';

const [WIDTH, HEIGHT] = [320, 200];
const FIRST_DATE = '2027-01-01';

const createPoint = (dayIndex, value) => ({
  instant: getNoon(addCalendarDays(FIRST_DATE, dayIndex)),
  value,
});
const createSeries = (length) =>
  Array.from({ length }, (_, index) => createPoint(index, 90 + Math.sin(index)));

function buildChart(points, dayCount, data) {
  const range = { from: FIRST_DATE, to: addCalendarDays(FIRST_DATE, dayCount - 1) };
  return buildTimeChart({ points, range, ...data }, WIDTH, HEIGHT);
}

function getVertices({ linePath }) {
  return linePath
    .split(/[ML]/)
    .slice(1)
    .map((pair) => pair.split(' ').map(Number));
}

test('a chart without points has no line, marker or nearest point', () => {
  const chart = buildChart([], 30);
  expect(chart).toMatchObject({ linePath: '', markers: [] });
  expect(chart.findNearestPoint(100)).toBeUndefined();
});

test.each([
  [1, 1],
  [2, 2],
  [3650, 1],
])('%i points lie inside the plot, with %i markers and a value axis', (pointCount, markerCount) => {
  const chart = buildChart(createSeries(pointCount), pointCount);
  const isInside = ([x, y]) => x > chart.plot.x && x < WIDTH && y > 0 && y < chart.plot.height;
  expect(new Set(getVertices(chart).map(isInside))).toEqual(new Set([true]));
  expect(chart.markers).toHaveLength(markerCount);
  expect(chart.valueTicks.length).toBeGreaterThan(1);
});

test('3,650 points are reduced to the width without losing an outlier', () => {
  const points = createSeries(3650);
  points[1234].value = 120;
  const chart = buildChart(points, 3650);
  expect(getVertices(chart).length).toBeLessThanOrEqual(WIDTH);
  expect(getVertices(chart).map(([, y]) => y)).toContain(chart.getY(120));
});

test('points are spaced by time, not by index', () => {
  const [first, second, third] = buildChart(
    [0, 1, 10].map((dayIndex) => createPoint(dayIndex, 80)),
    11,
  ).markers;
  expect((second.x - first.x) / (third.x - first.x)).toBeCloseTo(0.1);
});

test('a touch selects the nearest point, also beyond either end', () => {
  const points = createSeries(3);
  const chart = buildChart(points, 3);
  expect([-5, chart.markers[1].x + 10, WIDTH + 5].map(chart.findNearestPoint)).toEqual(points);
});

test('time bands are clipped to the plot, and dropped outside it', () => {
  const timeBands = [
    { start: 0, end: 1, label: '0.25 mg' },
    { start: 1, end: getNoon('2030-01-01'), label: '0.5 mg' },
  ];
  const chart = buildChart(createSeries(2), 2, { timeBands });
  expect(chart.timeBands).toEqual([{ ...chart.plot, label: '0.5 mg' }]);
});

test('a value band far from the points is inside the plot', () => {
  const { valueBand, plot } = buildChart(createSeries(2), 2, { valueBand: { min: 68, max: 72 } });
  expect(valueBand.height).toBeGreaterThan(0);
  expect(valueBand.y + valueBand.height).toBeLessThan(plot.height);
});
