import { parse } from 'papaparse';
import { editSample, launchWithBackup, SAMPLE_TEXT } from '@/core/backup/__tests__/helpers';
import { GERMAN_LOCALE } from '../../../test/builders';
import { buildCsv } from '../csv';

async function exportCsv(backupText = SAMPLE_TEXT, options = {}) {
  const app = await launchWithBackup(backupText, options);
  return buildCsv(app.diary, app.state.formatter);
}

function parseRows(csv, entry) {
  const { data, errors } = parse(csv, { header: true, skipEmptyLines: true });
  expect(errors).toEqual([]);
  return data
    .filter((row) => row.Entry === entry)
    .map((row) => Object.fromEntries(Object.entries(row).filter(([, cell]) => cell !== '')));
}

test('starts with a byte-order mark and ends lines with CRLF', async () => {
  expect(await exportCsv()).toMatch(/^\ufeffDate,Time,Entry,[^\n]*,Note\r\n/);
});

test.each([
  ['Medication', 2, { 'Current schedule': '0.25 mg · Injection · Weekly on Monday, 08:00' }],
  ['Shot', 3, { Dose: '0.25', 'Dose unit': 'mg', 'Injection site': 'Left thigh' }],
  ['Oral dose', 1, { Name: 'Vitamine B12 à sucer', Dose: '12.5', 'Counts for': '2027-01-18' }],
  ['Weight', 2, { Weight: '90.7', 'Weight unit': 'kg', BMI: '31.3' }],
  ['Side effect', 2, { 'Severity (1 to 5)': '4', 'Linked shot': '2027-01-11 07:30' }],
  ['Custom metric', 1, { Name: 'Waist change', 'Value unit': 'cm' }],
  ['Nutrition', 1, { 'Calories (kcal)': '420', 'Protein (g)': '31.5', 'Water (ml)': '1500' }],
])('has the rows of kind %s', async (entry, rowCount, firstRow) => {
  const rows = parseRows(await exportCsv(), entry);
  expect(rows).toHaveLength(rowCount);
  expect(rows[0]).toMatchObject(firstRow);
});

test('a note keeps its accents, commas, quotes and line breaks', async () => {
  const [shot] = parseRows(await exportCsv(), 'Shot');
  expect(shot.Note).toBe('Café first, "no" sting\nSecond line');
});

test.each(['=1+1', '+44 20', '-2 kg', '@home', '=1\n+1'])(
  'the note %j stays text',
  async (note) => {
    const csv = await exportCsv(editSample((file) => (file.shots[0].note = note)));
    expect(parseRows(csv, 'Shot')[0].Note).toBe(`'${note}`);
  },
);

test('a negative metric value stays a number', async () => {
  expect(await exportCsv()).toContain(',-1.5,cm,');
});

test('a skipped shot has no dose', async () => {
  const skip = parseRows(await exportCsv(), 'Shot').find((row) => row.Status === 'Skipped');
  expect(skip).not.toHaveProperty('Dose');
});

test('dates and times are local', async () => {
  setTimeZone('America/Los_Angeles');
  const [shot] = parseRows(await exportCsv(), 'Shot');
  expect(shot).toMatchObject({ Date: '2027-01-10', Time: '23:30' });
});

test('decimals have a point in a comma locale', async () => {
  const csv = await exportCsv(SAMPLE_TEXT, { locale: GERMAN_LOCALE });
  expect(parseRows(csv, 'Shot')[0].Dose).toBe('0.25');
});

test('a weight typed in pounds is exported as typed', async () => {
  const csv = await exportCsv(editSample((file) => (file.settings.unitSystem = 'imperial')));
  expect(parseRows(csv, 'Weight')[0]).toMatchObject({ Weight: '200.0', 'Weight unit': 'lb' });
});
