import { roundDecimal } from './decimal';

export const BAND_HALF_WIDTH_KG = 2;

export interface WeightBand {
  readonly minKg: number;
  readonly maxKg: number;
}

export function getWeightBand(goalWeightKg: number): WeightBand {
  return { minKg: goalWeightKg - BAND_HALF_WIDTH_KG, maxKg: goalWeightKg + BAND_HALF_WIDTH_KG };
}

/** Kilograms above the band (positive) or below it (negative). Zero inside it, edges included. */
export function getDistanceFromBand(kg: number, { minKg, maxKg }: WeightBand): number {
  return roundDecimal(kg - Math.min(maxKg, Math.max(minKg, kg)), 10);
}
