import type { Symptom } from '@/core/symptoms';
import { strings } from '@/i18n/strings';

export function getSymptomLabel({ type }: Pick<Symptom, 'type'>): string {
  return typeof type === 'string' ? strings.terms.sideEffects[type] : type.name;
}
