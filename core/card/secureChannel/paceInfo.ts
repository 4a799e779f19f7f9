/** The PACEInfo entries of EF.CardAccess (ICAO 9303-11 §9.2.1). */
import { equalBytes } from '@noble/curves/utils.js';
import { hexToBytes } from '@noble/hashes/utils.js';

import { findCurveByParameterId, type Curve } from '@/core/cms/curves';

import { DEFAULT_PACE_INFO } from '../profile';
import { Asn1Tag, decodeUnsigned, filterValues, findValue } from '../tlv';
import { AES_128, AES_192, AES_256, type CipherSuite } from './cipherSuites';

export interface PaceInfo {
  oid: Uint8Array;
  parameterId?: number;
}

export interface PaceParameters extends PaceInfo {
  suite: CipherSuite;
  curve: Curve;
}

/** id-PACE. A protocol adds one arc for the key agreement and mapping, and one for the cipher. */
const PACE_OID_PREFIX = hexToBytes('04007F0007020204');
const ECDH_GENERIC_MAPPING_ARC = 2;
const SUITE_BY_ARC: Partial<Record<number, CipherSuite>> = { 2: AES_128, 3: AES_192, 4: AES_256 };

export function parsePaceInfos(cardAccess: Uint8Array): PaceInfo[] {
  const securityInfos = filterValues(findValue(cardAccess, Asn1Tag.set), Asn1Tag.sequence);
  return securityInfos.flatMap((securityInfo) => {
    const oid = findValue(securityInfo, Asn1Tag.objectIdentifier);
    if (!oid || !equalBytes(oid.subarray(0, -2), PACE_OID_PREFIX)) return [];
    const [, parameterId] = filterValues(securityInfo, Asn1Tag.integer).map(decodeUnsigned);
    return [{ oid, parameterId }];
  });
}

/** Returns undefined for anything but ECDH generic mapping with AES on a known curve. */
export function resolvePaceParameters(info: PaceInfo): PaceParameters | undefined {
  const [mappingArc, cipherArc = 0] = info.oid.subarray(-2);
  const suite = SUITE_BY_ARC[cipherArc];
  // A wrong curve only fails the handshake: the MRZ and the CAN have no try counter.
  const curve = findCurveByParameterId(info.parameterId ?? DEFAULT_PACE_INFO.parameterId);
  return mappingArc === ECDH_GENERIC_MAPPING_ARC && suite && curve
    ? { ...info, suite, curve }
    : undefined;
}
