import * as fs from 'node:fs';

import { inspectPdf, readPageLayout } from '@/core/pdf/inspect';
import { DEFAULT_PLACEMENT, resolvePageNumber, resolveSignatureBox } from '@/core/pdf/placement';
import type { Placement } from '@/core/pdf/types';
import { createMemorySource } from '@/test/fixtures/pdfs';

import { verifyCades } from '../validators/openssl';
import { type PdfsigVerdict, readPdfsigVerdicts } from '../validators/pdfsig';
import {
  findChangedArea,
  readCropSize,
  readWords,
  RENDER_SIZE,
  renderPage,
} from '../validators/poppler';
import { readPyhankoVerdicts } from '../validators/pyhanko';
import { readQpdfWarnings, readUserUnit } from '../validators/qpdf';
import type { Workspace } from './workspace';

const MAX_UPDATE_SIZE = 60_000;
/** Rounding of the image size, and anti-aliasing of the box's edges. */
const PIXEL_TOLERANCE = 2.5;

export interface SignedPair {
  inputPath: string;
  outputPath: string;
}

export function expectSmallAppendedUpdate({ inputPath, outputPath }: SignedPair): void {
  const [input, output] = [fs.readFileSync(inputPath), fs.readFileSync(outputPath)];

  expect(output.subarray(0, input.length).equals(input)).toBe(true);
  expect(output.length - input.length).toBeLessThanOrEqual(MAX_UPDATE_SIZE);
}

/** Checks the newest signature with pdfsig and openssl. */
export function expectValidSignature({ directory, rootPath }: Workspace, outputPath: string): void {
  const verdicts = readPdfsigVerdicts(outputPath, directory);
  const coveringVerdicts = verdicts.filter(({ isWholeFileCovered }) => isWholeFileCovered);

  expect(coveringVerdicts).toMatchObject([
    {
      type: 'ETSI.CAdES.detached',
      signatureStatus: 'Signature is Valid.',
      certificateStatus: 'Certificate is Trusted.',
    },
  ]);
  // The exact list also proves that there is no signingTime, which no validator would flag.
  expect(verifyCades(outputPath, coveringVerdicts[0]!.signedRanges, rootPath)).toEqual({
    message: 'CAdES Verification successful',
    signedAttributes: ['contentType', 'messageDigest', 'id-smime-aa-signingCertificateV2'],
  });
}

export function expectNoNewQpdfWarning({ inputPath, outputPath }: SignedPair): void {
  const inputWarnings = readQpdfWarnings(inputPath);

  expect(readQpdfWarnings(outputPath).filter((line) => !inputWarnings.includes(line))).toEqual([]);
}

export function expectEarlierVerdictsKept(
  { directory, rootPath }: Workspace,
  { inputPath, outputPath }: SignedPair,
): void {
  const omitCoverage = ({ isWholeFileCovered: _, ...verdict }: PdfsigVerdict) => verdict;
  const laterVerdicts = readPdfsigVerdicts(outputPath, directory).filter(
    ({ isWholeFileCovered }) => !isWholeFileCovered,
  );
  expect(laterVerdicts.map(omitCoverage)).toEqual(
    readPdfsigVerdicts(inputPath, directory).map(omitCoverage),
  );

  const [before, after] = readPyhankoVerdicts([inputPath, outputPath], rootPath);
  expect(before).not.toHaveLength(0);
  expect(after?.slice(0, -1)).toEqual(before);
}

/** The heading reads from left to right above the name, and both are horizontal. */
function expectUprightText(outputPath: string, pageNumber: number): void {
  const words = readWords(outputPath, pageNumber);
  const name = words.findLast(({ text }) => text === 'Potpisnik');
  const getDistance = ({ x, y }: { x: number; y: number }) => Math.hypot(x - name!.x, y - name!.y);
  const findNearestWord = (expectedText: string) =>
    words
      .filter(({ text }) => text === expectedText)
      .sort((first, second) => getDistance(first) - getDistance(second))[0];

  expect(name!.width).toBeGreaterThan(name!.height);
  expect(findNearestWord('Test')!.x).toBeLessThan(name!.x);
  expect(findNearestWord('Digitally')!.y).toBeLessThan(name!.y);
}

/**
 * Renders the page with Poppler, and expects the only change to be an upright box where the preview
 * shows it. With `baseline` 'output', the comparison is with the output without its annotations.
 */
export function expectBoxAsPreviewed(
  { inputPath, outputPath }: SignedPair,
  placement: Placement = DEFAULT_PLACEMENT,
  baseline: 'input' | 'output' = 'input',
): void {
  const source = createMemorySource(fs.readFileSync(inputPath));
  const pageNumber = resolvePageNumber(placement.page, inspectPdf(source).pageCount);
  const layout = readPageLayout(source, pageNumber);
  const previewedBox = resolveSignatureBox(placement, layout);

  const after = renderPage(outputPath, pageNumber);
  const before =
    baseline === 'input'
      ? renderPage(inputPath, pageNumber)
      : renderPage(outputPath, pageNumber, ['-hide-annotations']);
  const area = findChangedArea(before, after)!;
  const { width, height } = readCropSize(outputPath, pageNumber);
  const scale = RENDER_SIZE / (Math.max(width, height) * readUserUnit(outputPath, pageNumber));

  const pixelErrors = [
    after.width - layout.width * scale,
    after.height - layout.height * scale,
    ...(['x', 'y', 'width', 'height'] as const).map((key) => area[key] - previewedBox[key] * scale),
  ];
  expect(pixelErrors.filter((error) => !(Math.abs(error) <= PIXEL_TOLERANCE))).toEqual([]);
  expectUprightText(outputPath, pageNumber);
}
