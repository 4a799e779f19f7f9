import { concatBytes } from '@noble/hashes/utils.js';
import * as asn1js from 'asn1js';

/** asn1js numbers the tag classes from 1. */
const UNIVERSAL_CLASS = 1;
const CONTEXT_CLASS = 3;

export const SEQUENCE = { tagClass: UNIVERSAL_CLASS, tagNumber: 16 };
export const SET = { tagClass: UNIVERSAL_CLASS, tagNumber: 17 };
export const CONTEXT_0 = { tagClass: CONTEXT_CLASS, tagNumber: 0 };

export function encodeBlock(block: asn1js.BaseBlock): Uint8Array {
  return new Uint8Array(block.toBER());
}

/**
 * Wraps `elements`, which are DER already. An asn1js.Constructed would have to parse and encode them
 * again, which is slow and can change the bytes of a certificate.
 */
export function encodeConstructed(tag: typeof SEQUENCE, elements: Uint8Array[]): Uint8Array {
  const block = new asn1js.Primitive({ idBlock: tag, valueHex: concatBytes(...elements) });
  block.idBlock.isConstructed = true;
  return encodeBlock(block);
}

/** One DER encoding is never a prefix of another, so no padding is needed. */
function compareEncodings(first: Uint8Array, second: Uint8Array): number {
  const index = first.findIndex((byte, byteIndex) => byte !== second[byteIndex]);
  return (first[index] ?? 0) - (second[index] ?? 0);
}

/** Returns `elements` in the order of a SET OF (X.690 §11.6). */
export function sortSetOf(elements: Uint8Array[]): Uint8Array[] {
  return [...elements].sort(compareEncodings);
}
