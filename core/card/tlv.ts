/** BER-TLV (ISO 7816-4 §6.3). Parsing covers one level at a time and copies no bytes. */
import { bytesToNumberBE, numberToVarBytesBE } from '@noble/curves/utils.js';
import { concatBytes } from '@noble/hashes/utils.js';

import { AppError } from '@/core/errors';

export interface Tlv {
  /** All tag bytes, big-endian: 0x5f1f for DG1's MRZ. */
  tag: number;
  value: Uint8Array;
  /** The tag, length and value as they were received. */
  encoding: Uint8Array;
}

interface TlvHeader {
  tag: number;
  valueOffset: number;
  /** The offset that follows the value; it may lie beyond the bytes at hand. */
  endOffset: number;
}

export const Asn1Tag = {
  integer: 0x02,
  bitString: 0x03,
  octetString: 0x04,
  objectIdentifier: 0x06,
  enumerated: 0x0a,
  utf8String: 0x0c,
  sequence: 0x30,
  set: 0x31,
} as const;

const MULTI_BYTE_TAG_MASK = 0x1f;
const CONTINUATION_BIT = 0x80;
const LONG_LENGTH_BIT = 0x80;
const MAX_TAG_BYTE_COUNT = 3;
const MAX_LENGTH_BYTE_COUNT = 4;

/** Neither value starts a tag, so each marks the unused rest of a file. */
export function isPaddingByte(byte: number | undefined): boolean {
  return byte === 0x00 || byte === 0xff;
}

/** Reads a big-endian unsigned integer. Exact up to six bytes. */
export function decodeUnsigned(bytes: Uint8Array): number {
  return Number(bytesToNumberBE(bytes));
}

/** Returns undefined if `bytes` ends within the header. */
export function parseTlvHeader(bytes: Uint8Array, offset: number): TlvHeader | undefined {
  let index = offset;
  let tag = bytes[index++];
  if (tag === undefined) return undefined;

  let hasNextTagByte = (tag & MULTI_BYTE_TAG_MASK) === MULTI_BYTE_TAG_MASK;
  while (hasNextTagByte) {
    if (index - offset === MAX_TAG_BYTE_COUNT) {
      throw new AppError('unsupportedCard', `TLV tag at offset ${offset} exceeds 3 bytes`);
    }
    const byte = bytes[index++];
    if (byte === undefined) return undefined;
    tag = (tag << 8) | byte;
    hasNextTagByte = (byte & CONTINUATION_BIT) !== 0;
  }

  const lengthByte = bytes[index++];
  if (lengthByte === undefined) return undefined;
  if (lengthByte < LONG_LENGTH_BIT)
    return { tag, valueOffset: index, endOffset: index + lengthByte };

  const byteCount = lengthByte - LONG_LENGTH_BIT;
  if (byteCount < 1 || byteCount > MAX_LENGTH_BYTE_COUNT) {
    throw new AppError(
      'unsupportedCard',
      `TLV length at offset ${offset} has ${byteCount} bytes, expected 1 to 4`,
    );
  }
  const valueOffset = index + byteCount;
  if (valueOffset > bytes.length) return undefined;
  const length = decodeUnsigned(bytes.subarray(index, valueOffset));
  return { tag, valueOffset, endOffset: valueOffset + length };
}

/** Parses consecutive objects up to the end or the first padding byte. Throws unsupportedCard. */
export function parseTlvs(bytes: Uint8Array): Tlv[] {
  const objects: Tlv[] = [];
  let offset = 0;
  while (offset < bytes.length && !isPaddingByte(bytes[offset])) {
    const header = parseTlvHeader(bytes, offset);
    if (!header || header.endOffset > bytes.length) {
      throw new AppError(
        'unsupportedCard',
        `TLV at offset ${offset} extends beyond the ${bytes.length} bytes available`,
      );
    }
    objects.push({
      tag: header.tag,
      value: bytes.subarray(header.valueOffset, header.endOffset),
      encoding: bytes.subarray(offset, header.endOffset),
    });
    offset = header.endOffset;
  }
  return objects;
}

/** Returns the value reached by descending through the first object with each of `tags`. */
export function findValue(
  bytes: Uint8Array | undefined,
  ...tags: number[]
): Uint8Array | undefined {
  return tags.reduce(
    (parent, tag) => parent && parseTlvs(parent).find((object) => object.tag === tag)?.value,
    bytes,
  );
}

export function findUnsigned(bytes: Uint8Array | undefined, ...tags: number[]): number | undefined {
  const value = findValue(bytes, ...tags);
  return value && decodeUnsigned(value);
}

/** Returns the values of all top-level objects with `tag`. */
export function filterValues(bytes: Uint8Array | undefined, tag: number): Uint8Array[] {
  const objects = bytes ? parseTlvs(bytes) : [];
  return objects.filter((object) => object.tag === tag).map(({ value }) => value);
}

/** The value is the concatenation of `parts`; a number is one byte. */
export function encodeTlv(tag: number, ...parts: (Uint8Array | number)[]): Uint8Array {
  const value = concatBytes(
    ...parts.map((part) => (typeof part === 'number' ? Uint8Array.of(part) : part)),
  );
  const length = numberToVarBytesBE(value.length);
  const lengthPrefix = value.length < LONG_LENGTH_BIT ? [] : [LONG_LENGTH_BIT | length.length];
  return concatBytes(numberToVarBytesBE(tag), Uint8Array.from(lengthPrefix), length, value);
}
