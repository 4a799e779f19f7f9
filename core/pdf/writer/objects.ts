import { type PDFObject, PDFRef } from 'pdf-lib/cjs/core';

import { encodeLatin1 } from '../bytes';
import { EMPTY_CONTEXT } from '../reader/values';

const DECIMAL_DIGIT_COUNT = 6;

type Literal = PDFObject | string | number | Literal[] | DictionaryLiteral;

interface DictionaryLiteral {
  [key: string]: Literal;
}

/** An indirect object from "N G obj" to "endobj". Parts may be shared between documents. */
export interface SerializedObject {
  reference: PDFRef;
  parts: Uint8Array[];
}

export type AllocateReference = () => PDFRef;

export function createReferenceAllocator(firstObjectNumber: number): AllocateReference {
  let nextNumber = firstObjectNumber;
  return () => PDFRef.of(nextNumber++);
}

/** Keeps floating-point noise out of the file. */
export function roundNumber(value: number): number {
  return Number(value.toFixed(DECIMAL_DIGIT_COUNT));
}

/** A string value becomes a name. */
export function formatDictionary(entries: DictionaryLiteral): string {
  return EMPTY_CONTEXT.obj(entries).toString();
}

export function formatObjectHeader({ objectNumber, generationNumber }: PDFRef): string {
  return `${objectNumber} ${generationNumber} obj\n`;
}

export function serializeObject(reference: PDFRef, source: string): SerializedObject {
  return {
    reference,
    parts: [encodeLatin1(`${formatObjectHeader(reference)}${source}\nendobj\n`)],
  };
}

/** `dictionarySource` must hold the /Length of `contents`. */
export function serializeRawStream(
  reference: PDFRef,
  dictionarySource: string,
  contents: Uint8Array,
): SerializedObject {
  const head = encodeLatin1(`${formatObjectHeader(reference)}${dictionarySource}\nstream\n`);
  return { reference, parts: [head, contents, encodeLatin1('\nendstream\nendobj\n')] };
}

export function serializeStream(
  reference: PDFRef,
  entries: DictionaryLiteral,
  contents: Uint8Array,
): SerializedObject {
  const dictionarySource = formatDictionary({ ...entries, Length: contents.length });
  return serializeRawStream(reference, dictionarySource, contents);
}
