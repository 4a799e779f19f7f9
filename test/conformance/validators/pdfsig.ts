import { readProgramOutput, runProgram } from './runProgram';

export interface PdfsigVerdict {
  fieldName: string | undefined;
  signerName: string | undefined;
  type: string | undefined;
  signatureStatus: string | undefined;
  certificateStatus: string | undefined;
  isWholeFileCovered: boolean;
  /** [start, end] of each range. */
  signedRanges: [number, number][];
}

/** Creates an NSS database in `directory` that trusts the PEM certificate at `rootPath`. */
export function createTrustDatabase(directory: string, rootPath: string): void {
  const database = ['-d', `sql:${directory}`];
  readProgramOutput('certutil', ['-N', ...database, '--empty-password']);
  readProgramOutput('certutil', ['-A', ...database, '-n', 'root', '-t', 'CT,C,C', '-i', rootPath]);
}

function parseVerdict(report: string): PdfsigVerdict {
  const getField = (label: string) => new RegExp(`- ${label}: (.*)`).exec(report)?.[1];
  const ranges = (getField('Signed Ranges') ?? '').matchAll(/\[(\d+) - (\d+)\]/g);
  return {
    fieldName: getField('Signature Field Name'),
    signerName: getField('Signer Certificate Common Name'),
    type: getField('Signature Type'),
    signatureStatus: getField('Signature Validation'),
    certificateStatus: getField('Certificate Validation'),
    isWholeFileCovered: report.includes('- Total document signed'),
    signedRanges: Array.from(ranges, ([, start, end]) => [Number(start), Number(end)]),
  };
}

/** Returns one verdict for each signature field, empty ones included. */
export function readPdfsigVerdicts(filePath: string, databaseDirectory: string): PdfsigVerdict[] {
  const args = ['-nssdir', `sql:${databaseDirectory}`, '-no-ocsp', filePath];
  const [, ...reports] = runProgram('pdfsig', args)
    .stdout.toString()
    .split(/^Signature #\d+:$/m);
  return reports.map(parseVerdict);
}
