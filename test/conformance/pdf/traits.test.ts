import { DEFAULT_PLACEMENT } from '@/core/pdf/placement';
import type { FileResult } from '@/dev/cli/signFiles';
import { PDF_TRAITS } from '@/test/fixtures/pdfTraits';

import {
  expectBoxAsPreviewed,
  expectNoNewQpdfWarning,
  expectSmallAppendedUpdate,
  expectValidSignature,
} from './expectations';
import { createWorkspace, getOutputPath } from './workspace';

const workspace = createWorkspace();
let results: FileResult[];

beforeAll(async () => {
  const inputPaths = PDF_TRAITS.map(({ createFile }) => workspace.writeInput(createFile()));
  results = await workspace.signFiles(inputPaths);
});

it.each(PDF_TRAITS.map(({ name }, index) => [name, index] as const))('signs %s', (_, index) => {
  const pair = { inputPath: results[index]!.inputPath, outputPath: getOutputPath(results[index]) };

  expectSmallAppendedUpdate(pair);
  expectValidSignature(workspace, pair.outputPath);
  expectNoNewQpdfWarning(pair);
  // Poppler cannot render some of the inputs, and none of them has a visible annotation.
  expectBoxAsPreviewed(pair, DEFAULT_PLACEMENT, 'output');
});
