import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Documents } from '../documents';

const A4_POINTS = { width: 595, height: 842 };

/** iOS ignores the document's CSS `@page` margins, and Android ignores these. */
const IOS_MARGIN_POINTS = { top: 62, right: 57, bottom: 62, left: 57 };

const EXPORT_DIRECTORY_NAME = 'exports';

function deleteExports(): void {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  if (directory.exists) {
    directory.delete();
  }
}

/**
 * Returns a cache file called `fileName`, after deleting the previous export.
 * An export cannot be deleted when the share sheet closes: Android apps read it later.
 */
function prepareExportFile(fileName: string): File {
  deleteExports();
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create();
  return new File(directory, fileName.replace(/[^\p{L}\p{N}._-]+/gu, '-'));
}

export const expoDocuments: Documents = {
  async sharePdf({ fileName, html }) {
    const { uri } = await printToFileAsync({ html, ...A4_POINTS, margins: IOS_MARGIN_POINTS });
    const file = prepareExportFile(fileName);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async shareFile({ fileName, mimeType, text }) {
    const file = prepareExportFile(fileName);
    file.create();
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  async shareText(text) {
    await Share.share({ message: text });
  },

  deleteSharedFiles: async () => deleteExports(),

  async pickFile() {
    const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
    return file && { byteCount: file.size, readText: () => file.text() };
  },
};
