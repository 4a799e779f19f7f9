import { MAX_FILE_SIZE_BYTES } from '@/constants/limits';
import { planSignature } from '@/core/pdf/incrementalUpdate';
import { inspectPdf, readPageLayout } from '@/core/pdf/inspect';
import { DEFAULT_PLACEMENT } from '@/core/pdf/placement';
import type { ByteSource } from '@/core/pdf/types';
import {
  createCertifiedPdf,
  createDamagedPdf,
  createDynamicFormPdf,
  createEncryptedPdf,
  createMemorySource,
  createNonPdfFile,
  createPdf,
  createRepeatedPagePdf,
  createScanPdf,
  createSignedPdf,
} from '@/test/fixtures/pdfs';
import { appendRevision, joinParts, toBytes, toText } from '@/test/fixtures/pdfWriter';

import { catchAppError } from './signForTest';

const inspectFile = (file: Uint8Array) => inspectPdf(createMemorySource(file));

function shiftOffsets(file: Uint8Array): Uint8Array {
  return toBytes(toText(file).replace('\n', '\n'.repeat(200)));
}

const FIELD_MDP = '/Reference [<< /TransformMethod /FieldMDP /TransformParams << /P 1 >> >>]';

describe.each([
  ['an HTML page', 'notPdf', createNonPdfFile()],
  ['an empty file', 'notPdf', new Uint8Array(0)],
  ['bytes before the header', 'notPdf', joinParts(['\n', createPdf()])],
  ['encryption in a table trailer', 'protected', createEncryptedPdf()],
  ['encryption in an xref stream', 'protected', createEncryptedPdf({ xref: 'stream' })],
  [
    'encryption in an earlier trailer',
    'protected',
    appendRevision(createEncryptedPdf(), { 5: '1' }),
  ],
  ['DocMDP level 1', 'certified', createCertifiedPdf(1)],
  ['a signed lock of level 1', 'certified', createSignedPdf({ fieldEntries: '/Lock << /P 1 >>' })],
  ['FieldMDP level 1', 'certified', createSignedPdf({ signatureEntries: FIELD_MDP })],
  ['dynamic XFA', 'dynamicForm', createDynamicFormPdf()],
  ['a truncated download', 'damaged', createDamagedPdf()],
  ['a truncated update', 'damaged', appendRevision(createPdf(), { 4: '(new)' }).slice(0, -60)],
  ['no pages', 'damaged', createPdf({ pageCount: 0 })],
  ['a missing page object', 'damaged', createPdf({ objects: { 22: 'null' } })],
  ['a repeated page after a signature', 'damaged', createRepeatedPagePdf(createSignedPdf)],
  ['a missing catalog', 'damaged', createPdf({ trailer: '/Root 9 0 R' })],
  [
    'wrong offsets in two revisions',
    'damaged',
    shiftOffsets(appendRevision(createPdf(), { 4: '1' })),
  ],
  ['wrong offsets and object streams', 'damaged', shiftOffsets(createPdf({ xref: 'hybrid' }))],
  ['a needed number with an exponent', 'damaged', createPdf({ pageEntries: '/Rotate 9e1' })],
  ['mismatched brackets', 'damaged', createPdf({ pageEntries: '/A [<< /B 1 ] >>' })],
  ['wrong offsets and encryption', 'protected', shiftOffsets(createEncryptedPdf())],
])('%s', (_, expectedCode, file) => {
  it(`is refused as ${expectedCode} by inspection`, () => {
    expect(catchAppError(() => inspectFile(file))?.code).toBe(expectedCode);
  });

  it(`is refused as ${expectedCode} by planning`, () => {
    const plan = () => planSignature(createMemorySource(file), DEFAULT_PLACEMENT);

    expect(catchAppError(plan)?.code).toBe(expectedCode);
  });
});

