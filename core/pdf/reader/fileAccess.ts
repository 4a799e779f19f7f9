import { CharCodes, PDFNull, type PDFObject } from 'pdf-lib/cjs/core';

import { decodeLatin1 } from '../bytes';
import type { ByteSource } from '../types';
import { type Budget, createDamagedError, MAX_OBJECT_SIZE, spendBudget } from './limits';
import { ObjectParser } from './ObjectParser';

const INITIAL_WINDOW_SIZE = 4096;
const WINDOW_GROWTH_FACTOR = 4;
/** A token that starts this close to the end of a window may be cut off. */
const WINDOW_MARGIN = 32;
const SEARCH_CHUNK_SIZE = 4096;

/** The bytes of a file or of an object stream, with the budget of their document. */
export interface PdfData extends ByteSource {
  budget: Budget;
}

export interface ParsedObject {
  value: PDFObject;
  /** The value as it is written in the file. */
  sourceBytes: Uint8Array;
}

export interface IndirectObject extends ParsedObject {
  objectNumber: number;
  generation: number;
  /** The offset after the value, and after the `stream` line of a stream. */
  endOffset: number;
  isStream: boolean;
}

export function readText(data: ByteSource, offset: number, length: number): string {
  return decodeLatin1(data.read(offset, length));
}

/** Runs `parse` on a window that starts at `offset`, and grows the window until it suffices. */
export function parseAt<Result>(
  data: PdfData,
  offset: number,
  parse: (parser: ObjectParser, window: Uint8Array) => Result,
): Result {
  for (let size = INITIAL_WINDOW_SIZE; size <= MAX_OBJECT_SIZE; size *= WINDOW_GROWTH_FACTOR) {
    const window = data.read(offset, size);
    const parser = new ObjectParser(window, data.budget);
    const isWindowSufficient = () => parser.offset < size - WINDOW_MARGIN || window.length < size;
    try {
      const result = parse(parser, window);
      if (isWindowSufficient()) return result;
    } catch (error) {
      if (isWindowSufficient()) throw error;
    } finally {
      spendBudget(data.budget, 'scannedByteCount', parser.offset);
    }
  }
  throw createDamagedError(`The object at offset ${offset} exceeds ${MAX_OBJECT_SIZE} bytes`);
}

export function parseValue(parser: ObjectParser, window: Uint8Array): ParsedObject {
  const start = parser.offset;
  // An indirect object may be empty.
  const value = parser.acceptKeyword('endobj') ? PDFNull : parser.parseObject();
  return { value, sourceBytes: window.subarray(start, parser.offset) };
}

/** Reads "N G obj" and the value that follows (ISO 32000-1 §7.3.10). */
export function readIndirectObject(data: PdfData, offset: number): IndirectObject {
  return parseAt(data, offset, (parser, window) => {
    const objectNumber = parser.parseInteger();
    const generation = parser.parseInteger();
    if (!parser.acceptKeyword('obj')) throw createDamagedError(`No object at offset ${offset}`);
    const object = { objectNumber, generation, ...parseValue(parser, window) };
    if (!parser.acceptKeyword('stream'))
      return { ...object, isStream: false, endOffset: offset + parser.offset };

    let start = parser.offset;
    while (window[start] === CharCodes.Space) start++;
    if (window[start] === CharCodes.CarriageReturn) start++;
    if (window[start] === CharCodes.Newline) start++;
    return { ...object, isStream: true, endOffset: offset + start };
  });
}

/** Returns the offset of the first `keyword` at or after `offset`. */
export function findKeyword(data: PdfData, offset: number, keyword: string): number {
  for (let start = offset; start < data.size; start += SEARCH_CHUNK_SIZE) {
    const index = readText(data, start, SEARCH_CHUNK_SIZE + keyword.length).indexOf(keyword);
    spendBudget(data.budget, 'scannedByteCount', SEARCH_CHUNK_SIZE);
    if (index >= 0) return start + index;
  }
  throw createDamagedError(`No "${keyword}" after offset ${offset}`);
}
