import type { WeightEntry } from '@/core/model';
import { sliceByDateRange } from '@/core/periods';
import { convertFromKg, convertToKg } from '@/core/weight';
import { IconCaption } from '@/design/Figure';
import { TargetIcon, WeightIcon } from '@/design/icons';
import { useDiaryField, useFormatter, useWeightUnit } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { describeWeightChange } from '@/presenters/describeWeightChange';
import { buildWeightChartData } from '@/presenters/weightChart';
import { ChartCard } from '../charts/ChartCard';
import { useChartRange } from '../charts/useChartRange';
import { EmptyHistory } from '../history/EmptyHistory';
import { EntryList } from '../history/EntryList';
import { HealthBanner } from './HealthBanner';
import { useWeightBand } from './useWeightBand';
import { useWeightEntry } from './useWeightEntry';

const text = strings.weight;
const getMeasuredAt = (entry: WeightEntry) => entry.measuredAt;

export function WeightHistory() {
  const weights = useDiaryField('weights');
  const describeWeight = useWeightEntry();
  const latest = weights.at(-1);
  return (
    <EntryList records={weights} getInstant={getMeasuredAt} describeEntry={describeWeight}>
      <HealthBanner />
      {latest ? (
        <WeightChartCard weights={weights} latest={latest} />
      ) : (
        <EmptyHistory icon={WeightIcon} {...text.empty} logLabel={text.log} logHref="/log/weight" />
      )}
    </EntryList>
  );
}

function WeightChartCard({
  weights,
  latest,
}: {
  weights: readonly WeightEntry[];
  latest: WeightEntry;
}) {
  const formatter = useFormatter();
  const unit = useWeightUnit();
  const band = useWeightBand();
  const { heightCm } = useDiaryField('settings');
  const medications = useDiaryField('medications');
  const shots = useDiaryField('shots');
  const { range, rangeChips } = useChartRange(weights[0]?.measuredAt);

  return (
    <ChartCard
      name={text.title}
      data={buildWeightChartData({ weights, medications, shots, range, unit, band }, formatter)}
      latestValue={convertFromKg(latest.kg, unit)}
      formatValue={(value) => formatter.formatWeight(convertToKg(value, unit), unit)}
      describeValue={(value) => text.bmi(formatter.formatBmi(convertToKg(value, unit), heightCm))}
      badge={describeWeightChange(sliceByDateRange(weights, range, getMeasuredAt), unit, formatter)}
    >
      {band && <IconCaption icon={TargetIcon}>{text.bandLegend(band.label)}</IconCaption>}
      {rangeChips}
    </ChartCard>
  );
}
