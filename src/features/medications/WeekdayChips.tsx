import { StyleSheet, useWindowDimensions } from 'react-native';
import { WEEKDAYS, type Weekday } from '@/core/calendar';
import { Chip } from '@/design/Chips';
import { Column, Row } from '@/design/layout';
import { useFormatter } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import type { FieldProps } from '../shared/useField';

/** The narrowest window in which a card holds seven 44-point targets in one row. */
const MIN_SINGLE_ROW_WIDTH = 384;

export function WeekdayChips({ value, onChange }: FieldProps<Weekday>) {
  const { locale, formatWeekday } = useFormatter();
  const weekdays = [
    ...WEEKDAYS.slice(locale.firstWeekday),
    ...WEEKDAYS.slice(0, locale.firstWeekday),
  ];
  const { width, fontScale } = useWindowDimensions();
  const fitsSingleRow = width >= MIN_SINGLE_ROW_WIDTH * Math.max(1, fontScale);
  const rows = fitsSingleRow ? [weekdays] : [weekdays.slice(0, 4), weekdays.slice(4)];

  return (
    <Column gap="sm" role="radiogroup" aria-label={strings.medications.weekday}>
      {rows.map((row, rowIndex) => (
        <Row key={rowIndex} wrap style={styles.row}>
          {row.map((weekday) => (
            <Chip
              key={weekday}
              fill
              role="radio"
              label={formatWeekday(weekday, 'shortWeekday')}
              isSelected={weekday === value}
              onPress={() => onChange(weekday)}
            />
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { columnGap: 2 } });
