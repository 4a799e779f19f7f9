import { PDFHexString, type PDFRef, PDFString } from 'pdf-lib/cjs/core';

import { encodeLatin1 } from '../bytes';
import {
  type AllocateReference,
  formatDictionary,
  type SerializedObject,
  serializeObject,
  serializeStream,
} from '../writer/objects';
import fontData from './notoSans.json';

const UNITS_PER_EM = 1000;
/** The six letters mark a subset (ISO 32000-1 §9.6.4). */
const FONT_NAME = `TAPIJA+${fontData.postScriptName}`;
const SYMBOLIC_FLAG = 4;
const STEM_WIDTH = 100;
const REPLACEMENT_CHARACTER = '\ufffd';

export const COMBINING_ACUTE = '\u0301';
export const CAP_HEIGHT = fontData.capHeight / UNITS_PER_EM;

// Decoded once, and shared by every signature.
const PROGRAM = encodeLatin1(atob(fontData.program));
const TO_UNICODE = encodeLatin1(atob(fontData.toUnicode));
const CID_SET = encodeLatin1(atob(fontData.cidSet));
const WIDTHS_SOURCE = `[1 [${fontData.widths.join(' ')}]]`;

/** Returns 0, the ID of .notdef, for a character that the font lacks. */
function getGlyphId(character: string): number {
  return fontData.characters.indexOf(character) + 1;
}

/** An accent or format character is dropped; a letter falls back to its base letter or to U+FFFD. */
function substituteCharacter(character: string): string {
  if (getGlyphId(character) > 0) return character;
  const baseText = character.normalize('NFKD').replace(/[\p{M}\p{Cf}\p{Cc}]/gu, '');
  return [...baseText].every(getGlyphId) ? baseText : REPLACEMENT_CHARACTER;
}

/** Returns one line of text that has only characters of the font. */
export function toDrawableText(text: string): string {
  const composedText = text
    .normalize('NFC')
    .replace(/[\u2010\u2011]/g, '-')
    .replace(/\u02bc/g, '\u2019')
    .replace(/\s/g, ' ');
  return Array.from(composedText, substituteCharacter).join('').replace(/ +/g, ' ').trim();
}

/** Returns the width of drawable text at font size 1. */
export function measureText(text: string): number {
  let width = 0;
  for (const character of text) width += fontData.widths[getGlyphId(character) - 1] ?? 0;
  return width / UNITS_PER_EM;
}

/** Text is written as glyph IDs, so no character of it is ever read as PDF syntax. */
export function encodeText(text: string): PDFHexString {
  const codes = Array.from(text, (character) =>
    getGlyphId(character).toString(16).padStart(4, '0'),
  );
  return PDFHexString.of(codes.join(''));
}

/** Returns the shift, at font size 1, that centres the combining acute above `baseCharacter`. */
export function getAcuteOffset(baseCharacter: string): { x: number; y: number } {
  const isUpperCase = baseCharacter !== baseCharacter.toLowerCase();
  return {
    x: -measureText(baseCharacter) / 2 - fontData.acuteCenterX / UNITS_PER_EM,
    y: isUpperCase ? (fontData.capHeight - fontData.xHeight) / UNITS_PER_EM : 0,
  };
}

/** Returns a Type 0 font at `reference`, with all that it refers to. */
export function serializeFont(
  reference: PDFRef,
  allocateReference: AllocateReference,
): SerializedObject[] {
  const serializeCompressed = (contents: Uint8Array, entries = {}) =>
    serializeStream(allocateReference(), { Filter: 'FlateDecode', ...entries }, contents);
  const program = serializeCompressed(PROGRAM, { Length1: fontData.programSize });
  const toUnicode = serializeCompressed(TO_UNICODE);
  const cidSet = serializeCompressed(CID_SET);
  const widths = serializeObject(allocateReference(), WIDTHS_SOURCE);

  const descriptor = serializeObject(
    allocateReference(),
    formatDictionary({
      Type: 'FontDescriptor',
      FontName: FONT_NAME,
      Flags: SYMBOLIC_FLAG,
      FontBBox: fontData.boundingBox,
      ItalicAngle: 0,
      Ascent: fontData.ascent,
      Descent: fontData.descent,
      CapHeight: fontData.capHeight,
      StemV: STEM_WIDTH,
      FontFile2: program.reference,
      CIDSet: cidSet.reference,
    }),
  );
  const cidFont = serializeObject(
    allocateReference(),
    formatDictionary({
      Type: 'Font',
      Subtype: 'CIDFontType2',
      BaseFont: FONT_NAME,
      CIDSystemInfo: {
        Registry: PDFString.of('Adobe'),
        Ordering: PDFString.of('Identity'),
        Supplement: 0,
      },
      FontDescriptor: descriptor.reference,
      CIDToGIDMap: 'Identity',
      W: widths.reference,
    }),
  );
  const font = serializeObject(
    reference,
    formatDictionary({
      Type: 'Font',
      Subtype: 'Type0',
      BaseFont: FONT_NAME,
      Encoding: 'Identity-H',
      DescendantFonts: [cidFont.reference],
      ToUnicode: toUnicode.reference,
    }),
  );
  return [font, cidFont, descriptor, widths, program, toUnicode, cidSet];
}
