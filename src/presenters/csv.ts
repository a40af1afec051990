import { unparse } from 'papaparse';
import { createBatchMapper, type BatchMapper, type ProgressListener } from '@/core/batches';
import { COLLECTION_NAMES, countRecords, getRecords } from '@/core/collections';
import type { CollectionName, Diary } from '@/core/model';
import type { Formatter } from '@/i18n/formatter';
import { strings } from '@/i18n/strings';
import { createRowBuilders, type CsvColumn, type CsvRow, type RowBuilders } from './csvRows';

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';
/** Papa Parse's default pattern misses text with more than one line. Numbers are exempt. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;
const COLUMNS = Object.keys(strings.csv.headings) as CsvColumn[];

function formatRows(rows: readonly CsvRow[]): string {
  if (rows.length === 0) return '';
  const cells = rows.map((row) => COLUMNS.map((column) => row[column]));
  return unparse(cells, { escapeFormulae: FORMULA_PATTERN, newline: LINE_END }) + LINE_END;
}

function formatCollection<Name extends CollectionName>(
  diary: Diary,
  name: Name,
  rowBuilders: RowBuilders,
  mapBatches: BatchMapper,
): Promise<string[]> {
  return mapBatches(getRecords(diary, name), (records) =>
    formatRows(records.flatMap((record) => rowBuilders[name](record) ?? [])),
  );
}

/** One table of every entry, grouped by kind and oldest first within a kind. */
export async function buildCsv(
  diary: Diary,
  formatter: Formatter,
  onProgress?: ProgressListener,
): Promise<string> {
  const rowBuilders = createRowBuilders(diary, formatter);
  const mapBatches = createBatchMapper(countRecords(diary), onProgress);
  const parts = [BYTE_ORDER_MARK, formatRows([strings.csv.headings])];
  for (const name of COLLECTION_NAMES)
    parts.push(...(await formatCollection(diary, name, rowBuilders, mapBatches)));
  return parts.join('');
}
