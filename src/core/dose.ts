import { formatScaledInteger, parseScaledInteger, type DecimalError } from './decimal';
import type { Result } from './result';

export const DOSE_UNITS = ['mg', 'mcg'] as const;
export type DoseUnit = (typeof DOSE_UNITS)[number];

/** An exact amount and its display unit. Lint confines `centimicrograms` to this module. */
export interface Dose {
  /** Integer count of hundredths of a microgram. */
  readonly centimicrograms: number;
  readonly unit: DoseUnit;
}

export type DoseError = Exclude<DecimalError, 'outOfRange'> | 'tooSmall' | 'tooLarge';

/** Decimal digits between one unit and one centimicrogram. */
const SCALE_BY_UNIT: Record<DoseUnit, number> = { mg: 5, mcg: 2 };
const INPUT_SCALE = 2;
const MIN_HUNDREDTHS = 1;
const MAX_HUNDREDTHS = 10_000;

function getCentimicrogramsPerHundredth(unit: DoseUnit): number {
  return 10 ** (SCALE_BY_UNIT[unit] - INPUT_SCALE);
}

/** Accepts 0.01 to 100 of `unit`, with a point or a comma and at most two decimals. */
export function parseDose(text: string, unit: DoseUnit): Result<Dose, DoseError> {
  const hundredths = parseScaledInteger(text, INPUT_SCALE);
  if (!hundredths.ok) {
    return {
      ok: false,
      reason: hundredths.reason === 'outOfRange' ? 'tooLarge' : hundredths.reason,
    };
  }
  if (hundredths.value < MIN_HUNDREDTHS) return { ok: false, reason: 'tooSmall' };
  if (hundredths.value > MAX_HUNDREDTHS) return { ok: false, reason: 'tooLarge' };
  const centimicrograms = hundredths.value * getCentimicrogramsPerHundredth(unit);
  return { ok: true, value: { centimicrograms, unit } };
}

/** True if `parseDose` can return `dose`. A total may be outside this set. */
export function isAcceptedDose(dose: Dose): boolean {
  const hundredths = dose.centimicrograms / getCentimicrogramsPerHundredth(dose.unit);
  return (
    Number.isInteger(hundredths) && hundredths >= MIN_HUNDREDTHS && hundredths <= MAX_HUNDREDTHS
  );
}

/** The amount without its unit, such as "0.25". */
export function formatDoseAmount(dose: Dose, decimalSeparator = '.'): string {
  return formatScaledInteger(dose.centimicrograms, SCALE_BY_UNIT[dose.unit], { decimalSeparator });
}

export function sumDoses(doses: readonly Dose[], unit: DoseUnit): Dose {
  return { centimicrograms: doses.reduce((sum, dose) => sum + dose.centimicrograms, 0), unit };
}

export function convertDose(dose: Dose, unit: DoseUnit): Dose {
  return { centimicrograms: dose.centimicrograms, unit };
}

/** Orders by amount, so 0.05 mg and 50 mcg compare equal. */
export function compareDoses(left: Dose, right: Dose): number {
  return left.centimicrograms - right.centimicrograms;
}

export function isSameAmount(left: Dose, right: Dose): boolean {
  return compareDoses(left, right) === 0;
}

/** `part / whole` as a float, for the length of a bar. Not for display as text. */
export function getDoseRatio(part: Dose, whole: Dose): number {
  return whole.centimicrograms === 0 ? 0 : part.centimicrograms / whole.centimicrograms;
}
