import { createHash, verify, X509Certificate } from 'node:crypto';

import * as pkijs from 'pkijs';

import { OID } from '@/core/cms/oids';
import { DEFAULT_PLACEMENT } from '@/core/pdf/placement';
import type { TapOptions } from '@/services/card/types';
import type { BatchResult, InspectedFile } from '@/services/signing/types';
import { createPdf } from '@/test/fixtures/pdfs';

import { createSignRequest, createTapOptions, type TestServices } from '../createTestServices';

/** Picks and inspects "1.pdf" to "<fileCount>.pdf"; each has as many pages as its name says. */
export function pickFiles(
  { files, signing }: TestServices,
  fileCount: number,
): Promise<InspectedFile[]> {
  const pickedFiles = Array.from({ length: fileCount }, (_, index) =>
    files.addPickedFile(`${index + 1}.pdf`, createPdf({ pageCount: index + 1 })),
  );
  return Promise.all(pickedFiles.map(signing.inspectFile));
}

export async function signNewFiles(
  services: TestServices,
  fileCount: number,
  options: TapOptions = createTapOptions(),
  request = createSignRequest(),
): Promise<BatchResult> {
  const files = await pickFiles(services, fileCount);
  return services.signing.prepareBatch(files, DEFAULT_PLACEMENT).sign(request, options);
}

/** "signed" or the error code, for each job. */
export function getOutcomes({ jobs }: BatchResult): string[] {
  return jobs.map((job) => (job.status === 'signed' ? job.status : job.error.code));
}

export function readOutputs({ files, history }: TestServices, { jobs }: BatchResult): Uint8Array[] {
  return jobs.flatMap((job) =>
    job.status === 'signed'
      ? [files.readFile(history.getFileUri(job.document.outputFileName))]
      : [],
  );
}

/** Checks the last signature with OpenSSL: it covers the whole file, and its certificate's key made it. */
export function isSignatureValid(pdfBytes: Uint8Array): boolean {
  const pdf = Buffer.from(pdfBytes);
  const [, ...numbers] =
    [...pdf.toString('latin1').matchAll(/\/ByteRange \[0 (\d+) (\d+) (\d+)\]/g)].at(-1) ?? [];
  const [headLength = 0, tailOffset = 0, tailLength = 0] = numbers.map(Number);
  if (tailOffset + tailLength !== pdf.length) return false;

  const contents = Buffer.from(pdf.toString('latin1', headLength + 1, tailOffset - 1), 'hex');
  const { content } = pkijs.ContentInfo.fromBER(new Uint8Array(contents));
  const { certificates = [], signerInfos } = new pkijs.SignedData({ schema: content });
  const [{ signedAttrs, signature } = new pkijs.SignerInfo()] = signerInfos;
  const digest = createHash('sha256')
    .update(pdf.subarray(0, headLength))
    .update(pdf.subarray(tailOffset))
    .digest();
  const digestAttribute = signedAttrs?.attributes.find(({ type }) => type === OID.messageDigest);
  if (!signedAttrs || !digest.equals(digestAttribute?.values[0].valueBlock.valueHexView))
    return false;

  return certificates.some((certificate) => {
    const { publicKey } = new X509Certificate(new Uint8Array(certificate.toSchema().toBER()));
    const signedBytes = new Uint8Array(signedAttrs.encodedValue);
    return verify('sha256', signedBytes, publicKey, signature.valueBlock.valueHexView);
  });
}
