import { createDose, createMedicationInput } from '../../../../test/builders';
import { getNoon, toLocalDate } from '../../calendar';
import { formatDoseAmount } from '../../dose';
import { getSequentialDosePeriods } from '../dosePeriods';

/** Each row is the id of a weekly medication, a date and an amount. */
function listPeriods(rows) {
  const medications = ['first', 'second'].map((id) => createMedicationInput({ id }));
  const shots = rows.map(([medicationId, date, amount]) => ({
    medicationId,
    takenAt: getNoon(date),
    dose: createDose(amount),
    status: 'taken',
  }));
  return getSequentialDosePeriods({ medications, shots }).map(({ dose, start, end }) => [
    formatDoseAmount(dose),
    toLocalDate(start),
    toLocalDate(end),
  ]);
}

test('a log without shots has no periods', () => {
  expect(listPeriods([])).toEqual([]);
});

test.each([
  ['dose', 'first'],
  ['medication', 'second'],
])('a period ends where the next %s starts', (_, medicationId) => {
  expect(
    listPeriods([
      ['first', '2027-01-04', '0.25'],
      [medicationId, '2027-01-11', '0.5'],
    ]),
  ).toEqual([
    ['0.25', '2027-01-04', '2027-01-11'],
    ['0.5', '2027-01-11', '2027-01-19'],
  ]);
});

test('a pause before a new dose leaves a gap', () => {
  const [period] = listPeriods([
    ['first', '2027-01-04', '0.25'],
    ['first', '2027-03-01', '0.5'],
  ]);
  expect(period).toEqual(['0.25', '2027-01-04', '2027-01-12']);
});

test('of two medications taken side by side, the one that started first is shown', () => {
  const rows = [
    ['first', '2027-01-04', '1'],
    ['second', '2027-01-05', '5'],
    ['first', '2027-01-11', '1'],
  ];
  expect(listPeriods(rows)).toEqual([['1', '2027-01-04', '2027-01-19']]);
});
