import { getSymptoms, type Symptom } from '@/core/symptoms';
import { useDiaryField } from '@/diary/hooks';

export function useSymptoms(): readonly Symptom[] {
  const sideEffects = useDiaryField('sideEffects');
  const metrics = useDiaryField('metrics');
  const metricEntries = useDiaryField('metricEntries');
  return getSymptoms({ sideEffects, metrics, metricEntries });
}
