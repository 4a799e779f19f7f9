import { buildSignatureUpdate, embedSignature, planSignature } from '@/core/pdf/incrementalUpdate';
import { inspectPdf, readPageLayout } from '@/core/pdf/inspect';
import { DEFAULT_PLACEMENT } from '@/core/pdf/placement';
import {
  createMemorySource,
  createPdf,
  createRepeatedPagePdf,
  createSignedPdf,
} from '@/test/fixtures/pdfs';
import { joinParts, type PdfObjects, toBytes, toText } from '@/test/fixtures/pdfWriter';

import { createUpdate, createUpdateText, signFile, UPDATE_OPTIONS } from './signForTest';

function buildUpdate(file: Uint8Array, options = UPDATE_OPTIONS) {
  return buildSignatureUpdate(planSignature(createMemorySource(file), DEFAULT_PLACEMENT), options);
}

function createFormUpdate(formEntries: string, field: string): string {
  const catalogEntries = `/AcroForm << /Fields [4 0 R] ${formEntries} >>`;
  return createUpdateText(createPdf({ catalogEntries, objects: { 4: field } }));
}

describe('the signature dictionary', () => {
  it('has a byte range that covers the file except /Contents', () => {
    const file = createPdf();
    const update = buildUpdate(file);
    const text = toText(joinParts([file, embedSignature(update, Uint8Array.of(0xca, 0xfe))]));
    const byteRange = /\/ByteRange \[(.*?)\]/.exec(text)![1]!.split(' ').map(Number);
    const contents = `<${'cafe'.padEnd(2 * UPDATE_OPTIONS.reservedSize, '0')}>`;
    const start = file.length + update.head.length;

    expect(byteRange).toEqual([0, start, start + contents.length, update.tail.length]);
    expect(text.slice(start, -update.tail.length)).toBe(contents);
  });

  it('declares CAdES and the signing time', () => {
    expect(createUpdateText(createPdf())).toContain(
      '/SubFilter /ETSI.CAdES.detached\n/M (D:20270110113456Z)',
    );
  });

  it('reports both sizes if the signature overflows', () => {
    expect(() => embedSignature(buildUpdate(createPdf()), new Uint8Array(65))).toThrow(
      'needs 65 bytes, but 64 are reserved',
    );
  });
});

describe('the xref section', () => {
  it.each([
    ['table', /\nxref\n/],
    ['hybrid', /\nxref\n/],
    ['stream', /\/Type \/XRef/],
  ] as const)('follows the kind of a previous %s', (xref, expectedPattern) => {
    expect(createUpdateText(createPdf({ xref }))).toMatch(expectedPattern);
  });

  it('omits /XRefStm', () => {
    expect(createUpdateText(createPdf({ xref: 'hybrid' }))).not.toContain('/XRefStm');
  });

  it('keeps /Info and the first /ID', () => {
    const file = createPdf({ trailer: '/Info 4 0 R /ID [<AB> <CD>]', objects: { 4: '<< >>' } });

    expect(createUpdateText(file)).toMatch(/\/Info 4 0 R\s+\/ID \[<AB> <[0-9a-f]{32}>\]/);
  });

  it('numbers new objects above the existing ones if /Size is too small', () => {
    const update = createUpdateText(createPdf({ trailer: '/Size 4' }));

    expect(update).toMatch(/\nxref\n0 1\n.*\n1 1\n.*\n22 1\n.*\n24 \d+\n/);
  });

  it('lists every object anew if a small edit has moved objects that signing does not read', () => {
    const text = toText(createPdf({ objects: { 30: '(old)', 31: '(moved)' } }));

    expect(createUpdateText(toBytes(text.replace('(old)', '(edited)')))).toMatch(
      /\nxref\n0 1\n.*\n1 3\n/,
    );
  });

  it('starts on a new line if the file ends without one', () => {
    expect(createUpdateText(createPdf().slice(0, -1))).toMatch(/^\n22 0 obj/);
  });
});

describe('an existing object', () => {
  it.each([
    ['long numbers', '/A [0.12345678901234567890 -.00000001 1.0 +7]'],
    ['name escapes', '/A#2fb /caf#c3#a9'],
    ['string escapes', '/A (a\\)b\r\n\\\n(c)\xe9) /B <4 1\n4>'],
  ])('keeps its %s', (_, pageEntries) => {
    const update = createUpdateText(createPdf({ pageEntries }));

    for (const entry of pageEntries.split(/ (?=\/B)/)) expect(update).toContain(entry);
  });

  it('keeps its annotations, also behind a comment', () => {
    const file = createPdf({ pageEntries: '/Annots [4 0 R % link ]\n]', objects: { 4: '<< >>' } });

    expect(createUpdateText(file)).toContain('/Annots [4 0 R % link ]\n 24 0 R]');
  });

  it('keeps 6,000 direct annotations', () => {
    const link =
      '<</Subtype/Link/Rect[10.5 300.25 20.5 310.75]/Border[0 0 0]/A<</S/URI/URI(https://example.com/a/page)>>>>';
    const update = createUpdateText(createPdf({ pageEntries: `/Annots [${link.repeat(6000)}]` }));

    expect(update.split(link)).toHaveLength(6001);
  });

  it('is not changed if other pages share it as /Annots', () => {
    const file = signFile(createPdf({ pageEntries: '/Annots 4 0 R', objects: { 4: '[]' } }));

    expect(readPageLayout(createMemorySource(file), 1).signatureBoxes).toEqual([]);
  });
});

