import * as v from 'valibot';
import type { Instant } from '@/core/calendar';
import { isInFuture } from '@/core/commands/guards';
import { parseDecimal, type DecimalError, type DecimalLimits } from '@/core/decimal';
import { parseDose, type DoseUnit } from '@/core/dose';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/core/limits';
import type { Result } from '@/core/result';
import { getWeightRange, parseWeight, type WeightUnit } from '@/core/weight';
import type { Formatter } from '@/i18n/formatter';
import { strings } from '@/i18n/strings';

const text = strings.forms;

/** Turns a parser from core/ into a form field's schema. */
export function createParserSchema<Input, Value, Reason extends string>(
  parseInput: (input: Input) => Result<Value, Reason>,
  describeReason: (reason: Reason) => string,
) {
  return v.pipe(
    v.unknown(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const result = parseInput(dataset.value as Input);
      if (result.ok) return result.value;
      addIssue({ message: describeReason(result.reason) });
      return NEVER;
    }),
  );
}

export function describeDecimalError(
  reason: DecimalError,
  fractionDigits: number,
  rangeMessage: string,
): string {
  if (reason === 'tooManyDecimals') return text.tooManyDecimals(fractionDigits);
  return reason === 'outOfRange' || reason === 'empty' ? rangeMessage : text[reason];
}

export function createDoseSchema(unit: DoseUnit, formatter: Formatter) {
  return createParserSchema(
    (input: string) => parseDose(input, unit),
    (reason) => {
      if (reason === 'tooSmall')
        return text.doseTooSmall(`${formatter.formatNumber(0.01)} ${unit}`);
      return reason === 'tooLarge' ? text.doseTooLarge[unit] : text.doseErrors[reason];
    },
  );
}

/** Text equal to `original.text` yields `original.kg`, so that saving an untouched form does not round it. */
export function createWeightSchema(
  unit: WeightUnit,
  formatter: Formatter,
  original?: { text: string; kg: number },
) {
  const { min, max } = getWeightRange(unit);
  const rangeMessage = text.weightRange(
    formatter.formatNumber(min),
    `${formatter.formatNumber(max)} ${unit}`,
  );
  return createParserSchema(
    (input: string): Result<number, DecimalError> =>
      input === original?.text ? { ok: true, value: original.kg } : parseWeight(input, unit),
    (reason) => describeDecimalError(reason, 2, rangeMessage),
  );
}

export function createNumberSchema(limits: DecimalLimits) {
  return createParserSchema(
    (input: string) => parseDecimal(input, limits),
    (reason) =>
      describeDecimalError(reason, limits.fractionDigits, text.numberRange(limits.min, limits.max)),
  );
}

export function createOptionalNumberSchema(limits: DecimalLimits) {
  return v.pipe(
    v.string(),
    v.transform((input): unknown => input.trim() || null),
    v.nullable(createNumberSchema(limits)),
  );
}

/** Null is `now`. An entry's `original` time is always accepted, since the clock may have been set back. */
export function createPastInstantSchema(now: Instant, original?: Instant) {
  return v.pipe(
    v.nullable(v.number(), now),
    v.check(
      (instant) => instant === original || !isInFuture(instant, now),
      strings.errors.commands.futureDate,
    ),
  );
}

export function createTextSchema(maxLength: number) {
  return v.pipe(
    v.string(),
    v.trim(),
    v.maxLength(maxLength, ({ input }) => text.tooLong(maxLength, input.length)),
  );
}

export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);
export const nameSchema = v.pipe(createTextSchema(MAX_NAME_LENGTH), v.nonEmpty(text.nameRequired));
