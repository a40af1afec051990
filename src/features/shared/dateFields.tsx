import { useIsFocused } from 'expo-router';
import { createContext, createElement, use, useState } from 'react';
import { Keyboard } from 'react-native';
import {
  findDateWithoutClockChange,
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
import { useFormatter, useCurrentMinute, useToday } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import type { DatePicker, DatePickerProps } from '@/services/datePicker';
import type { FieldProps } from './useField';

export const DatePickerContext = createContext<DatePicker | null>(null);

const LAST_MINUTE = '23:59';

export type EntryTimeProps = Omit<FieldProps<Instant>, 'value'> & {
  readonly value: Instant | null;
};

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
  const isFocused = useIsFocused();
  const [isOpen, setOpen] = useState(false);
  // iOS dismisses the picker without an event when a link opens another screen.
  if (isOpen && !isFocused) setOpen(false);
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

/** The time of an entry. Null follows the clock, so that a form left open does not backdate its entry. */
export function DateTimeField(field: EntryTimeProps) {
  const now = useCurrentMinute();
  const value = field.value ?? now;
  const today = useToday();
  const text = useFormatter().formatRelativeDateTime(value, today);
  return (
    <InstantField
      {...field}
      value={value}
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
      value={toInstant(findDateWithoutClockChange(useToday()), value)}
      onChange={(instant) => onChange(toTimeOfDay(instant))}
    />
  );
}
