import * as fs from 'node:fs';
import path from 'node:path';

import { createOutputFileName } from '@/services/storage/outputFileName';
import { formatCertificatePem, getRootCertificate } from '@/test/fakes/testCa';

const ROOT_CERTIFICATE_FILE_NAME = 'test-ca.pem';

/** Returns false if `filePath` exists. The check is atomic, so concurrent runs cannot both win. */
function createNewFile(filePath: string, content = ''): boolean {
  try {
    fs.writeFileSync(filePath, content, { flag: 'wx' });
    return true;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EEXIST') return false;
    throw error;
  }
}

/** Leaves an existing file alone, with a warning if its content differs. */
export function writeRootCertificate(outputDirectory: string): void {
  const filePath = path.join(outputDirectory, ROOT_CERTIFICATE_FILE_NAME);
  const pem = formatCertificatePem(getRootCertificate());
  // A prefix is what a concurrent run has written so far.
  if (!createNewFile(filePath, pem) && !pem.startsWith(fs.readFileSync(filePath, 'utf8'))) {
    console.warn(`sign: ${filePath} exists and is not the test root certificate; it is unchanged`);
  }
}

/** Moves `signedPath` to an unused "<name>-signed.pdf" in `outputDirectory`, and returns that path. */
export function moveToOutputDirectory(
  signedPath: string,
  inputFileName: string,
  outputDirectory: string,
): string {
  const isInUse = (fileName: string) => !createNewFile(path.join(outputDirectory, fileName));
  const outputPath = path.join(outputDirectory, createOutputFileName(inputFileName, isInUse));
  try {
    fs.renameSync(signedPath, outputPath);
  } catch (error) {
    fs.rmSync(outputPath);
    throw error;
  }
  return outputPath;
}
