/** Basic Access Control (ICAO 9303-11 §4.3). */
import { bytesToNumberBE, equalBytes } from '@noble/curves/utils.js';
import { clean, concatBytes } from '@noble/hashes/utils.js';

import { AppError } from '@/core/errors';

import { createStatusError, formatHex, Instruction, Status, type Transmit } from '../apdu';
import {
  addPadding,
  deriveKeyPair,
  MAC_LENGTH,
  TRIPLE_DES,
  wipeKeyPair,
  type KeyPair,
} from './cipherSuites';
import type { SecureChannel } from './secureMessaging';

const NONCE_LENGTH = 8;
const KEY_MATERIAL_LENGTH = 16;
const MESSAGE_LENGTH = 2 * NONCE_LENGTH + KEY_MATERIAL_LENGTH + MAC_LENGTH;
const ZERO_IV = new Uint8Array(TRIPLE_DES.blockLength);

export function deriveBacKeys(password: Uint8Array): KeyPair {
  return deriveKeyPair(TRIPLE_DES, password.subarray(0, KEY_MATERIAL_LENGTH));
}

function computeMac({ macKey }: KeyPair, ciphertext: Uint8Array): Uint8Array {
  return TRIPLE_DES.computeMac(macKey, addPadding(TRIPLE_DES, ciphertext));
}

export function encryptBacMessage(keys: KeyPair, plaintext: Uint8Array): Uint8Array {
  const ciphertext = TRIPLE_DES.encrypt(keys.encryptionKey, ZERO_IV, plaintext);
  return concatBytes(ciphertext, computeMac(keys, ciphertext));
}

/** Returns undefined if `message` has the wrong length or MAC. */
export function decryptBacMessage(keys: KeyPair, message: Uint8Array): Uint8Array | undefined {
  const ciphertext = message.subarray(0, -MAC_LENGTH);
  const isAuthentic =
    message.length === MESSAGE_LENGTH &&
    equalBytes(message.subarray(-MAC_LENGTH), computeMac(keys, ciphertext));
  return isAuthentic ? TRIPLE_DES.decrypt(keys.encryptionKey, ZERO_IV, ciphertext) : undefined;
}

/** Each plaintext is the sender's nonce, the receiver's nonce and the sender's key material. */
export function deriveBacChannel(
  terminalPlaintext: Uint8Array,
  cardPlaintext: Uint8Array,
): SecureChannel {
  const keyOffset = 2 * NONCE_LENGTH;
  const seed = terminalPlaintext
    .subarray(keyOffset)
    .map((byte, index) => byte ^ (cardPlaintext[keyOffset + index] ?? 0));
  const keys = deriveKeyPair(TRIPLE_DES, seed);
  clean(seed);
  const counterHalves = [cardPlaintext, terminalPlaintext].map((plaintext) =>
    plaintext.subarray(NONCE_LENGTH / 2, NONCE_LENGTH),
  );
  const sendSequenceCounter = bytesToNumberBE(concatBytes(...counterHalves));
  return { suite: TRIPLE_DES, ...keys, sendSequenceCounter };
}

async function getChallenge(transmit: Transmit): Promise<Uint8Array> {
  const { data, status } = await transmit({
    ins: Instruction.getChallenge,
    p1: 0,
    p2: 0,
    le: NONCE_LENGTH,
  });
  if (status !== Status.success) throw createStatusError('GET CHALLENGE', status);
  if (data.length !== NONCE_LENGTH) {
    throw new AppError('communicationError', `Challenge has ${data.length} bytes, expected 8`);
  }
  return data;
}

/** The ICAO application must be selected. `password` is the encoded MRZ password. */
export async function performBac(
  transmit: Transmit,
  password: Uint8Array,
  getRandomBytes: (length: number) => Uint8Array,
): Promise<SecureChannel> {
  const cardNonce = await getChallenge(transmit);
  const terminalNonce = getRandomBytes(NONCE_LENGTH);
  const keyMaterial = getRandomBytes(KEY_MATERIAL_LENGTH);
  const terminalPlaintext = concatBytes(terminalNonce, cardNonce, keyMaterial);
  const keys = deriveBacKeys(password);
  let cardPlaintext: Uint8Array | undefined;
  try {
    const { data, status } = await transmit({
      ins: Instruction.externalAuthenticate,
      p1: 0,
      p2: 0,
      data: encryptBacMessage(keys, terminalPlaintext),
      le: MESSAGE_LENGTH,
    });
    if (status !== Status.success) {
      throw new AppError('accessMismatch', `BAC failed with status ${formatHex(status, 2)}`);
    }

    cardPlaintext = decryptBacMessage(keys, data);
    const expectedNonces = concatBytes(cardNonce, terminalNonce);
    if (
      !cardPlaintext ||
      !equalBytes(cardPlaintext.subarray(0, 2 * NONCE_LENGTH), expectedNonces)
    ) {
      throw new AppError('communicationError', 'BAC response has the wrong MAC or nonces');
    }
    return deriveBacChannel(terminalPlaintext, cardPlaintext);
  } finally {
    wipeKeyPair(keys);
    clean(keyMaterial, terminalPlaintext);
    cardPlaintext?.fill(0);
  }
}
