import { indexById } from '@/core/arrays';
import { createBatchMapper, type ProgressListener } from '@/core/batches';
import { toLocalDate } from '@/core/calendar';
import type { Shot } from '@/core/model';
import { getHistoryInstant, isTaken } from '@/core/shots';
import type { Formatter } from '@/i18n/formatter';
import { strings } from '@/i18n/strings';
import type { ReportContext } from './context';
import { html, type Html } from './html';
import { getContentHeightPoints, type PaperSize } from './paper';
import { renderTable } from './parts';
import { LINE_HEIGHT_POINTS, ROW_PADDING_POINTS } from './styles';

interface Row {
  readonly content: Html;
  readonly heightPoints: number;
}

/** The page's header and footer, and the table's heading. */
const RESERVED_HEIGHT_POINTS = 64;
const DATE_CHARACTERS_PER_LINE = 20;
const NAME_CHARACTERS_PER_LINE = 22;
const NOTE_CHARACTERS_PER_LINE = 76;
const { report: text, terms } = strings;

function estimateLineCount(content: string, charactersPerLine: number): number {
  if (content === '') return 0;
  return content
    .split('\n')
    .reduce((count, line) => count + Math.max(1, Math.ceil(line.length / charactersPerLine)), 0);
}

function describeStatus(shot: Shot, formatter: Formatter): string {
  if (!isTaken(shot)) return text.skipped;
  if (shot.countsFor === null) return text.extra;
  if (shot.countsFor === toLocalDate(shot.takenAt)) return text.taken;
  return text.takenFor(formatter.formatLocalDate(shot.countsFor, 'date'));
}

function buildRow(shot: Shot, medicationName: string, formatter: Formatter): Row {
  const { noValue } = strings.common;
  const date = formatter.formatInstant(getHistoryInstant(shot), 'dayWithYear');
  const noteRow = html`<tr>
    <td colspan="2"></td>
    <td colspan="4" class="note">${shot.note}</td>
  </tr>`;
  const content = html`<tbody>
    <tr>
      <td>${date}</td>
      <td class="secondary">${isTaken(shot) ? formatter.formatTime(shot.takenAt) : noValue}</td>
      <td>${medicationName}</td>
      <td class="dose">${isTaken(shot) ? formatter.formatDose(shot.dose) : noValue}</td>
      <td>${shot.site ? terms.sites[shot.site] : noValue}</td>
      <td class="${shot.status}">${describeStatus(shot, formatter)}</td>
    </tr>
    ${shot.note !== '' && noteRow}
  </tbody>`;
  const lineCount =
    Math.max(
      estimateLineCount(date, DATE_CHARACTERS_PER_LINE),
      estimateLineCount(medicationName, NAME_CHARACTERS_PER_LINE),
    ) + estimateLineCount(shot.note, NOTE_CHARACTERS_PER_LINE);
  const paddingCount = shot.note === '' ? 2 : 3;
  return {
    content,
    heightPoints: lineCount * LINE_HEIGHT_POINTS + paddingCount * ROW_PADDING_POINTS + 1,
  };
}

function paginateRows(rows: readonly Row[], pageHeightPoints: number): Html[][] {
  const pages: Html[][] = [];
  let remainingPoints = 0;
  for (const { content, heightPoints } of rows) {
    if (heightPoints > remainingPoints) {
      pages.push([]);
      remainingPoints = pageHeightPoints;
    }
    pages.at(-1)?.push(content);
    remainingPoints -= heightPoints;
  }
  return pages;
}

/** One table per page, because WebKit does not repeat a `thead` after a page break. */
export async function renderShotTables(
  { diary, formatter }: ReportContext,
  shots: readonly Shot[],
  paperSize: PaperSize,
  onProgress?: ProgressListener,
): Promise<Html[]> {
  const medicationsById = indexById(diary.medications);
  const mapBatches = createBatchMapper(shots.length, onProgress);
  const batches = await mapBatches(shots.toReversed(), (batch) =>
    batch.map((shot) =>
      buildRow(shot, medicationsById.get(shot.medicationId)?.name ?? '', formatter),
    ),
  );
  return paginateRows(
    batches.flat(),
    getContentHeightPoints(paperSize) - RESERVED_HEIGHT_POINTS,
  ).map((pageRows) => html`<div class="shots">${renderTable(text.shotColumns, pageRows)}</div>`);
}
