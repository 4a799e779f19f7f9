import { PDFNull, type PDFObject, PDFRef } from 'pdf-lib/cjs/core';

import { type IndirectObject, type PdfData, readIndirectObject } from './fileAccess';
import { createDamagedError, LimitError, MAX_NESTING_DEPTH, spendBudget } from './limits';
import type { Resolver } from './lookup';
import { type ObjectStream, openObjectStream } from './objectStream';
import { readStream } from './streams';
import type { Xref } from './xrefSection';

/** Loads an object when it is first resolved, and returns the same instance from then on. */
export class PdfReader implements Resolver {
  readonly xref: Xref;
  private readonly data: PdfData;
  private readonly objects = new Map<PDFRef, PDFObject | undefined>();
  private readonly objectStreams = new Map<number, ObjectStream>();
  private openingStreamCount = 0;

  constructor(data: PdfData, xref: Xref) {
    this.data = data;
    this.xref = xref;
  }

  resolve(value: PDFObject | undefined): PDFObject | undefined {
    const resolved = value instanceof PDFRef ? this.getObject(this.followReferences(value)) : value;
    return resolved === PDFNull ? undefined : resolved;
  }

  /** The value of an indirect object may be another reference. Returns the last of the chain. */
  followReferences(reference: PDFRef): PDFRef {
    let current = reference;
    for (let depth = 0; depth < MAX_NESTING_DEPTH; depth++) {
      const value = this.getObject(current);
      if (!(value instanceof PDFRef)) return current;
      current = value;
    }
    throw new LimitError(`The reference chain of ${reference} has no end`);
  }

  /** Returns `undefined` for an object that is free or has another generation. */
  private getObject(reference: PDFRef): PDFObject | undefined {
    if (!this.objects.has(reference)) this.objects.set(reference, this.loadObject(reference));
    return this.objects.get(reference);
  }

  private loadObject({ objectNumber, generationNumber }: PDFRef): PDFObject | undefined {
    spendBudget(this.data.budget, 'valueCount', 1);
    const entry = this.xref.findEntry(objectNumber);
    if (entry.type === 'compressed' && generationNumber === 0) {
      return this.getObjectStream(entry.streamNumber).readObject(objectNumber);
    }
    if (entry.type === 'uncompressed' && generationNumber === entry.generation) {
      return this.readObjectAt(entry.offset, objectNumber).value;
    }
    return undefined;
  }

  private readObjectAt(offset: number, expectedNumber: number): IndirectObject {
    const object = readIndirectObject(this.data, offset);
    if (object.objectNumber !== expectedNumber) {
      throw createDamagedError(
        `Expected object ${expectedNumber} at offset ${offset}, found ${object.objectNumber}`,
      );
    }
    return object;
  }

  private getObjectStream(streamNumber: number): ObjectStream {
    const openedStream = this.objectStreams.get(streamNumber);
    if (openedStream) return openedStream;

    const entry = this.xref.findEntry(streamNumber);
    if (entry.type !== 'uncompressed') {
      throw createDamagedError(`Object stream ${streamNumber} has a ${entry.type} xref entry`);
    }
    // The /Length of an object stream may be stored in that same stream.
    if (++this.openingStreamCount > MAX_NESTING_DEPTH) {
      throw new LimitError(`Object stream ${streamNumber} depends on itself`);
    }
    const stream = readStream(this.data, this, this.readObjectAt(entry.offset, streamNumber));
    const objectStream = openObjectStream(stream, this, this.data.budget);
    this.openingStreamCount--;
    this.objectStreams.set(streamNumber, objectStream);
    return objectStream;
  }
}
