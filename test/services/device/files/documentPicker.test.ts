import '../native/installFileModules';

import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { documentPicker } from '@/services/device/files/documentPicker';
import { fileStore } from '@/services/device/files/fileStore';

import {
  countAppFiles,
  PRIVATE_CONTAINER_URI,
  readFile,
  writeFile,
} from '../native/fileSystemModule';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const PICKER_URI =
  Platform.OS === 'ios'
    ? `${PRIVATE_CONTAINER_URI}tmp/me.tapija.app-Inbox/`
    : 'content://provider/';

/** Without copyToCacheDirectory, iOS gives its own copy and Android a content URI. */
function offerFile(name: string, content: string, mode?: number) {
  const lastSegment = Platform.OS === 'ios' ? name : `primary:${content}`;
  return { name, uri: writeFile(PICKER_URI + encodeURIComponent(lastSegment), content, mode) };
}

function pickAssets(...assets: { name: string; uri: string }[]) {
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: assets.map((asset) => ({ ...asset, lastModified: 0 })),
  });
  return documentPicker.pickPdfs({ multiple: true });
}

it.each([false, true])('asks for PDFs with multiple: %s', async (multiple) => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  await documentPicker.pickPdfs({ multiple });
  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    type: 'application/pdf',
    multiple,
    copyToCacheDirectory: false,
  });
});

it('resolves no file when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  await expect(documentPicker.pickPdfs({ multiple: false })).resolves.toEqual([]);
});

it('returns readable copies under their display names, in order', async () => {
  const files = await pickAssets(offerFile('Račun #1 100%?.pdf', 'one'), offerFile('[2]', 'two'));
  expect(files.map(({ uri, fileName }) => [fileName, readFile(uri)])).toEqual([
    ['Račun #1 100%?.pdf', 'one'],
    ['[2]', 'two'],
  ]);
});

it('composes a decomposed name', async () => {
  const [file] = await pickAssets(offerFile('Račun.pdf'.normalize('NFD'), 'one'));
  expect(file?.fileName).toBe('Račun.pdf');
});

it('fails only the file that cannot be copied', async () => {
  const files = await pickAssets(
    { name: 'a.pdf', uri: `${PICKER_URI}gone` },
    offerFile('b', 'two'),
  );
  expect(files.map(({ uri }) => fileStore.exists(uri))).toEqual([false, true]);
});

it('leaves no copy after clearTemporaryFiles', async () => {
  await pickAssets(offerFile('a.pdf', 'one'));
  await fileStore.clearTemporaryFiles();
  expect(countAppFiles()).toBe(0);
});

it('allows appending to a working copy of a read-only file', async () => {
  const [file] = await pickAssets(offerFile('a.pdf', 'one', 0o444));
  const workingUri = fileStore.getUri('temporary', 'a.pdf');
  await fileStore.copy(file!.uri, workingUri);
  expect(() => fileStore.openWriter(workingUri).close()).not.toThrow();
});
