import { isLocalDate, toLocalDate, type LocalDate } from '../calendar';
import { isWithinLimits } from '../decimal';
import { NUTRIENT_LIMITS } from '../limits';
import { NUTRIENTS, type NutrientAmounts } from '../model';
import { CommandError, type Command } from './command';
import { assertValid, requireRecord } from './guards';
import { findEditedRecord, upsertRecord } from './records';

export interface NutritionInput extends NutrientAmounts {
  /** The entry to edit. Absent for a new entry. */
  readonly id?: string;
  readonly date: LocalDate;
}

export function saveNutrition(input: NutritionInput): Command {
  return ({ diary, now, createId }) => {
    const { id, date, calories, proteinG, fiberG, waterMl } = input;
    const amounts = { calories, proteinG, fiberG, waterMl };
    const existing = findEditedRecord(diary.nutrition, id);

    assertValid(isLocalDate(date), 'date', date);
    if (date !== existing?.date && date > toLocalDate(now))
      throw new CommandError('futureDate', `date ${date} is after today`);
    assertValid(
      NUTRIENTS.some((nutrient) => amounts[nutrient] !== null),
      'amounts',
      amounts,
    );
    for (const nutrient of NUTRIENTS) {
      const amount = amounts[nutrient];
      assertValid(
        amount === null || isWithinLimits(amount, NUTRIENT_LIMITS[nutrient]),
        nutrient,
        amount,
      );
    }

    const entry = { id: id ?? createId(), date, ...amounts, createdAt: existing?.createdAt ?? now };
    return { nutrition: upsertRecord(existing, entry) };
  };
}

export function deleteNutrition(id: string): Command {
  return ({ diary }) => ({ nutrition: { removed: [requireRecord(diary.nutrition, id)] } });
}
