import { editSample, launchWithBackup, SAMPLE_TEXT } from './helpers';

const sample = JSON.parse(SAMPLE_TEXT);
const isRecord = (value) => value !== null && typeof value === 'object' && !Array.isArray(value);
const mapValues = (mapValue) => JSON.stringify(sample, (_key, value) => mapValue(value));
const setShotTime = (takenAt) => editSample((file) => (file.shots[0].takenAt = takenAt));

test.each([
  ['a byte-order mark', `\ufeff${SAMPLE_TEXT}`],
  ['CRLF line ends', SAMPLE_TEXT.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(sample, null, '\t')],
  [
    'reordered keys',
    mapValues((value) =>
      isRecord(value) ? Object.fromEntries(Object.entries(value).reverse()) : value,
    ),
  ],
  ['reordered lists', mapValues((value) => (Array.isArray(value) ? value.toReversed() : value))],
  ['unknown fields', mapValues((value) => (isRecord(value) ? { ...value, colour: 'red' } : value))],
  ['numbers as text', mapValues((value) => (typeof value === 'number' ? `${value}` : value))],
  [
    'decimal commas',
    mapValues((value) => (typeof value === 'number' ? `${value}`.replace('.', ',') : value)),
  ],
  ['flags as text', mapValues((value) => (typeof value === 'boolean' ? `${value}` : value))],
  ['padded text', mapValues((value) => (typeof value === 'string' ? ` ${value} ` : value))],
  ['empty text for null', mapValues((value) => value ?? '')],
  ['a time with an offset', setShotTime('2027-01-11T02:30:00-05:00')],
  ['a time with a space and no seconds', setShotTime('2027-01-11 07:30Z')],
  [
    'a side effect by its label',
    editSample((file) => (file.sideEffects[0].type = 'Food aversion')),
  ],
  ['a site in snake case', editSample((file) => (file.shots[0].site = 'thigh_left'))],
  ['a capitalized catalog id', editSample((file) => (file.medications[0].catalogId = 'Wegovy'))],
  ['a one-digit hour', editSample((file) => (file.medications[0].timeOfDay = '8:00'))],
  [
    'no interval on a weekly schedule',
    editSample((file) => delete file.medications[0].intervalDays),
  ],
  ['a weekday on an interval schedule', editSample((file) => (file.medications[1].weekday = 3))],
  ['a stale nextDueAt', editSample((file) => (file.medications[0].nextDueAt = sample.exportedAt))],
])('a file with %s imports as the clean one does', async (_description, text) => {
  const cleanApp = await launchWithBackup();
  const app = await launchWithBackup(text);
  expect(app.diary).toEqual(cleanApp.diary);
});

test('a time without an offset is wall-clock time on the phone', async () => {
  setTimeZone('America/New_York');
  const app = await launchWithBackup(setShotTime('2027-01-11T07:30:00'));
  expect(app.diary.shots[0].takenAt).toBe(Date.UTC(2027, 0, 11, 12, 30));
});

test('an edited weekday moves the first due date onto it', async () => {
  const app = await launchWithBackup(editSample((file) => (file.medications[0].weekday = 3)));
  expect(app.diary.medications[0].firstDueDate).toBe('2027-01-13');
});
