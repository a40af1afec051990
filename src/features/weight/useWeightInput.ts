import { formatWeightAmount } from '@/core/weight';
import { useFormatter, useWeightUnit } from '@/diary/hooks';
import { createWeightSchema } from '../shared/fieldSchemas';

/** The initial text, unit and schema of a weight field that starts at `initialKg`, or empty. */
export function useWeightInput(initialKg: number | null) {
  const formatter = useFormatter();
  const unit = useWeightUnit();
  const original =
    initialKg === null
      ? undefined
      : {
          kg: initialKg,
          text: formatWeightAmount(initialKg, unit, formatter.locale.decimalSeparator),
        };
  return {
    unit,
    initialText: original?.text ?? '',
    weightSchema: createWeightSchema(unit, formatter, original),
  };
}
