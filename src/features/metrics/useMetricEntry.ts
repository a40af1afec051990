import { deleteMetricEntry } from '@/core/commands/metrics';
import type { CustomMetric, MetricEntry } from '@/core/model';
import { SlidersHorizontalIcon } from '@/design/icons';
import { useFormatter, useToday } from '@/diary/hooks';
import type { Formatter } from '@/i18n/formatter';
import { strings } from '@/i18n/strings';
import { createEntryView, type EntryView } from '../history/entryView';

export function formatMetricValue(
  { kind, unit }: CustomMetric,
  value: number,
  formatter: Formatter,
): string {
  return kind === 'scale1to5'
    ? strings.sideEffects.outOfFive(value)
    : `${formatter.formatNumber(value)} ${unit}`.trim();
}

export function useMetricEntry(metric: CustomMetric): (entry: MetricEntry) => EntryView {
  const formatter = useFormatter();
  const today = useToday();

  return ({ id, value, recordedAt, note }) =>
    createEntryView({
      id,
      noun: strings.history.entryNoun,
      editPath: '/log/metric',
      deleteCommand: deleteMetricEntry(id),
      icon: SlidersHorizontalIcon,
      title: formatter.formatRelativeDateTime(recordedAt, today),
      subtitle: metric.name,
      value: formatMetricValue(metric, value, formatter),
      note,
    });
}
