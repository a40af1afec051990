import { toInstant } from '@/core/calendar';
import { parseDose } from '@/core/dose';

export const PROPERTY_SEED = 20270107;

/** Clock changes of an hour on two dates, one of half an hour, and a half-hour offset with none. */
export const TIME_ZONES = [
  'America/New_York',
  'Europe/London',
  'Australia/Lord_Howe',
  'Asia/Kolkata',
];

export const BRITISH_LOCALE = {
  languageTag: 'en-GB',
  regionCode: 'GB',
  timeZone: 'Europe/London',
  decimalSeparator: '.',
  uses24HourClock: true,
  firstWeekday: 1,
  unitSystem: 'metric',
};

export const GERMAN_LOCALE = {
  ...BRITISH_LOCALE,
  languageTag: 'de-DE',
  regionCode: 'DE',
  decimalSeparator: ',',
};

/** "2027-01-11 08:00" in the current time zone. */
export function parseLocalTime(text) {
  const [date, time] = text.split(' ');
  return toInstant(date, time);
}

export function createDose(text, unit = 'mg') {
  const result = parseDose(text, unit);
  if (!result.ok) throw new Error(`dose "${text}" is invalid: ${result.reason}`);
  return result.value;
}

/** Wegovy 0.25 mg, weekly on Monday at 08:00, with the 1-hour and 12-hour reminders. */
export function createMedicationInput(overrides = {}) {
  return {
    name: 'Wegovy',
    catalogId: 'wegovy',
    route: 'injection',
    dose: createDose('0.25'),
    frequency: 'weekly',
    intervalDays: 7,
    weekday: 1,
    timeOfDay: '08:00',
    startDate: '2027-01-07',
    leadTimes: ['h1', 'h12'],
    ...overrides,
  };
}

export const DAILY_TABLET = {
  name: 'Rybelsus',
  catalogId: 'rybelsus',
  route: 'oral',
  frequency: 'daily',
  dose: createDose('7'),
};

/** A message as the watch sends it. `action` needs an `id`, a `kind` and `performedAt`. */
export function createWatchMessage(action) {
  return { id: action.id, json: JSON.stringify({ version: 1, ...action }) };
}
