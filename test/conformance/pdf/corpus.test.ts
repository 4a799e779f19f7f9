import * as fs from 'node:fs';
import path from 'node:path';

import { inspectPdf } from '@/core/pdf/inspect';
import type { FileResult } from '@/dev/cli/signFiles';
import { createMemorySource } from '@/test/fixtures/pdfs';

import {
  expectBoxAsPreviewed,
  expectEarlierVerdictsKept,
  expectNoNewQpdfWarning,
  expectSmallAppendedUpdate,
  expectValidSignature,
} from './expectations';
import { createWorkspace, getOutputPath } from './workspace';

interface ManifestEntry {
  file: string;
  /** "signed" or an error code. A file marked "damaged" may also be validly signed. */
  expected: string;
  pageCount: number | null;
  existingSignatureCount: number;
}

const conformanceDirectory = process.env.CONFORMANCE_DIRECTORY ?? '';
const testWithCorpus = conformanceDirectory ? test : test.skip;
const corpusDirectory = path.resolve(conformanceDirectory, 'corpus');
const manifest: ManifestEntry[] = conformanceDirectory
  ? JSON.parse(fs.readFileSync(path.join(corpusDirectory, 'manifest.json'), 'utf8'))
  : [];

const workspace = createWorkspace();
let results: FileResult[];

beforeAll(async () => {
  results = await workspace.signFiles(manifest.map(({ file }) => path.join(corpusDirectory, file)));
});

testWithCorpus('the manifest lists every file of the corpus', () => {
  const fileNames = fs.readdirSync(corpusDirectory).filter((name) => name.endsWith('.pdf'));

  expect(manifest.map(({ file }) => file).sort()).toEqual(fileNames.sort());
});

for (const [index, entry] of manifest.entries()) {
  test(`${entry.file} is ${entry.expected}`, () => {
    const result = results[index]!;
    if (result.status === 'failed') {
      expect(result.errorCode).toBe(entry.expected);
      return;
    }
    const pair = { inputPath: result.inputPath, outputPath: getOutputPath(result) };

    expect(['signed', 'damaged']).toContain(entry.expected);
    expect(inspectPdf(createMemorySource(fs.readFileSync(pair.inputPath)))).toEqual({
      pageCount: entry.pageCount,
      signatureCount: entry.existingSignatureCount,
    });
    expectSmallAppendedUpdate(pair);
    expectValidSignature(workspace, pair.outputPath);
    expectNoNewQpdfWarning(pair);
    expectBoxAsPreviewed(pair);
    if (entry.existingSignatureCount > 0) expectEarlierVerdictsKept(workspace, pair);
  });
}
