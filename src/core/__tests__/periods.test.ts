import { parseLocalTime, TIME_ZONES } from '../../../test/builders';
import { getPeriodRange, getRecentRange, sliceByDateRange } from '../periods';

test.each([
  ['week', '2027-01-10', 1, '2027-01-04', '2027-01-10'],
  ['week', '2027-01-10', 0, '2027-01-10', '2027-01-16'],
  ['week', '2027-01-01', 6, '2026-12-26', '2027-01-01'],
  ['month', '2028-02-10', 1, '2028-02-01', '2028-02-29'],
  ['year', '2027-12-31', 1, '2027-01-01', '2027-12-31'],
])('the %s of %s with first weekday %i is %s to %s', (period, date, firstWeekday, from, to) => {
  expect(getPeriodRange(period, date, firstWeekday)).toEqual({ from, to });
});

test.each(TIME_ZONES)('a range runs from local midnight to local midnight in %s', (zone) => {
  setTimeZone(zone);
  const instants = [
    '2027-03-13 23:59',
    '2027-03-14 00:00',
    '2027-04-04 23:59',
    '2027-04-05 00:00',
  ].map(parseLocalTime);
  const range = { from: '2027-03-14', to: '2027-04-04' };
  expect(sliceByDateRange(instants, range, (instant) => instant)).toEqual(instants.slice(1, 3));
});

test.each([
  [1, '2027-02-28'],
  [12, '2026-10-01'],
  [null, '2026-10-01'],
])(
  'the last %s months before 31 March, with data since October, start on %s',
  (monthCount, from) => {
    expect(getRecentRange(monthCount, '2026-10-01', '2027-03-31')).toEqual({
      from,
      to: '2027-03-31',
    });
  },
);