describe('inspectPdf', () => {
  it('refuses a file one byte over the size limit', () => {
    const source = { ...createMemorySource(createPdf()), size: MAX_FILE_SIZE_BYTES + 1 };

    expect(catchAppError(() => inspectPdf(source))?.code).toBe('tooLarge');
  });

  it('accepts a file of exactly the size limit', () => {
    const scan = createScanPdf({ size: MAX_FILE_SIZE_BYTES - 100_000, pageCount: 50 });
    const file = joinParts([scan, new Uint8Array(MAX_FILE_SIZE_BYTES - scan.length)]);

    expect(inspectFile(file).pageCount).toBe(50);
  });

  it('reports an I/O error as readFailed', () => {
    const read = () => {
      throw new Error('EIO');
    };

    expect(catchAppError(() => inspectPdf({ size: 1000, read }))?.code).toBe('readFailed');
  });

  it.each([2, 3])('accepts DocMDP level %i', (permission) => {
    expect(inspectFile(createCertifiedPdf(permission)).signatureCount).toBe(1);
  });

  it('counts a document timestamp', () => {
    const file = createSignedPdf({
      signatureEntries: '/Type /DocTimeStamp',
      catalogEntries: '/DSS << >>',
    });

    expect(inspectFile(file).signatureCount).toBe(1);
  });

  it('accepts a signed lock without a permission level', () => {
    const file = createSignedPdf({ fieldEntries: '/Lock << /Action /All >>' });

    expect(inspectFile(file).signatureCount).toBe(1);
  });

  it('counts a signature whose field inherits its type, in a field tree with a cycle', () => {
    const objects = {
      4: '<< /FT /Sig /T (Group) /Kids [6 0 R] >>',
      6: '<< /T (First) /Parent 4 0 R /V 5 0 R /Kids [4 0 R] >>',
    };

    expect(inspectFile(createSignedPdf({ objects })).signatureCount).toBe(1);
  });

  it('finds an object that the table of a hybrid file lists as free', () => {
    const freeEntries = `xref\n0 3\n${'0000000000 65535 f \n'.repeat(3)}`;
    const text = toText(createPdf({ xref: 'hybrid' })).replace(/xref\n0 1\n.*\n/, freeEntries);

    expect(inspectFile(toBytes(text)).pageCount).toBe(2);
  });

  it('counts the pages of a long flat list whose /Count is too high', () => {
    const text = toText(createPdf({ pageCount: 250 })).replace('/Count 250', '/Count 251');

    expect(inspectFile(toBytes(text)).pageCount).toBe(250);
  });
});

describe('readPageLayout', () => {
  const readBoxes = (file: Uint8Array) =>
    readPageLayout(createMemorySource(file), 1).signatureBoxes;

  it('reports the box of an existing signature in display space', () => {
    const file = createSignedPdf({ pageEntries: '/Rotate 90' });

    expect(readBoxes(file)).toEqual([{ x: 24, y: 24, width: 60, height: 180 }]);
  });

  it('skips a malformed annotation', () => {
    const file = createPdf({ pageEntries: '/Annots [4 0 R]', objects: { 4: '<< /Rect ] >>' } });

    expect(readBoxes(file)).toEqual([]);
  });

  it('reads a key that has escapes', () => {
    const file = createPdf({ pageEntries: '/R#6ftate 90' });

    expect(readPageLayout(createMemorySource(file), 1).width).toBe(842);
  });

  it.each([
    ['an empty rectangle', '/Rect [0 0 0 0]'],
    ['a hidden widget', '/F 2'],
    ['an unsigned field', '/V null'],
  ])('reports no box for %s', (_, fieldEntries) => {
    expect(readBoxes(createSignedPdf({ fieldEntries }))).toEqual([]);
  });

  it.each([
    ['a /CropBox outside the /MediaBox', '/CropBox [900 900 999 999]'],
    ['an empty /MediaBox', '/MediaBox [0 0 0 0]'],
    ['/Rotate 45', '/Rotate 45'],
    ['/UserUnit 0', '/UserUnit 0'],
    ['a last key without a value', '/Rotate'],
  ])('ignores %s', (_, pageEntries) => {
    const layout = readPageLayout(createMemorySource(createPdf({ pageEntries })), 1);

    expect(layout).toMatchObject({ width: 595, height: 842 });
  });
});

describe('lazy reading', () => {
  function countReadBytes(file: Uint8Array): number {
    let byteCount = 0;
    const source: ByteSource = {
      size: file.length,
      read(offset, length) {
        byteCount += length;
        return file.subarray(offset, offset + length);
      },
    };
    planSignature(source, DEFAULT_PLACEMENT);
    return byteCount;
  }

  it.each([
    ['a scan', () => createScanPdf({ size: 2_000_000, pageCount: 4, streamLengths: 'indirect' })],
    ['a flat page tree', () => createPdf({ pageCount: 2000, contentSize: 1000 })],
    ['a balanced page tree', () => createPdf({ pageCount: 2000, contentSize: 1000, fanOut: 50 })],
  ])('reads under 5% of %s', (_, createFile) => {
    const file = createFile();

    expect(countReadBytes(file)).toBeLessThan(file.length * 0.05);
  });
});
