import { pow } from '@noble/curves/abstract/modular.js';
import { bytesToNumberBE } from '@noble/curves/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';

import { findCurveByOid } from './curves';
import { encodeDigestInfo, padDigestInfo } from './pkcs1';
import type { PublicKey } from './types';

/** Verifies a SHA-256 signature of `message`: PKCS#1 v1.5 for RSA, an Ecdsa-Sig-Value for ECDSA. */
export function verifySignature(
  publicKey: PublicKey,
  message: Uint8Array,
  signature: Uint8Array,
): boolean {
  const digest = sha256(message);

  if (publicKey.type === 'ec') {
    // `verify` multiplies without a precomputed table. Cards return a high S half of the time.
    const options = { format: 'der', prehash: false, lowS: false } as const;
    const curve = findCurveByOid(publicKey.curveOid);
    return curve?.ecdsa.verify(signature, digest, publicKey.point, options) ?? false;
  }

  // RFC 8017 §8.2.2
  const { modulus, exponent, modulusLength } = publicKey;
  if (signature.length !== modulusLength) return false;
  const representative = bytesToNumberBE(signature);
  const expectedBlock = bytesToNumberBE(padDigestInfo(encodeDigestInfo(digest), modulusLength));
  return representative < modulus && pow(representative, exponent, modulus) === expectedBlock;
}
