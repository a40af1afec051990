import { WEEKDAYS } from '@/core/calendar';
import { FREQUENCIES } from '@/core/model';
import { Card } from '@/design/Card';
import { ChipGroup } from '@/design/Chips';
import { TextField } from '@/design/fields';
import { Cell, Row } from '@/design/layout';
import { useFormatter } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { DateField, TimeField } from '../shared/dateFields';
import type { EntryForm } from '../shared/useEntryForm';
import { useField } from '../shared/useField';
import type { MedicationValues } from './medicationValues';

const text = strings.medications;

export function ScheduleCard({ form }: { form: EntryForm<MedicationValues> }) {
  const { locale, formatWeekday } = useFormatter();
  const frequency = useField(form, 'frequency');
  const weekday = useField(form, 'weekday');
  const intervalDays = useField(form, 'intervalDays');
  const timeOfDay = useField(form, 'timeOfDay');
  const startDate = useField(form, 'startDate');
  const weekdays = [
    ...WEEKDAYS.slice(locale.firstWeekday),
    ...WEEKDAYS.slice(0, locale.firstWeekday),
  ];

  return (
    <Card title={text.schedule}>
      <ChipGroup
        {...frequency}
        fill
        label={text.frequency}
        options={FREQUENCIES}
        getLabel={(option) => text.frequencies[option]}
      />
      {frequency.value === 'weekly' && (
        <ChipGroup
          {...weekday}
          fill
          label={text.weekday}
          options={weekdays}
          getLabel={(option) => formatWeekday(option, 'shortWeekday')}
        />
      )}
      {frequency.value === 'everyNDays' && (
        <TextField
          {...intervalDays}
          label={text.interval}
          unit={text.intervalUnit}
          inputMode="numeric"
        />
      )}
      <Row wrap align="flex-start">
        <Cell minWidth={120}>
          <TimeField {...timeOfDay} label={text.timeOfDay} />
        </Cell>
        <Cell minWidth={120}>
          <DateField {...startDate} label={text.startDate} />
        </Cell>
      </Row>
    </Card>
  );
}
