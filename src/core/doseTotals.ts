import { splitIntoRuns, type NonEmptyArray } from './arrays';
import type { Instant } from './calendar';
import {
  compareDoses,
  convertDose,
  isSameAmount,
  sumDoses,
  type Dose,
  type DoseUnit,
} from './dose';
import type { Shot } from './model';
import { isTaken } from './shots';

/** Taken shots of one amount: "5 × 0.25 mg = 1.25 mg". */
export interface DoseGroup {
  readonly dose: Dose;
  readonly shotCount: number;
  readonly subtotal: Dose;
}

export interface DoseTotals {
  readonly total: Dose;
  readonly takenCount: number;
  readonly skippedCount: number;
  /** Largest dose first. */
  readonly breakdown: readonly DoseGroup[];
}

/** Consecutive taken shots of one amount. */
export interface DoseStep extends DoseGroup {
  readonly firstTakenAt: Instant;
  readonly lastTakenAt: Instant;
}

function hasSameAmount(left: Shot, right: Shot): boolean {
  return isSameAmount(left.dose, right.dose);
}

function toDoseGroup(shots: NonEmptyArray<Shot>, unit: DoseUnit): DoseGroup {
  return {
    dose: convertDose(shots[0].dose, unit),
    shotCount: shots.length,
    subtotal: sumTakenDoses(shots, unit),
  };
}

/** In this module, `shots` belong to one medication and `unit` is that medication's. */
export function sumTakenDoses(shots: readonly Shot[], unit: DoseUnit): Dose {
  return sumDoses(
    shots.filter(isTaken).map((shot) => shot.dose),
    unit,
  );
}

export function getDoseTotals(shots: readonly Shot[], unit: DoseUnit): DoseTotals {
  const takenShots = shots
    .filter(isTaken)
    .sort((left, right) => compareDoses(right.dose, left.dose));
  return {
    total: sumTakenDoses(takenShots, unit),
    takenCount: takenShots.length,
    skippedCount: shots.length - takenShots.length,
    breakdown: splitIntoRuns(takenShots, hasSameAmount).map((run) => toDoseGroup(run, unit)),
  };
}

/** Oldest step first. */
export function getDoseSteps(shots: readonly Shot[], unit: DoseUnit): DoseStep[] {
  return splitIntoRuns(shots.filter(isTaken), hasSameAmount).map((run) => ({
    ...toDoseGroup(run, unit),
    firstTakenAt: run[0].takenAt,
    lastTakenAt: (run.at(-1) ?? run[0]).takenAt,
  }));
}
