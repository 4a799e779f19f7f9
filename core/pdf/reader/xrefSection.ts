import type { PDFRef } from 'pdf-lib/cjs/core';

import { createDamagedError, MAX_OBJECT_NUMBER } from './limits';
import type { LazyDictionary } from './values';

export type XrefKind = 'table' | 'stream';

export type XrefEntry =
  | { type: 'free' }
  | { type: 'uncompressed'; offset: number; generation: number }
  | { type: 'compressed'; streamNumber: number };

export const FREE_ENTRY: XrefEntry = { type: 'free' };

/** A range of object numbers whose entries are decoded on access. */
export interface XrefSubsection {
  firstNumber: number;
  count: number;
  readEntry(index: number): XrefEntry;
}

export interface XrefSection {
  trailer: LazyDictionary;
  kind: XrefKind;
  /** As returned by `indexSubsections`. */
  subsections: XrefSubsection[];
  /** The object number of an xref stream, which some producers leave out of its entries. */
  streamNumber?: number;
}

export interface ObjectPosition {
  reference: PDFRef;
  offset: number;
}

/** The cross-reference data of a whole file. The trailer is the newest one that has /Root. */
export interface Xref {
  trailer: LazyDictionary;
  /** The kind of the newest section. */
  kind: XrefKind;
  /** The offset of the newest section, or `undefined` if the file's own data is unusable. */
  offset: number | undefined;
  /** The objects that an update must list because no usable section does. */
  unlistedPositions: ObjectPosition[];
  isEncrypted: boolean;
  /** The lowest object number above all that the file uses or reserves. */
  nextObjectNumber: number;
  findEntry(objectNumber: number): XrefEntry;
}

/** Drops empty subsections and sorts the rest for `findSectionEntry`. */
export function indexSubsections(subsections: XrefSubsection[]): XrefSubsection[] {
  for (const { firstNumber, count } of subsections) {
    const isValid = [firstNumber, count].every((value) => Number.isInteger(value) && value >= 0);
    if (!isValid || firstNumber + count > MAX_OBJECT_NUMBER) {
      throw createDamagedError(`Invalid xref subsection "${firstNumber} ${count}"`);
    }
  }
  return subsections
    .filter(({ count }) => count > 0)
    .sort((first, second) => first.firstNumber - second.firstNumber);
}

export function findSectionEntry(
  { subsections }: XrefSection,
  objectNumber: number,
): XrefEntry | undefined {
  let low = 0;
  let high = subsections.length - 1;
  while (low <= high) {
    const middle = (low + high) >> 1;
    const subsection = subsections[middle]!;
    const index = objectNumber - subsection.firstNumber;
    if (index < 0) high = middle - 1;
    else if (index >= subsection.count) low = middle + 1;
    else return subsection.readEntry(index);
  }
  return undefined;
}
