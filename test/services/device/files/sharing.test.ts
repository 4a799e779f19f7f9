import '../native/installFileModules';

import { shareAsync } from 'expo-sharing';
import { basename } from 'node:path';

import { fileStore } from '@/services/device/files/fileStore';
import { sharing } from '@/services/device/files/sharing';

import {
  countAppFiles,
  fileSystemModule,
  readFile,
  toPath,
  writeFile,
} from '../native/fileSystemModule';

/** The user dismisses every sheet, for which the library's JavaScript throws by default. */
const mockOpenSheet = jest.fn(async (_options: { urls: string[] }) => ({ success: false }));

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('react-native-share', () => {
  jest.requireActual('react-native').NativeModules.RNShare = {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: (options: { urls: string[] }) => mockOpenSheet(options),
  };
  return jest.requireActual('react-native-share');
});

const FILE_NAMES = ['Račun 100% #1-signed.pdf', '[📄]-signed.pdf'];

function createDocuments(): string[] {
  return FILE_NAMES.map((name) =>
    writeFile(fileStore.getUri('documents', name), `content ${name}`),
  );
}

function getSharedUris(): string[] {
  return mockOpenSheet.mock.lastCall?.[0].urls ?? [];
}

beforeEach(() => jest.clearAllMocks());

it.each([
  ['sharePdfs', (uri: string) => sharing.sharePdfs([uri])],
  ['openPdf', (uri: string) => sharing.openPdf(uri)],
])('%s hands one document over without a copy', async (_name, share) => {
  const [uri = ''] = createDocuments();
  await share(uri);
  expect(shareAsync).toHaveBeenCalledWith(uri, { mimeType: 'application/pdf' });
});

it('shares several documents under their own names', async () => {
  await sharing.sharePdfs(createDocuments());
  const sharedFiles = getSharedUris().map((uri) => [
    basename(toPath(uri)).normalize(),
    readFile(uri),
  ]);
  expect(sharedFiles).toEqual(FILE_NAMES.map((name) => [name, `content ${name}`]));
});

it('shares several documents from the cache, which the Android provider covers', async () => {
  await sharing.sharePdfs(createDocuments());
  const { cacheDirectory } = fileSystemModule;
  expect(getSharedUris().map((uri) => uri.startsWith(cacheDirectory))).toEqual([true, true]);
});

it('replaces the copies of the previous share', async () => {
  const uris = createDocuments();
  await sharing.sharePdfs(uris);
  await sharing.sharePdfs(uris);
  expect(countAppFiles()).toBe(2 * uris.length);
});

it('opens no sheet for an empty list', async () => {
  await sharing.sharePdfs([]);
  expect(mockOpenSheet).not.toHaveBeenCalled();
  expect(shareAsync).not.toHaveBeenCalled();
});

it('shares text', async () => {
  await sharing.shareText('report');
  expect(mockOpenSheet).toHaveBeenCalledWith(expect.objectContaining({ message: 'report' }));
});
