import { launchWithBackup } from '@/core/backup/__tests__/helpers';
import { MAX_BACKUP_BYTES } from '@/core/limits';
import { JANUARY, THEME } from '@/presenters/__tests__/reportHelpers';
import { importFile, shareBackup, shareCsv, shareReport } from '../fileTransfer';

let app;
let files;

beforeEach(async () => {
  app = await launchWithBackup();
  files = { shareTextFile: jest.fn(), sharePdf: jest.fn() };
  app.services.files = files;
});

test('a backup is recorded as the last export', async () => {
  await shareBackup(app.runtime);
  expect(app.diary.device.lastExportedAt).toBe(app.now);
});

test('a backup that could not be shared is not recorded', async () => {
  files.shareTextFile.mockRejectedValue(new Error('disk full'));
  await expect(shareBackup(app.runtime)).rejects.toThrow('disk full');
  expect(app.diary.device.lastExportedAt).toBeNull();
});

test('a CSV is not recorded, because it cannot be restored', async () => {
  await shareCsv(app.runtime);
  expect(files.shareTextFile).toHaveBeenCalledTimes(1);
  expect(app.diary.device.lastExportedAt).toBeNull();
});

test('a PDF requires Plus', async () => {
  await expect(shareReport(app.runtime, JANUARY, THEME)).rejects.toMatchObject({
    feature: 'pdfExport',
  });
  expect(files.sharePdf).not.toHaveBeenCalled();
});

test('a file over the limit is refused without being read', async () => {
  const file = { sizeBytes: MAX_BACKUP_BYTES + 1, readText: jest.fn() };
  await expect(importFile(app.runtime, file)).rejects.toMatchObject({
    problem: { kind: 'tooLarge' },
  });
  expect(file.readText).not.toHaveBeenCalled();
});
