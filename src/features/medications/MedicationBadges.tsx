import type { Medication } from '@/core/model';
import { isMaintaining } from '@/core/tiers';
import { Badge } from '@/design/Badge';
import { useDiaryState, useFormatter } from '@/diary/hooks';
import { strings } from '@/i18n/strings';

export function MedicationBadges({ medication }: { medication: Medication }) {
  const formatter = useFormatter();
  const isInMaintenance = useDiaryState(
    ({ diary, now }) => medication.active && isMaintaining(diary.settings, now),
  );
  return (
    <>
      <Badge label={formatter.formatDose(medication.dose)} />
      {isInMaintenance && <Badge label={strings.medications.maintenance} />}
    </>
  );
}
