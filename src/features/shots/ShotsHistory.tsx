import { useState } from 'react';
import { toLocalDate } from '@/core/calendar';
import { sumTakenDoses } from '@/core/doseTotals';
import type { Shot } from '@/core/model';
import { getMonthRange, sliceByDateRange } from '@/core/periods';
import { getHistoryInstant, getMedicationShots, sortForHistory } from '@/core/shots';
import { ChipGroup } from '@/design/Chips';
import { useDiaryField, useFormatter } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { joinDetails } from '@/i18n/text';
import { EmptyHistory } from '../history/EmptyHistory';
import { EntryList } from '../history/EntryList';
import { NoMedicationState } from '../medications/NoMedicationState';
import { ROUTE_ICONS } from '../shared/routeIcons';
import { TotalsCard } from './TotalsCard';
import { useShotEntry } from './useShotEntry';

const ALL_MEDICATIONS = '';

export function ShotsHistory() {
  const { formatDose } = useFormatter();
  const describeShot = useShotEntry();
  const allShots = useDiaryField('shots');
  const allMedications = useDiaryField('medications');
  const [filterId, setFilterId] = useState(ALL_MEDICATIONS);

  const loggedMedications = allMedications
    .filter(({ id }) => getMedicationShots(allShots, id).length > 0)
    .sort((left, right) => Number(right.active) - Number(left.active));
  const filteredMedication = loggedMedications.find(({ id }) => id === filterId);
  const medications = filteredMedication ? [filteredMedication] : loggedMedications;
  const shots = sortForHistory(
    filteredMedication ? getMedicationShots(allShots, filteredMedication.id) : allShots,
  );

  function summarizeMonth(shot: Shot): string {
    const monthShots = sliceByDateRange(
      shots,
      getMonthRange(toLocalDate(getHistoryInstant(shot))),
      getHistoryInstant,
    );
    const subtotals = medications.map(({ id, name, dose }) => {
      const medicationShots = getMedicationShots(monthShots, id);
      const subtotal = formatDose(sumTakenDoses(medicationShots, dose.unit));
      return (
        medicationShots.length > 0 && (medications.length > 1 ? `${name} ${subtotal}` : subtotal)
      );
    });
    return joinDetails(...subtotals);
  }

  return (
    <EntryList
      records={shots}
      getInstant={getHistoryInstant}
      describeEntry={describeShot}
      summarizeSection={summarizeMonth}
    >
      {loggedMedications.length > 1 && (
        <ChipGroup
          label={strings.shots.medication}
          options={[ALL_MEDICATIONS, ...loggedMedications.map(({ id }) => id)]}
          getLabel={(option) =>
            loggedMedications.find(({ id }) => id === option)?.name ?? strings.shots.allMedications
          }
          value={filteredMedication?.id ?? ALL_MEDICATIONS}
          onChange={setFilterId}
        />
      )}
      {medications.length > 0 ? <TotalsCard medications={medications} /> : <NoShotsState />}
    </EntryList>
  );
}

function NoShotsState() {
  const route = useDiaryField('medications').find(({ active }) => active)?.route;
  if (route === undefined) return <NoMedicationState />;
  return (
    <EmptyHistory
      icon={ROUTE_ICONS[route]}
      {...strings.shots.empty(route)}
      logLabel={strings.terms.logShot[route]}
      logHref="/log/shot"
    />
  );
}
