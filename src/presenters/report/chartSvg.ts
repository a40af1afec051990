import {
  BAND_LABEL_INSET,
  buildTimeChart,
  CHART_FONT_SIZE,
  type TimeChartData,
} from '@/core/chart/timeChart';
import type { Formatter } from '@/i18n/formatter';
import { html, type Html } from './html';

const WIDTH = 700;

export function renderChart(data: TimeChartData, chartHeight: number, formatter: Formatter): Html {
  const chart = buildTimeChart(data, WIDTH, chartHeight);
  const textOffset = CHART_FONT_SIZE + BAND_LABEL_INSET;

  const bands = chart.timeBands.map(
    ({ x, y, width, height, label }) =>
      html`<rect class="band" x="${x}" y="${y}" width="${width}" height="${height}" rx="6" />
        <text class="band-label" x="${x + BAND_LABEL_INSET}" y="${y + textOffset}">${label}</text>`,
  );
  const valueTicks = chart.valueTicks.map(
    ({ value, y }) =>
      html`<path class="grid" d="M${chart.plot.x} ${y}H${WIDTH}" />
        <text y="${y}" dy="0.35em">${formatter.formatNumber(value)}</text>`,
  );
  const dateTicks = chart.dateTicks.map(
    ({ date, x, anchor }) =>
      html`<text x="${x}" y="${chart.plot.height + textOffset}" text-anchor="${anchor}">
        ${formatter.formatLocalDate(date, 'dateWithYear')}
      </text>`,
  );
  const markers = chart.markers.map(
    ({ x, y }) => html`<circle class="marker" cx="${x}" cy="${y}" r="3.5" />`,
  );
  return html`<svg class="chart" viewBox="0 0 ${WIDTH} ${chartHeight}">
    ${bands} ${valueTicks} ${dateTicks}
    <path class="line" d="${chart.linePath}" />
    ${markers}
  </svg>`;
}
