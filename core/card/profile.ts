/**
 * Everything that is specific to the Montenegrin card or assumed about it. The grades are those of
 * docs/card.md: CONFIRMED, PLATFORM (seen on the same chip elsewhere) and ASSUMED.
 */
import { hexToBytes } from '@noble/hashes/utils.js';

import { Status } from './apdu';
import type { PinObject } from './pkcs15/objects';

/** CONFIRMED. iOS selects only the AIDs that Info.plist lists. */
export const ROOT_AID = hexToBytes('F0496173456363526F6F74');
export const GENERIC_AID = hexToBytes('E828BD080FD25047656E65726963');
export const ECC_EID_AID = hexToBytes('E828BD080FD2504543432D654944');
/** ASSUMED: an ICAO application holds DG1, DG2 and DG11. */
export const ICAO_AID = hexToBytes('A0000002471001');

/** ASSUMED: the signing key is in one of these, or in another application that EF.DIR lists. */
export const KNOWN_PKCS15_AIDS = [GENERIC_AID, ECC_EID_AID];

/** CONFIRMED: ECDH-GM-AES-CBC-CMAC-128 on brainpoolP256r1. Used if EF.CardAccess is absent. */
export const DEFAULT_PACE_INFO = { oid: hexToBytes('04007F00070202040202'), parameterId: 13 };

/** The algorithm references in MANAGE SECURITY ENVIRONMENT, for each signature method. */
export const ALGORITHM_REFERENCE = {
  /** ASSUMED, from the IAS-ECC coding: PKCS#1 v1.5 padding with no hash, and ECDSA with SHA-256. */
  signDigest: { rsa: 0x02, ec: 0x44 },
  /** PLATFORM. */
  sha256: 0x40,
  rsaWithSha256: 0x42,
  internalAuthenticate: 0x02,
  /** CONFIRMED, with the identity key. */
  rawRsa: 0x8c,
};

/** Bit 8 of a reference marks an object of the current application (ISO 7816-4 §11.5.1). */
export const LOCAL_REFERENCE_BIT = 0x80;

/** PLATFORM: PrKDF reference 03 is sent as 83. */
export function toCardKeyReference(declaredReference: number): number {
  return declaredReference | LOCAL_REFERENCE_BIT;
}

/**
 * PLATFORM: paths in the directory files need not be selectable as a whole. ASSUMED: each file is a
 * direct child of its application, as the certificates are, so the last identifier selects it.
 */
export function toApplicationFileId(path: Uint8Array): Uint8Array {
  return path.subarray(-2);
}

const CAN_LABEL_PATTERN = /(^|[^a-z])(can|card access number)([^a-z]|$)/i;
const CAN_PASSWORD_REFERENCE = 0x02;

/** PLATFORM: the AODF may list the CAN as a PIN. ASSUMED: how that entry looks. */
export function isCanEntry({ label, reference, flags }: PinObject): boolean {
  const isFixed = flags.changeDisabled && flags.unblockDisabled;
  return CAN_LABEL_PATTERN.test(label) || (reference === CAN_PASSWORD_REFERENCE && isFixed);
}

/**
 * CONFIRMED: the PIN is sent as unpadded text. An entry that declares padding or BCD contradicts
 * that, and either coding would be a guess that can cost a try.
 */
export function hasKnownPinCoding({ isText, flags }: PinObject): boolean {
  return isText && !flags.needsPadding;
}

/** ASSUMED: what VERIFY answers while the PIN is a transport PIN. */
export const TRANSPORT_STATUSES: number[] = [
  Status.referenceDataNotUsable,
  Status.conditionsNotSatisfied,
];

/** Creation, initialisation and the two codings of deactivated (ISO 7816-4 §7.4.10). */
const INACTIVE_LIFE_CYCLES = [0x01, 0x03, 0x04, 0x06];

/** ASSUMED: the marks of a card that needs activation, besides TRANSPORT_STATUSES. */
export function declaresTransportState(pin: PinObject, lifeCycle: number | undefined): boolean {
  return !pin.flags.initialized || INACTIVE_LIFE_CYCLES.some((value) => value === lifeCycle);
}

/** ASSUMED: the JMB is the 13 digits in DG11, or else in the optional data of MRZ line 1. */
export function findPersonalNumber(...fields: (string | undefined)[]): string | undefined {
  return fields
    .flatMap((field) => field?.split(/[ <]/) ?? [])
    .find((word) => /^\d{13}$/.test(word));
}
