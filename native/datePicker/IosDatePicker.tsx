import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/design/Button';
import { Sheet } from '@/design/Sheet';
import { useTheme } from '@/design/theme';
import { strings } from '@/i18n/strings';
import type { DatePickerProps } from '@/services/datePicker';

/** Android's own lower bound. iOS has none, and a backup does not accept every year. */
const MINIMUM_DATE = new Date(1900, 0, 1);

export function IosDatePicker({
  title,
  mode,
  value,
  maximum,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const { colors } = useTheme();
  const [selected, setSelected] = useState(value);
  const [outcome, setOutcome] = useState<'confirmed' | 'cancelled' | null>(null);
  // A second tap while the sheet is closing must not change the outcome.
  const closeSheet = (choice: typeof outcome) => setOutcome((first) => first ?? choice);

  return (
    <Sheet
      title={title}
      isVisible={outcome === null}
      onRequestClose={() => closeSheet('cancelled')}
      onHidden={() => (outcome === 'confirmed' ? onConfirm(selected) : onCancel())}
    >
      <DateTimePicker
        mode={mode}
        display="spinner"
        value={new Date(selected)}
        minimumDate={MINIMUM_DATE}
        maximumDate={maximum === undefined ? undefined : new Date(maximum)}
        onValueChange={(_event, date) => setSelected(date.getTime())}
        textColor={colors.text}
        style={styles.picker}
      />
      <Button label={strings.common.done} onPress={() => closeSheet('confirmed')} />
      <Button
        label={strings.common.cancel}
        variant="plain"
        onPress={() => closeSheet('cancelled')}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
