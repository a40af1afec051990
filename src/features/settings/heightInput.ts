import { isWithinLimits, parseDecimal, type DecimalError } from '@/core/decimal';
import { toHeightCm, toImperialHeight } from '@/core/height';
import { HEIGHT_CM_LIMITS } from '@/core/limits';
import type { UnitSystem } from '@/core/model';
import type { Result } from '@/core/result';
import type { Formatter } from '@/i18n/formatter';
import { strings } from '@/i18n/strings';
import { createParserSchema, describeDecimalError } from '../shared/fieldSchemas';

export interface HeightInput {
  readonly unitSystem: UnitSystem;
  readonly cmText: string;
  readonly feetText: string;
  readonly inchesText: string;
  /** The height that the texts were formatted from, until one is edited. Switching units keeps it exact. */
  readonly exactCm: number | null;
}

export function createHeightInput(
  heightCm: number | null,
  unitSystem: UnitSystem,
  { formatNumber }: Formatter,
): HeightInput {
  if (heightCm === null)
    return { unitSystem, cmText: '', feetText: '', inchesText: '', exactCm: null };
  const { feet, inches } = toImperialHeight(heightCm);
  return {
    unitSystem,
    cmText: formatNumber(heightCm, 1),
    feetText: String(feet),
    inchesText: formatNumber(inches),
    exactCm: heightCm,
  };
}

/** Centimetres, or null if the fields are empty. */
export function parseHeightInput(
  input: HeightInput,
): Result<number | null, DecimalError | 'fractionalFeet'> {
  if (input.exactCm !== null) return { ok: true, value: input.exactCm };
  const isMetric = input.unitSystem === 'metric';
  if ((isMetric ? input.cmText : input.feetText + input.inchesText).trim() === '')
    return { ok: true, value: null };
  if (isMetric) return parseDecimal(input.cmText, HEIGHT_CM_LIMITS);

  const feet = parseDecimal(input.feetText.trim() || '0', {
    min: 0,
    max: Infinity,
    fractionDigits: 0,
  });
  if (!feet.ok)
    return feet.reason === 'tooManyDecimals' ? { ok: false, reason: 'fractionalFeet' } : feet;
  const inches = parseDecimal(input.inchesText.trim() || '0', {
    min: 0,
    max: Infinity,
    fractionDigits: 1,
  });
  if (!inches.ok) return inches;
  const heightCm = toHeightCm({ feet: feet.value, inches: inches.value });
  return isWithinLimits(heightCm, HEIGHT_CM_LIMITS)
    ? { ok: true, value: heightCm }
    : { ok: false, reason: 'outOfRange' };
}

export function createHeightSchema(unitSystem: UnitSystem, { formatHeight }: Formatter) {
  const rangeMessage = strings.settings.heightRange(
    formatHeight(HEIGHT_CM_LIMITS.min, unitSystem),
    formatHeight(HEIGHT_CM_LIMITS.max, unitSystem),
  );
  return createParserSchema(parseHeightInput, (reason) =>
    reason === 'fractionalFeet'
      ? strings.settings.fractionalFeet
      : describeDecimalError(reason, 1, rangeMessage),
  );
}
