// Reduces Noto Sans to the characters of the signature box, and writes the result with its licence
// to core/pdf/appearance. Run it with `npm run generate:font`.
import { copyFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { deflateSync } from 'node:zlib';

import { openSync } from 'fontkit';

const FONT_PACKAGE = '@expo-google-fonts/noto-sans';
const OUTPUT_DIRECTORY = new URL('../../core/pdf/appearance/', import.meta.url);
const COMBINING_ACUTE = 0x301;
/** A CMap operator takes at most 100 mappings (Adobe Technical Note 5014 §7.4). */
const MAX_CMAP_BLOCK_LENGTH = 100;

/** Inclusive ranges of code points. */
const CHARACTER_RANGES = [
  [0x20, 0x7e], // Basic Latin
  [0xa1, 0xac], // Latin-1, without the no-break space and the soft hyphen
  [0xae, 0x17f], // Latin-1 and Latin Extended-A
  [0x218, 0x21b], // Romanian letters with a comma below
  [COMBINING_ACUTE, COMBINING_ACUTE], // Montenegrin С́ and З́ have no precomposed form
  [0x400, 0x45f], // Cyrillic
  [0x490, 0x491], // Ukrainian Ґ
  [0x2013, 0x2014], // Dashes
  [0x2018, 0x201e], // Quotation marks
  [0x2026, 0x2026], // Ellipsis
  [0x2212, 0x2212], // Minus sign
  [0xfffd, 0xfffd], // Replacement character
];

const { resolve } = createRequire(import.meta.url);
const font = openSync(resolve(`${FONT_PACKAGE}/500Medium/NotoSans_500Medium.ttf`));
const subset = font.createSubset();

const codePoints = CHARACTER_RANGES.flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index),
);

// The glyph ID of a character is its index in `codePoints` plus 1, because glyph 0 is .notdef.
const widths = codePoints.map((codePoint, index) => {
  const glyph = font.glyphForCodePoint(codePoint);
  if (subset.includeGlyph(glyph) !== index + 1) {
    throw new Error(`U+${formatHex(codePoint)} has no glyph of its own`);
  }
  return glyph.advanceWidth;
});

function formatHex(value) {
  return value.toString(16).toUpperCase().padStart(4, '0');
}

function compressToBase64(data) {
  return deflateSync(data, { level: 9 }).toString('base64');
}

function createToUnicodeCmap() {
  const mappings = codePoints.map(
    (codePoint, index) => `<${formatHex(index + 1)}> <${formatHex(codePoint)}>`,
  );
  const blocks = [];
  for (let start = 0; start < mappings.length; start += MAX_CMAP_BLOCK_LENGTH) {
    const block = mappings.slice(start, start + MAX_CMAP_BLOCK_LENGTH);
    blocks.push(`${block.length} beginbfchar`, ...block, 'endbfchar');
  }
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <FFFF> endcodespacerange',
    ...blocks,
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}

/** One bit for each glyph in the font program. PDF/A-1 requires it of a subset. */
function createCidSet(glyphCount) {
  const bytes = new Uint8Array(Math.ceil(glyphCount / 8));
  for (let cid = 0; cid < glyphCount; cid++) bytes[cid >> 3] |= 0x80 >> (cid & 7);
  return bytes;
}

// Encoding appends the components of composite glyphs to `subset.glyphs`.
const program = subset.encode();
const acuteBox = font.glyphForCodePoint(COMBINING_ACUTE).bbox;
const fontData = {
  notice: `${font.copyright}. SIL Open Font License 1.1, see OFL.txt.`,
  postScriptName: font.postscriptName,
  boundingBox: [font.bbox.minX, font.bbox.minY, font.bbox.maxX, font.bbox.maxY],
  ascent: font.ascent,
  descent: font.descent,
  capHeight: font.capHeight,
  xHeight: font.xHeight,
  acuteCenterX: Math.round((acuteBox.minX + acuteBox.maxX) / 2),
  characters: String.fromCodePoint(...codePoints),
  widths,
  programSize: program.length,
  program: compressToBase64(program),
  toUnicode: compressToBase64(createToUnicodeCmap()),
  cidSet: compressToBase64(createCidSet(subset.glyphs.length)),
};

writeFileSync(new URL('notoSans.json', OUTPUT_DIRECTORY), JSON.stringify(fontData));
copyFileSync(resolve(`${FONT_PACKAGE}/LICENSE_FONT`), new URL('OFL.txt', OUTPUT_DIRECTORY));
