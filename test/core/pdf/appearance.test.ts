import { measureText, toDrawableText } from '@/core/pdf/appearance/font';
import { fitText } from '@/core/pdf/appearance/textLayout';

const AREA = { width: 161, height: 26 };

describe('toDrawableText', () => {
  it.each([
    'čćđšžśź ČĆĐŠŽŚŹ ëç ËÇ',
    'абвгдђежзијклљмнњопрстћуфхцчџш АБВГДЂЕЖЗИЈКЛЉМНЊОПРСТЋУФХЦЧЏШ',
    'С\u0301екловић З\u0301',
    "O'Neil (Jr.) \\ 12:34 +01:00",
  ])('keeps %s', (text) => {
    expect(toDrawableText(text)).toBe(text);
  });

  it.each([
    ['composes decomposed accents', 'S\u030cc\u0301epan', 'Šćepan'],
    ['falls back to the base letter', 'Nguyễn', 'Nguyen'],
    ['spells out a digraph', '\u01c8ubica', 'Ljubica'],
    ['replaces what has no base letter', 'Li 李 😀', 'Li \ufffd \ufffd'],
    ['drops control and format characters', 'A\u202en\u0000a\u00ad', 'Ana'],
    ['collapses whitespace', ' Ana\n\u00a0Marija\t', 'Ana Marija'],
    ['replaces a non-breaking hyphen', 'Ana\u2011Marija', 'Ana-Marija'],
  ])('%s', (_, text, expectedText) => {
    expect(toDrawableText(text)).toBe(expectedText);
  });
});

describe('fitText', () => {
  it('keeps a short name on one line at full size', () => {
    expect(fitText('Ana Marković', AREA, 13)).toEqual({ fontSize: 13, lines: ['Ana Marković'] });
  });

  it('wraps a long name after a hyphen or at a space', () => {
    const { lines } = fitText('Aleksandra Marija Petrović-Njegoševićka Radulović', AREA, 13);

    expect(lines).toEqual(['Aleksandra Marija Petrović-', 'Njegoševićka Radulović']);
  });

  it('shrinks a long word rather than split it', () => {
    const name = 'Wolfeschlegelsteinhausenbergerdorff';

    expect(fitText(name, AREA, 13)).toEqual({ fontSize: 8.5, lines: [name] });
  });

  it('splits a word that no legible size fits', () => {
    const { fontSize, lines } = fitText('W'.repeat(64), AREA, 13);

    expect(lines.join('')).toBe('W'.repeat(64));
    expect(Math.max(...lines.map(measureText)) * fontSize).toBeLessThanOrEqual(AREA.width);
  });

  it('ends text that cannot fit with an ellipsis', () => {
    const { lines } = fitText('Marković '.repeat(200).trim(), AREA, 13);

    expect(lines).toHaveLength(5);
    expect(lines.at(-1)).toMatch(/…$/);
  });
});
