import { parse } from 'papaparse';
import { editSample, launchWithBackup } from '@/core/backup/__tests__/helpers';
import { writeBackup } from '@/core/backup/writeBackup';
import { DOSE_UNITS } from '@/core/dose';
import { createDose } from '../../../test/builders';
import { buildCsv } from '../csv';
import { buildAppReport, getPageTexts } from './reportHelpers';

/** "0.01" to "100", built without the formatter under test. */
const AMOUNTS = Array.from({ length: 10_000 }, (_, index) => String((index + 1) / 100));

describe.each(DOSE_UNITS)('all 10,000 doses in %s', (doseUnit) => {
  let app;

  beforeAll(async () => {
    const text = editSample((file) => {
      file.medications[0].doseUnit = doseUnit;
      file.shots = AMOUNTS.map((amount, index) => ({
        ...file.shots[0],
        id: `shot-${10_000 + index}`,
        doseValue: Number(amount),
        doseUnit,
      }));
    });
    app = await launchWithBackup(text);
  });

  test('are read exactly', () => {
    const expectedDoses = AMOUNTS.map((amount) => createDose(amount, doseUnit));
    expect(app.diary.shots.map((shot) => shot.dose)).toEqual(expectedDoses);
  });

  test('keep their digits in JSON', async () => {
    const json = await writeBackup(app.diary, app.now);
    expect(json.match(/(?<=Z","doseValue":)[^,]+/g)).toEqual(AMOUNTS);
  });

  test('keep their digits in CSV', async () => {
    const { data } = parse(await buildCsv(app.diary, app.state.formatter), { header: true });
    const rows = data.filter((row) => row['Dose unit'] === doseUnit);
    expect(rows.map((row) => row.Dose)).toEqual(AMOUNTS);
  });

  test('keep their digits and their total in the PDF', async () => {
    const [summaryPage, ...shotPages] = getPageTexts(await buildAppReport(app));
    const amountPattern = new RegExp(`(?<=Wegovy )\\S+(?= ${doseUnit} )`, 'g');
    expect(shotPages.join().match(amountPattern)).toEqual(AMOUNTS.toReversed());
    expect(summaryPage).toContain(`Total 500050 ${doseUnit}`);
  });
});
