import { getWeightBand, type WeightBand } from '@/core/maintenance';
import { isMaintaining } from '@/core/tiers';
import { formatWeightAmount } from '@/core/weight';
import { useDiaryState, useFormatter, useWeightUnit } from '@/diary/hooks';

/** The band and its label in the user's unit, or null unless Maintenance Mode is in effect. */
export function useWeightBand(): (WeightBand & { label: string }) | null {
  const { locale, formatWeight } = useFormatter();
  const unit = useWeightUnit();
  const goalWeightKg = useDiaryState(({ diary: { settings }, now }) =>
    isMaintaining(settings, now) ? settings.goalWeightKg : null,
  );
  if (goalWeightKg === null) return null;
  const band = getWeightBand(goalWeightKg);
  return {
    ...band,
    label: `${formatWeightAmount(band.minKg, unit, locale.decimalSeparator)}–${formatWeight(band.maxKg, unit)}`,
  };
}
