import { getCalendars, getLocales } from 'expo-localization';
import { getLocale } from '../device';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(() => [{}]),
  getLocales: jest.fn(() => [{}]),
}));

test.each([
  ['Sunday', 1, 0],
  ['Monday', 2, 1],
  ['Saturday', 7, 6],
  ['an unknown day', null, 1],
])('a week that starts on %s (%s) has first weekday %i', (_name, firstWeekday, expected) => {
  getCalendars.mockReturnValue([{ firstWeekday }]);
  expect(getLocale().firstWeekday).toBe(expected);
});

test.each([
  ['us', 'US', 'imperial'],
  ['metric', 'US', 'metric'],
  ['uk', 'GB', 'metric'],
  [null, 'US', 'imperial'],
  [null, 'DE', 'metric'],
])('measurement system %s in region %s is %s', (measurementSystem, regionCode, expected) => {
  getLocales.mockReturnValue([{ measurementSystem, regionCode }]);
  expect(getLocale().unitSystem).toBe(expected);
});

test.each([
  [',', ','],
  ['٫', '.'],
])('decimal separator "%s" becomes "%s"', (decimalSeparator, expected) => {
  getLocales.mockReturnValue([{ decimalSeparator }]);
  expect(getLocale().decimalSeparator).toBe(expected);
});
