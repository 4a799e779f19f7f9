/** Selecting and reading transparent files (ISO 7816-4 §11.1 and §11.2). */
import { numberToVarBytesBE } from '@noble/curves/utils.js';
import { concatBytes } from '@noble/hashes/utils.js';

import { AppError } from '@/core/errors';

import { Instruction, Status, type Command, type Response, type Transmit } from './apdu';
import { MAX_PROTECTED_DATA_LENGTH } from './secureChannel/secureMessaging';
import { encodeTlv, findValue, isPaddingByte, parseTlvHeader } from './tlv';
import { addTraceNote, formatBytes, type CardTrace } from './trace';

export interface FileReader {
  transmit: Transmit;
  trace: CardTrace;
  /** Set here once the card has refused a longer read. */
  maxReadLength?: number;
}

export interface FileRange {
  offset?: number;
  length?: number;
}

export interface FileResult {
  /** Empty if the file is empty or the card refuses access to it. */
  content: Uint8Array;
  /** The status with which the card refused access. */
  refusalStatus?: number;
}

/** Returns the length of the content, or undefined while `bytes` is too short to tell. */
type ContentMeasure = (bytes: Uint8Array) => number | undefined;

const SELECT_BY_FILE_ID = 0x02;
export const SELECT_BY_NAME = 0x04;
const SELECT_WITHOUT_RESPONSE = 0x0c;

/** Tried in this order while the card answers 6700. */
const READ_LENGTHS = [MAX_PROTECTED_DATA_LENGTH, 192, 128, 64];
const MAX_CONTENT_LENGTH = 0x20000;
/** P1-P2 holds an offset of 15 bits; a larger one goes in the data field of the odd instruction. */
const MAX_PARAMETER_OFFSET = 0x7fff;
const OFFSET_TAG = 0x54;
const DISCRETIONARY_DATA_TAG = 0x53;

/** It has no Le, which makes some cards refuse the PACE that follows. */
export function createSelectApplicationCommand(aid: Uint8Array): Command {
  return { ins: Instruction.select, p1: SELECT_BY_NAME, p2: SELECT_WITHOUT_RESPONSE, data: aid };
}

function selectFile({ transmit }: FileReader, fileId: Uint8Array): Promise<Response> {
  const parameters = { p1: SELECT_BY_FILE_ID, p2: SELECT_WITHOUT_RESPONSE };
  return transmit({ ins: Instruction.select, ...parameters, data: fileId });
}

async function readBinary({ transmit }: FileReader, offset: number, le: number): Promise<Response> {
  if (offset <= MAX_PARAMETER_OFFSET) {
    return transmit({ ins: Instruction.readBinary, p1: offset >> 8, p2: offset & 0xff, le });
  }
  const offsetObject = encodeTlv(OFFSET_TAG, numberToVarBytesBE(offset));
  const command = { ins: Instruction.readBinaryOdd, p1: 0, p2: 0, data: offsetObject, le };
  const { data, status } = await transmit(command);
  return { data: findValue(data, DISCRETIONARY_DATA_TAG) ?? new Uint8Array(), status };
}

async function readFile(
  reader: FileReader,
  fileId: Uint8Array,
  { offset = 0, length = Infinity }: FileRange,
  measureContent: ContentMeasure,
): Promise<FileResult> {
  addTraceNote(reader.trace, `File ${formatBytes(fileId)}`);
  let content = new Uint8Array();
  const selection = await selectFile(reader, fileId);
  if (selection.status !== Status.success) return { content, refusalStatus: selection.status };

  for (;;) {
    const contentLength = Math.min(measureContent(content) ?? Infinity, length);
    if (content.length >= contentLength) return { content: content.subarray(0, contentLength) };
    if (content.length > MAX_CONTENT_LENGTH) {
      throw new AppError('unsupportedCard', `File exceeds ${MAX_CONTENT_LENGTH} bytes`);
    }

    const maxLength = reader.maxReadLength ?? MAX_PROTECTED_DATA_LENGTH;
    // The odd instruction counts the header of its response object in Le, so it asks for all.
    const isOddRead = offset + content.length > MAX_PARAMETER_OFFSET;
    const le = isOddRead ? maxLength : Math.min(maxLength, contentLength - content.length);
    const { data, status } = await readBinary(reader, offset + content.length, le);

    const shorterLength = READ_LENGTHS.find((readLength) => readLength < le);
    if (status === Status.wrongLength && shorterLength) {
      reader.maxReadLength = shorterLength;
      // The refusal may have ended the secure channel, and the selection with it.
      await selectFile(reader, fileId);
      continue;
    }
    if (status === Status.offsetOutOfRange) return { content };
    if (status !== Status.success && status !== Status.endOfFile) {
      return { content: new Uint8Array(), refusalStatus: status };
    }

    content = concatBytes(content, data);
    if (status === Status.endOfFile || data.length === 0) {
      return { content: content.subarray(0, measureContent(content)) };
    }
  }
}

function measureObject(bytes: Uint8Array): number | undefined {
  return isPaddingByte(bytes[0]) ? 0 : parseTlvHeader(bytes, 0)?.endOffset;
}

function measureObjectList(bytes: Uint8Array): number | undefined {
  let offset: number | undefined = 0;
  while (offset !== undefined && !isPaddingByte(bytes[offset])) {
    offset = parseTlvHeader(bytes, offset)?.endOffset;
  }
  return offset;
}

/** Reads the one TLV object that a file of the current application holds. */
export function readObjectFile(
  reader: FileReader,
  fileId: Uint8Array,
  range: FileRange = {},
): Promise<FileResult> {
  return readFile(reader, fileId, range, measureObject);
}

/** Reads consecutive TLV objects, up to the padding or the end of the file. */
export function readObjectListFile(
  reader: FileReader,
  fileId: Uint8Array,
  range: FileRange = {},
): Promise<FileResult> {
  return readFile(reader, fileId, range, measureObjectList);
}
