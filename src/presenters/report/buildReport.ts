import type { ProgressListener } from '@/core/batches';
import { sliceByDateRange } from '@/core/periods';
import { getHistoryInstant, getMedicationShots, sortForHistory } from '@/core/shots';
import { strings } from '@/i18n/strings';
import type { PrintableDocument } from '@/services/files';
import type { ReportContext } from './context';
import { formatDateRange } from './dateRange';
import { html, type Html } from './html';
import { renderMedicationSection } from './medicationSection';
import { getPaperSize, MARGIN_POINTS } from './paper';
import { renderShotTables } from './shotTable';
import { renderSideEffectSection } from './sideEffectSection';
import { renderStyles } from './styles';
import { renderWeightSection } from './weightSection';

const { common, report: text } = strings;

function renderTitle({ range, now, formatter, theme }: ReportContext): Html {
  const markPaths = theme.markPaths.map(
    ({ d, strokeWidth, opacity }) =>
      html`<path d="${d}" stroke-width="${strokeWidth}" opacity="${opacity}" />`,
  );
  return html`<header class="spread">
    <div>
      <h1>${text.title}</h1>
      <p class="period">${formatDateRange(range, formatter)}</p>
    </div>
    <div class="brand figures">
      <div>
        <h3>${common.appName}</h3>
        <p class="secondary">${text.createdOn(formatter.formatInstant(now, 'dateWithYear'))}</p>
      </div>
      <svg class="mark" viewBox="0 0 100 100">${markPaths}</svg>
    </div>
  </header>`;
}

function renderShotPage(table: Html, { range, formatter }: ReportContext): Html {
  return html`<header class="spread">
      <h2>${text.shots} <small>${text.newestFirst}</small></h2>
      <p class="secondary">${formatDateRange(range, formatter)}</p>
    </header>
    ${table}`;
}

function renderPage(content: Html, pageNumber: number, pageCount: number): Html {
  return html`<div class="page">
    ${content}
    <footer class="spread">
      <p><strong>${common.disclaimerTitle}.</strong> ${text.disclaimer}</p>
      <p class="figures">${text.pageNumber(pageNumber, pageCount)}</p>
    </footer>
  </div>`;
}

/** A one-page summary of `context.range`, followed by its shots. */
export async function buildReport(
  context: ReportContext,
  onProgress?: ProgressListener,
): Promise<Omit<PrintableDocument, 'name'>> {
  const { diary, range, formatter, theme } = context;
  const paperSize = getPaperSize(formatter.locale.regionCode);
  const shots = sliceByDateRange(sortForHistory(diary.shots), range, getHistoryInstant);
  const medications = diary.medications.filter(
    ({ id, active, startDate }) =>
      getMedicationShots(shots, id).length > 0 || (active && startDate <= range.to),
  );
  const shotTables = await renderShotTables(context, shots, paperSize, onProgress);
  const summarySections = [
    renderTitle(context),
    renderMedicationSection(medications, shots, formatter),
    renderWeightSection(context, medications.length),
    renderSideEffectSection(context),
  ];
  const pages = [
    html`${summarySections.map(
      (section) =>
        html`${section}
          <div class="spacer"></div>`,
    )}`,
    ...shotTables.map((table) => renderShotPage(table, context)),
  ];
  const { markup } = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${common.appName}: ${text.title}</title>
        ${renderStyles(theme, paperSize)}
      </head>
      <body>
        ${pages.map((content, index) => renderPage(content, index + 1, pages.length))}
      </body>
    </html>`;
  return { html: markup, paperSize, marginPoints: MARGIN_POINTS };
}
