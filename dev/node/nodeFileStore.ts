import * as fs from 'node:fs';
import { copyFile } from 'node:fs/promises';
import path from 'node:path';

import type {
  DirectoryName,
  FileReader,
  FileStore,
  FileWriter,
  ReaderOptions,
} from '@/services/interfaces';

function openReader(filePath: string, { canReuseBuffer }: ReaderOptions = {}): FileReader {
  const stats = fs.statSync(filePath);
  if (!stats.isFile()) throw new Error(`${filePath} is not a regular file`);
  const descriptor = fs.openSync(filePath, 'r');
  let buffer = new Uint8Array();
  return {
    size: stats.size,
    read(offset, length) {
      // V8 lets 32 MiB of dead buffers pile up before it collects them.
      if (!canReuseBuffer || buffer.length < length) buffer = new Uint8Array(length);
      return buffer.subarray(0, fs.readSync(descriptor, buffer, 0, length, offset));
    },
    close: () => fs.closeSync(descriptor),
  };
}

function openWriter(filePath: string): FileWriter {
  const descriptor = fs.openSync(filePath, 'a');
  return {
    write: (bytes) => fs.appendFileSync(descriptor, bytes),
    close: () => fs.closeSync(descriptor),
  };
}

/** A FileStore in subdirectories of `rootDirectory`. Its URIs are file system paths. */
export function createNodeFileStore(rootDirectory: string): FileStore {
  function getUri(directory: DirectoryName, fileName = ''): string {
    return path.join(rootDirectory, directory, fileName);
  }

  function listFileNames(directory: DirectoryName): string[] {
    return fs.readdirSync(getUri(directory));
  }

  fs.mkdirSync(getUri('documents'), { recursive: true });
  fs.mkdirSync(getUri('temporary'), { recursive: true });

  return {
    getUri,
    listFileNames,
    openReader,
    openWriter,
    exists: fs.existsSync,
    async copy(sourcePath, destinationPath) {
      const mode = fs.constants.COPYFILE_EXCL | fs.constants.COPYFILE_FICLONE;
      await copyFile(sourcePath, destinationPath, mode);
      // The copy of a read-only file is read-only too.
      fs.chmodSync(destinationPath, fs.statSync(destinationPath).mode | fs.constants.S_IWUSR);
    },
    async move(sourcePath, destinationPath) {
      if (fs.existsSync(destinationPath)) throw new Error(`${destinationPath} exists`);
      fs.renameSync(sourcePath, destinationPath);
    },
    delete: async (filePath) => fs.rmSync(filePath, { force: true }),
    async clearTemporaryFiles() {
      for (const fileName of listFileNames('temporary')) fs.rmSync(getUri('temporary', fileName));
    },
  };
}
