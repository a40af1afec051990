import { useState, type ReactNode } from 'react';
import { requireRecord } from '@/core/commands/guards';
import { SEVERITIES, type CustomMetric, type MetricEntry } from '@/core/model';
import { sliceByDateRange } from '@/core/periods';
import { ChipGroup } from '@/design/Chips';
import { SlidersHorizontalIcon } from '@/design/icons';
import { useDiaryField, useFormatter } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { ChartCard } from '../charts/ChartCard';
import { useChartRange } from '../charts/useChartRange';
import { EmptyHistory } from '../history/EmptyHistory';
import { EntryList } from '../history/EntryList';
import { formatMetricValue, useMetricEntry } from './useMetricEntry';

const text = strings.metrics;
const getRecordedAt = (entry: MetricEntry) => entry.recordedAt;

export function MetricsHistory() {
  const metrics = useDiaryField('metrics');
  const [selectedId, setSelectedId] = useState<string>();
  const metric = metrics.find(({ id }) => id === selectedId) ?? metrics[0];
  if (!metric) return null;
  return (
    <MetricHistory metric={metric}>
      <ChipGroup
        label={text.metric}
        options={metrics.map(({ id }) => id)}
        getLabel={(id) => requireRecord(metrics, id).name}
        value={metric.id}
        onChange={setSelectedId}
      />
    </MetricHistory>
  );
}

function MetricHistory({ metric, children }: { metric: CustomMetric; children: ReactNode }) {
  const formatter = useFormatter();
  const describeEntry = useMetricEntry(metric);
  const entries = useDiaryField('metricEntries').filter(({ metricId }) => metricId === metric.id);
  const { range, rangeChips } = useChartRange(entries[0]?.recordedAt);
  const points = sliceByDateRange(entries, range, getRecordedAt).map(({ recordedAt, value }) => ({
    instant: recordedAt,
    value,
  }));
  const latest = entries.at(-1);

  return (
    <EntryList records={entries} getInstant={getRecordedAt} describeEntry={describeEntry}>
      {children}
      {latest ? (
        <ChartCard
          name={metric.name}
          data={{ points, range, axisValues: metric.kind === 'scale1to5' ? SEVERITIES : [] }}
          latestValue={latest.value}
          formatValue={(value) => formatMetricValue(metric, value, formatter)}
        >
          {rangeChips}
        </ChartCard>
      ) : (
        <EmptyHistory
          icon={SlidersHorizontalIcon}
          {...text.noEntries}
          logLabel={text.log(metric.name)}
          logHref={{ pathname: '/log/metric', params: { metricId: metric.id } }}
        />
      )}
    </EntryList>
  );
}
