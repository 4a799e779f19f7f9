import { bytesToHex } from '@noble/hashes/utils.js';

import { AppError, toAppError } from '@/core/errors';
import { planSignature, type SignaturePlan } from '@/core/pdf/incrementalUpdate';
import type { Placement } from '@/core/pdf/types';
import type { FileStore, PlatformServices, StreamingHash } from '@/services/interfaces';

import { deleteTemporaryFile, readFile } from './fileAccess';
import { hashSource } from './hashSource';
import type { InspectedFile } from './types';

const TEMPORARY_NAME_BYTE_COUNT = 16;

/** A file for which all work that depends on its size is done. */
export interface PreparedFile {
  file: InspectedFile;
  placement: Placement;
  /** A copy of the original, to which the update is appended. */
  temporaryUri: string;
  plan: SignaturePlan;
  /** Has consumed the whole copy. */
  hash: StreamingHash;
}

/** The system may also purge the temporary directory at any time when storage is low. */
export async function assertCopyComplete(
  files: FileStore,
  temporaryUri: string,
  { sourceSize }: SignaturePlan,
): Promise<void> {
  const size = files.exists(temporaryUri)
    ? await readFile(files, temporaryUri, (copy) => copy.size)
    : 0;
  if (size !== sourceSize) {
    throw new AppError('writeFailed', `The copy has ${size} bytes, expected ${sourceSize}`);
  }
}

/**
 * Plans the update, then copies the file and hashes the copy. `onStep` runs between the steps and
 * after each chunk, and may yield, or throw to stop. Rejects with AppError and leaves no copy.
 */
export async function prepareFile(
  { files, cryptography }: Pick<PlatformServices, 'files' | 'cryptography'>,
  file: InspectedFile,
  placement: Placement,
  onStep: () => Promise<void>,
): Promise<PreparedFile> {
  await onStep();
  const plan = await readFile(files, file.uri, (source) => planSignature(source, placement));
  await onStep();

  const temporaryName = bytesToHex(cryptography.getRandomBytes(TEMPORARY_NAME_BYTE_COUNT));
  const temporaryUri = files.getUri('temporary', `${temporaryName}.pdf`);
  try {
    await files.copy(file.uri, temporaryUri);
    await assertCopyComplete(files, temporaryUri, plan);
    const hash = cryptography.createSha256();
    await readFile(files, temporaryUri, (copy) => hashSource(copy, hash, onStep), {
      canReuseBuffer: true,
    });
    return { file, placement, temporaryUri, plan, hash };
  } catch (error) {
    await deleteTemporaryFile(files, temporaryUri);
    throw toAppError(error, 'writeFailed');
  }
}
