import { Fragment, useState } from 'react';
import type { Medication } from '@/core/model';
import { getMonthRange, getPeriodRange, sliceByDateRange, type DateRange } from '@/core/periods';
import { getHistoryInstant, getMedicationShots, sortForHistory } from '@/core/shots';
import { Card, Divider } from '@/design/Card';
import { Chip, ChipGroup } from '@/design/Chips';
import { IconCaption } from '@/design/Figure';
import { CalendarIcon, ChevronDownIcon } from '@/design/icons';
import { useDiaryField, useFormatter, useToday } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { DateRangeFields } from '../shared/DateRangeFields';
import { DoseTotals } from './DoseTotals';

const text = strings.totals;
const PERIODS = ['week', 'month', 'year', 'all', 'custom'] as const;
type Period = (typeof PERIODS)[number];

/** One total for each of `medications`. Different medications are never added together. */
export function TotalsCard({ medications }: { medications: readonly Medication[] }) {
  const formatter = useFormatter();
  const today = useToday();
  const shots = useDiaryField('shots');
  const [period, setPeriod] = useState<Period>('all');
  const [isChoosing, setChoosing] = useState(false);
  const [customRange, setCustomRange] = useState<DateRange>({
    from: getMonthRange(today).from,
    to: today,
  });

  const calendarRange =
    period === 'all' || period === 'custom'
      ? null
      : getPeriodRange(period, today, formatter.locale.firstWeekday);
  const range = period === 'custom' ? customRange : calendarRange;
  const periodButton = (
    <Chip
      label={text.periods[period]}
      trailingIcon={ChevronDownIcon}
      onPress={() => setChoosing(true)}
    />
  );

  return (
    <Card>
      {isChoosing && (
        <ChipGroup
          fill
          label={text.period}
          options={PERIODS}
          getLabel={(option) => text.periods[option]}
          value={period}
          onChange={setPeriod}
        />
      )}
      {calendarRange && (
        <IconCaption icon={CalendarIcon}>
          {formatter.formatDateRange(calendarRange, today)}
        </IconCaption>
      )}
      {period === 'custom' && <DateRangeFields value={customRange} onChange={setCustomRange} />}
      {medications.map((medication, index) => (
        <Fragment key={medication.id}>
          {(index > 0 || isChoosing) && <Divider />}
          <DoseTotals
            medication={medication}
            label={medication.name}
            shots={sliceByDateRange(
              sortForHistory(getMedicationShots(shots, medication.id)),
              range,
              getHistoryInstant,
            )}
            accessory={index === 0 && !isChoosing && periodButton}
          />
        </Fragment>
      ))}
    </Card>
  );
}
