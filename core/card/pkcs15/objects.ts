/** The entries of the PrKDF, CDF and AODF (PKCS#15 v1.1 §6.3, §6.6 and §6.8). IDs are in hex. */
import { AppError } from '@/core/errors';

import {
  Asn1Tag,
  decodeUnsigned,
  filterValues,
  findUnsigned,
  findValue,
  parseTlvs,
  type Tlv,
} from '../tlv';
import { formatBytes } from '../trace';
import { findPath, type FilePath } from './directory';

export interface PrivateKeyObject {
  type: 'rsa' | 'ec';
  id: string;
  /** Names the authentication object that protects the key. */
  authId?: string;
  reference?: number;
  hasNonRepudiation: boolean;
  needsUserConsent: boolean;
}

export interface CertificateObject {
  id: string;
  path: FilePath;
}

export interface PinObject {
  kind: 'pin';
  authId: string;
  /** Names the authentication object that unblocks this one. */
  unblockingAuthId?: string;
  label: string;
  reference: number;
  flags: Record<keyof typeof PIN_FLAG_BITS, boolean>;
  /** The type is ascii-numeric or utf8. */
  isText: boolean;
  minLength: number;
  maxLength?: number;
}

/** A biometric template or an authentication key: VERIFY cannot present it. */
interface OtherAuthenticationObject {
  kind: 'other';
  authId: string;
}

export type AuthenticationObject = PinObject | OtherAuthenticationObject;

const TYPE_ATTRIBUTES_TAG = 0xa1;
const PIN_REFERENCE_TAG = 0x80;
const KEY_TYPE_BY_TAG: Partial<Record<number, PrivateKeyObject['type']>> = {
  0x30: 'rsa',
  0xa0: 'ec',
};
const NON_REPUDIATION_BIT = 9;
const TEXT_PIN_TYPES = [1, 2];

const PIN_FLAG_BITS = {
  local: 1,
  changeDisabled: 2,
  unblockDisabled: 3,
  initialized: 4,
  needsPadding: 5,
  unblockingPin: 6,
  soPin: 7,
};

/** The first byte of a BIT STRING is its count of unused bits. */
function hasBit(bitString: Uint8Array | undefined, bitIndex: number): boolean {
  return ((bitString?.[1 + (bitIndex >> 3)] ?? 0) & (0x80 >> (bitIndex & 7))) !== 0;
}

function findId(attributes: Uint8Array | undefined): string | undefined {
  const id = findValue(attributes, Asn1Tag.octetString);
  return id?.length ? formatBytes(id) : undefined;
}

/** Cards encode reference 81 both as 81 and as 00 81. */
function findReference(attributes: Uint8Array | undefined, tag: number): number | undefined {
  const reference = findUnsigned(attributes, tag);
  if (reference !== undefined && reference > 0xff) {
    throw new AppError('unsupportedCard', 'A PKCS#15 reference exceeds one byte');
  }
  return reference;
}

function splitAttributes({ value }: Tlv) {
  const [commonAttributes, classAttributes] = filterValues(value, Asn1Tag.sequence);
  const typeAttributes = findValue(value, TYPE_ATTRIBUTES_TAG, Asn1Tag.sequence);
  return { commonAttributes, classAttributes, typeAttributes };
}

export function parsePrivateKeys(content: Uint8Array): PrivateKeyObject[] {
  return parseTlvs(content).flatMap((entry) => {
    const type = KEY_TYPE_BY_TAG[entry.tag];
    if (!type) return [];
    const { commonAttributes, classAttributes } = splitAttributes(entry);
    const id = findId(classAttributes);
    if (!id) return [];
    const usage = findValue(classAttributes, Asn1Tag.bitString);
    return {
      type,
      id,
      authId: findId(commonAttributes),
      reference: findReference(classAttributes, Asn1Tag.integer),
      hasNonRepudiation: hasBit(usage, NON_REPUDIATION_BIT),
      needsUserConsent: Boolean(findUnsigned(commonAttributes, Asn1Tag.integer)),
    };
  });
}

/** Returns the X.509 certificates that are stored in a file of their own. */
export function parseCertificateObjects(content: Uint8Array): CertificateObject[] {
  return parseTlvs(content).flatMap((entry) => {
    if (entry.tag !== Asn1Tag.sequence) return [];
    const { classAttributes, typeAttributes } = splitAttributes(entry);
    const path = findPath(typeAttributes);
    return path ? { id: findId(classAttributes) ?? '', path } : [];
  });
}

function parsePin(entry: Tlv, authId: string): PinObject {
  const { commonAttributes, typeAttributes } = splitAttributes(entry);
  const flagBits = findValue(typeAttributes, Asn1Tag.bitString);
  const type = findUnsigned(typeAttributes, Asn1Tag.enumerated);
  const [minLength, , maxLength] = filterValues(typeAttributes, Asn1Tag.integer).map(
    decodeUnsigned,
  );
  if (!flagBits || type === undefined || minLength === undefined) {
    throw new AppError('unsupportedCard', 'An AODF entry lacks pinFlags, pinType or minLength');
  }

  const label = findValue(commonAttributes, Asn1Tag.utf8String) ?? [];
  return {
    kind: 'pin',
    authId,
    unblockingAuthId: findId(commonAttributes),
    // Only ASCII words are looked for in a label, so its encoding does not matter.
    label: Array.from(label, (byte) => String.fromCharCode(byte)).join(''),
    reference: findReference(typeAttributes, PIN_REFERENCE_TAG) ?? 0,
    flags: {
      local: hasBit(flagBits, PIN_FLAG_BITS.local),
      changeDisabled: hasBit(flagBits, PIN_FLAG_BITS.changeDisabled),
      unblockDisabled: hasBit(flagBits, PIN_FLAG_BITS.unblockDisabled),
      initialized: hasBit(flagBits, PIN_FLAG_BITS.initialized),
      needsPadding: hasBit(flagBits, PIN_FLAG_BITS.needsPadding),
      unblockingPin: hasBit(flagBits, PIN_FLAG_BITS.unblockingPin),
      soPin: hasBit(flagBits, PIN_FLAG_BITS.soPin),
    },
    isText: TEXT_PIN_TYPES.includes(type),
    minLength,
    maxLength: maxLength || undefined,
  };
}

export function parseAuthenticationObjects(content: Uint8Array): AuthenticationObject[] {
  return parseTlvs(content).map((entry) => {
    const authId = findId(splitAttributes(entry).classAttributes) ?? '';
    return entry.tag === Asn1Tag.sequence ? parsePin(entry, authId) : { kind: 'other', authId };
  });
}
