import { deleteMetricEntry } from '@/core/commands/metrics';
import { deleteSideEffect } from '@/core/commands/sideEffects';
import type { Symptom } from '@/core/symptoms';
import { ActivityIcon } from '@/design/icons';
import { useFormatter, useToday } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { getSymptomLabel } from '@/presenters/symptomLabel';
import { createEntryView, type EntryView } from '../history/entryView';

export function useSymptomEntry(): (symptom: Symptom) => EntryView {
  const formatter = useFormatter();
  const today = useToday();

  return (symptom) => {
    const { id, type, severity, occurredAt, note } = symptom;
    const isBuiltIn = typeof type === 'string';
    return createEntryView({
      id,
      noun: strings.sideEffects.noun,
      editPath: isBuiltIn ? '/log/side-effect' : '/log/metric',
      deleteCommand: isBuiltIn ? deleteSideEffect(id) : deleteMetricEntry(id),
      icon: ActivityIcon,
      title: getSymptomLabel(symptom),
      subtitle: formatter.formatRelativeDateTime(occurredAt, today),
      value: strings.sideEffects.outOfFive(severity),
      note,
    });
  };
}
