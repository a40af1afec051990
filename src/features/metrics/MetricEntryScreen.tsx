import { useLocalSearchParams } from 'expo-router';
import * as v from 'valibot';
import { saveMetricEntry } from '@/core/commands/metrics';
import { METRIC_VALUE_LIMITS } from '@/core/limits';
import type { CustomMetric, MetricEntry } from '@/core/model';
import { findLastTakenShot } from '@/core/shots';
import { Card } from '@/design/Card';
import { TextField } from '@/design/fields';
import { useCanUseFeature, useFormatter, useRuntime } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { PlusGate } from '../plus/PlusGate';
import { createNumberSchema, createPastInstantSchema, noteSchema } from '../shared/fieldSchemas';
import { FormScreen } from '../shared/FormScreen';
import { ObservationFields } from '../shared/ObservationFields';
import { RecordRoute } from '../shared/RecordRoute';
import { RedirectHome } from '../shared/RedirectHome';
import { useEntryForm } from '../shared/useEntryForm';
import { useField } from '../shared/useField';
import { useInitialState } from '../shared/useInitialState';
import { SeverityCard, severitySchema } from '../sideEffects/SeverityCard';
import { MetricsReadOnlyBanner } from './MetricsReadOnlyBanner';
import { useMetricEntry } from './useMetricEntry';

const text = strings.metrics;

export function MetricEntryScreen() {
  const { id, metricId } = useLocalSearchParams<{ id?: string; metricId?: string }>();
  const { diary } = useInitialState();
  return (
    // An existing entry stays readable and deletable after Plus ends. Its command refuses edits.
    <PlusGate feature="customMetrics" isExempt={id !== undefined}>
      <RecordRoute collection="metricEntries">
        {(entry) => {
          const metric = diary.metrics.find(
            (candidate) => candidate.id === (entry?.metricId ?? metricId),
          );
          return metric ? <MetricEntryForm metric={metric} entry={entry} /> : <RedirectHome />;
        }}
      </RecordRoute>
    </PlusGate>
  );
}

function MetricEntryForm({
  metric,
  entry,
}: {
  metric: CustomMetric;
  entry: MetricEntry | undefined;
}) {
  const { clock } = useRuntime().services;
  const { diary } = useInitialState();
  const { formatNumber } = useFormatter();
  const canEdit = useCanUseFeature('customMetrics');
  const describeEntry = useMetricEntry(metric);
  const isScale = metric.kind === 'scale1to5';
  const offeredShotId = isScale ? (findLastTakenShot(diary.shots)?.id ?? null) : null;

  const form = useEntryForm({
    defaultValues: {
      value: entry ? formatNumber(entry.value) : '',
      recordedAt: entry?.recordedAt ?? null,
      shotId: entry ? entry.shotId : offeredShotId,
      note: entry?.note ?? '',
    },
    createSchema: () =>
      v.object({
        value: isScale
          ? v.pipe(v.string(), v.transform(Number), severitySchema)
          : createNumberSchema(METRIC_VALUE_LIMITS.number),
        recordedAt: createPastInstantSchema(clock.getNow(), entry?.recordedAt),
        note: noteSchema,
      }),
    buildRequest: (parsed, { shotId }) => ({
      command: saveMetricEntry({ ...parsed, id: entry?.id, metricId: metric.id, shotId }),
      confirmation: entry ? strings.common.changesSaved : text.saved(metric.name),
    }),
  });
  const value = useField(form, 'value');
  const recordedAt = useField(form, 'recordedAt');
  const shotId = useField(form, 'shotId');
  const note = useField(form, 'note');

  return (
    <FormScreen
      title={metric.name}
      form={form}
      deleteRequest={entry && describeEntry(entry).deleteRequest}
    >
      {!canEdit && <MetricsReadOnlyBanner />}
      {isScale ? (
        <SeverityCard
          value={Number(value.value)}
          error={value.error}
          onChange={(severity) => value.onChange(String(severity))}
        />
      ) : (
        <Card>
          <TextField
            {...value}
            label={text.value}
            unit={metric.unit}
            inputMode="decimal"
            autoFocus={!entry}
          />
        </Card>
      )}
      <ObservationFields time={recordedAt} shotId={shotId} note={note} />
    </FormScreen>
  );
}
