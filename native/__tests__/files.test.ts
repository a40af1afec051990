import { getDocumentAsync } from 'expo-document-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { createFiles } from '../files';
import { contentsByUri, DIRECTORY } from './fakeFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./fakeFileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BACKUP = { name: 'diary.json', mimeType: 'application/json', text: '{"note":"é"}' };
const REPORT = { name: 'summary.pdf', html: '<p>0.25 mg</p>', paperSize: 'a4', marginPoints: 40 };

const files = createFiles();
let sharedFiles;

function addCachedFile(directoryName, name, text) {
  const uri = `file:///cache/${directoryName}/${name}`;
  contentsByUri.set(`file:///cache/${directoryName}`, DIRECTORY).set(uri, text);
  return { uri };
}

beforeEach(() => {
  sharedFiles = [];
  contentsByUri.clear();
  contentsByUri.set('file:///cache', DIRECTORY);
  shareAsync.mockImplementation(async (uri, { mimeType }) => {
    sharedFiles.push({ name: uri.split('/').at(-1), mimeType, text: contentsByUri.get(uri) });
  });
  printToFileAsync.mockImplementation(async ({ html }) => addCachedFile('Print', '1.pdf', html));
  // The file is labelled application/octet-stream, so any narrower filter hides it.
  getDocumentAsync.mockImplementation(async ({ type }) =>
    type === '*/*'
      ? { canceled: false, assets: [addCachedFile('DocumentPicker', '2', BACKUP.text)] }
      : { canceled: true, assets: null },
  );
});

test('a text file is shared with its name, type and contents', async () => {
  await files.shareTextFile(BACKUP);
  expect(sharedFiles).toEqual([BACKUP]);
});

test('a second export with the same name replaces the first', async () => {
  await files.shareTextFile(BACKUP);
  await files.shareTextFile({ ...BACKUP, text: '{}' });
  expect(sharedFiles[1].text).toBe('{}');
});

test('a PDF is renamed before it is shared', async () => {
  await files.sharePdf(REPORT);
  expect(sharedFiles).toEqual([
    { name: 'summary.pdf', mimeType: 'application/pdf', text: REPORT.html },
  ]);
});

test.each([
  ['a4', 595, 842],
  ['letter', 612, 792],
])('%s is printed at %i × %i points with its margins', async (paperSize, width, height) => {
  await files.sharePdf({ ...REPORT, paperSize });
  const margins = { top: 40, right: 40, bottom: 40, left: 40 };
  expect(printToFileAsync).toHaveBeenLastCalledWith({ html: REPORT.html, width, height, margins });
});

test('a picked file of any type has its size in bytes and its text', async () => {
  const picked = await files.pickFile();
  expect([picked.sizeBytes, await picked.readText()]).toEqual([13, BACKUP.text]);
});

test('a cancelled pick yields null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pickFile()).toBeNull();
});

test('clearing the cache removes exports, printouts and picked copies', async () => {
  await files.shareTextFile(BACKUP);
  await files.sharePdf(REPORT);
  await files.pickFile();
  await files.clearCache();
  expect([...contentsByUri.keys()]).toEqual(['file:///cache']);
});

test("clearing the cache keeps other libraries' files", async () => {
  const { uri } = addCachedFile('Fonts', 'Manrope.ttf', '');
  await files.clearCache();
  expect(contentsByUri.has(uri)).toBe(true);
});
