import { type PdfData, readIndirectObject } from './fileAccess';
import { createDamagedError } from './limits';
import { DIRECT_RESOLVER, getNumber, getNumbers } from './lookup';
import { readStream } from './streams';
import {
  FREE_ENTRY,
  indexSubsections,
  type XrefEntry,
  type XrefSection,
  type XrefSubsection,
} from './xrefSection';

/** ISO 32000-1 §7.5.8.3. */
export const XREF_ENTRY_TYPE = { uncompressed: 1, compressed: 2 };
const FIELD_COUNT = 3;
const MAX_FIELD_WIDTH = 8;

function decodeEntry(bytes: Uint8Array, offset: number, widths: number[]): XrefEntry {
  if (offset + sumValues(widths) > bytes.length) {
    throw createDamagedError(`The xref stream has ${bytes.length} bytes and no entry at ${offset}`);
  }
  let position = offset;
  const [type, second = 0, third = 0] = widths.map((width) => {
    let value = 0;
    for (let count = 0; count < width; count++) value = value * 256 + bytes[position++]!;
    return value;
  });
  if (type === XREF_ENTRY_TYPE.compressed) return { type: 'compressed', streamNumber: second };
  const isUncompressed = type === XREF_ENTRY_TYPE.uncompressed || widths[0] === 0;
  return isUncompressed && second > 0
    ? { type: 'uncompressed', offset: second, generation: third }
    : FREE_ENTRY;
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function readXrefStream(data: PdfData, offset: number): XrefSection {
  const object = readIndirectObject(data, offset);
  const { dictionary, bytes } = readStream(data, DIRECT_RESOLVER, object);

  const widths = getNumbers(DIRECT_RESOLVER, dictionary, 'W');
  const isValidWidth = (width: number) =>
    Number.isInteger(width) && width >= 0 && width <= MAX_FIELD_WIDTH;
  if (widths.length !== FIELD_COUNT || !widths.every(isValidWidth)) {
    throw createDamagedError(`The xref stream at offset ${offset} has /W [${widths.join(' ')}]`);
  }
  const entrySize = sumValues(widths);

  const ranges = getNumbers(DIRECT_RESOLVER, dictionary, 'Index');
  if (ranges.length === 0) ranges.push(0, getNumber(DIRECT_RESOLVER, dictionary, 'Size') ?? 0);

  const subsections: XrefSubsection[] = [];
  let entryCount = 0;
  for (let rangeIndex = 0; rangeIndex + 1 < ranges.length; rangeIndex += 2) {
    const start = entryCount * entrySize;
    const count = ranges[rangeIndex + 1]!;
    subsections.push({
      firstNumber: ranges[rangeIndex]!,
      count,
      readEntry: (index) => decodeEntry(bytes, start + index * entrySize, widths),
    });
    entryCount += count;
  }

  return {
    kind: 'stream',
    trailer: dictionary,
    subsections: indexSubsections(subsections),
    streamNumber: object.objectNumber,
  };
}
