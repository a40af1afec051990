import { createContext, createElement, use, useState } from 'react';
import { Keyboard } from 'react-native';
import {
  getNoon,
  toInstant,
  toLocalDate,
  toTimeOfDay,
  type Instant,
  type LocalDate,
  type TimeOfDay,
} from '@/core/calendar';
import { PickerField } from '@/design/fields';
import { CalendarIcon, ClockIcon } from '@/design/icons';
import { useFormatter, useToday } from '@/diary/hooks';
import { REFERENCE_SUNDAY } from '@/i18n/formatter';
import { strings } from '@/i18n/strings';
import type { DatePicker, DatePickerProps } from '@/services/datePicker';
import type { FieldProps } from './useEntryForm';

export const DatePickerContext = createContext<DatePicker | null>(null);

const LAST_MINUTE = '23:59';

interface InstantFieldProps extends FieldProps<Instant>, Pick<DatePickerProps, 'mode' | 'maximum'> {
  readonly label: string;
  readonly isLabelHidden?: boolean;
  readonly text: string;
}

function InstantField({
  label,
  isLabelHidden,
  text,
  value,
  onChange,
  error,
  mode,
  maximum,
}: InstantFieldProps) {
  const datePicker = use(DatePickerContext);
  const [isOpen, setOpen] = useState(false);
  if (!datePicker) throw new Error('date fields require a DatePickerContext provider');

  function openPicker() {
    Keyboard.dismiss();
    setOpen(true);
  }

  function onConfirm(instant: Instant) {
    setOpen(false);
    onChange(instant);
  }

  return (
    <>
      <PickerField
        label={label}
        isLabelHidden={isLabelHidden}
        text={text}
        error={error}
        icon={mode === 'time' ? ClockIcon : CalendarIcon}
        onPress={openPicker}
      />
      {isOpen &&
        createElement(datePicker, {
          title: label,
          mode,
          value,
          maximum,
          onConfirm,
          onCancel: () => setOpen(false),
        })}
    </>
  );
}

/** The time of an entry, up to the end of today. The form's schema refuses a later time today. */
export function DateTimeField(field: FieldProps<Instant>) {
  const today = useToday();
  const text = useFormatter().formatRelativeDateTime(field.value, today);
  return (
    <InstantField
      {...field}
      label={strings.common.dateAndTime}
      text={text}
      mode="datetime"
      maximum={toInstant(today, LAST_MINUTE)}
    />
  );
}

export function DateField({
  value,
  onChange,
  lastDate,
  ...props
}: FieldProps<LocalDate> & { label: string; isLabelHidden?: boolean; lastDate?: LocalDate }) {
  const today = useToday();
  return (
    <InstantField
      {...props}
      mode="date"
      text={useFormatter().formatRelativeDay(value, today)}
      value={getNoon(value)}
      maximum={lastDate === undefined ? undefined : toInstant(lastDate, LAST_MINUTE)}
      onChange={(instant) => onChange(toLocalDate(instant))}
    />
  );
}

export function TimeField({
  value,
  onChange,
  ...props
}: FieldProps<TimeOfDay> & { label: string }) {
  return (
    <InstantField
      {...props}
      mode="time"
      text={useFormatter().formatTimeOfDay(value)}
      value={toInstant(REFERENCE_SUNDAY, value)}
      onChange={(instant) => onChange(toTimeOfDay(instant))}
    />
  );
}
