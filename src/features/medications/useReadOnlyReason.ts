import type { Medication } from '@/core/model';
import { getReadOnlyReason } from '@/core/tiers';
import { useDiaryState } from '@/diary/hooks';

export function useReadOnlyReason(medication: Medication) {
  return useDiaryState(({ diary, now }) => getReadOnlyReason(diary, medication, now));
}
