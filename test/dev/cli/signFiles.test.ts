import { spawnSync } from 'node:child_process';
import * as fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { MAX_BATCH_FILE_COUNT } from '@/constants/limits';
import { signFiles } from '@/dev/cli/signFiles';
import { createNonPdfFile, createPdf } from '@/test/fixtures/pdfs';
import { isSignatureValid } from '@/test/services/signing/batches';

const PROJECT_ROOT = path.resolve(__dirname, '../../..');

let baseDirectory: string;

const getPath = (relativePath: string) => path.join(baseDirectory, relativePath);

function signInputs(inputPaths: string[], outputDirectory = 'out') {
  return signFiles({ inputPaths, outputDirectory, baseDirectory, card: { generation: 'old' } });
}

beforeEach(() => {
  baseDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'tapija-cli-'));
  fs.writeFileSync(getPath('a.pdf'), createPdf());
  fs.writeFileSync(getPath('page.html'), createNonPdfFile());
});

afterEach(() => {
  fs.rmSync(baseDirectory, { recursive: true });
  jest.restoreAllMocks();
});

describe('signFiles', () => {
  it('reports each input in order', async () => {
    expect(await signInputs(['page.html', './a.pdf', 'missing.pdf', '.'])).toEqual([
      { inputPath: 'page.html', status: 'failed', errorCode: 'notPdf' },
      { inputPath: './a.pdf', status: 'signed', outputPath: getPath('out/a-signed.pdf') },
      { inputPath: 'missing.pdf', status: 'failed', errorCode: 'readFailed' },
      { inputPath: '.', status: 'failed', errorCode: 'readFailed' },
    ]);
  });

  it('leaves only the signed copies and the test root', async () => {
    await signInputs(['a.pdf', 'page.html']);
    expect(fs.readdirSync(getPath('out'))).toEqual(['a-signed.pdf', 'test-ca.pem']);
  });

  it('signs more files than one batch holds', async () => {
    await signInputs(Array<string>(MAX_BATCH_FILE_COUNT + 1).fill('a.pdf'));
    const signedNames = fs.readdirSync(getPath('out')).filter((name) => name.endsWith('.pdf'));
    expect(signedNames).toHaveLength(MAX_BATCH_FILE_COUNT + 1);
  });

  it('makes the copy of a read-only input writable', async () => {
    fs.chmodSync(getPath('a.pdf'), 0o444);
    await signInputs(['a.pdf']);
    expect(fs.statSync(getPath('out/a-signed.pdf')).mode & 0o777).toBe(0o644);
  });

  it('changes no existing file', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const existingNames = ['a-signed.pdf', 'test-ca.pem'];
    for (const name of existingNames) fs.writeFileSync(getPath(name), name);
    const results = await signInputs(['a.pdf'], '.');
    expect(results).toMatchObject([{ outputPath: getPath('a-signed-2.pdf') }]);
    expect(existingNames.map((name) => fs.readFileSync(getPath(name), 'utf8'))).toEqual(
      existingNames,
    );
    expect(console.warn).toHaveBeenCalledWith(expect.stringContaining('not the test root'));
  });

  it('gives concurrent runs different output names', async () => {
    await Promise.all([signInputs(['a.pdf']), signInputs(['a.pdf'])]);
    expect(fs.readdirSync(getPath('out'))).toEqual([
      'a-signed-2.pdf',
      'a-signed.pdf',
      'test-ca.pem',
    ]);
  });
});

describe('npm run sign', () => {
  function runCommand(...args: string[]) {
    return spawnSync('npm', ['--prefix', PROJECT_ROOT, 'run', '--silent', 'sign', '--', ...args], {
      cwd: baseDirectory,
      env: { ...process.env, NODE_OPTIONS: '--jitless' },
      encoding: 'utf8',
    });
  }

  it("signs a file of the caller's directory without a JIT, and prints only JSON", () => {
    const { status, stdout } = runCommand('--output-directory', 'out', 'a.pdf');
    const result = JSON.parse(stdout);
    expect([status, result]).toMatchObject([0, { inputPath: 'a.pdf', status: 'signed' }]);
    expect(isSignatureValid(fs.readFileSync(result.outputPath))).toBe(true);
  });

  it('reports a usage error on stderr with exit status 2', () => {
    expect(runCommand('a.pdf')).toMatchObject({
      status: 2,
      stdout: '',
      stderr: expect.stringContaining('--output-directory is required'),
    });
  });
});
