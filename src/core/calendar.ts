import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

/** Milliseconds since the Unix epoch. */
export type Instant = number;
/** A zone-less calendar date, "YYYY-MM-DD". String order is date order. */
export type LocalDate = string;
/** A zone-less wall-clock time, "HH:mm". */
export type TimeOfDay = string;
/** 0 is Sunday. */
export type Weekday = (typeof WEEKDAYS)[number];

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;
export const DAYS_PER_WEEK = 7;
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

const LOCAL_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const TIME_OF_DAY_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

function padDigits(value: number, length = 2): string {
  return String(value).padStart(length, '0');
}

export function toLocalDate(instant: Instant | Date): LocalDate {
  const date = new Date(instant);
  return `${padDigits(date.getFullYear(), 4)}-${padDigits(date.getMonth() + 1)}-${padDigits(date.getDate())}`;
}

export function toTimeOfDay(instant: Instant | Date): TimeOfDay {
  const date = new Date(instant);
  return `${padDigits(date.getHours())}:${padDigits(date.getMinutes())}`;
}

export function toEpochMinute(instant: Instant): number {
  return Math.floor(instant / MINUTE_MS);
}

/**
 * Resolves a wall-clock time in the current zone. A time that a clock change skips moves forward
 * by the length of the gap; a repeated time resolves to its first occurrence.
 */
export function toInstant(date: LocalDate, time: TimeOfDay): Instant {
  const year = Number(date.slice(0, 4));
  const monthIndex = Number(date.slice(5, 7)) - 1;
  const day = Number(date.slice(8));
  return new Date(year, monthIndex, day, Number(time.slice(0, 2)), Number(time.slice(3))).getTime();
}

export function getStartOfDay(date: LocalDate): Instant {
  return toInstant(date, '00:00');
}

/** Noon stands for a whole date because no clock change skips it. */
export function getNoon(date: LocalDate): Instant {
  return toInstant(date, '12:00');
}

export function addCalendarDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(getNoon(date), dayCount));
}

/** Negative if `to` is before `from`. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return differenceInCalendarDays(getNoon(to), getNoon(from));
}

/** `date` or the day after it, whichever has 24 hours, so that every time of day exists on it. */
export function findDateWithoutClockChange(date: LocalDate): LocalDate {
  const nextDate = addCalendarDays(date, 1);
  return getStartOfDay(nextDate) - getStartOfDay(date) === 24 * HOUR_MS ? date : nextDate;
}

export function getWeekday(date: LocalDate): Weekday {
  return new Date(getNoon(date)).getDay() as Weekday;
}

export function getLaterDate(left: LocalDate, right: LocalDate): LocalDate {
  return left > right ? left : right;
}

export function isLocalDate(text: string): boolean {
  return LOCAL_DATE_PATTERN.test(text) && toLocalDate(getNoon(text)) === text;
}

export function isTimeOfDay(text: string): boolean {
  return TIME_OF_DAY_PATTERN.test(text);
}
