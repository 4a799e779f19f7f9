import { findKeyword, type PdfData, readText, scanAt } from './fileAccess';
import { createDamagedError, spendBudget } from './limits';
import { LazyDictionary, readValue } from './values';
import {
  FREE_ENTRY,
  indexSubsections,
  type XrefEntry,
  type XrefSection,
  type XrefSubsection,
} from './xrefSection';

/** ISO 32000-1 §7.5.4. */
const ENTRY_SIZE = 20;
const STANDARD_ENTRY = /^\d{10} \d{5} [nf]\s\s$/;
const ENTRY = /(\d+)\s+(\d+)\s+([nf])/;
const SUBSECTION_HEADER = /^\s*(\d+)[ \t]+(\d+)\s+/;
const HEADER_WINDOW_SIZE = 64;

interface TableBody {
  subsections: XrefSubsection[];
  /** The offset of the `trailer` keyword. */
  endOffset: number;
}

function parseEntry(text: string): XrefEntry {
  const match = ENTRY.exec(text);
  if (!match) throw createDamagedError(`Invalid xref entry ${JSON.stringify(text)}`);
  const offset = Number(match[1]);
  // Quartz marks unused object numbers as in use at offset 0.
  if (match[3] === 'f' || offset === 0) return FREE_ENTRY;
  return { type: 'uncompressed', offset, generation: Number(match[2]) };
}

/** Reads only the subsection headers. Returns `undefined` unless the entries have 20 bytes. */
function readStandardBody(data: PdfData, offset: number): TableBody | undefined {
  const subsections: XrefSubsection[] = [];
  for (let position = offset; ;) {
    spendBudget(data.budget, 'valueCount', 1);
    const text = readText(data, position, HEADER_WINDOW_SIZE);
    if (/^\s*trailer/.test(text)) return { subsections, endOffset: position };
    const header = SUBSECTION_HEADER.exec(text);
    if (!header) return undefined;

    const start = position + header[0].length;
    const count = Number(header[2]);
    const readEntryText = (index: number) => readText(data, start + index * ENTRY_SIZE, ENTRY_SIZE);
    if (count > 0 && !STANDARD_ENTRY.test(readEntryText(count - 1))) return undefined;
    const readEntry = (index: number) => parseEntry(readEntryText(index));
    subsections.push({ firstNumber: Number(header[1]), count, readEntry });
    position = start + count * ENTRY_SIZE;
  }
}

/** Reads every line, for tables with other line endings, field widths or a wrong entry count. */
function readIrregularBody(data: PdfData, offset: number): TableBody {
  const endOffset = findKeyword(data, offset, 'trailer');
  const ranges: { firstNumber: number; entries: string[] }[] = [];
  const text = readText(data, offset, endOffset - offset);
  for (const [line, first, type] of text.matchAll(/(\d{1,10})[ \t]+\d{1,10}(?:[ \t]+([nf]))?/g)) {
    spendBudget(data.budget, 'tokenCount', 3);
    if (type) ranges.at(-1)?.entries.push(line);
    else ranges.push({ firstNumber: Number(first), entries: [] });
  }
  const subsections = ranges.map(({ firstNumber, entries }) => ({
    firstNumber,
    count: entries.length,
    readEntry: (index: number) => parseEntry(entries[index]!),
  }));
  return { subsections, endOffset };
}

/** `offset` is the position of the `trailer` keyword, or of whitespace before it. */
export function readTrailer(data: PdfData, offset: number): LazyDictionary {
  const value = scanAt(data, offset, (scanner) => {
    scanner.acceptKeyword('trailer');
    return readValue(scanner);
  });
  if (!(value instanceof LazyDictionary)) {
    throw createDamagedError(`The trailer at offset ${offset} is not a dictionary`);
  }
  return value;
}

/** `offset` is the position after the `xref` keyword. */
export function readXrefTable(data: PdfData, offset: number): XrefSection {
  const { subsections, endOffset } =
    readStandardBody(data, offset) ?? readIrregularBody(data, offset);
  return {
    kind: 'table',
    trailer: readTrailer(data, endOffset),
    subsections: indexSubsections(subsections),
  };
}
