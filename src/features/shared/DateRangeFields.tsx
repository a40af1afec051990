import { getLaterDate } from '@/core/calendar';
import type { DateRange } from '@/core/periods';
import { Cell, Row } from '@/design/layout';
import { useToday } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { DateField } from './dateFields';

interface DateRangeFieldsProps {
  readonly value: DateRange;
  readonly onChange: (range: DateRange) => void;
}

/** Moving one end past the other moves both. */
export function DateRangeFields({ value, onChange }: DateRangeFieldsProps) {
  const today = useToday();
  return (
    <Row wrap>
      <Cell minWidth={130}>
        <DateField
          label={strings.totals.from}
          lastDate={today}
          value={value.from}
          onChange={(from) => onChange({ from, to: getLaterDate(from, value.to) })}
        />
      </Cell>
      <Cell minWidth={130}>
        <DateField
          label={strings.totals.to}
          lastDate={today}
          value={value.to}
          onChange={(to) => onChange({ from: to < value.from ? to : value.from, to })}
        />
      </Cell>
    </Row>
  );
}
