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

export function renderWeightSection(context: ReportContext): Html {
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
    ${renderChart(chartData, formatter)}
  </section>`;
}
