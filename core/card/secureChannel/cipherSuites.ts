/** The symmetric primitives of ICAO 9303-11 §9.7 and §9.8. */
import { cbc, cmac } from '@noble/ciphers/aes.js';
import { sha1 } from '@noble/hashes/legacy.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { clean, concatBytes } from '@noble/hashes/utils.js';
import { CBC, DES, EDE, type CipherClass } from 'des.js';

import { AppError } from '@/core/errors';

/** `encrypt` and `decrypt` are CBC over whole blocks. `computeMac` adds no ISO 9797-1 padding. */
export interface CipherSuite {
  name: string;
  keyLength: number;
  blockLength: number;
  encrypt(key: Uint8Array, iv: Uint8Array, data: Uint8Array): Uint8Array;
  decrypt(key: Uint8Array, iv: Uint8Array, data: Uint8Array): Uint8Array;
  computeMac(key: Uint8Array, data: Uint8Array): Uint8Array;
  /** The IV of a secure messaging cryptogram. */
  deriveIv(key: Uint8Array, sendSequenceCounter: Uint8Array): Uint8Array;
}

export interface KeyPair {
  encryptionKey: Uint8Array;
  macKey: Uint8Array;
}

export const MAC_LENGTH = 8;
const AES_BLOCK_LENGTH = 16;
const DES_BLOCK_LENGTH = 8;
const PADDING_MARKER = 0x80;

function createAesSuite(keyLength: number): CipherSuite {
  const encrypt: CipherSuite['encrypt'] = (key, iv, data) =>
    cbc(key, iv, { disablePadding: true }).encrypt(data);
  return {
    name: `AES-${keyLength * 8}`,
    keyLength,
    blockLength: AES_BLOCK_LENGTH,
    encrypt,
    decrypt: (key, iv, data) => cbc(key, iv, { disablePadding: true }).decrypt(data),
    computeMac: (key, data) => cmac(data, key).subarray(0, MAC_LENGTH),
    deriveIv: (key, counter) => encrypt(key, new Uint8Array(AES_BLOCK_LENGTH), counter),
  };
}

export const AES_128 = createAesSuite(16);
export const AES_192 = createAesSuite(24);
export const AES_256 = createAesSuite(32);

const DES_CBC = CBC.instantiate(DES);
const TRIPLE_DES_CBC = CBC.instantiate(EDE);

function runDes(
  cipher: CipherClass,
  options: { type: 'encrypt' | 'decrypt'; key: Uint8Array; iv: Uint8Array },
  data: Uint8Array,
): Uint8Array {
  return Uint8Array.from(cipher.create({ ...options, padding: false }).final(data));
}

/** Two-key 3DES: the third key is the first. */
function createTripleDesFunction(type: 'encrypt' | 'decrypt'): CipherSuite['encrypt'] {
  return (twoKeys, iv, data) => {
    const key = concatBytes(twoKeys, twoKeys.subarray(0, DES_BLOCK_LENGTH));
    try {
      return runDes(TRIPLE_DES_CBC, { type, key, iv }, data);
    } finally {
      clean(key);
    }
  };
}

/** ISO 9797-1 MAC algorithm 3: a DES CBC-MAC, decrypted with the second key and encrypted again. */
function computeRetailMac(twoKeys: Uint8Array, data: Uint8Array): Uint8Array {
  const iv = new Uint8Array(DES_BLOCK_LENGTH);
  const encryption = { type: 'encrypt', key: twoKeys.subarray(0, DES_BLOCK_LENGTH), iv } as const;
  const decryption = { type: 'decrypt', key: twoKeys.subarray(DES_BLOCK_LENGTH), iv } as const;
  const lastBlock = runDes(DES_CBC, encryption, data).subarray(-DES_BLOCK_LENGTH);
  return runDes(DES_CBC, encryption, runDes(DES_CBC, decryption, lastBlock));
}

export const TRIPLE_DES: CipherSuite = {
  name: '3DES',
  keyLength: 16,
  blockLength: DES_BLOCK_LENGTH,
  encrypt: createTripleDesFunction('encrypt'),
  decrypt: createTripleDesFunction('decrypt'),
  computeMac: computeRetailMac,
  deriveIv: () => new Uint8Array(DES_BLOCK_LENGTH),
};

/** ISO 9797-1 padding method 2. */
export function addPadding(suite: CipherSuite, data: Uint8Array): Uint8Array {
  const padded = new Uint8Array(
    data.length + suite.blockLength - (data.length % suite.blockLength),
  );
  padded.set(data);
  padded[data.length] = PADDING_MARKER;
  return padded;
}

export function removePadding(padded: Uint8Array): Uint8Array {
  let index = padded.length - 1;
  while (padded[index] === 0) index--;
  if (padded[index] !== PADDING_MARKER) {
    throw new AppError('communicationError', 'Decrypted data has no padding marker');
  }
  return padded.subarray(0, index);
}

/** The counter c of the key derivation function. */
export const KeyPurpose = { encryption: 1, mac: 2, password: 3 } as const;

/** ICAO 9303-11 §9.7.1. DES ignores parity bits, so they are left as they are. */
export function deriveKey(suite: CipherSuite, secret: Uint8Array, purpose: number): Uint8Array {
  const hash = suite.keyLength > sha1.outputLen ? sha256 : sha1;
  const digest = hash
    .create()
    .update(secret)
    .update(Uint8Array.of(0, 0, 0, purpose))
    .digest();
  return digest.fill(0, suite.keyLength).subarray(0, suite.keyLength);
}

export function deriveKeyPair(suite: CipherSuite, secret: Uint8Array): KeyPair {
  return {
    encryptionKey: deriveKey(suite, secret, KeyPurpose.encryption),
    macKey: deriveKey(suite, secret, KeyPurpose.mac),
  };
}

export function wipeKeyPair({ encryptionKey, macKey }: KeyPair): void {
  clean(encryptionKey, macKey);
}
