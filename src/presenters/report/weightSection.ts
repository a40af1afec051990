import { getStartOfDay, toLocalDate } from '@/core/calendar';
import { getSequentialDosePeriods } from '@/core/chart/dosePeriods';
import type { WeightEntry } from '@/core/model';
import { sliceByDateRange } from '@/core/periods';
import { getWeightUnit } from '@/core/weight';
import { strings } from '@/i18n/strings';
import { joinDetails } from '@/i18n/text';
import { describeWeightChange } from '../describeWeightChange';
import { buildWeightChartData } from '../weightChart';
import { renderChart } from './chartSvg';
import type { ReportContext } from './context';
import { html, type Html } from './html';
import { renderEmptySection } from './parts';

const CHART_HEIGHT = 280;
const SHORT_CHART_HEIGHT = 175;
const text = strings.report;

/** `endpoints` are the first and the last weight of the period, or its only one. */
function renderFigures(
  endpoints: readonly WeightEntry[],
  { diary, formatter }: ReportContext,
): Html {
  const { formatWeight, formatBmi } = formatter;
  const { unitSystem, heightCm } = diary.settings;
  const unit = getWeightUnit(unitSystem);
  const change = describeWeightChange(endpoints, unit, formatter);
  const bmi =
    heightCm !== null && text.bmi(text.fromTo(endpoints.map(({ kg }) => formatBmi(kg, heightCm))));
  return html`<h3>
    <small>${joinDetails(change, bmi)}&ensp;</small>
    ${text.fromTo(endpoints.map(({ kg }) => formatWeight(kg, unit)))}
  </h3>`;
}

/** A band's label can be a dose alone, which is ambiguous beside several medications. */
function renderLegend({ diary, range }: ReportContext): Html | false {
  const names = getSequentialDosePeriods(diary)
    .filter(({ start, end }) => toLocalDate(start) <= range.to && end > getStartOfDay(range.from))
    .map(({ medication }) => medication.name);
  return names.length > 0 && html`<p class="legend">${text.bandLegend([...new Set(names)])}</p>`;
}

export function renderWeightSection(context: ReportContext, medicationCount: number): Html {
  const { diary, range, formatter } = context;
  const weights = sliceByDateRange(diary.weights, range, (entry) => entry.measuredAt);
  if (weights.length === 0) return renderEmptySection(text.weight);

  const unit = getWeightUnit(diary.settings.unitSystem);
  const endpoints = weights.filter((_, index) => index === 0 || index === weights.length - 1);
  const chartData = buildWeightChartData({ ...diary, range, unit, band: null }, formatter);
  return html`<section class="unbroken">
    <div class="spread">
      <h2>${text.weight}</h2>
      ${renderFigures(endpoints, context)}
    </div>
    ${renderChart(chartData, medicationCount > 1 ? SHORT_CHART_HEIGHT : CHART_HEIGHT, formatter)}
    ${renderLegend(context)}
  </section>`;
}
