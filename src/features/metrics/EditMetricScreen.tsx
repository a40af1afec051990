import { useLocalSearchParams } from 'expo-router';
import * as v from 'valibot';
import { saveMetric } from '@/core/commands/metrics';
import { MAX_METRIC_UNIT_LENGTH } from '@/core/limits';
import { METRIC_KINDS, type CustomMetric } from '@/core/model';
import { Card, Footnote } from '@/design/Card';
import { ChipGroup } from '@/design/Chips';
import { TextField } from '@/design/fields';
import { strings } from '@/i18n/strings';
import { PlusGate } from '../plus/PlusGate';
import { createTextSchema, nameSchema } from '../shared/fieldSchemas';
import { FormScreen } from '../shared/FormScreen';
import { RecordRoute } from '../shared/RecordRoute';
import { useEntryForm } from '../shared/useEntryForm';
import { useField } from '../shared/useField';
import { useInitialState } from '../shared/useInitialState';
import { createMetricDeleteRequest } from './createMetricDeleteRequest';

const text = strings.metrics;

export function EditMetricScreen() {
  return (
    <PlusGate feature="customMetrics">
      <RecordRoute collection="metrics">{(metric) => <MetricForm metric={metric} />}</RecordRoute>
    </PlusGate>
  );
}

function MetricForm({ metric }: { metric: CustomMetric | undefined }) {
  const { diary } = useInitialState();
  const isSideEffect = useLocalSearchParams<{ kind?: string }>().kind === 'scale1to5';
  const defaultValues: Omit<CustomMetric, 'id'> = metric ?? {
    name: '',
    unit: '',
    kind: isSideEffect ? 'scale1to5' : 'number',
  };
  const form = useEntryForm({
    defaultValues,
    createSchema: ({ kind }) =>
      v.object({
        name: nameSchema,
        unit: kind === 'number' ? createTextSchema(MAX_METRIC_UNIT_LENGTH) : v.string(),
      }),
    buildRequest: ({ name, unit }, { kind }) => ({
      command: saveMetric({ id: metric?.id, name, unit, kind }),
      confirmation: metric ? strings.common.changesSaved : strings.medications.addedMessage(name),
      canUndo: metric !== undefined,
    }),
  });
  const name = useField(form, 'name');
  const unit = useField(form, 'unit');
  const kind = useField(form, 'kind');
  const newTitle = isSideEffect ? text.addSideEffect : text.add;

  return (
    <FormScreen
      title={metric ? text.edit : newTitle}
      form={form}
      deleteRequest={metric && createMetricDeleteRequest(diary, metric)}
    >
      <Card>
        <TextField {...name} label={strings.forms.name} autoFocus={!metric} />
        {!metric && !isSideEffect && (
          <ChipGroup
            {...kind}
            fill
            label={text.kind}
            options={METRIC_KINDS}
            getLabel={(option) => text.kinds[option]}
          />
        )}
        {kind.value === 'number' && (
          <TextField {...unit} label={text.unit} autoCapitalize="none" autoCorrect={false} />
        )}
      </Card>
      <Footnote>{text.kindNotes[kind.value]}</Footnote>
    </FormScreen>
  );
}
