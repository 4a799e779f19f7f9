import type { CmsEncoder } from '@/core/cms/signedData';
import type { Certificate } from '@/core/cms/types';
import { toAppError } from '@/core/errors';
import {
  buildSignatureUpdate,
  embedSignature,
  type SignatureUpdate,
} from '@/core/pdf/incrementalUpdate';
import type { FileStore } from '@/services/interfaces';
import type { HistoryService, SignedDocument } from '@/services/storage/types';

import { appendToFile } from './fileAccess';
import { assertCopyComplete, type PreparedFile } from './prepareFile';
import type { SignatureBoxText } from './types';

/** What the files of one tap share. */
export interface SigningContext {
  certificate: Certificate;
  cms: CmsEncoder;
  boxText: SignatureBoxText;
}

/** A file that lacks only the card's signature of `signedAttributes`. */
export interface PendingSignature {
  prepared: PreparedFile;
  context: SigningContext;
  signingDate: Date;
  update: SignatureUpdate;
  signedAttributes: Uint8Array;
}

/** Runs while the card is held, so it touches no file. */
export function createPendingSignature(
  prepared: PreparedFile,
  context: SigningContext,
  signingDate: Date,
): PendingSignature {
  const { certificate, cms, boxText } = context;
  const update = buildSignatureUpdate(prepared.plan, {
    boxContent: {
      heading: boxText.heading,
      signerName: certificate.subjectName,
      signingTime: boxText.formatSigningTime(signingDate),
    },
    signingDate,
    reservedSize: cms.maxLength,
  });
  const hash = prepared.hash.copy();
  hash.update(update.head);
  hash.update(update.tail);
  const signedAttributes = cms.encodeSignedAttributes(hash.digest());
  return { prepared, context, signingDate, update, signedAttributes };
}

/** Appends the update to the copy, and moves the copy into the history. Rejects with AppError. */
export async function saveSignature(
  { files, history }: { files: FileStore; history: HistoryService },
  { prepared, context, signingDate, update, signedAttributes }: PendingSignature,
  signature: Uint8Array,
): Promise<SignedDocument> {
  const { file, placement, plan, temporaryUri } = prepared;
  const { certificate, cms } = context;
  try {
    const updateBytes = embedSignature(update, cms.encodeContentInfo(signedAttributes, signature));
    await assertCopyComplete(files, temporaryUri, plan);
    appendToFile(files, temporaryUri, updateBytes);
    return await history.addDocument(temporaryUri, {
      fileName: file.fileName,
      outputSize: plan.sourceSize + updateBytes.length,
      signedAt: signingDate.toISOString(),
      signerName: certificate.subjectName,
      certSerial: certificate.serialNumber,
      isQualified: certificate.isQualified,
      pageCount: file.pageCount,
      placement,
    });
  } catch (error) {
    throw toAppError(error, 'writeFailed');
  }
}
