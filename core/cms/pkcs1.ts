import { concatBytes, hexToBytes } from '@noble/hashes/utils.js';

/** The DER encoding of a SHA-256 DigestInfo, up to the digest (RFC 8017 §9.2, note 1). */
const SHA256_DIGEST_INFO_PREFIX = hexToBytes('3031300d060960864801650304020105000420');

/** Returns the DigestInfo of a SHA-256 `digest`. */
export function encodeDigestInfo(digest: Uint8Array): Uint8Array {
  return concatBytes(SHA256_DIGEST_INFO_PREFIX, digest);
}

/** Returns the EMSA-PKCS1-v1_5 block of `modulusLength` bytes: 00 01 FF … FF 00 `digestInfo`. */
export function padDigestInfo(digestInfo: Uint8Array, modulusLength: number): Uint8Array {
  const padding = new Uint8Array(modulusLength - digestInfo.length - 3).fill(0xff);
  return concatBytes(Uint8Array.of(0x00, 0x01), padding, Uint8Array.of(0x00), digestInfo);
}
