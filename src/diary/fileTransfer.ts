import { importBackup } from '@/core/backup/importBackup';
import { summarizeImport, type ImportSummary } from '@/core/backup/importSummary';
import { assertBackupSize, readBackup } from '@/core/backup/readBackup';
import { writeBackup } from '@/core/backup/writeBackup';
import type { ProgressListener } from '@/core/batches';
import { toLocalDate, type Instant } from '@/core/calendar';
import { assertFeature } from '@/core/commands/guards';
import { recordExport } from '@/core/commands/settings';
import type { Diary } from '@/core/model';
import type { DateRange } from '@/core/periods';
import { readRawEntries } from '@/db/readDiary';
import { buildCsv } from '@/presenters/csv';
import { buildReport } from '@/presenters/report/buildReport';
import type { ReportTheme } from '@/presenters/report/context';
import type { PickedFile } from '@/services/files';
import type { DiaryRuntime } from './runtime';

function getFileName(extension: string, now: Instant): string {
  return `injection-diary-${toLocalDate(now)}.${extension}`;
}

/** Only this export is recorded, because the other formats cannot restore the diary. */
export async function shareBackup(
  { store, services, executeCommand }: DiaryRuntime,
  onProgress?: ProgressListener,
): Promise<void> {
  const now = services.clock.getNow();
  await services.files.shareTextFile({
    name: getFileName('json', now),
    mimeType: 'application/json',
    text: await writeBackup(store.getState().diary, now, onProgress),
  });
  await executeCommand(recordExport());
}

export async function shareCsv(
  { store, services }: DiaryRuntime,
  onProgress?: ProgressListener,
): Promise<void> {
  const { diary, now, formatter } = store.getState();
  await services.files.shareTextFile({
    name: getFileName('csv', now),
    mimeType: 'text/csv',
    text: await buildCsv(diary, formatter, onProgress),
  });
}

export async function shareReport(
  { store, services }: DiaryRuntime,
  range: DateRange,
  theme: ReportTheme,
  onProgress?: ProgressListener,
): Promise<void> {
  const { diary, now, formatter } = store.getState();
  assertFeature({ diary, now, createId: services.createId }, 'pdfExport');
  await services.files.sharePdf({
    name: getFileName('pdf', now),
    ...(await buildReport({ diary, range, now, formatter, theme }, onProgress)),
  });
}

/** Reads storage directly, so it works when the diary cannot be loaded. */
export async function shareRawData({ services: { storage, files } }: DiaryRuntime): Promise<void> {
  await files.shareTextFile({
    name: 'injection-diary-raw-data.json',
    mimeType: 'application/json',
    text: JSON.stringify(await readRawEntries(storage)),
  });
}

/** Shares the result of `salvageDiary` as a backup, and writes nothing to storage. */
export async function shareSalvagedBackup({ services }: DiaryRuntime, diary: Diary): Promise<void> {
  await services.files.shareTextFile({
    name: 'injection-diary-recovered.json',
    mimeType: 'application/json',
    text: await writeBackup(diary, services.clock.getNow()),
  });
}

/** If it rejects, the diary has not changed. */
export async function importFile(
  { services, executeCommand }: DiaryRuntime,
  file: PickedFile,
  onProgress?: ProgressListener,
): Promise<ImportSummary> {
  assertBackupSize(file.sizeBytes);
  const backup = await readBackup(await file.readText(), onProgress);
  const result = await executeCommand(importBackup(backup));
  return summarizeImport(backup, result, services.clock.getNow());
}
