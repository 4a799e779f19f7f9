import { PDFHexString, PDFRef, PDFString } from 'pdf-lib/cjs/core';

import { encodeLatin1 } from '../bytes';
import { getItems } from '../reader/lookup';
import type { PdfReader } from '../reader/PdfReader';
import type { ObjectPosition, XrefKind } from '../reader/xrefSection';
import { XREF_ENTRY_TYPE } from '../reader/xrefStream';
import { type AllocateReference, serializeRawStream } from './objects';
import { formatSourceDictionary, type SourceEntries } from './sourceText';

const FREE_LIST_HEAD = '0 1\n0000000000 65535 f \n';
/** Type, offset and generation. */
const STREAM_FIELD_WIDTHS = [1, 4, 2];
const STREAM_ENTRY_SIZE = 7;

/** Entries that describe the previous section itself. The others carry over (ISO 32000-1 §7.5.6). */
const SECTION_KEYS = ['XRefStm', 'Type', 'W', 'Index', 'Length', 'Filter', 'DecodeParms', 'DL'];

export interface XrefPlan {
  kind: XrefKind;
  previousOffset: number | undefined;
  unlistedPositions: ObjectPosition[];
  trailer: SourceEntries;
  /** The source text of the first /ID string, which stays the same in every revision. */
  permanentId?: string;
  /** The first object number that the update's objects leave free. */
  nextObjectNumber: number;
}

/** Call it after the last object of the update has its reference. */
export function planXref(reader: PdfReader, allocateReference: AllocateReference): XrefPlan {
  const { kind, offset, trailer, unlistedPositions } = reader.xref;
  const id = reader.resolve(getItems(reader, trailer, 'ID')[0]);
  return {
    kind,
    previousOffset: offset,
    unlistedPositions,
    trailer: trailer.entries,
    permanentId: id instanceof PDFString || id instanceof PDFHexString ? id.toString() : undefined,
    nextObjectNumber: allocateReference().objectNumber,
  };
}

/** Keeps the last position of each object, and sorts them into runs of consecutive numbers. */
function groupPositions(positions: ObjectPosition[]): ObjectPosition[][] {
  const byNumber = new Map(
    positions.map((position) => [position.reference.objectNumber, position]),
  );
  const sorted = [...byNumber.values()].sort(
    (first, second) => first.reference.objectNumber - second.reference.objectNumber,
  );
  const groups: ObjectPosition[][] = [];
  sorted.forEach((position, index) => {
    const previousNumber = sorted[index - 1]?.reference.objectNumber;
    if (previousNumber !== position.reference.objectNumber - 1) groups.push([]);
    groups.at(-1)!.push(position);
  });
  return groups;
}

function formatRange(group: ObjectPosition[]): string {
  return `${group[0]!.reference.objectNumber} ${group.length}`;
}

function formatTable(groups: ObjectPosition[][]): string {
  const formatEntry = ({ reference, offset }: ObjectPosition) =>
    `${String(offset).padStart(10, '0')} ${String(reference.generationNumber).padStart(5, '0')} n \n`;
  const subsections = groups.map(
    (group) => `${formatRange(group)}\n${group.map(formatEntry).join('')}`,
  );
  return `xref\n${FREE_LIST_HEAD}${subsections.join('')}`;
}

function encodeStreamEntries(positions: ObjectPosition[]): Uint8Array {
  const view = new DataView(new ArrayBuffer(positions.length * STREAM_ENTRY_SIZE));
  positions.forEach(({ reference, offset }, index) => {
    const start = index * STREAM_ENTRY_SIZE;
    view.setUint8(start, XREF_ENTRY_TYPE.uncompressed);
    view.setUint32(start + 1, offset);
    view.setUint16(start + 5, reference.generationNumber);
  });
  return new Uint8Array(view.buffer);
}

/** Returns everything from the xref section, which starts at `offset`, to the end of the file. */
export function serializeXref(
  plan: XrefPlan,
  positions: ObjectPosition[],
  offset: number,
  revisionId: string,
): Uint8Array[] {
  const formatTrailer = (changes: Record<string, string>) =>
    formatSourceDictionary(plan.trailer, {
      ...Object.fromEntries(SECTION_KEYS.map((key) => [key, undefined])),
      Prev: plan.previousOffset?.toString(),
      ID: `[${plan.permanentId ?? revisionId} ${revisionId}]`,
      ...changes,
    });
  const ending = `startxref\n${offset}\n%%EOF\n`;

  if (plan.kind === 'table') {
    const trailer = formatTrailer({ Size: String(plan.nextObjectNumber) });
    const table = formatTable(groupPositions([...plan.unlistedPositions, ...positions]));
    return [encodeLatin1(`${table}trailer\n${trailer}\n${ending}`)];
  }

  const reference = PDFRef.of(plan.nextObjectNumber);
  const groups = groupPositions([...positions, { reference, offset }]);
  const entries = encodeStreamEntries(groups.flat());
  const trailer = formatTrailer({
    Size: String(plan.nextObjectNumber + 1),
    Type: '/XRef',
    W: `[${STREAM_FIELD_WIDTHS.join(' ')}]`,
    Index: `[${groups.map(formatRange).join(' ')}]`,
    Length: String(entries.length),
  });
  return [...serializeRawStream(reference, trailer, entries).parts, encodeLatin1(ending)];
}
