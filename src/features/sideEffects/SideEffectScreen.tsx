import * as v from 'valibot';
import type { Instant } from '@/core/calendar';
import { saveMetricEntry } from '@/core/commands/metrics';
import { saveSideEffect } from '@/core/commands/sideEffects';
import { SIDE_EFFECT_TYPES, type SideEffectEntry } from '@/core/model';
import { findLastTakenShot } from '@/core/shots';
import { useRuntime } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { createPastInstantSchema, noteSchema } from '../shared/fieldSchemas';
import { FormScreen } from '../shared/FormScreen';
import { ObservationFields } from '../shared/ObservationFields';
import { RecordRoute } from '../shared/RecordRoute';
import { useEntryForm } from '../shared/useEntryForm';
import { useField } from '../shared/useField';
import { useInitialState } from '../shared/useInitialState';
import { SeverityCard, severitySchema } from './SeverityCard';
import { SideEffectTypeCard } from './SideEffectTypeCard';
import { useSymptomEntry } from './useSymptomEntry';

const text = strings.sideEffects;

interface SideEffectValues extends Pick<SideEffectEntry, 'shotId' | 'note'> {
  readonly occurredAt: Instant | null;
  /** A built-in type, or the id of a 1-to-5 metric. */
  readonly type: string | null;
  readonly severity: number | null;
}

export function SideEffectScreen() {
  return (
    <RecordRoute collection="sideEffects">
      {(entry) => <SideEffectForm entry={entry} />}
    </RecordRoute>
  );
}

function SideEffectForm({ entry }: { entry: SideEffectEntry | undefined }) {
  const { clock } = useRuntime().services;
  const { diary } = useInitialState();
  const describeSymptom = useSymptomEntry();
  const defaultValues: SideEffectValues = entry ?? {
    type: null,
    severity: null,
    occurredAt: null,
    shotId: findLastTakenShot(diary.shots)?.id ?? null,
    note: '',
  };

  const form = useEntryForm({
    defaultValues,
    createSchema: () =>
      v.object({
        type: v.string(text.typeRequired),
        severity: severitySchema,
        occurredAt: createPastInstantSchema(clock.getNow(), entry?.occurredAt),
        note: noteSchema,
      }),
    buildRequest: ({ type, severity, occurredAt, note }, { shotId }) => {
      const builtInType = SIDE_EFFECT_TYPES.find((candidate) => candidate === type);
      const command = builtInType
        ? saveSideEffect({ id: entry?.id, type: builtInType, severity, occurredAt, shotId, note })
        : saveMetricEntry({
            metricId: type,
            value: severity,
            recordedAt: occurredAt,
            shotId,
            note,
          });
      return { command, confirmation: entry ? strings.common.changesSaved : text.saved };
    },
  });
  const type = useField(form, 'type');
  const severity = useField(form, 'severity');
  const occurredAt = useField(form, 'occurredAt');
  const shotId = useField(form, 'shotId');
  const note = useField(form, 'note');

  return (
    <FormScreen
      title={entry ? text.edit : text.log}
      form={form}
      deleteRequest={entry && describeSymptom(entry).deleteRequest}
    >
      <SideEffectTypeCard {...type} offersCustomTypes={!entry} />
      <SeverityCard {...severity} />
      <ObservationFields time={occurredAt} shotId={shotId} note={note} />
    </FormScreen>
  );
}
