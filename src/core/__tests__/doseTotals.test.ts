import * as fc from 'fast-check';
import { createDose, PROPERTY_SEED, TIME_ZONES } from '../../../test/builders';
import { HOUR_MS } from '../calendar';
import { formatDoseAmount, sumDoses } from '../dose';
import { getDoseSteps, getDoseTotals, sumTakenDoses } from '../doseTotals';
import { getMonthRange, sliceByDateRange } from '../periods';
import { getHistoryInstant, sortForHistory } from '../shots';

const createShots = (doses) =>
  doses.map((text, takenAt) => ({
    dose: createDose(...text.split(' ')),
    status: 'taken',
    takenAt,
  }));

test.each([
  ['0.3', 'mg', Array(3).fill('0.1 mg')],
  ['0.3', 'mg', ['0.25 mg', '50 mcg']],
  ['1.00001', 'mg', ['1 mg', '0.01 mcg']],
  ['7', 'mg', Array(100).fill('0.07 mg')],
  ['0.00001', 'mg', ['0.01 mcg']],
  ['300', 'mcg', ['0.25 mg', '50 mcg']],
  ['0', 'mg', []],
])('a total reads %s %s', (expected, unit, doses) => {
  expect(formatDoseAmount(getDoseTotals(createShots(doses), unit).total)).toBe(expected);
});

test('a skip is counted but adds nothing', () => {
  const [first, second] = createShots(['0.25 mg', '0.25 mg']);
  expect(getDoseTotals([first, { ...second, status: 'skipped' }], 'mg')).toMatchObject({
    total: createDose('0.25'),
    takenCount: 1,
    skippedCount: 1,
  });
});

test('the breakdown groups equal amounts across units', () => {
  expect(getDoseTotals(createShots(['50 mcg', '1 mg', '0.05 mg']), 'mg').breakdown).toEqual([
    { dose: createDose('1'), shotCount: 1, subtotal: createDose('1') },
    { dose: createDose('0.05'), shotCount: 2, subtotal: createDose('0.1') },
  ]);
});

test('returning to an earlier dose is a new step', () => {
  expect(
    getDoseSteps(createShots(['0.25 mg', '0.25 mg', '0.5 mg', '0.25 mg']), 'mg'),
  ).toMatchObject([
    {
      dose: createDose('0.25'),
      shotCount: 2,
      subtotal: createDose('0.5'),
      firstTakenAt: 0,
      lastTakenAt: 1,
    },
    { dose: createDose('0.5'), shotCount: 1 },
    { dose: createDose('0.25'), shotCount: 1 },
  ]);
});

describe('for any mixed-unit log in any order', () => {
  const unitArbitrary = fc.constantFrom('mg', 'mcg');
  const shotArbitrary = fc
    .record({
      hundredths: fc.integer({ min: 1, max: 10_000 }),
      unit: unitArbitrary,
      status: fc.constantFrom('taken', 'taken', 'skipped'),
      monthIndex: fc.integer({ min: 1, max: 11 }),
      // Clusters the shots around the first midnight of a month in every zone.
      halfHours: fc.integer({ min: -24, max: 12 }),
    })
    .map((shot) => ({
      ...shot,
      dose: createDose(String(shot.hundredths / 100), shot.unit),
      takenAt: Date.UTC(2027, shot.monthIndex) + (shot.halfHours * HOUR_MS) / 2,
      countsFor: '2027-06-30',
    }));

  function assertForAnyLog(checkLog) {
    const logArbitrary = fc.array(shotArbitrary, { maxLength: 100, size: 'max' });
    const property = fc.property(
      logArbitrary,
      unitArbitrary,
      fc.constantFrom(...TIME_ZONES),
      (shots, unit, zone) => {
        setTimeZone(zone);
        checkLog(shots, unit);
      },
    );
    fc.assert(property, { seed: PROPERTY_SEED });
  }

  function sumWithBigInt(shots, unit) {
    const nanogramsPerUnit = { mg: 1_000_000n, mcg: 1000n };
    const nanograms = shots
      .filter(({ status }) => status === 'taken')
      .reduce(
        (sum, shot) => sum + (BigInt(shot.hundredths) * nanogramsPerUnit[shot.unit]) / 100n,
        0n,
      );
    const divisor = nanogramsPerUnit[unit];
    const fraction = String(divisor + (nanograms % divisor)).slice(1);
    return `${nanograms / divisor}.${fraction}`.replace(/\.?0*$/, '');
  }

  test('the total equals an independent BigInt sum', () => {
    assertForAnyLog((shots, unit) => {
      expect(formatDoseAmount(getDoseTotals(shots, unit).total)).toBe(sumWithBigInt(shots, unit));
    });
  });

  test('the breakdown adds up to the total', () => {
    assertForAnyLog((shots, unit) => {
      const subtotals = getDoseTotals(shots, unit).breakdown.map(({ subtotal }) => subtotal);
      expect(formatDoseAmount(sumDoses(subtotals, unit))).toBe(sumWithBigInt(shots, unit));
    });
  });

  test('the month subtotals add up to the total', () => {
    assertForAnyLog((shots, unit) => {
      const history = sortForHistory(shots);
      const subtotals = Array.from({ length: 12 }, (_, index) => {
        const month = getMonthRange(`2027-${String(index + 1).padStart(2, '0')}-15`);
        return sumTakenDoses(sliceByDateRange(history, month, getHistoryInstant), unit);
      });
      expect(formatDoseAmount(sumDoses(subtotals, unit))).toBe(sumWithBigInt(shots, unit));
    });
  });
});
