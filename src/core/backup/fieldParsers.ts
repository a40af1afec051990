import { parseISO } from 'date-fns/parseISO';
import {
  isLocalDate,
  isTimeOfDay,
  type Instant,
  type LocalDate,
  type TimeOfDay,
} from '../calendar';
import { isWithinLimits, parseDecimal, roundDecimal, type DecimalLimits } from '../decimal';
import { HEIGHT_CM_LIMITS } from '../limits';
import { isWeightInRange } from '../weight';
import { MAX_ID_LENGTH, MAX_YEAR, MIN_YEAR } from './format';

// Each parser takes a JSON value and returns undefined if it is invalid.

/** `parseISO` alone would also accept a date without a time, and ignore a malformed offset. */
const DATE_TIME_PATTERN =
  /^\d{4}-\d{2}-\d{2}[T ]\d{2}:\d{2}(:\d{2}([.,]\d{1,9})?)?(Z|[+-](0\d|1[0-4])(:?\d{2})?)?$/;
const UNGROUPED_DECIMAL_PATTERN = /^\d+([.,]\d+)?$/;
const INTEGER_LIMITS: DecimalLimits = { min: 0, max: Infinity, fractionDigits: 0 };

function toTrimmedText(value: unknown): string {
  return typeof value === 'string' ? value.trim() : '';
}

export function parseText(value: unknown, maxLength: number): string | undefined {
  if (typeof value !== 'string') return undefined;
  const text = value.trim();
  return text.length <= maxLength ? text : undefined;
}

export function parseId(value: unknown): string | undefined {
  return Number.isSafeInteger(value) ? String(value) : parseText(value, MAX_ID_LENGTH) || undefined;
}

export function parseFlag(value: unknown): boolean | undefined {
  if (typeof value === 'boolean') return value;
  const text = parseKey(value, ['true', 'false']);
  return text === undefined ? undefined : text === 'true';
}

/** Ignores case and word separators, so that "Food aversion" is the key "foodAversion". */
export function parseKey<Key extends string>(
  value: unknown,
  keys: readonly Key[],
): Key | undefined {
  const lowerCaseKey = toTrimmedText(value)
    .replace(/[\s_-]/g, '')
    .toLowerCase();
  return keys.find((key) => key.toLowerCase() === lowerCaseKey);
}

export function parseNumber(value: unknown, limits: DecimalLimits): number | undefined {
  // Adding 0 turns -0, which storage cannot represent, into 0.
  if (typeof value === 'number') return isWithinLimits(value, limits) ? value + 0 : undefined;
  const parsed = parseDecimal(toTrimmedText(value), limits);
  return parsed.ok ? parsed.value : undefined;
}

export function parseIntegerOption<Option extends number>(
  value: unknown,
  options: readonly Option[],
): Option | undefined {
  const integer = parseNumber(value, INTEGER_LIMITS);
  return options.find((option) => option === integer);
}

/** A converted weight or height has any number of decimals, and is too small to have thousands. */
function toBodyMeasurement(value: unknown): number {
  if (typeof value === 'number') return value;
  const text = toTrimmedText(value);
  return UNGROUPED_DECIMAL_PATTERN.test(text) ? Number(text.replace(',', '.')) : NaN;
}

export function parseWeightKg(value: unknown): number | undefined {
  const kg = toBodyMeasurement(value);
  return isWeightInRange(kg) ? kg : undefined;
}

export function parseHeightCm(value: unknown): number | undefined {
  const heightCm = roundDecimal(toBodyMeasurement(value), HEIGHT_CM_LIMITS.fractionDigits);
  return parseNumber(heightCm, HEIGHT_CM_LIMITS);
}

function hasSupportedYear(isoText: string): boolean {
  const year = Number(isoText.slice(0, 4));
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

export function parseLocalDate(value: unknown): LocalDate | undefined {
  const text = toTrimmedText(value);
  return hasSupportedYear(text) && isLocalDate(text) ? text : undefined;
}

/** A time without an offset is wall-clock time in the current zone, as in ISO 8601. */
export function parseInstant(value: unknown): Instant | undefined {
  const text = toTrimmedText(value).toUpperCase();
  if (!hasSupportedYear(text) || !DATE_TIME_PATTERN.test(text)) return undefined;
  const instant = parseISO(text).getTime();
  return Number.isNaN(instant) ? undefined : instant;
}

/** Also accepts "8:00" and "08:00:00". */
export function parseTimeOfDay(value: unknown): TimeOfDay | undefined {
  const [, hoursAndMinutes = ''] = /^(\d{1,2}:\d{2})(:00)?$/.exec(toTrimmedText(value)) ?? [];
  const time = hoursAndMinutes.padStart('HH:mm'.length, '0');
  return isTimeOfDay(time) ? time : undefined;
}
