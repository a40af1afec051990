import { parseLocalTime } from '../../../test/builders';
import { getSymptoms, summarizeSymptoms } from '../symptoms';

const SHOTS = [
  { id: 'first', status: 'taken', takenAt: parseLocalTime('2027-01-04 22:00') },
  { id: 'second', status: 'taken', takenAt: parseLocalTime('2027-01-08 22:00') },
  { id: 'skip', status: 'skipped', takenAt: parseLocalTime('2027-01-18 08:00') },
];

function createSymptom(time, fields) {
  return { type: 'nausea', severity: 3, shotId: null, occurredAt: parseLocalTime(time), ...fields };
}

test('types are summarized by count and average severity, most frequent first', () => {
  const symptoms = [{ type: 'fatigue' }, { severity: 2 }, { severity: 5 }].map((fields) =>
    createSymptom('2027-01-05 12:00', fields),
  );
  expect(summarizeSymptoms(symptoms, SHOTS)).toMatchObject([
    { type: 'nausea', count: 2, averageSeverity: 3.5 },
    { type: 'fatigue', count: 1, averageSeverity: 3 },
  ]);
});

test.each([
  ['on the evening of a shot', '2027-01-04 23:00', null, 0],
  ['after midnight', '2027-01-05 00:30', null, 1],
  ['linked to an older shot', '2027-01-09 12:00', 'first', 5],
  ['backdated to before its linked shot', '2027-01-06 12:00', 'second', 2],
  ['after a skip', '2027-01-19 12:00', null, 7],
])('an entry %s (%s, link %s) has day index %i', (_, time, shotId, expected) => {
  const [{ countsByDay }] = summarizeSymptoms([createSymptom(time, { shotId })], SHOTS);
  expect(countsByDay.indexOf(1)).toBe(expected);
});

test('an entry before the first shot is counted, but on no day', () => {
  expect(summarizeSymptoms([createSymptom('2027-01-01 12:00')], SHOTS)).toMatchObject([
    { count: 1, countsByDay: Array(8).fill(0) },
  ]);
});

test('entries of 1-to-5 metrics are symptoms, and those of number metrics are not', () => {
  const metrics = [
    { id: 'itching', kind: 'scale1to5' },
    { id: 'waist', kind: 'number' },
  ];
  const metricEntries = metrics.map(({ id }) => ({ metricId: id, value: 2, recordedAt: 0 }));
  expect(
    getSymptoms({ sideEffects: [createSymptom('2027-01-05 12:00')], metrics, metricEntries }),
  ).toMatchObject([{ type: metrics[0], severity: 2 }, { type: 'nausea' }]);
});
