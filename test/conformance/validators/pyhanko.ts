import path from 'node:path';

import { findProgram, readProgramOutput } from './runProgram';

/** `error` replaces the other results if pyHanko cannot validate the signature. */
export interface PyhankoVerdict {
  fieldName: string;
  isIntact?: boolean;
  isValid?: boolean;
  isTrusted?: boolean;
  /** Every change after the signature is one that it permits. */
  areLaterChangesAllowed?: boolean;
  error?: string;
}

/** Returns the verdicts for each of `filePaths`, oldest signature first. */
export function readPyhankoVerdicts(filePaths: string[], rootPath: string): PyhankoVerdict[][] {
  // The command line cannot relax the diff policy, so the script runs in pyHanko's own Python.
  const python = path.join(path.dirname(findProgram('pyhanko')), 'python');
  const scriptPath = path.join(__dirname, 'pyhanko_verdicts.py');
  return JSON.parse(readProgramOutput(python, [scriptPath, rootPath, ...filePaths]).toString());
}
