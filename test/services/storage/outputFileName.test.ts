import * as fc from 'fast-check';

import { createOutputFileName } from '@/services/storage/outputFileName';

const createUnusedName = (fileName: string) => createOutputFileName(fileName, () => false);

describe('createOutputFileName', () => {
  test.each([
    ['Ugovor.pdf', 'Ugovor-signed.pdf'],
    ['UGOVOR.PDF', 'UGOVOR-signed.pdf'],
    ['Punomoćje Đurišić.pdf', 'Punomoćje Đurišić-signed.pdf'],
    ['Punomoc\u0301je.pdf', 'Punomoćje-signed.pdf'],
    ['Porodica 👨‍👩‍👧.pdf', 'Porodica 👨‍👩‍👧-signed.pdf'],
    ['../01/2027\\račun.pdf', '_01_2027_račun-signed.pdf'],
    ['100% %2F.pdf', '100% %2F-signed.pdf'],
    ['a\nb\u0000.pdf', 'a b-signed.pdf'],
    ['a\u202efdp.pdf', 'a fdp-signed.pdf'],
    ['..hidden.pdf', 'hidden-signed.pdf'],
    ['Ugovor', 'Ugovor-signed.pdf'],
    ['Ugovor v1.2', 'Ugovor v1.2-signed.pdf'],
    ['.pdf', 'document-signed.pdf'],
    ['', 'document-signed.pdf'],
    ['a'.repeat(200), `${'a'.repeat(200)}-signed.pdf`],
  ])('maps %j to %j', (fileName, expected) => {
    expect(createUnusedName(fileName)).toBe(expected);
  });

  test('appends the first counter that is not in use', () => {
    const usedNames = ['a-signed.pdf', 'a-signed-2.pdf'];
    expect(createOutputFileName('a.pdf', (name) => usedNames.includes(name))).toBe(
      'a-signed-3.pdf',
    );
  });

  test.each(['ć', '😀', 'a'])('keeps 300 times %s and a counter within 255 bytes', (character) => {
    const name = createOutputFileName(character.repeat(300), (name) => !name.includes('-10.'));
    expect(Buffer.byteLength(name.normalize('NFD'))).toBeLessThanOrEqual(255);
    expect(name).toMatch(new RegExp(`^(${character}){60,}-signed-10\\.pdf$`, 'u'));
  });

  test('returns a normalized, encodable, visible name for any UTF-16 text', () => {
    const codeUnit = fc.nat(0xffff).map((code) => String.fromCharCode(code));
    fc.assert(
      fc.property(fc.string({ unit: codeUnit, maxLength: 300 }), (fileName) => {
        const name = createUnusedName(fileName);
        expect(decodeURIComponent(encodeURIComponent(name))).toBe(name.normalize());
        expect(name).toMatch(/^[^./][^/]*-signed\.pdf$/);
      }),
      { seed: 1 },
    );
  });
});
