import { deleteNutrition } from '@/core/commands/nutrition';
import { NUTRIENTS, type NutrientAmounts, type NutritionEntry } from '@/core/model';
import { GlassWaterIcon, SaladIcon } from '@/design/icons';
import { useFormatter } from '@/diary/hooks';
import type { Formatter } from '@/i18n/formatter';
import { strings } from '@/i18n/strings';
import { joinDetails } from '@/i18n/text';
import { createEntryView, type EntryView } from '../history/entryView';

/** ["420 kcal", "31.5 g protein"], without the amounts that were left empty. */
export function describeAmounts(
  amounts: Partial<NutrientAmounts>,
  { formatNumber }: Formatter,
): string[] {
  return NUTRIENTS.flatMap((nutrient) => {
    const value = amounts[nutrient] ?? null;
    const { amount, caption } = strings.nutrition.nutrients[nutrient];
    return value === null ? [] : `${amount(formatNumber(value))} ${caption}`;
  });
}

export function useNutritionEntry(): (entry: NutritionEntry) => EntryView {
  const formatter = useFormatter();
  return (entry) => {
    const [title = '', ...details] = describeAmounts(entry, formatter);
    return createEntryView({
      id: entry.id,
      noun: strings.history.entryNoun,
      editPath: '/log/nutrition',
      deleteCommand: deleteNutrition(entry.id),
      icon: entry.waterMl !== null && details.length === 0 ? GlassWaterIcon : SaladIcon,
      title,
      subtitle: joinDetails(...details),
    });
  };
}
