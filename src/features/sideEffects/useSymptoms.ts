import { getSymptoms, type Symptom } from '@/core/symptoms';
import { useDiaryField } from '@/diary/hooks';
import { strings } from '@/i18n/strings';

export function useSymptoms(): readonly Symptom[] {
  const sideEffects = useDiaryField('sideEffects');
  const metrics = useDiaryField('metrics');
  const metricEntries = useDiaryField('metricEntries');
  return getSymptoms({ sideEffects, metrics, metricEntries });
}

export function getSymptomLabel({ type }: Pick<Symptom, 'type'>): string {
  return typeof type === 'string' ? strings.terms.sideEffects[type] : type.name;
}
