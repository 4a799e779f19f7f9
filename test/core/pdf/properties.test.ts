import * as fc from 'fast-check';

import { PDF_ERROR_CODES } from '@/core/errors';
import { inspectPdf, readPageLayout } from '@/core/pdf/inspect';
import { resolveSignatureBox, SIGNATURE_BOX_SIZE } from '@/core/pdf/placement';
import { CORNERS, type Placement } from '@/core/pdf/types';
import { createCertifiedPdf, createMemorySource, createPdf } from '@/test/fixtures/pdfs';
import { appendRevision, toBytes } from '@/test/fixtures/pdfWriter';

import { catchAppError, signFile } from './signForTest';

const SEED = 20_270_110;
const TOLERANCE = 0.001;

const fileArbitrary = fc.constantFrom(
  createPdf(),
  createPdf({ xref: 'stream', pageCount: 20, fanOut: 3 }),
  createPdf({ xref: 'stream', encodeStream: (contents) => ({ entries: '', contents }) }),
  createPdf({ xref: 'hybrid' }),
  appendRevision(createCertifiedPdf(2), { 6: '(later)' }),
);

const byteArbitrary = fc.oneof(fc.nat(255), fc.constantFrom(...toBytes('0129-. R/[]<>()%\n')));

function createNumberArbitrary(min: number, max: number) {
  return fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
}

const coordinateArbitrary = createNumberArbitrary(-2000, 2000);
const boxArbitrary = fc.array(coordinateArbitrary, { minLength: 4, maxLength: 4 });

const placementArbitrary: fc.Arbitrary<Placement> = fc
  .oneof(
    fc.record({ mode: fc.constant('corner' as const), corner: fc.constantFrom(...CORNERS) }),
    fc.record({
      mode: fc.constant('tap' as const),
      x: coordinateArbitrary,
      y: coordinateArbitrary,
    }),
  )
  .map((position) => ({ ...position, page: 1, ...SIGNATURE_BOX_SIZE }));

/** A file is refused with a PDF error code, or its signed copy has one more signature. */
function expectSignatureOrTypedError(file: Uint8Array): void {
  const inspectOriginal = () => inspectPdf(createMemorySource(file));
  const error = catchAppError(inspectOriginal) ?? catchAppError(() => signFile(file));
  if (error) {
    expect(PDF_ERROR_CODES).toContain(error.code);
    return;
  }
  const { pageCount, signatureCount } = inspectPdf(createMemorySource(signFile(file)));
  expect({ pageCount, signatureCount: signatureCount - 1 }).toEqual(inspectOriginal());
}

it('signs a truncated file or refuses it with a typed error', () => {
  const property = fc.property(fileArbitrary, fc.nat(), (file, position) =>
    expectSignatureOrTypedError(file.subarray(0, position % file.length)),
  );

  fc.assert(property, { seed: SEED, numRuns: 300 });
});

it('signs a mutated file or refuses it with a typed error', () => {
  const editsArbitrary = fc.array(fc.tuple(fc.noBias(fc.nat()), byteArbitrary), {
    minLength: 1,
    maxLength: 4,
  });
  const property = fc.property(fileArbitrary, editsArbitrary, (file, edits) => {
    const mutatedFile = file.slice();
    for (const [position, byte] of edits) mutatedFile[position % file.length] = byte;
    expectSignatureOrTypedError(mutatedFile);
  });

  fc.assert(property, { seed: SEED, numRuns: 600 });
});

it('puts the box inside any page, where the preview shows it', () => {
  const geometryArbitrary = fc.record({
    mediaBox: boxArbitrary,
    cropBox: boxArbitrary,
    rotation: fc.integer({ min: -8, max: 8 }).map((turnCount) => turnCount * 90),
    userUnit: createNumberArbitrary(0.25, 10),
  });
  const property = fc.property(geometryArbitrary, placementArbitrary, (geometry, placement) => {
    const { mediaBox, cropBox, rotation, userUnit } = geometry;
    const file = createPdf({
      pageCount: 1,
      rootEntries: `/MediaBox [${mediaBox.join(' ')}] /Rotate ${rotation}`,
      pageEntries: `/CropBox [${cropBox.join(' ')}] /UserUnit ${userUnit}`,
    });
    const page = readPageLayout(createMemorySource(signFile(file, placement)), 1);
    const box = page.signatureBoxes[0]!;

    const margins = [
      box.x,
      box.y,
      page.width - box.x - box.width,
      page.height - box.y - box.height,
    ];
    expect(Math.min(...margins)).toBeGreaterThan(-TOLERANCE);
    const previewedBox = resolveSignatureBox(placement, page);
    for (const key of ['x', 'y', 'width', 'height'] as const) {
      expect(Math.abs(box[key] - previewedBox[key])).toBeLessThan(TOLERANCE);
    }
  });

  fc.assert(property, { seed: SEED, numRuns: 300 });
});