describe('the form', () => {
  it.each([
    ['a literal string', '(Signature1)'],
    ['UTF-16', '<FEFF 005300690067006E00610074007500720065 0031>'],
    ['UTF-8', '(\xef\xbb\xbfSignature1)'],
    ['a qualified name', '(Signature1.date)'],
  ])('gets an unused field name if the usual one is taken in %s', (_, name) => {
    expect(createFormUpdate('', `<< /FT /Tx /T ${name} >>`)).toContain('/T (Signature2)');
  });

  it('keeps its fields and gets the signature flags', () => {
    expect(createFormUpdate('', '<< >>')).toContain('/Fields [4 0 R 24 0 R]\n/SigFlags 3');
  });

  it('may have 15,000 fields', () => {
    const widget =
      '/Subtype /Widget /F 4 /Rect [0 0 9 9] /MK << /BC [0 0 0] /BG [1 1 1] >> /BS << /W 1 >>';
    const numbers = Array.from({ length: 15_000 }, (_, index) => 100 + index);
    const objects: PdfObjects = {};
    for (const number of numbers) objects[number] = `<< /FT /Tx /T (${number}) /V (a) ${widget} >>`;
    const catalogEntries = `/AcroForm << /Fields [${numbers.join(' 0 R ')} 0 R] >>`;

    expect(createUpdateText(createPdf({ catalogEntries, objects }))).toContain('/T (Signature1)');
  });

  it('loses /NeedAppearances if no field depends on it', () => {
    const update = createFormUpdate('/NeedAppearances true', '<< /FT /Tx /V () >>');

    expect(update).not.toContain('/NeedAppearances');
  });

  it.each([
    ['has a text value', '<< /FT /Tx /V (Ana) >>'],
    ['has no appearance', '<< /FT /Btn /Rect [0 0 9 9] >>'],
  ])('keeps /NeedAppearances if a field %s', (_, field) => {
    expect(createFormUpdate('/NeedAppearances true', field)).toContain('/NeedAppearances true');
  });

  it('changes only /Fields after an earlier signature', () => {
    const form = '<< /Fields [4 0 R] /SigFlags 1 /NeedAppearances true >>';
    const objects = { 1: '<< /Type /Catalog /Pages 2 0 R /AcroForm 6 0 R >>', 6: form };

    expect(createUpdateText(createSignedPdf({ objects }))).toMatch(
      /6 0 obj\s+<<\s+\/Fields \[4 0 R 22 0 R\]\s+\/SigFlags 1\s+\/NeedAppearances true\s+>>/,
    );
  });
});

describe('the update', () => {
  it.each(['table', 'stream'] as const)('can be applied three times to a %s file', (xref) => {
    const file = signFile(signFile(signFile(createPdf({ xref }))));

    expect(inspectPdf(createMemorySource(file)).signatureCount).toBe(3);
  });

  it.each([
    [1, Infinity],
    [151, Infinity],
    [100, 7],
    [151, 7],
    [299, 7],
  ])('changes page %i of a tree with fan-out %d', (page, fanOut) => {
    const file = createPdf({ pageCount: 300, fanOut });

    expect(createUpdateText(file, { ...DEFAULT_PLACEMENT, page })).toMatch(
      new RegExp(`^${18 + 2 * page} 0 obj`),
    );
  });

  it('shows the box on each occurrence of a page that is listed twice', () => {
    const source = createMemorySource(signFile(createRepeatedPagePdf()));
    const countBoxes = (pageNumber: number) =>
      readPageLayout(source, pageNumber).signatureBoxes.length;

    expect([1, 2].map(countBoxes)).toEqual([1, 1]);
  });

  it('is built without reading the source', () => {
    const source = createMemorySource(createPdf());
    const plan = planSignature(source, DEFAULT_PLACEMENT);
    const read = jest.spyOn(source, 'read');

    buildSignatureUpdate(plan, UPDATE_OPTIONS);

    expect(read).not.toHaveBeenCalled();
  });

  it('does not grow with the page count', () => {
    const getSize = (pageCount: number) => createUpdate(createPdf({ pageCount })).length;

    expect(getSize(2000) - getSize(2)).toBeLessThan(200);
  });

  it('stays within 60 KB with 12 KB reserved for the signature', () => {
    const update = buildUpdate(createPdf(), { ...UPDATE_OPTIONS, reservedSize: 12_000 });

    expect(embedSignature(update, new Uint8Array(0)).length).toBeLessThan(60_000);
  });

  it('embeds the font and uses no transparency or RGB, as PDF/A requires', () => {
    const update = createUpdateText(createPdf());

    expect(update).toMatch(/\/ToUnicode.*\/FontFile2.*\/CIDSet/s);
    expect(update).not.toMatch(/\/(ExtGState|SMask|Group)\b| (rg|RG|gs)\n/);
  });

  it('never writes the signer name as PDF syntax', () => {
    const boxContent = { ...UPDATE_OPTIONS.boxContent, signerName: 'Ana) Tj \\ (Injected' };
    const { head } = buildUpdate(createPdf(), { ...UPDATE_OPTIONS, boxContent });

    expect(toText(head)).not.toContain('Injected');
  });
});
