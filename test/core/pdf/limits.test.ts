import { deflate } from 'pako';

import { inspectPdf } from '@/core/pdf/inspect';
import { createMemorySource, createPdf } from '@/test/fixtures/pdfs';
import { type PdfObjects, type StreamEncoder, toBytes, toText } from '@/test/fixtures/pdfWriter';

import { catchAppError } from './signForTest';

const MIB = 1024 * 1024;

function createSelfReferringXref(): Uint8Array {
  const offset = /startxref\n(\d+)/.exec(toText(createPdf()))![1];
  return createPdf({ trailer: `/Prev ${offset}` });
}

function createLongXrefChain(): Uint8Array {
  let text = toText(createPdf());
  let offset = Number(/startxref\n(\d+)/.exec(text)![1]);
  for (let count = 0; count < 3000; count++) {
    const section = `xref\n0 0\ntrailer\n<< /Root 1 0 R /Prev ${offset} >>\n`;
    offset = text.length;
    text += section;
  }
  return toBytes(`${text}startxref\n${offset}\n%%EOF\n`);
}

/** Each of `depth` nodes lists the next one `kidCount` times. */
function createNodeChain(depth: number, kidCount: number): Uint8Array {
  const objects: PdfObjects = { 2: '<< /Type /Pages /Count 1 /Kids [100 0 R] >>' };
  for (let level = 0; level < depth; level++) {
    const kid = level === depth - 1 ? '20 0 R ' : `${101 + level} 0 R `;
    objects[100 + level] = `<< /Type /Pages /Count 1 /Kids [${kid.repeat(kidCount)}] >>`;
  }
  return createPdf({ objects });
}

/** Replaces the encoding of the object stream. */
function createWithObjectStream(encode: StreamEncoder, objects?: PdfObjects): Uint8Array {
  const encodeStream: StreamEncoder = (contents, rowSize) =>
    rowSize ? { entries: '', contents } : encode(contents);
  return createPdf({ xref: 'stream', encodeStream, objects });
}

const encodeFlateBomb: StreamEncoder = () => ({
  entries: '/Filter /FlateDecode',
  contents: deflate(new Uint8Array(9 * MIB), { level: 1 }),
});

/** Each pair of 0x81 bytes decodes to 128 more of them. */
const encodeRunLengthBomb: StreamEncoder = () => ({
  entries: `/Filter [${'/RunLengthDecode '.repeat(8)}]`,
  contents: '\x81\x81',
});

it.each([
  ['an xref cycle', createSelfReferringXref, /cycle/],
  ['3,000 xref sections', createLongXrefChain, /exceeds 2048 sections/],
  [
    'a page tree cycle',
    () => createPdf({ objects: { 22: '<< /Type /Pages /Count 1 /Kids [2 0 R] >>' } }),
    /more than once/,
  ],
  [
    'a page tree cycle with consistent counts',
    () => createPdf({ objects: { 2: '<< /Type /Pages /Count 5000 /Kids [2 0 R] >>' } }),
    /depth limit/,
  ],
  ['a page tree 200 levels deep', () => createNodeChain(200, 1), /depth limit/],
  ['a page tree with 2^60 paths', () => createNodeChain(60, 2), /more than once/],
  [
    'arrays nested 100,000 deep',
    () => createPdf({ catalogEntries: `/A ${'['.repeat(100_000)}${']'.repeat(100_000)}` }),
    /depth limit/,
  ],
  [
    'dictionaries nested 200 deep',
    () => createPdf({ pageEntries: `/A ${'<< /A '.repeat(200)} 1 ${'>>'.repeat(200)}` }),
    /depth limit/,
  ],
  [
    'a reference cycle',
    () => createPdf({ pageEntries: '/Rotate 4 0 R', objects: { 4: '5 0 R', 5: '4 0 R' } }),
    /has no end/,
  ],
  [
    'an object stream that holds its own length',
    () =>
      createWithObjectStream((contents) => ({ entries: '', contents, length: '4 0 R' }), {
        4: '1',
      }),
    /depends on itself/,
  ],
  ['a Flate bomb', () => createWithObjectStream(encodeFlateBomb), /decodedByteCount/],
  ['a RunLength bomb', () => createWithObjectStream(encodeRunLengthBomb), /decodedByteCount/],
  [
    'an object of 5 MiB',
    () => createPdf({ catalogEntries: `/A <${'0'.repeat(5 * MIB)}>` }),
    /exceeds 4194304 bytes/,
  ],
  [
    'a needed name of 1 MiB',
    () => createPdf({ pageEntries: `/Type /${'A'.repeat(MIB)}` }),
    /Invalid name or number/,
  ],
  [
    '1,200,000 brackets',
    () => createPdf({ catalogEntries: `/A [${'[]'.repeat(600_000)}]` }),
    /tokenCount/,
  ],
  [
    '1,200,000 comments',
    () => createPdf({ catalogEntries: '%\n'.repeat(1_200_000) }),
    /tokenCount/,
  ],
  [
    '200,000 fields',
    () => createPdf({ catalogEntries: `/AcroForm << /Fields [${'null '.repeat(200_000)}] >>` }),
    /valueCount/,
  ],
])('refuses %s as damaged', (_, createFile, expectedMessage) => {
  const error = catchAppError(() => inspectPdf(createMemorySource(createFile())));

  expect(error).toMatchObject({ code: 'damaged', message: expect.stringMatching(expectedMessage) });
});
