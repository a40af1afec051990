import { formatDecimal, parseDecimal, roundDecimal, type DecimalError } from './decimal';
import { MAX_WEIGHT_KG, MIN_WEIGHT_KG } from './limits';
import type { UnitSystem } from './model';
import type { Result } from './result';

export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

const KG_PER_UNIT: Record<WeightUnit, number> = { kg: 1, lb: 0.45359237 };
const INPUT_FRACTION_DIGITS = 2;
/** Two input decimals times the eight of the pound's definition, so the product is exact. */
const STORED_FRACTION_DIGITS = 10;

export function getWeightUnit(unitSystem: UnitSystem): WeightUnit {
  return unitSystem === 'metric' ? 'kg' : 'lb';
}

export function convertFromKg(kg: number, unit: WeightUnit): number {
  return kg / KG_PER_UNIT[unit];
}

export function convertToKg(amount: number, unit: WeightUnit): number {
  return roundDecimal(amount * KG_PER_UNIT[unit], STORED_FRACTION_DIGITS);
}

export function isWeightInRange(kg: number): boolean {
  return kg >= MIN_WEIGHT_KG && kg <= MAX_WEIGHT_KG;
}

/** The accepted range in `unit`, rounded inward to one decimal. */
export function getWeightRange(unit: WeightUnit): { min: number; max: number } {
  return {
    min: Math.ceil(convertFromKg(MIN_WEIGHT_KG, unit) * 10) / 10,
    max: Math.floor(convertFromKg(MAX_WEIGHT_KG, unit) * 10) / 10,
  };
}

/** Returns kilograms. */
export function parseWeight(text: string, unit: WeightUnit): Result<number, DecimalError> {
  const amount = parseDecimal(text, {
    min: 0,
    max: Infinity,
    fractionDigits: INPUT_FRACTION_DIGITS,
  });
  if (!amount.ok) return amount;
  const kg = convertToKg(amount.value, unit);
  return isWeightInRange(kg) ? { ok: true, value: kg } : { ok: false, reason: 'outOfRange' };
}

/** One decimal, or two if the weight was typed with two in `unit`. */
export function formatWeightAmount(kg: number, unit: WeightUnit, decimalSeparator = '.'): string {
  const amount = convertFromKg(kg, unit);
  const isExactInUnit = roundDecimal(amount, INPUT_FRACTION_DIGITS) === roundDecimal(amount, 8);
  return formatDecimal(amount, isExactInUnit ? INPUT_FRACTION_DIGITS : 1, {
    decimalSeparator,
    minFractionDigits: 1,
  });
}

export function calculateBmi(kg: number, heightCm: number | null): number | null {
  return heightCm === null ? null : kg / (heightCm / 100) ** 2;
}
