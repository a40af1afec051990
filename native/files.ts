import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { Files } from '@/services/files';

const EXPORT_DIRECTORY = 'Exports';
/** Ours, and those that expo-document-picker and expo-print write to. */
const CACHE_DIRECTORIES = [EXPORT_DIRECTORY, 'DocumentPicker', 'Print'];
const PAPER_SIZE_POINTS = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } };

/** Returns a file that does not exist, in a directory that does. */
function prepareExportFile(name: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY);
  directory.create({ idempotent: true });
  const file = new File(directory, name);
  if (file.exists) file.delete();
  return file;
}

export function createFiles(): Files {
  return {
    async shareTextFile({ name, mimeType, text }) {
      const file = prepareExportFile(name);
      file.create();
      file.write(text);
      await shareAsync(file.uri, { mimeType });
    },

    async sharePdf({ name, html, paperSize, marginPoints: margin }) {
      const { uri } = await printToFileAsync({
        html,
        ...PAPER_SIZE_POINTS[paperSize],
        margins: { top: margin, right: margin, bottom: margin, left: margin },
      });
      const file = prepareExportFile(name);
      await new File(uri).move(file);
      await shareAsync(file.uri, { mimeType: 'application/pdf' });
    },

    async pickFile() {
      // Android can label JSON as application/octet-stream, so a filter would disable valid files.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      const [asset] = assets ?? [];
      if (!asset) return null;
      const file = new File(asset.uri);
      return { sizeBytes: file.size, readText: () => file.text() };
    },

    async clearCache() {
      for (const name of CACHE_DIRECTORIES) {
        const directory = new Directory(Paths.cache, name);
        if (directory.exists) directory.delete();
      }
    },
  };
}
