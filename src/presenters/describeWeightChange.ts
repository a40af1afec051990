import { roundDecimal } from '@/core/decimal';
import type { WeightEntry } from '@/core/model';
import { convertFromKg, type WeightUnit } from '@/core/weight';
import type { Formatter } from '@/i18n/formatter';
import { strings } from '@/i18n/strings';

/** "4.2 kg down", from the first to the last of `weights`. Undefined for fewer than two. */
export function describeWeightChange(
  weights: readonly WeightEntry[],
  unit: WeightUnit,
  formatter: Formatter,
): string | undefined {
  const [first, last] = [weights[0], weights.at(-1)];
  if (!first || !last || first === last) return undefined;
  const changeKg = last.kg - first.kg;
  if (roundDecimal(Math.abs(convertFromKg(changeKg, unit)), 1) === 0)
    return strings.weight.noChange;
  const amount = formatter.formatWeight(Math.abs(changeKg), unit);
  return changeKg < 0 ? strings.weight.down(amount) : strings.weight.up(amount);
}
