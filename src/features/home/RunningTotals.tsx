import { toLocalDate } from '@/core/calendar';
import { sumTakenDoses } from '@/core/doseTotals';
import { getMedicationShots, isTaken } from '@/core/shots';
import { ListCard } from '@/design/Card';
import { SigmaIcon } from '@/design/icons';
import { ListRow } from '@/design/ListRow';
import { useDiaryField, useFormatter, useToday } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { joinDetails } from '@/i18n/text';
import { openMedication } from '../medications/openMedication';

export function RunningTotals() {
  const formatter = useFormatter();
  const today = useToday();
  const shots = useDiaryField('shots');
  const medications = useDiaryField('medications');

  const rows = medications.flatMap(({ id, name, route, dose, active }) => {
    const takenShots = active ? getMedicationShots(shots, id).filter(isTaken) : [];
    if (!takenShots[0]) return [];
    const firstDate = formatter.formatDate(toLocalDate(takenShots[0].takenAt), today);
    return (
      <ListRow
        key={id}
        icon={SigmaIcon}
        title={strings.totals.inTotal(formatter.formatDose(sumTakenDoses(takenShots, dose.unit)))}
        subtitle={joinDetails(
          medications.length > 1 && name,
          strings.totals.countSince(route, takenShots.length, firstDate),
        )}
        onPress={() => openMedication(id)}
      />
    );
  });
  return rows.length > 0 ? <ListCard>{rows}</ListCard> : null;
}
