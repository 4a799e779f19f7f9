import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { test } from '@playwright/test';

import { createTrustDatabase, readPdfsigVerdicts } from '@/test/conformance/validators/pdfsig';
import { readProgramOutput } from '@/test/conformance/validators/runProgram';
import { formatCertificatePem, getRootCertificate } from '@/test/fakes/testCa';

export const VALID_SIGNATURE = {
  signatureStatus: 'Signature is Valid.',
  certificateStatus: 'Certificate is Trusted.',
  isWholeFileCovered: true,
};

/** Returns pdfsig's verdicts, with the test root as the only trust anchor. */
export function validateSignatures(filePath: string) {
  const directory = test.info().outputPath('trust');
  const rootPath = path.join(directory, 'root.pem');
  mkdirSync(directory, { recursive: true });
  writeFileSync(rootPath, formatCertificatePem(getRootCertificate()));
  createTrustDatabase(directory, rootPath);
  return readPdfsigVerdicts(filePath, directory);
}

interface QpdfField {
  pageposfrom1: number;
  annotation: { object: string };
}

/** Returns the page and /Rect of the only signature widget, as qpdf reads them. */
export function readSignatureWidget(filePath: string) {
  const json = JSON.parse(readProgramOutput('qpdf', ['--json=2', filePath]).toString());
  const [{ pageposfrom1, annotation }]: [QpdfField] = json.acroform.fields;
  const rectangle: number[] = json.qpdf[1][`obj:${annotation.object}`].value['/Rect'];
  return { pageNumber: pageposfrom1, rectangle };
}
