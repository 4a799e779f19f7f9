import * as fc from 'fast-check';

import { parseMrz } from '@/core/mrz/parseMrz';

import { ACCESS_KEY, createZone, CURRENT_DATE } from './zones';

const parseLines = (lines: string[]) => parseMrz(lines.join('\n'), CURRENT_DATE);

function replaceCharacter(line: string, index: number, character: string): string {
  return line.slice(0, index) + character + line.slice(index + 1);
}

describe.each([
  ['no optional data', createZone()],
  ['a personal number', createZone({}, '0102990210005')],
])('a zone with %s', (_name, [upper, middle, name]) => {
  const text = [upper, middle, name].join('\n');

  test.each([
    ['as printed', text],
    ['among other text', `CRNA GORA\nADRESA 12, Podgorica\nIzdato 12.03.2024.\n${text}\nMUP 1`],
    ['with CRLF, blank lines and a BOM', `\ufeff${text.replace(/\n/g, ' \r\n\r\n')}\r\n`],
    ['in lower case', text.toLowerCase()],
    ['with spaces', text.replace(/(.{4})/g, '$1 ')],
    ['with a space after every character', [...text].join(' ')],
    ['with « for <', text.replace(/</g, '«')],
    ['with « for <<', text.replace(/<</g, '«')],
    ['with K for <', text.replace(/</g, 'K')],
    ['with K for some <', text.replace(/<<</g, '<K<')],
    ['with too many fillers', text.replace(/<</, '<<<<')],
    ['with O and I in the dates', text.replace('900201', '9OO2Ol').replace('340312', '34O3I2')],
    ['with 1 in the document code', text.replace('IDMNE', '1DMNE')],
    ['with split lines', text.replace(/(.{17})/g, '$1\n')],
    ['on one line with spaces', text.replace(/\n/g, ' ')],
    ['on one line without separators', text.replace(/\n/g, '')],
    ['in quotes', `"${text}"`],
    ['without the name line', `${upper}\n${middle}`],
  ])('parses %s', (_variant, input) => {
    expect(parseMrz(input, CURRENT_DATE)).toEqual({ ok: true, accessKey: ACCESS_KEY });
  });

  test.each([
    ['documentNumberCheckDigit', 14],
    ['birthDateCheckDigit', 31 + 6],
    ['expiryDateCheckDigit', 31 + 14],
    ['compositeCheckDigit', 31 + 29],
  ])('reports %s for every wrong digit', (error, index) => {
    for (const digit of '0123456789'.replace(text.charAt(index), '')) {
      const input = replaceCharacter(text, index, digit);
      expect(parseMrz(input, CURRENT_DATE)).toEqual({ ok: false, error });
    }
  });
});

describe('parseMrz', () => {
  test.each(['AB12345', 'AB1234567890', 'AB1234567K1'])('returns number %s', (documentNumber) => {
    expect(parseLines(createZone({ documentNumber }))).toMatchObject({
      accessKey: { documentNumber },
    });
  });

  test('does not guess between O and 0 in the document number', () => {
    const text = createZone().join('\n').replace('K10O', 'K100');
    expect(parseMrz(text, CURRENT_DATE)).toEqual({ ok: false, error: 'documentNumberCheckDigit' });
  });

  test('refuses a filler in place of the check digit of a short number', () => {
    const [upper, middle] = createZone();
    expect(parseLines([replaceCharacter(upper, 14, '<'), middle]).ok).toBe(false);
  });

  test('does not join a number that ends in a filler with the optional data', () => {
    expect(parseLines(createZone({ documentNumber: 'A1234567<0102990' })).ok).toBe(false);
  });

  test('accepts a holder born in 1935 whose card expires in 2066', () => {
    expect(parseLines(createZone({ birthDate: '350630', expiryDate: '660630' })).ok).toBe(true);
  });

  test.each([{ birthDate: '900230' }, { birthDate: '901301' }, { expiryDate: '330229' }])(
    'reports invalidDate for %j',
    (fields) => {
      expect(parseLines(createZone(fields))).toEqual({ ok: false, error: 'invalidDate' });
    },
  );

  test('reports an expiry before the birth', () => {
    expect(parseLines(createZone({ birthDate: '200101', expiryDate: '190101' }))).toEqual({
      ok: false,
      error: 'expiryBeforeBirth',
    });
  });

  test.each(['', 'LIČNA KARTA\nCRNA GORA', createZone()[0]])('reports notFound for %j', (text) => {
    expect(parseMrz(text, CURRENT_DATE)).toEqual({ ok: false, error: 'notFound' });
  });

  test('returns a result for any edit of a zone', () => {
    const text = createZone().join('\n');
    fc.assert(
      fc.property(fc.nat(text.length), fc.string({ unit: 'binary' }), (index, insertion) => {
        const result = parseMrz(replaceCharacter(text, index, insertion), CURRENT_DATE);
        expect(result).toHaveProperty(result.ok ? 'accessKey' : 'error');
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
