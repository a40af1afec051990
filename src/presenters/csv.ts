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

function formatLine(row: CsvRow): string {
  return unparse([COLUMNS.map((column) => row[column])], { escapeFormulae: FORMULA_PATTERN });
}

function formatCollection<Name extends CollectionName>(
  diary: Diary,
  name: Name,
  rowBuilders: RowBuilders,
  mapInBatches: BatchMapper,
): Promise<string[]> {
  return mapInBatches(getRecords(diary, name), (record) => {
    const row = rowBuilders[name](record);
    return row ? formatLine(row) + LINE_END : '';
  });
}

/** One table of every entry, grouped by kind and oldest first within a kind. */
export async function buildCsv(
  diary: Diary,
  formatter: Formatter,
  onProgress?: ProgressListener,
): Promise<string> {
  const rowBuilders = createRowBuilders(diary, formatter);
  const mapInBatches = createBatchMapper(countRecords(diary), onProgress);
  let text = BYTE_ORDER_MARK + formatLine(strings.csv.headings) + LINE_END;
  for (const name of COLLECTION_NAMES)
    text += (await formatCollection(diary, name, rowBuilders, mapInBatches)).join('');
  return text;
}
