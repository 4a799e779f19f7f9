import { PDFObject, PDFRef } from 'pdf-lib/cjs/core';

import { createDamagedError } from './limits';

/**
 * An array of indirect references that are parsed on access. The /Kids of a flat page tree has one
 * for each page, and PDFRef.of would intern them all for the life of the process.
 */
export class ReferenceArray extends PDFObject {
  private readonly items: string[];

  /** `text` is the source between the brackets. */
  constructor(text: string) {
    super();
    this.items = text.split('R');
    this.items.pop();
  }

  size(): number {
    return this.items.length;
  }

  get(index: number): PDFRef {
    const match = /^\s*(\d+)\s+(\d+)\s*$/.exec(this.items[index] ?? '');
    if (!match) throw createDamagedError(`Array item ${index} is not an indirect reference`);
    return PDFRef.of(Number(match[1]), Number(match[2]));
  }
}
