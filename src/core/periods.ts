import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { endOfYear } from 'date-fns/endOfYear';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { startOfYear } from 'date-fns/startOfYear';
import { subMonths } from 'date-fns/subMonths';
import { findPartitionIndex } from './arrays';
import {
  addCalendarDays,
  getLaterDate,
  getNoon,
  getStartOfDay,
  toLocalDate,
  type Instant,
  type LocalDate,
  type Weekday,
} from './calendar';

/** Both ends are inclusive. */
export interface DateRange {
  readonly from: LocalDate;
  readonly to: LocalDate;
}

export type CalendarPeriod = 'week' | 'month' | 'year';

function toDateRange(start: Date, end: Date): DateRange {
  return { from: toLocalDate(start), to: toLocalDate(end) };
}

export function getMonthRange(date: LocalDate): DateRange {
  return toDateRange(startOfMonth(getNoon(date)), endOfMonth(getNoon(date)));
}

/** The local week, month or year that contains `date`. */
export function getPeriodRange(
  period: CalendarPeriod,
  date: LocalDate,
  weekStartsOn: Weekday,
): DateRange {
  const noon = getNoon(date);
  switch (period) {
    case 'week':
      return toDateRange(startOfWeek(noon, { weekStartsOn }), endOfWeek(noon, { weekStartsOn }));
    case 'month':
      return getMonthRange(date);
    case 'year':
      return toDateRange(startOfYear(noon), endOfYear(noon));
  }
}

/** `records` must be in ascending order of `getInstant`. A null `range` selects all of them. */
export function sliceByDateRange<Entry>(
  records: readonly Entry[],
  range: DateRange | null,
  getInstant: (record: Entry) => Instant,
): readonly Entry[] {
  if (range === null) return records;
  const start = getStartOfDay(range.from);
  const end = getStartOfDay(addCalendarDays(range.to, 1));
  return records.slice(
    findPartitionIndex(records, (record) => getInstant(record) < start),
    findPartitionIndex(records, (record) => getInstant(record) < end),
  );
}

export const RECENT_SPANS = ['month', 'quarter', 'year', 'all'] as const;
export const MONTH_COUNT_BY_SPAN = { month: 1, quarter: 3, year: 12, all: null };

/** The last `monthCount` months up to `today`, or all time if null, cut to start at `firstDate`. */
export function getRecentRange(
  monthCount: number | null,
  firstDate: LocalDate,
  today: LocalDate,
): DateRange {
  const from =
    monthCount === null
      ? firstDate
      : getLaterDate(firstDate, toLocalDate(subMonths(getNoon(today), monthCount)));
  return { from, to: getLaterDate(from, today) };
}
