import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Instant } from '@/core/calendar';
import type { DatePickerProps } from '@/services/datePicker';
import { logError } from '../logError';

interface Dialog {
  readonly mode: 'date' | 'time';
  readonly value: Instant;
}

/** Android has no combined dialog, so "datetime" opens the date dialog and then the time dialog. */
export function AndroidDatePicker({ mode, value, maximum, onConfirm, onCancel }: DatePickerProps) {
  const [dialog, setDialog] = useState<Dialog>({ mode: mode === 'time' ? 'time' : 'date', value });

  const handleSelection = useEffectEvent((selected: Instant) => {
    if (mode === 'datetime' && dialog.mode === 'date') setDialog({ mode: 'time', value: selected });
    // The time dialog ignores `maximumDate`.
    else onConfirm(Math.min(selected, maximum ?? Infinity));
  });
  const handleDismissal = useEffectEvent(() => onCancel());
  const getMaximumDate = useEffectEvent(() =>
    maximum === undefined ? undefined : new Date(maximum),
  );

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: dialog.mode,
      value: new Date(dialog.value),
      maximumDate: getMaximumDate(),
      onValueChange: (_event, date) => handleSelection(date.getTime()),
      onDismiss: () => handleDismissal(),
      onError(error) {
        logError(error);
        handleDismissal();
      },
    });
    return () => void DateTimePickerAndroid.dismiss(dialog.mode).catch(logError);
  }, [dialog]);

  return null;
}
