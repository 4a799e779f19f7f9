import '../native/installFileModules';

import { createNodeFileStore } from '@/dev/node/nodeFileStore';
import { fileStore } from '@/services/device/files/fileStore';
import type { DirectoryName, FileStore } from '@/services/interfaces';
import { createMemoryFileStore } from '@/test/fakes/memoryFileStore';

import { EXTERNAL_URI, toPath } from '../native/fileSystemModule';

const FILE_NAMES = [
  'Ugovor č. 5 – Šćepanović.pdf',
  'Уговор.pdf',
  '📄✍️.pdf',
  '100% %20 %zz.pdf',
  'a#b?c=d&e.pdf',
  "[1] (it's) ^~!+|\\.pdf",
  ' no extension ',
  `${'n'.repeat(251)}.pdf`,
];

describe.each<[string, () => FileStore]>([
  ['device', () => fileStore],
  ['memory', () => createMemoryFileStore()],
  ['Node', () => createNodeFileStore(toPath(EXTERNAL_URI))],
])('FileStore contract: %s', (_name, createStore) => {
  let files: FileStore;

  beforeEach(() => {
    files = createStore();
  });

  function appendBytes(directory: DirectoryName, fileName: string, bytes: Uint8Array): string {
    const uri = files.getUri(directory, fileName);
    const writer = files.openWriter(uri);
    writer.write(bytes);
    writer.close();
    return uri;
  }

  function createFile(directory: DirectoryName, fileName: string, ...bytes: number[]): string {
    return appendBytes(directory, fileName, Uint8Array.from(bytes));
  }

  function readBytes(uri: string, offset = 0, length = 100): number[] {
    const reader = files.openReader(uri);
    const bytes = reader.read(offset, length);
    reader.close();
    return [...bytes];
  }

  it('lists no file in a new directory', () => {
    expect([...files.listFileNames('documents')]).toEqual([]);
  });

  it.each(FILE_NAMES)('lists and reads a file named "%s"', (fileName) => {
    createFile('documents', fileName, 1);
    expect([...files.listFileNames('documents')]).toEqual([fileName]);
    expect(readBytes(files.getUri('documents', fileName))).toEqual([1]);
  });

  it('appends to an existing file', () => {
    createFile('temporary', 'a', 1, 2);
    expect(readBytes(createFile('temporary', 'a', 3))).toEqual([1, 2, 3]);
  });

  it('writes only the bytes of a subarray', () => {
    const uri = appendBytes('temporary', 'a', Uint8Array.of(1, 2, 3, 4).subarray(1, 3));
    expect(readBytes(uri)).toEqual([2, 3]);
  });

  it('reports the size of a file', () => {
    const reader = files.openReader(createFile('temporary', 'a', 1, 2, 3));
    expect(reader.size).toBe(3);
    reader.close();
  });

  it('reads at offsets in any order', () => {
    const reader = files.openReader(createFile('temporary', 'a', 1, 2, 3, 4));
    expect([...reader.read(2, 2), ...reader.read(0, 1)]).toEqual([3, 4, 1]);
    reader.close();
  });

  it.each([
    [2, [3]],
    [3, []],
    [9, []],
  ])('returns what is left of 3 bytes at offset %i', (offset, expectedBytes) => {
    expect(readBytes(createFile('temporary', 'a', 1, 2, 3), offset)).toEqual(expectedBytes);
  });

  it('throws when it opens a missing file for reading', () => {
    expect(() => files.openReader(files.getUri('temporary', 'missing'))).toThrow();
  });

  it('makes a copy that changes independently', async () => {
    const sourceUri = createFile('documents', 'a', 1);
    await files.copy(sourceUri, files.getUri('temporary', 'b'));
    expect(readBytes(createFile('temporary', 'b', 2))).toEqual([1, 2]);
    expect(readBytes(sourceUri)).toEqual([1]);
  });

  it('moves a file to the other directory', async () => {
    const sourceUri = createFile('temporary', 'a', 1);
    await files.move(sourceUri, files.getUri('documents', 'b'));
    expect(readBytes(files.getUri('documents', 'b'))).toEqual([1]);
    expect(files.exists(sourceUri)).toBe(false);
  });

  describe.each(['copy', 'move'] as const)('%s', (method) => {
    it('rejects an existing destination and changes neither file', async () => {
      const sourceUri = createFile('temporary', 'a', 1);
      const destinationUri = createFile('documents', 'b', 2);
      await expect(files[method](sourceUri, destinationUri)).rejects.toBeDefined();
      expect([readBytes(sourceUri), readBytes(destinationUri)]).toEqual([[1], [2]]);
    });

    it('rejects a missing source', async () => {
      const result = files[method](files.getUri('temporary', 'a'), files.getUri('documents', 'b'));
      await expect(result).rejects.toBeDefined();
    });
  });

  it('deletes a file', async () => {
    const uri = createFile('documents', 'a', 1);
    await files.delete(uri);
    expect(files.exists(uri)).toBe(false);
  });

  it('ignores the deletion of a missing file', async () => {
    await expect(files.delete(files.getUri('documents', 'missing'))).resolves.toBeUndefined();
  });

  it('clears temporary files and keeps documents', async () => {
    const uris = [createFile('temporary', 'a', 1), createFile('documents', 'b', 2)];
    await files.clearTemporaryFiles();
    expect(uris.map((uri) => files.exists(uri))).toEqual([false, true]);
  });

  it('writes to a URI that it gave before the temporary files were cleared', async () => {
    const uri = createFile('temporary', 'a', 1);
    await files.clearTemporaryFiles();
    await files.copy(createFile('documents', 'b', 2), uri);
    expect(readBytes(uri)).toEqual([2]);
  });
});
