import { roundDecimal } from './decimal';
import { HEIGHT_CM_LIMITS } from './limits';

const CM_PER_INCH = 2.54;
const INCHES_PER_FOOT = 12;

export interface ImperialHeight {
  readonly feet: number;
  /** Less than 12, with at most one decimal. */
  readonly inches: number;
}

/** Rounds the total first, so that `inches` never rounds up to 12. */
export function toImperialHeight(heightCm: number): ImperialHeight {
  const totalInches = roundDecimal(heightCm / CM_PER_INCH, 1);
  return {
    feet: Math.floor(totalInches / INCHES_PER_FOOT),
    inches: roundDecimal(totalInches % INCHES_PER_FOOT, 1),
  };
}

export function toHeightCm({ feet, inches }: ImperialHeight): number {
  return roundDecimal(
    (feet * INCHES_PER_FOOT + inches) * CM_PER_INCH,
    HEIGHT_CM_LIMITS.fractionDigits,
  );
}
