import { toAppError } from '@/core/errors';
import type { ByteSource } from '@/core/pdf/types';
import type { FileStore, ReaderOptions } from '@/services/interfaces';

/** Returns the result of `operation`, and reports any error of the platform as readFailed. */
function runRead<Result>(operation: () => Result): Result {
  try {
    return operation();
  } catch (error) {
    throw toAppError(error, 'readFailed');
  }
}

/** Opens `uri` for the duration of `readSource`. */
export async function readFile<Result>(
  files: FileStore,
  uri: string,
  readSource: (source: ByteSource) => Result | Promise<Result>,
  options?: ReaderOptions,
): Promise<Result> {
  const reader = runRead(() => files.openReader(uri, options));
  try {
    return await readSource({
      size: reader.size,
      read: (offset, length) => runRead(() => reader.read(offset, length)),
    });
  } finally {
    runRead(() => reader.close());
  }
}

export function appendToFile(files: FileStore, uri: string, bytes: Uint8Array): void {
  const writer = files.openWriter(uri);
  try {
    writer.write(bytes);
  } finally {
    writer.close();
  }
}

/** Never rejects: the next start deletes a temporary file that cannot be deleted now. */
export async function deleteTemporaryFile(files: FileStore, uri: string): Promise<void> {
  await files.delete(uri).catch(() => undefined);
}
