import {
  editSample,
  launchApp,
  launchWithBackup,
  SAMPLE_TEXT,
} from '@/core/backup/__tests__/helpers';
import { buildTimeChart } from '@/core/chart/timeChart';
import { BRITISH_LOCALE, GERMAN_LOCALE } from '../../../test/builders';
import { buildWeightChartData } from '../weightChart';
import { buildAppReport, getPageTexts, JANUARY } from './reportHelpers';

async function renderPages(backupText = SAMPLE_TEXT, { range, ...options } = {}) {
  return getPageTexts(await buildAppReport(await launchWithBackup(backupText, options), range));
}

function replaceShots(doseValues) {
  return editSample((file) => {
    file.shots = doseValues.map((doseValue, index) => ({
      ...file.shots[0],
      id: `shot-${1000 + index}`,
      doseValue,
    }));
  });
}

test.each([
  ['the exact total of mixed units', 'Total 0.3 mg 2 taken, 1 skipped'],
  ['the dose steps', '0.25 mg 1 dose = 0.25 mg 11 Jan 2027 0.05 mg 1 dose = 0.05 mg 26 Jan 2027'],
  ['a separate total for another medication', 'Total 12.5 mcg 1 taken, 0 skipped'],
  ['the weight change', '2.3 kg down · BMI 31.3 to 30.5'],
  ['a built-in side effect', 'Food aversion 1 4 4 12 Jan 2027'],
  ['a custom side effect', 'Hiccups 1 2 2 12 Jan 2027'],
  ['the disclaimer', 'A log, not medical advice'],
])('page one has %s', async (_description, expectedText) => {
  const [summaryPage] = await renderPages();
  expect(summaryPage).toContain(expectedText);
});

test('only the entries of the period count', async () => {
  const pages = await renderPages(SAMPLE_TEXT, { range: { from: '2027-01-19', to: '2027-01-26' } });
  expect(pages[0]).toContain('Total 0.05 mg 1 taken, 0 skipped');
  expect(pages.join()).not.toMatch(/Food aversion|Left thigh/);
});

test('a skip is listed on the day that it skipped, without a dose', async () => {
  const [, shotPage] = await renderPages();
  expect(shotPage).toContain('18 Jan 2027 — Wegovy — — Skipped');
});

test('every page of the shot table has its heading, and no shot is lost', async () => {
  const [, ...shotPages] = await renderPages(replaceShots(Array(100).fill(1)));
  expect(shotPages.length).toBeGreaterThan(2);
  for (const page of shotPages) expect(page).toContain('Date Time Medication Dose Site Status');
  expect(shotPages.join().match(/Wegovy 1 mg/g)).toHaveLength(100);
});

test('steps that do not fit are added up in one tile', async () => {
  const [summaryPage] = await renderPages(replaceShots(Array(10).fill([0.1, 0.2]).flat()));
  expect(summaryPage).toContain('11 earlier steps 11 doses = 1.6 mg');
});

test('the chart has the geometry that the screen uses', async () => {
  const app = await launchWithBackup();
  const { html } = await buildAppReport(app);
  const [, width, height] = /class="chart" viewBox="0 0 (\d+) (\d+)"/.exec(html).map(Number);
  const source = { ...app.diary, range: JANUARY, unit: 'kg', band: null };
  const chart = buildTimeChart(buildWeightChartData(source, app.state.formatter), width, height);

  expect(html).toContain(`d="${chart.linePath}"`);
  expect(html.match(/class="band"/g)).toHaveLength(chart.timeBands.length);
});

test("the user's text cannot add markup", async () => {
  const markup = '<img src="x">&amp;';
  const app = await launchWithBackup(
    editSample((file) => {
      file.medications[0].name = markup;
      file.metrics[0].name = markup;
      file.shots[0].note = markup;
    }),
  );
  const { html } = await buildAppReport(app);
  expect(html).not.toContain('<img');
  expect(html).toContain('&#60;img src=&#34;x&#34;&#62;&#38;amp;');
});

test('doses use the decimal mark of the locale', async () => {
  const [summaryPage] = await renderPages(SAMPLE_TEXT, { locale: GERMAN_LOCALE });
  expect(summaryPage).toContain('Total 0,3 mg');
});

test.each([
  ['US', 'letter'],
  ['CA', 'letter'],
  ['GB', 'a4'],
  [null, 'a4'],
])('region %s prints on %s', async (regionCode, paperSize) => {
  const report = await buildAppReport(
    await launchApp({ locale: { ...BRITISH_LOCALE, regionCode } }),
  );
  expect(report.paperSize).toBe(paperSize);
  expect(report.html).toContain(`size: ${paperSize}; margin: ${report.marginPoints}pt`);
});

test('an empty diary gives one page that says so', async () => {
  const pages = getPageTexts(await buildAppReport(await launchApp()));
  expect(pages).toHaveLength(1);
  expect(pages[0].match(/None logged in this period/g)).toHaveLength(3);
});
