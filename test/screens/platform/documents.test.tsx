import { shareAsync } from 'expo-sharing';
import { expoDocuments } from '../../../src/platform/expo/documents';

const mockFileUris = new Set<string>();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({
  async printToFileAsync() {
    mockFileUris.add('cache/Print/random.pdf');
    return { uri: 'cache/Print/random.pdf' };
  },
}));
jest.mock('expo-file-system', () => {
  const joinPath = (parts) => parts.map((part) => part.uri ?? part).join('/');
  return {
    Paths: { cache: 'cache' },
    Directory: function (...parts) {
      const uri = joinPath(parts);
      const fileUris = [...mockFileUris].filter((fileUri) => fileUri.startsWith(`${uri}/`));
      return {
        uri,
        exists: fileUris.length > 0,
        create: jest.fn(),
        delete: () => fileUris.forEach((fileUri) => mockFileUris.delete(fileUri)),
      };
    },
    File: function (...parts) {
      const uri = joinPath(parts);
      return {
        uri,
        create: () => mockFileUris.add(uri),
        write: jest.fn(),
        move: async (target) => mockFileUris.delete(uri) && mockFileUris.add(target.uri),
      };
    },
  };
});

const EXPORT = { fileName: 'data.html', mimeType: 'text/html', text: 'notes' };

beforeEach(() => mockFileUris.clear());

test('a PDF is shared under its own name, without path characters', async () => {
  await expoDocuments.sharePdf({ fileName: 'Letter to M&S/Zoë.pdf', html: '' });

  expect(jest.mocked(shareAsync).mock.lastCall[0]).toBe('cache/exports/Letter-to-M-S-Zoë.pdf');
});

test('only the latest shared file stays in the cache', async () => {
  await expoDocuments.sharePdf({ fileName: 'letter.pdf', html: '' });

  await expoDocuments.shareFile(EXPORT);

  expect([...mockFileUris]).toEqual(['cache/exports/data.html']);
});

test('deleting the shared files empties the cache', async () => {
  await expoDocuments.shareFile(EXPORT);

  await expoDocuments.deleteSharedFiles();

  expect(mockFileUris.size).toBe(0);
});
