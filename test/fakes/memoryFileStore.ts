import type { DirectoryName, FileStore, PickedFile } from '@/services/interfaces';

import { createFaultInjector, type FaultInjector } from './faultInjector';

const MAX_FILE_NAME_BYTES = 255;

export interface MemoryFileStore extends FileStore {
  /** Stores a file as the picker's copy. Not subject to injected faults. */
  addPickedFile(fileName: string, bytes: Uint8Array): PickedFile;
  readFile(uri: string): Uint8Array;
  listUris(): string[];
  /** The number of readers and writers that are not closed. */
  getOpenHandleCount(): number;
}

interface MemoryFileStoreOptions {
  faults?: FaultInjector;
  initialFiles?: Iterable<readonly [uri: string, bytes: Uint8Array]>;
  /** Awaited after a move, copy or delete; `bytes` is undefined if the file no longer exists. */
  onChange?(uri: string, bytes: Uint8Array | undefined): Promise<void>;
}

function getDirectoryUri(directory: DirectoryName | 'picked'): string {
  return `memory://${directory}/`;
}

export function getMemoryFileName(uri: string): string {
  return decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
}

export function isMemoryDocumentUri(uri: string): boolean {
  return uri.startsWith(getDirectoryUri('documents'));
}

/** Doubles the underlying buffer when it is full, so that appending takes linear time. */
function appendBytes(content: Uint8Array, bytes: Uint8Array): Uint8Array {
  const length = content.length + bytes.length;
  let buffer = content.buffer;
  if (length > buffer.byteLength) {
    buffer = new ArrayBuffer(Math.max(length, 2 * content.length));
    new Uint8Array(buffer).set(content);
  }
  const result = new Uint8Array(buffer, 0, length);
  result.set(bytes, content.length);
  return result;
}

export function createMemoryFileStore({
  faults = createFaultInjector(),
  initialFiles = [],
  onChange,
}: MemoryFileStoreOptions = {}): MemoryFileStore {
  const contents = new Map(initialFiles);
  const openHandles = new Set<object>();
  let pickedFileCount = 0;

  function readFile(uri: string): Uint8Array {
    const content = contents.get(uri);
    if (!content) throw new Error(`ENOENT: no file at ${uri}`);
    return content;
  }

  function assertCreatable(uri: string): void {
    if (contents.has(uri)) throw new Error(`EEXIST: a file exists at ${uri}`);
    const byteCount = new TextEncoder().encode(getMemoryFileName(uri)).length;
    if (byteCount > MAX_FILE_NAME_BYTES) {
      throw new Error(`ENAMETOOLONG: ${byteCount} bytes, expected at most ${MAX_FILE_NAME_BYTES}`);
    }
  }

  function openHandle() {
    const handle = {
      assertOpen() {
        if (!openHandles.has(handle)) throw new Error('EBADF: the file handle is closed');
      },
      close: () => void openHandles.delete(handle),
    };
    openHandles.add(handle);
    return handle;
  }

  async function deleteFile(uri: string): Promise<void> {
    if (!contents.has(uri)) return;
    faults.checkMutation('delete');
    contents.delete(uri);
    await onChange?.(uri, undefined);
  }

  return {
    getUri(directory, fileName) {
      if (fileName.includes('/')) throw new Error(`fileName "${fileName}" has a path separator`);
      return getDirectoryUri(directory) + encodeURIComponent(fileName);
    },
    listFileNames: (directory) =>
      [...contents.keys()]
        .filter((uri) => uri.startsWith(getDirectoryUri(directory)))
        .map(getMemoryFileName),
    exists: (uri) => contents.has(uri),
    openReader(uri) {
      const content = readFile(uri);
      const { assertOpen, close } = openHandle();
      return {
        size: content.length,
        read(offset, length) {
          assertOpen();
          return content.slice(offset, offset + length);
        },
        close,
      };
    },
    openWriter(uri) {
      if (!contents.has(uri)) {
        assertCreatable(uri);
        faults.checkMutation('write');
        contents.set(uri, new Uint8Array());
      }
      const { assertOpen, close } = openHandle();
      return {
        write(bytes) {
          assertOpen();
          faults.checkMutation('write');
          contents.set(uri, appendBytes(readFile(uri), bytes));
        },
        close,
      };
    },
    async copy(sourceUri, destinationUri) {
      const content = readFile(sourceUri);
      assertCreatable(destinationUri);
      // A failed copy leaves a partial file, as it does on a real file system.
      contents.set(destinationUri, content.slice(0, 1));
      faults.checkMutation('write');
      contents.set(destinationUri, content.slice());
      await onChange?.(destinationUri, content);
    },
    async move(sourceUri, destinationUri) {
      const content = readFile(sourceUri);
      assertCreatable(destinationUri);
      faults.checkMutation('rename');
      contents.set(destinationUri, content);
      contents.delete(sourceUri);
      await onChange?.(destinationUri, content);
      await onChange?.(sourceUri, undefined);
    },
    delete: deleteFile,
    async clearTemporaryFiles() {
      for (const uri of [...contents.keys()]) {
        if (!isMemoryDocumentUri(uri)) await deleteFile(uri);
      }
    },
    addPickedFile(fileName, bytes) {
      const uri = `${getDirectoryUri('picked')}${pickedFileCount++}.pdf`;
      contents.set(uri, new Uint8Array(bytes));
      return { uri, fileName };
    },
    readFile,
    listUris: () => [...contents.keys()],
    getOpenHandleCount: () => openHandles.size,
  };
}
