import {
  addCalendarDays,
  countDaysBetween,
  getNoon,
  toLocalDate,
  type Instant,
  type LocalDate,
  type TimeOfDay,
  type Weekday,
} from '@/core/calendar';
import { formatDecimal } from '@/core/decimal';
import { formatDoseAmount, type Dose } from '@/core/dose';
import { toImperialHeight } from '@/core/height';
import type { Schedule, UnitSystem } from '@/core/model';
import type { DateRange } from '@/core/periods';
import { calculateBmi, formatWeightAmount, type WeightUnit } from '@/core/weight';
import type { LocaleInfo } from '@/services/device';
import { strings } from './strings';

const REFERENCE_SUNDAY = '2023-01-01';

const DATE_STYLES = {
  day: { weekday: 'short', day: 'numeric', month: 'short' },
  dayWithYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  longDay: { weekday: 'long', day: 'numeric', month: 'long' },
  date: { day: 'numeric', month: 'short' },
  dateWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  shortMonth: { month: 'short', year: 'numeric' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Not `timeStyle`, with which Hermes on iOS ignores `hourCycle`. */
const TIME_STYLES = {
  h12: { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
  h23: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
} as const;

type DateStyle = keyof typeof DATE_STYLES;

/** A date further than this from today is shown with its year. */
const YEARLESS_DAY_COUNT = 300;

export type Formatter = ReturnType<typeof createFormatter>;

/** An `Intl` format captures the time zone, so a new `locale` needs a new formatter. */
export function createFormatter(locale: LocaleInfo) {
  const { languageTag, decimalSeparator, uses24HourClock } = locale;
  const timeStyle = uses24HourClock ? TIME_STYLES.h23 : TIME_STYLES.h12;
  const localTimeFormat = new Intl.DateTimeFormat(languageTag, timeStyle);
  const utcTimeFormat = new Intl.DateTimeFormat(languageTag, { ...timeStyle, timeZone: 'UTC' });
  const formats = new Map<DateStyle, Intl.DateTimeFormat>();

  function formatInstant(instant: Instant, style: DateStyle): string {
    const format = formats.get(style) ?? new Intl.DateTimeFormat(languageTag, DATE_STYLES[style]);
    formats.set(style, format);
    return format.format(instant);
  }

  const formatLocalDate = (date: LocalDate, style: DateStyle) =>
    formatInstant(getNoon(date), style);
  const isDistant = (date: LocalDate, today: LocalDate) =>
    Math.abs(countDaysBetween(today, date)) > YEARLESS_DAY_COUNT;

  /** "Mon 11 Jan". */
  const formatDay = (date: LocalDate, today: LocalDate) =>
    formatLocalDate(date, isDistant(date, today) ? 'dayWithYear' : 'day');
  const getDateStyle = (date: LocalDate, today: LocalDate): DateStyle =>
    isDistant(date, today) ? 'dateWithYear' : 'date';
  /** "11 Jan". */
  const formatDate = (date: LocalDate, today: LocalDate) =>
    formatLocalDate(date, getDateStyle(date, today));
  const formatTime = (instant: Instant) => localTimeFormat.format(instant);
  const formatTimeOfDay = (time: TimeOfDay) =>
    utcTimeFormat.format(Date.parse(`${REFERENCE_SUNDAY}T${time}:00Z`));
  const formatWeekday = (weekday: Weekday, style: 'weekday' | 'shortWeekday') =>
    formatLocalDate(addCalendarDays(REFERENCE_SUNDAY, weekday), style);

  /** "26 Oct – 23 Nov", or one date if both ends are equal. */
  function formatDateRange({ from, to }: DateRange, today: LocalDate): string {
    const style = getDateStyle(from, today);
    return [...new Set([from, to])].map((date) => formatLocalDate(date, style)).join(' – ');
  }

  /** "Today", "Yesterday", "Tomorrow" or "Mon 11 Jan". */
  function formatRelativeDay(date: LocalDate, today: LocalDate): string {
    const { yesterday, today: todayLabel, tomorrow } = strings.common;
    return (
      [yesterday, todayLabel, tomorrow][countDaysBetween(today, date) + 1] ?? formatDay(date, today)
    );
  }

  /** "Today, 08:00" or "Mon 11 Jan, 08:00". */
  const formatRelativeDateTime = (instant: Instant, today: LocalDate) =>
    `${formatRelativeDay(toLocalDate(instant), today)}, ${formatTime(instant)}`;
  /** "Mon 11 Jan, 08:00", never with a year or a relative day. */
  const formatDateTime = (instant: Instant) =>
    `${formatInstant(instant, 'day')}, ${formatTime(instant)}`;

  const formatNumber = (value: number, maxFractionDigits = 2) =>
    formatDecimal(value, maxFractionDigits, { decimalSeparator });
  const formatDose = (dose: Dose) => `${formatDoseAmount(dose, decimalSeparator)} ${dose.unit}`;
  const formatWeight = (kg: number, unit: WeightUnit) =>
    `${formatWeightAmount(kg, unit, decimalSeparator)} ${unit}`;

  function formatBmi(kg: number, heightCm: number | null): string {
    const bmi = calculateBmi(kg, heightCm);
    return bmi === null
      ? strings.common.noValue
      : formatDecimal(bmi, 1, { decimalSeparator, minFractionDigits: 1 });
  }

  function formatHeight(heightCm: number, unitSystem: UnitSystem): string {
    if (unitSystem === 'metric') return `${formatNumber(heightCm, 1)} cm`;
    const { feet, inches } = toImperialHeight(heightCm);
    return `${feet} ft ${formatNumber(inches)} in`;
  }

  /** "Weekly on Monday, 08:00". */
  function formatSchedule({ weekday, intervalDays, timeOfDay }: Schedule): string {
    const days =
      weekday === null
        ? strings.terms.everyDays(intervalDays)
        : strings.terms.weeklyOn(formatWeekday(weekday, 'weekday'));
    return `${days}, ${formatTimeOfDay(timeOfDay)}`;
  }

  return {
    locale,
    formatInstant,
    formatLocalDate,
    formatDay,
    getDateStyle,
    formatDate,
    formatDateRange,
    formatTime,
    formatTimeOfDay,
    formatWeekday,
    formatRelativeDay,
    formatRelativeDateTime,
    formatDateTime,
    formatNumber,
    formatDose,
    formatWeight,
    formatBmi,
    formatHeight,
    formatSchedule,
  };
}
