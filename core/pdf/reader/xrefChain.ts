import { type PdfData, readText } from './fileAccess';
import {
  createDamagedError,
  LimitError,
  MAX_OBJECT_NUMBER,
  MAX_TRAILING_SIZE,
  MAX_XREF_SECTION_COUNT,
  spendBudget,
} from './limits';
import { DIRECT_RESOLVER, getNumber } from './lookup';
import {
  findSectionEntry,
  FREE_ENTRY,
  type Xref,
  type XrefEntry,
  type XrefSection,
} from './xrefSection';
import { readXrefStream } from './xrefStream';
import { readXrefTable } from './xrefTable';

const TAIL_SIZES = [1024, MAX_TRAILING_SIZE];
/** How far an offset may miss the start of its xref section. */
const OFFSET_TOLERANCE = 32;
const SECTION_START = /xref|\d+\s+\d+\s+obj/g;
const OBJECT_HEADER = /^\s*(\d+)\s+\d+\s+obj/;
const OBJECT_HEADER_WINDOW_SIZE = 32;

/** One revision of the file: its xref section and, in a hybrid file, the stream of /XRefStm. */
interface Revision {
  section: XrefSection;
  hiddenSection?: XrefSection;
}

function readStartOffset(data: PdfData): number {
  for (const tailSize of TAIL_SIZES) {
    const tail = readText(data, Math.max(0, data.size - tailSize), tailSize);
    const index = tail.lastIndexOf('startxref');
    if (index < 0) continue;

    const ending = tail.slice(index);
    const match = /^startxref\s*(\d+)/.exec(ending);
    // Signing the last complete revision of a truncated file would silently drop its later changes.
    if (!match || /\d\s+obj\b/.test(ending)) {
      throw createDamagedError('The file ends inside an incremental update');
    }
    return Number(match[1]);
  }
  throw createDamagedError(`No startxref in the last ${MAX_TRAILING_SIZE} bytes`);
}

/**
 * An edit that moved a section has probably moved objects too. A viewer repairs such a file because
 * its startxref is wrong, and would stop doing so after an update with a correct one.
 */
function assertObjectOffsets(data: PdfData, { subsections }: XrefSection): void {
  for (const { firstNumber, count, readEntry } of subsections) {
    spendBudget(data.budget, 'valueCount', count);
    for (let index = 0; index < count; index++) {
      const entry = readEntry(index);
      if (entry.type !== 'uncompressed') continue;
      const header = OBJECT_HEADER.exec(readText(data, entry.offset, OBJECT_HEADER_WINDOW_SIZE));
      if (Number(header?.[1]) !== firstNumber + index) {
        throw createDamagedError(`Object ${firstNumber + index} is not at offset ${entry.offset}`);
      }
    }
  }
}

/** Returns the section that starts at `offset`, or within OFFSET_TOLERANCE bytes of it. */
function readSection(data: PdfData, offset: number): { section: XrefSection; offset: number } {
  const start = Math.max(0, offset - OFFSET_TOLERANCE);
  const text = readText(data, start, 3 * OFFSET_TOLERANCE);
  const matches = [...text.matchAll(SECTION_START)];
  const match = matches.find(({ 0: token, index }) => start + index + token.length > offset);
  const nearestMatch = match ?? matches.at(-1);
  if (!nearestMatch) throw createDamagedError(`No xref section at offset ${offset}`);

  const { 0: token, index } = nearestMatch;
  const section =
    token === 'xref'
      ? readXrefTable(data, start + index + token.length)
      : readXrefStream(data, start + index);
  // Validators identify a signed revision by its startxref value, so one that works is kept.
  const isUsable = start + index >= offset && text.slice(offset - start, index).trim() === '';
  if (!isUsable) assertObjectOffsets(data, section);
  return { section, offset: isUsable ? offset : start + index };
}

function readRevisions(data: PdfData, newestSection: XrefSection): Revision[] {
  const revisions: Revision[] = [];
  const visitedOffsets = new Set<number>();
  for (let section = newestSection; ;) {
    const hiddenOffset = getNumber(DIRECT_RESOLVER, section.trailer, 'XRefStm');
    const isHybrid = section.kind === 'table' && hiddenOffset;
    revisions.push({
      section,
      hiddenSection: isHybrid ? readSection(data, hiddenOffset).section : undefined,
    });

    // Some producers write /Prev 0 in the first section.
    const previousOffset = getNumber(DIRECT_RESOLVER, section.trailer, 'Prev');
    if (!previousOffset) return revisions;
    if (visitedOffsets.has(previousOffset)) {
      throw new LimitError(`The xref chain has a cycle at offset ${previousOffset}`);
    }
    if (revisions.length === MAX_XREF_SECTION_COUNT) {
      throw new LimitError(`The xref chain exceeds ${MAX_XREF_SECTION_COUNT} sections`);
    }
    visitedOffsets.add(previousOffset);
    section = readSection(data, previousOffset).section;
  }
}

/** /Size alone is too small in some files, and an object number must never be used twice. */
function findNextObjectNumber(sections: XrefSection[]): number {
  let nextNumber = 1;
  for (const { trailer, subsections, streamNumber = 0 } of sections) {
    const size = Math.trunc(getNumber(DIRECT_RESOLVER, trailer, 'Size') ?? 0);
    for (const limit of [size, streamNumber + 1]) {
      if (limit <= MAX_OBJECT_NUMBER) nextNumber = Math.max(nextNumber, limit);
    }
    for (const { firstNumber, count } of subsections) {
      nextNumber = Math.max(nextNumber, firstNumber + count);
    }
  }
  return nextNumber;
}

function findChainEntry(revisions: Revision[], objectNumber: number): XrefEntry {
  for (const { section, hiddenSection } of revisions) {
    const entry = findSectionEntry(section, objectNumber);
    if (entry && entry.type !== 'free') return entry;
    // The table of a hybrid file lists hidden objects as free or not at all (ISO 32000-1 §7.5.8.4).
    const hiddenEntry = hiddenSection && findSectionEntry(hiddenSection, objectNumber);
    if (hiddenEntry ?? entry) return hiddenEntry ?? FREE_ENTRY;
  }
  return FREE_ENTRY;
}

/** Reads the trailers and subsection headers of every revision, newest first. */
export function readXrefChain(data: PdfData): Xref {
  const newest = readSection(data, readStartOffset(data));
  const revisions = readRevisions(data, newest.section);
  const sections = revisions.flatMap(({ section, hiddenSection }) =>
    hiddenSection ? [section, hiddenSection] : [section],
  );
  const rootSection = sections.find(({ trailer }) => trailer.has('Root'));
  if (!rootSection) throw createDamagedError('No trailer has /Root');

  return {
    kind: newest.section.kind,
    offset: newest.offset,
    trailer: rootSection.trailer,
    unlistedPositions: [],
    isEncrypted: sections.some(({ trailer }) => trailer.has('Encrypt')),
    nextObjectNumber: findNextObjectNumber(sections),
    findEntry: (objectNumber) => findChainEntry(revisions, objectNumber),
  };
}
