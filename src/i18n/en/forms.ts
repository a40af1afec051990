import type { DoseUnit } from '@/core/dose';
import { formatCount } from '../text';

const malformed = 'Enter a number, with a point or a comma for decimals.';

export const forms = {
  name: 'Name',
  nameRequired: 'Enter a name.',
  tooLong: (maxLength: number, length: number) =>
    `Use at most ${maxLength} characters. This has ${length}.`,
  malformed,
  ambiguousSeparator:
    'This could mean thousands or decimals. Use fewer decimals, or no thousands separator.',
  tooManyDecimals: (digitCount: number) =>
    digitCount === 0
      ? 'Enter a whole number.'
      : `Use at most ${formatCount(digitCount, 'decimal')}.`,
  numberRange: (min: number, max: number) => `Enter a number from ${min} to ${max}.`,
  weightRange: (min: string, max: string) => `Enter a weight from ${min} to ${max}.`,
  doseErrors: {
    empty: 'Enter the dose your prescriber set.',
    malformed,
    ambiguousSeparator:
      'This could mean thousands or decimals. Use at most 2 decimals and no thousands separator.',
    tooManyDecimals: 'Use at most 2 decimals. A dose is never rounded.',
  },
  doseTooSmall: (minimum: string) => `Enter at least ${minimum}.`,
  doseTooLarge: {
    mg: 'Enter at most 100 mg.',
    mcg: 'Enter at most 100 mcg. A larger amount can be entered in mg, once that is the medication’s unit.',
  } satisfies Record<DoseUnit, string>,
  discardTitle: 'Discard your changes?',
  discardMessage: 'What you entered has not been saved.',
  discard: 'Discard',
  keepEditing: 'Keep editing',
};
