import { useState } from 'react';
import { toInstant, toLocalDate, toTimeOfDay } from '@/core/calendar';
import { Button } from '@/design/Button';
import { Sheet } from '@/design/Sheet';
import { useTheme } from '@/design/theme';
import { fontFamilies, radii, spacing } from '@/design/tokens';
import { strings } from '@/i18n/strings';
import type { DatePickerProps } from '@/services/datePicker';

/** The browser's own date and time inputs, in place of the phone's picker. */
export function BrowserDatePicker({
  title,
  mode,
  value,
  maximum,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const [date, setDate] = useState(toLocalDate(value));
  const [time, setTime] = useState(toTimeOfDay(value));
  const [outcome, setOutcome] = useState<'confirmed' | 'cancelled' | null>(null);
  const inputStyle = useInputStyle();
  const lastDate = maximum === undefined ? '2999-12-31' : toLocalDate(maximum);
  const isValid = time !== '' && date >= '1900-01-01' && date <= lastDate;

  return (
    <Sheet
      title={title}
      isVisible={outcome === null}
      onRequestClose={() => setOutcome('cancelled')}
      onHidden={() => (outcome === 'confirmed' ? onConfirm(toInstant(date, time)) : onCancel())}
    >
      {mode !== 'time' && (
        <input
          type="date"
          aria-label="Date"
          max={lastDate}
          value={date}
          onChange={({ target }) => setDate(target.value)}
          style={inputStyle}
        />
      )}
      {mode !== 'date' && (
        <input
          type="time"
          aria-label="Time"
          value={time}
          onChange={({ target }) => setTime(target.value)}
          style={inputStyle}
        />
      )}
      <Button
        label={strings.common.done}
        disabled={!isValid}
        onPress={() => setOutcome('confirmed')}
      />
      <Button
        label={strings.common.cancel}
        variant="plain"
        onPress={() => setOutcome('cancelled')}
      />
    </Sheet>
  );
}

function useInputStyle() {
  const { colors } = useTheme();
  return {
    padding: spacing.md,
    border: `1.5px solid ${colors.line}`,
    borderRadius: radii.field,
    background: colors.card,
    color: colors.text,
    font: `17px ${fontFamilies.semibold}`,
  };
}
