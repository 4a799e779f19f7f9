import { PDFNull, type PDFObject } from 'pdf-lib/cjs/core';

import { decodeLatin1 } from '../bytes';
import type { ByteSource } from '../types';
import {
  type Budget,
  createDamagedError,
  LimitError,
  MAX_OBJECT_SIZE,
  spendBudget,
} from './limits';
import { Scanner } from './Scanner';
import { readValue } from './values';

const WINDOW_SIZES = [512, 4096, 32_768, 262_144, MAX_OBJECT_SIZE];
/** A token that starts this close to the end of a window may be cut off. */
const WINDOW_MARGIN = 32;
const SEARCH_CHUNK_SIZE = 2048;
const STREAM_LINE_END = / *\r?\n?/y;

/** The bytes of a file or of an object stream, with the budget of their document. */
export interface PdfData extends ByteSource {
  budget: Budget;
}

export interface IndirectObject {
  objectNumber: number;
  generation: number;
  value: PDFObject;
  /** The offset after the value, and after the `stream` line of a stream. */
  endOffset: number;
  isStream: boolean;
}

export function readText(data: PdfData, offset: number, length: number): string {
  const bytes = data.read(offset, length);
  spendBudget(data.budget, 'scannedByteCount', bytes.length);
  return decodeLatin1(bytes);
}

/** Runs `scan` on a window that starts at `offset`, and grows the window until it suffices. */
export function scanAt<Result>(
  data: PdfData,
  offset: number,
  scan: (scanner: Scanner) => Result,
): Result {
  for (const size of WINDOW_SIZES) {
    const scanner = new Scanner(readText(data, offset, size), data.budget);
    const isWindowSufficient = () =>
      scanner.offset < size - WINDOW_MARGIN || offset + size >= data.size;
    try {
      const result = scan(scanner);
      if (isWindowSufficient()) return result;
    } catch (error) {
      if (isWindowSufficient()) throw error;
    }
  }
  throw new LimitError(`The object at offset ${offset} exceeds ${MAX_OBJECT_SIZE} bytes`);
}

/** Reads "N G obj" and the value that follows (ISO 32000-1 §7.3.10). */
export function readIndirectObject(data: PdfData, offset: number): IndirectObject {
  return scanAt(data, offset, (scanner) => {
    const objectNumber = scanner.readInteger();
    const generation = scanner.readInteger();
    if (!scanner.acceptKeyword('obj')) throw createDamagedError(`No object at offset ${offset}`);
    // An indirect object may be empty.
    const value = scanner.isAtKeyword('endobj') ? PDFNull : readValue(scanner);
    const isStream = scanner.acceptKeyword('stream') && scanner.acceptPattern(STREAM_LINE_END);
    return { objectNumber, generation, value, isStream, endOffset: offset + scanner.offset };
  });
}

/** Returns the offset of the first `keyword` at or after `offset`. */
export function findKeyword(data: PdfData, offset: number, keyword: string): number {
  for (let start = offset; start < data.size; start += SEARCH_CHUNK_SIZE) {
    const index = readText(data, start, SEARCH_CHUNK_SIZE + keyword.length).indexOf(keyword);
    if (index >= 0) return start + index;
  }
  throw createDamagedError(`No "${keyword}" after offset ${offset}`);
}
