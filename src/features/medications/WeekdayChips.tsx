import { StyleSheet } from 'react-native';
import { WEEKDAYS, type Weekday } from '@/core/calendar';
import { Chip } from '@/design/Chips';
import { Row } from '@/design/layout';
import { useFormatter } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import type { FieldProps } from '../shared/useField';

/** Seven 44-point targets do not fit across a small phone, which wraps after this many. */
const FIRST_ROW_COUNT = 4;

export function WeekdayChips({ value, onChange }: FieldProps<Weekday>) {
  const { locale, formatWeekday } = useFormatter();
  const weekdays = [
    ...WEEKDAYS.slice(locale.firstWeekday),
    ...WEEKDAYS.slice(0, locale.firstWeekday),
  ];
  const rows = [weekdays.slice(0, FIRST_ROW_COUNT), weekdays.slice(FIRST_ROW_COUNT)];

  return (
    <Row wrap role="radiogroup" aria-label={strings.medications.weekday} style={styles.dense}>
      {rows.map((row, rowIndex) => (
        <Row key={rowIndex} wrap style={[styles.dense, { flexGrow: row.length }]}>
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
    </Row>
  );
}

const styles = StyleSheet.create({ dense: { columnGap: 2 } });
