import { createMedicationInput, parseLocalTime } from '../../../../test/builders';
import { getDueAt } from '../dueDates';
import { getDoseStatus, getIntervalProgress } from '../status';

const WEEKLY = createMedicationInput();
const getStatusAt = (time, schedule = WEEKLY) =>
  getDoseStatus(schedule, '2027-01-11', parseLocalTime(time));

test.each([
  ['2027-01-10 23:59', 'counting', '2027-01-11', '2027-01-11'],
  ['2027-01-11 00:00', 'shotDay', '2027-01-11', '2027-01-11'],
  ['2027-01-11 08:00', 'due', '2027-01-11', '2027-01-18'],
  ['2027-01-12 00:00', 'notLogged', '2027-01-11', '2027-01-18'],
  ['2027-01-16 23:59', 'notLogged', '2027-01-11', '2027-01-18'],
  ['2027-01-17 00:00', 'counting', '2027-01-18', '2027-01-18'],
  ['2027-01-27 12:00', 'notLogged', '2027-01-25', '2027-02-01'],
])('with 11 January unlogged, %s is "%s" for %s', (time, phase, doseDate, upcomingDate) => {
  expect(getStatusAt(time)).toMatchObject({ phase, doseDate, upcomingDate });
});

test('a missed daily dose gives way to the next one at midnight', () => {
  const daily = { ...WEEKLY, frequency: 'daily', intervalDays: 1, weekday: null };
  expect(getStatusAt('2027-01-12 00:00', daily)).toMatchObject({
    phase: 'shotDay',
    doseDate: '2027-01-12',
    missedDate: '2027-01-11',
  });
});

test.each([
  ['2027-01-01 08:00', 0],
  ['2027-01-07 20:00', 0.5],
  ['2027-01-13 08:00', 1],
])('the interval progress at %s is %d', (time, expected) => {
  expect(getIntervalProgress(WEEKLY, getStatusAt(time), parseLocalTime(time))).toBe(expected);
});

test.each([
  ['skipped', 'America/New_York', '2027-03-14', '02:30', '2027-03-14T03:30-04:00'],
  ['skipped', 'Europe/London', '2027-03-28', '01:30', '2027-03-28T02:30+01:00'],
  ['skipped', 'Australia/Lord_Howe', '2027-10-03', '02:15', '2027-10-03T02:45+11:00'],
  ['repeated', 'America/New_York', '2027-11-07', '01:30', '2027-11-07T01:30-04:00'],
  ['repeated', 'Australia/Lord_Howe', '2027-04-04', '01:45', '2027-04-04T01:45+11:00'],
])('the %s time in %s on %s at %s is due at %s', (_, zone, date, timeOfDay, expected) => {
  setTimeZone(zone);
  expect(getDueAt({ timeOfDay }, date)).toBe(Date.parse(expected));
});
