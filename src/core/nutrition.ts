import { findPartitionIndex } from './arrays';
import type { LocalDate } from './calendar';
import { roundDecimal } from './decimal';
import { NUTRIENT_LIMITS } from './limits';
import { NUTRIENTS, type Nutrient, type NutritionEntry } from './model';

export const GLASS_OF_WATER_ML = 250;

export function mapNutrients<Value>(
  getValue: (nutrient: Nutrient) => Value,
): Record<Nutrient, Value> {
  return Object.fromEntries(NUTRIENTS.map((nutrient) => [nutrient, getValue(nutrient)])) as Record<
    Nutrient,
    Value
  >;
}

export function countEntriesThrough(entries: readonly NutritionEntry[], date: LocalDate): number {
  return findPartitionIndex(entries, (entry) => entry.date <= date);
}

export function getDailyTotals(
  entries: readonly NutritionEntry[],
  date: LocalDate,
): Record<Nutrient, number> {
  const dayEntries = entries.slice(
    findPartitionIndex(entries, (entry) => entry.date < date),
    countEntriesThrough(entries, date),
  );
  return mapNutrients((nutrient) =>
    roundDecimal(
      dayEntries.reduce((sum, entry) => sum + (entry[nutrient] ?? 0), 0),
      NUTRIENT_LIMITS[nutrient].fractionDigits,
    ),
  );
}
