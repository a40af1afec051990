import {
  BRITISH_LOCALE,
  createDose,
  createMedicationInput,
  GERMAN_LOCALE,
  parseLocalTime,
} from '../../../test/builders';
import { createFormatter } from '../formatter';

const AMERICAN_LOCALE = { ...BRITISH_LOCALE, languageTag: 'en-US', uses24HourClock: null };
const TODAY = '2027-01-07';
const british = createFormatter(BRITISH_LOCALE);

test.each([
  ['formatDose', [createDose('0.25')], ['0.25 mg', '0.25 mg', '0,25 mg']],
  ['formatWeight', [80, 'kg'], ['80.0 kg', '80.0 kg', '80,0 kg']],
  ['formatBmi', [80, 170], ['27.7', '27.7', '27,7']],
  ['formatBmi', [80, null], ['—', '—', '—']],
  ['formatNumber', [12345.5], ['12345.5', '12345.5', '12345,5']],
  ['formatHeight', [170.18, 'metric'], ['170.2 cm', '170.2 cm', '170,2 cm']],
  ['formatHeight', [171.45, 'imperial'], ['5 ft 7.5 in', '5 ft 7.5 in', '5 ft 7,5 in']],
  ['formatTimeOfDay', ['00:05'], ['00:05', '12:05 AM', '00:05']],
  ['formatDay', ['2027-01-11', TODAY], ['Mon 11 Jan', 'Mon, Jan 11', 'Mo., 11. Jan.']],
  ['formatDate', ['2026-01-11', TODAY], ['11 Jan 2026', 'Jan 11, 2026', '11. Jan. 2026']],
  [
    'formatDateTime',
    [parseLocalTime('2027-01-11 20:00')],
    ['Mon 11 Jan, 20:00', 'Mon, Jan 11, 8:00 PM', 'Mo., 11. Jan., 20:00'],
  ],
])('%s of %j in en-GB, en-US and de-DE is %j', (method, args, expected) => {
  const texts = [BRITISH_LOCALE, AMERICAN_LOCALE, GERMAN_LOCALE].map((locale) =>
    createFormatter(locale)[method](...args),
  );
  // ICU versions differ in the space before AM and PM.
  expect(texts.map((text) => text.replace(/\s/g, ' '))).toEqual(expected);
});

test("the phone's 24-hour setting overrides the language", () => {
  expect(
    createFormatter({ ...AMERICAN_LOCALE, uses24HourClock: true }).formatTimeOfDay('20:00'),
  ).toBe('20:00');
});

test.each([
  ['2027-01-05', 'Tue 5 Jan'],
  ['2027-01-06', 'Yesterday'],
  ['2027-01-07', 'Today'],
  ['2027-01-08', 'Tomorrow'],
  ['2027-01-09', 'Sat 9 Jan'],
])('on 7 January, %s reads "%s"', (date, expected) => {
  expect(british.formatRelativeDay(date, TODAY)).toBe(expected);
});

test.each([
  [{ weekday: 0 }, 'Weekly on Sunday, 08:00'],
  [{ weekday: null, intervalDays: 1 }, 'Daily, 08:00'],
  [{ weekday: null, intervalDays: 10 }, 'Every 10 days, 08:00'],
])('the schedule %j reads "%s"', (schedule, expected) => {
  expect(british.formatSchedule(createMedicationInput(schedule))).toBe(expected);
});

test('a range of one day reads as one date', () => {
  expect(british.formatDateRange({ from: TODAY, to: TODAY }, TODAY)).toBe('7 Jan');
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])('a date keeps its day in %s', (zone) => {
  setTimeZone(zone);
  expect(createFormatter(BRITISH_LOCALE).formatDay('2027-01-11', TODAY)).toBe('Mon 11 Jan');
});
