import * as fs from 'node:fs';
import * as os from 'node:os';
import path from 'node:path';

import { type FileResult, signFiles, type SignFilesOptions } from '@/dev/cli/signFiles';
import { formatCertificatePem, getRootCertificate } from '@/test/fakes/testCa';

import { createTrustDatabase } from '../validators/pdfsig';

type SignOptions = Pick<SignFilesOptions, 'placement' | 'card'>;

/** A temporary directory that is also an NSS database which trusts the test root. */
export interface Workspace {
  directory: string;
  rootPath: string;
  /** Returns the path of a new file. */
  writeInput(bytes: Uint8Array): string;
  /** Runs the function of `npm run sign`. */
  signFiles(inputPaths: string[], options?: SignOptions): Promise<FileResult[]>;
  /** Returns the path of the signed copy. */
  signFile(inputPath: string, options?: SignOptions): Promise<string>;
}

export function getOutputPath(result: FileResult | undefined): string {
  if (result?.status !== 'signed') throw new Error(`Not signed: ${JSON.stringify(result)}`);
  return result.outputPath;
}

/** Registers the hooks that set the workspace up and delete it. */
export function createWorkspace(): Workspace {
  const directory = path.join(os.tmpdir(), `tapija-conformance-${crypto.randomUUID()}`);
  const rootPath = path.join(directory, 'root.pem');
  let inputCount = 0;

  beforeAll(() => {
    fs.mkdirSync(directory);
    fs.writeFileSync(rootPath, formatCertificatePem(getRootCertificate()));
    createTrustDatabase(directory, rootPath);
  });
  afterAll(() => fs.rmSync(directory, { recursive: true, force: true }));

  const signAll = (inputPaths: string[], options?: SignOptions) =>
    signFiles({ inputPaths, outputDirectory: path.join(directory, 'output'), ...options });
  return {
    directory,
    rootPath,
    writeInput(bytes) {
      const inputPath = path.join(directory, `input-${++inputCount}.pdf`);
      fs.writeFileSync(inputPath, bytes);
      return inputPath;
    },
    signFiles: signAll,
    signFile: async (inputPath, options) => getOutputPath((await signAll([inputPath], options))[0]),
  };
}
