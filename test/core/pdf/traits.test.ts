import { inspectPdf, readPageLayout } from '@/core/pdf/inspect';
import { DEFAULT_PLACEMENT, resolveSignatureBox } from '@/core/pdf/placement';
import { A4_SIZE, createMemorySource } from '@/test/fixtures/pdfs';
import { PDF_TRAITS } from '@/test/fixtures/pdfTraits';

import { signFile } from './signForTest';

describe.each(PDF_TRAITS)('$name', ({ createFile, pageCount = 2, pageSize }) => {
  const [width, height] = pageSize ?? [A4_SIZE.width, A4_SIZE.height];

  it('is read', () => {
    const source = createMemorySource(createFile());

    expect(inspectPdf(source)).toEqual({ pageCount, signatureCount: 0 });
    expect(readPageLayout(source, pageCount)).toEqual({ width, height, signatureBoxes: [] });
  });

  it('has a signature box on its last page after signing', () => {
    const source = createMemorySource(signFile(createFile()));
    const box = resolveSignatureBox(DEFAULT_PLACEMENT, { width, height });
    const expectedBox = Object.entries(box).map(([key, value]) => [key, expect.closeTo(value, 4)]);

    expect(inspectPdf(source)).toEqual({ pageCount, signatureCount: 1 });
    expect(readPageLayout(source, pageCount).signatureBoxes).toEqual([
      Object.fromEntries(expectedBox),
    ]);
  });
});
