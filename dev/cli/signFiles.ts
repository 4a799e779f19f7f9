import * as fs from 'node:fs';
import path from 'node:path';

import { utf8ToBytes } from '@noble/hashes/utils.js';

import { MAX_BATCH_FILE_COUNT } from '@/constants/limits';
import { AppError, toAppError, type ErrorCode } from '@/core/errors';
import { DEFAULT_PLACEMENT } from '@/core/pdf/placement';
import type { Placement } from '@/core/pdf/types';
import { createNodePlatform } from '@/dev/node/createNodePlatform';
import { SILENT_TAP_OPTIONS } from '@/dev/node/silentTapOptions';
import { runInTemporaryDirectory } from '@/dev/node/temporaryDirectory';
import { TEST_CREDENTIALS } from '@/dev/testCredentials';
import { createI18n } from '@/locales/i18n';
import { createSignatureBoxText } from '@/locales/signatureBoxText';
import { createCardConnector } from '@/services/card/cardConnector';
import { createSigningService } from '@/services/signing/signingService';
import { createCardAccessService } from '@/services/storage/cardAccessService';
import { createHistoryService } from '@/services/storage/historyService';
import { FakeCard, type FakeCardOptions } from '@/test/fakes/FakeCard';

import { moveToOutputDirectory, writeRootCertificate } from './outputDirectory';

export interface SignFilesOptions {
  inputPaths: string[];
  outputDirectory: string;
  /** Relative paths resolve against it. Default: the working directory. */
  baseDirectory?: string;
  /** Default: DEFAULT_PLACEMENT. */
  placement?: Placement;
  /** The generation, key type, holder and other traits of the simulated card. */
  card?: Partial<FakeCardOptions>;
  /** Receives the results in input order, as each batch ends. */
  onResult?(result: FileResult): void;
}

/** `inputPath` is as given, and `outputPath` is absolute. */
export type FileResult = { inputPath: string } & (
  { status: 'signed'; outputPath: string } | { status: 'failed'; errorCode: ErrorCode }
);

/** The production services, with the simulated card and with their files in `workDirectory`. */
async function createServices(workDirectory: string, cardOptions: Partial<FakeCardOptions> = {}) {
  const { credentials = TEST_CREDENTIALS } = cardOptions;
  const { documentNumber, birthDate, expiryDate } = credentials;
  const platform = createNodePlatform(workDirectory);
  const cardAccess = createCardAccessService(platform);
  await cardAccess.saveAccess({ kind: 'mrz', documentNumber, birthDate, expiryDate });

  const cardTransport = new FakeCard({ ...cardOptions, credentials });
  const connector = createCardConnector({ ...platform, cardTransport, cardAccess });
  const history = createHistoryService(platform);
  const signing = createSigningService({ ...platform, connector, history });
  const boxText = createSignatureBoxText(createI18n('en'));
  const request = { pin: utf8ToBytes(credentials.pin), isLastTryConfirmed: false, boxText };
  return { signing, history, request };
}

/** Signs `inputPaths` in one tap, and returns their results in order. */
async function signBatch(
  { signing, history, request }: Awaited<ReturnType<typeof createServices>>,
  inputPaths: string[],
  { baseDirectory = '.', outputDirectory, placement = DEFAULT_PLACEMENT }: SignFilesOptions,
): Promise<FileResult[]> {
  const inspections = await Promise.all(
    inputPaths.map(async (inputPath) => {
      const file = {
        uri: path.resolve(baseDirectory, inputPath),
        fileName: path.basename(inputPath),
      };
      return { inputPath, outcome: await signing.inspectFile(file).catch(toAppError) };
    }),
  );
  const files = inspections.flatMap(({ outcome }) =>
    outcome instanceof AppError ? [] : [outcome],
  );
  const { jobs } = await signing.prepareBatch(files, placement).sign(request, SILENT_TAP_OPTIONS);

  return inspections.map(({ inputPath, outcome }): FileResult => {
    const job = jobs.find(({ file }) => file === outcome);
    if (job?.status !== 'signed') {
      return { inputPath, status: 'failed', errorCode: toAppError(job?.error ?? outcome).code };
    }
    try {
      const signedPath = history.getFileUri(job.document.outputFileName);
      const outputPath = moveToOutputDirectory(signedPath, job.file.fileName, outputDirectory);
      return { inputPath, status: 'signed', outputPath };
    } catch {
      return { inputPath, status: 'failed', errorCode: 'writeFailed' };
    }
  });
}

/**
 * Signs each input with the simulated card, and writes the signed copies and test-ca.pem to
 * `outputDirectory`. Changes no existing file. Rejects only if that directory is not writable.
 */
export async function signFiles(options: SignFilesOptions): Promise<FileResult[]> {
  const { inputPaths, baseDirectory = '.' } = options;
  const outputDirectory = path.resolve(baseDirectory, options.outputDirectory);
  fs.mkdirSync(outputDirectory, { recursive: true });
  writeRootCertificate(outputDirectory);

  // On the file system of the output, so that a signed copy appears there by a rename.
  return runInTemporaryDirectory(outputDirectory, async (workDirectory) => {
    const services = await createServices(workDirectory, options.card);
    const results: FileResult[] = [];
    for (let start = 0; start < inputPaths.length; start += MAX_BATCH_FILE_COUNT) {
      const batchPaths = inputPaths.slice(start, start + MAX_BATCH_FILE_COUNT);
      for (const result of await signBatch(services, batchPaths, { ...options, outputDirectory })) {
        results.push(result);
        options.onResult?.(result);
      }
    }
    return results;
  });
}
