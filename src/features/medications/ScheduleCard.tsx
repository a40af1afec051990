import { FREQUENCIES } from '@/core/model';
import { Card } from '@/design/Card';
import { ChipGroup } from '@/design/Chips';
import { TextField } from '@/design/fields';
import { Cell, Row } from '@/design/layout';
import { strings } from '@/i18n/strings';
import { DateField, TimeField } from '../shared/dateFields';
import type { EntryForm } from '../shared/useEntryForm';
import { useField } from '../shared/useField';
import type { MedicationValues } from './medicationValues';
import { WeekdayChips } from './WeekdayChips';

const text = strings.medications;

export function ScheduleCard({ form }: { form: EntryForm<MedicationValues> }) {
  const frequency = useField(form, 'frequency');
  const weekday = useField(form, 'weekday');
  const intervalDays = useField(form, 'intervalDays');
  const timeOfDay = useField(form, 'timeOfDay');
  const startDate = useField(form, 'startDate');

  return (
    <Card title={text.schedule}>
      <ChipGroup
        {...frequency}
        fill
        label={text.frequency}
        options={FREQUENCIES}
        getLabel={(option) => text.frequencies[option]}
      />
      {frequency.value === 'weekly' && <WeekdayChips {...weekday} />}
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
