import type { Result } from './result';

export type DecimalError =
  'empty' | 'malformed' | 'ambiguousSeparator' | 'tooManyDecimals' | 'outOfRange';

const DECIMAL_PATTERN = /^([+-]?)(\d*)(?:[.,](\d*))?$/;
/** "1,000" and "2.500" are thousands in some locales and fractions in others. */
const GROUPED_DIGITS_PATTERN = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;
const KEYPAD_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;

/**
 * Maps the digits and separators of Arabic, Persian and full-width keypads to ASCII.
 * Unicode normalization is too broad for this: it reads "2²" as 22.
 */
function normalizeDigits(text: string): string {
  return text
    .replace(KEYPAD_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[\u066b\uff0c\uff0e]/, '.')
    .replace(/[\u2212\uff0d]/, '-')
    .trim();
}

/** Parses `text` to the integer `value × 10^scale` from its digits. Never rounds. */
export function parseScaledInteger(text: string, scale: number): Result<number, DecimalError> {
  const normalized = normalizeDigits(text);
  if (normalized === '') return { ok: false, reason: 'empty' };
  if (GROUPED_DIGITS_PATTERN.test(normalized)) return { ok: false, reason: 'ambiguousSeparator' };

  const [, sign = '', integerDigits = '', fractionDigits = ''] =
    DECIMAL_PATTERN.exec(normalized) ?? [];
  if (integerDigits === '' && fractionDigits === '') return { ok: false, reason: 'malformed' };
  if (/[1-9]/.test(fractionDigits.slice(scale))) return { ok: false, reason: 'tooManyDecimals' };

  const magnitude = Number(integerDigits + fractionDigits.slice(0, scale).padEnd(scale, '0'));
  if (!Number.isSafeInteger(magnitude)) return { ok: false, reason: 'outOfRange' };
  return { ok: true, value: sign === '-' && magnitude > 0 ? -magnitude : magnitude };
}

export interface DecimalStyle {
  readonly decimalSeparator?: string;
  readonly minFractionDigits?: number;
}

/** Formats `scaledInteger / 10^scale` with every digit it needs, no grouping and no exponent. */
export function formatScaledInteger(
  scaledInteger: number,
  scale: number,
  { decimalSeparator = '.', minFractionDigits = 0 }: DecimalStyle = {},
): string {
  const digits = String(Math.abs(scaledInteger)).padStart(scale + 1, '0');
  const separatorIndex = digits.length - scale;
  const integerPart = (scaledInteger < 0 ? '-' : '') + digits.slice(0, separatorIndex);
  const fractionPart = digits
    .slice(separatorIndex)
    .replace(/0+$/, '')
    .padEnd(minFractionDigits, '0');
  return fractionPart === '' ? integerPart : integerPart + decimalSeparator + fractionPart;
}

export interface DecimalLimits {
  readonly min: number;
  readonly max: number;
  readonly fractionDigits: number;
}

/** Parses a measurement. Doses use `parseDose`, which never produces a float. */
export function parseDecimal(text: string, limits: DecimalLimits): Result<number, DecimalError> {
  const parsed = parseScaledInteger(text, limits.fractionDigits);
  if (!parsed.ok) return parsed;
  const value = parsed.value / 10 ** limits.fractionDigits;
  return isWithinLimits(value, limits) ? { ok: true, value } : { ok: false, reason: 'outOfRange' };
}

export function isWithinLimits(
  value: number,
  { min, max, fractionDigits }: DecimalLimits,
): boolean {
  return value >= min && value <= max && roundDecimal(value, fractionDigits) === value;
}

export function roundDecimal(value: number, fractionDigits: number): number {
  return Math.round(value * 10 ** fractionDigits) / 10 ** fractionDigits;
}

/** Formats a measurement rounded to `maxFractionDigits`. */
export function formatDecimal(
  value: number,
  maxFractionDigits: number,
  style?: DecimalStyle,
): string {
  return formatScaledInteger(Math.round(value * 10 ** maxFractionDigits), maxFractionDigits, style);
}
