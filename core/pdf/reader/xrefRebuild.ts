import { PDFRef } from 'pdf-lib/cjs/core';

import { findKeyword, type PdfData, readIndirectObject, readText, scanAt } from './fileAccess';
import {
  createDamagedError,
  MAX_OBJECT_NUMBER,
  MAX_REBUILT_OBJECT_COUNT,
  MAX_TRAILING_SIZE,
} from './limits';
import { DIRECT_RESOLVER, getName, getNumber } from './lookup';
import { findStreamLength } from './streams';
import { LazyDictionary } from './values';
import { FREE_ENTRY, type ObjectPosition, type Xref } from './xrefSection';
import { readTrailer } from './xrefTable';

/** Skips the end of the previous object and comments. */
function findNextToken(data: PdfData, offset: number) {
  return scanAt(data, offset, (scanner) => {
    scanner.acceptKeyword('endstream');
    scanner.acceptKeyword('endobj');
    const isBodyEnd = scanner.acceptKeyword('xref');
    return { isBodyEnd, offset: offset + scanner.offset };
  });
}

/** Reads the objects in file order, up to the first xref table. */
function scanBody(data: PdfData): { positions: Map<number, ObjectPosition>; endOffset: number } {
  const positions = new Map<number, ObjectPosition>();
  let token = findNextToken(data, 0);
  while (!token.isBodyEnd) {
    const { offset } = token;
    const { objectNumber, generation, value, isStream, endOffset } = readIndirectObject(
      data,
      offset,
    );
    const dictionary = value instanceof LazyDictionary ? value : undefined;
    const isUsable =
      objectNumber > 0 &&
      objectNumber < MAX_OBJECT_NUMBER &&
      !positions.has(objectNumber) &&
      getName(DIRECT_RESOLVER, dictionary, 'Type') !== 'ObjStm';
    if (!isUsable || positions.size === MAX_REBUILT_OBJECT_COUNT) {
      throw createDamagedError(`Object ${objectNumber} prevents rebuilding the xref table`);
    }
    positions.set(objectNumber, { reference: PDFRef.of(objectNumber, generation), offset });

    const declaredLength = getNumber(DIRECT_RESOLVER, dictionary, 'Length');
    const streamLength = isStream ? findStreamLength(data, endOffset, declaredLength) : 0;
    token = findNextToken(data, endOffset + streamLength);
  }
  return { positions, endOffset: token.offset };
}

/**
 * Replaces an xref table that has wrong offsets or object numbers. It accepts only a complete file
 * with one revision and no object streams, because only there is the result unambiguous.
 */
export function rebuildXref(data: PdfData): Xref {
  const { positions, endOffset } = scanBody(data);
  const trailerOffset = findKeyword(data, endOffset, 'trailer');
  const trailer = readTrailer(data, trailerOffset);
  const ending = readText(data, trailerOffset, MAX_TRAILING_SIZE);
  if (trailer.has('Prev') || /\d\s+obj\b|trailer/.test(ending.slice(1))) {
    throw createDamagedError(`The trailer at offset ${trailerOffset} is not the only one`);
  }

  return {
    kind: 'table',
    offset: undefined,
    trailer,
    unlistedPositions: [...positions.values()],
    isEncrypted: trailer.has('Encrypt'),
    nextObjectNumber: [...positions.keys()].reduce((max, number) => Math.max(max, number), 0) + 1,
    findEntry(objectNumber) {
      const position = positions.get(objectNumber);
      if (!position) return FREE_ENTRY;
      const { offset, reference } = position;
      return { type: 'uncompressed', offset, generation: reference.generationNumber };
    },
  };
}
