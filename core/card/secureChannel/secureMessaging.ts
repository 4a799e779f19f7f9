/** Secure messaging (ICAO 9303-11 §9.8). */
import { equalBytes, numberToBytesBE } from '@noble/curves/utils.js';
import { clean, concatBytes } from '@noble/hashes/utils.js';

import { AppError } from '@/core/errors';

import {
  CLA_SECURE_MESSAGING,
  encodeHeader,
  formatHex,
  MAX_LE,
  Status,
  type Command,
  type Response,
} from '../apdu';
import { decodeUnsigned, encodeTlv, findValue, parseTlvs } from '../tlv';
import {
  addPadding,
  MAC_LENGTH,
  removePadding,
  type CipherSuite,
  type KeyPair,
} from './cipherSuites';

export interface SecureChannel extends KeyPair {
  suite: CipherSuite;
  sendSequenceCounter: bigint;
}

/** The longest data field whose protected form fits a short APDU with AES. */
export const MAX_PROTECTED_DATA_LENGTH = 223;

export const SecureMessagingTag = {
  /** For an odd instruction; it has no padding indicator. */
  tlvCryptogram: 0x85,
  cryptogram: 0x87,
  mac: 0x8e,
  le: 0x97,
  status: 0x99,
} as const;

const PADDING_INDICATOR = 0x01;
const MAC_OBJECT_LENGTH = 2 + MAC_LENGTH;

function encodeCounter({ suite, sendSequenceCounter }: SecureChannel): Uint8Array {
  return numberToBytesBE(sendSequenceCounter, suite.blockLength);
}

function deriveIv(channel: SecureChannel): Uint8Array {
  return channel.suite.deriveIv(channel.encryptionKey, encodeCounter(channel));
}

export function encodeMacObject(channel: SecureChannel, ...parts: Uint8Array[]): Uint8Array {
  const { suite, macKey } = channel;
  const input = addPadding(suite, concatBytes(encodeCounter(channel), ...parts));
  return encodeTlv(SecureMessagingTag.mac, suite.computeMac(macKey, input));
}

/** Returns no bytes for empty `data`. */
export function encodeCryptogram(
  channel: SecureChannel,
  ins: number,
  data: Uint8Array,
): Uint8Array {
  if (data.length === 0) return data;
  const padded = addPadding(channel.suite, data);
  try {
    const ciphertext = channel.suite.encrypt(channel.encryptionKey, deriveIv(channel), padded);
    return ins % 2 === 1
      ? encodeTlv(SecureMessagingTag.tlvCryptogram, ciphertext)
      : encodeTlv(SecureMessagingTag.cryptogram, PADDING_INDICATOR, ciphertext);
  } finally {
    clean(padded);
  }
}

/** Returns no bytes if `objects` has no cryptogram. */
export function decodeCryptogram(channel: SecureChannel, objects: Uint8Array): Uint8Array {
  const { suite, encryptionKey } = channel;
  const ciphertext =
    findValue(objects, SecureMessagingTag.cryptogram)?.subarray(1) ??
    findValue(objects, SecureMessagingTag.tlvCryptogram);
  if (!ciphertext?.length) return new Uint8Array();
  if (ciphertext.length % suite.blockLength !== 0) {
    throw new AppError(
      'communicationError',
      `Cryptogram has ${ciphertext.length} bytes, expected a multiple of ${suite.blockLength}`,
    );
  }
  return removePadding(suite.decrypt(encryptionKey, deriveIv(channel), ciphertext));
}

export function protectCommand(channel: SecureChannel, command: Command): Command {
  channel.sendSequenceCounter++;
  const { cla = 0, ins, data = new Uint8Array(), le } = command;
  const header = { ...command, cla: cla | CLA_SECURE_MESSAGING };
  const objects = concatBytes(
    encodeCryptogram(channel, ins, data),
    le === undefined ? new Uint8Array() : encodeTlv(SecureMessagingTag.le, le % MAX_LE),
  );
  const mac = encodeMacObject(channel, addPadding(channel.suite, encodeHeader(header)), objects);
  return { ...header, data: concatBytes(objects, mac), le: MAX_LE };
}

/** Parses nothing before the MAC is verified. Throws communicationError. */
export function unprotectResponse(channel: SecureChannel, response: Response): Response {
  channel.sendSequenceCounter++;
  const outerStatus = formatHex(response.status, 2);
  const objects = response.data.subarray(0, -MAC_OBJECT_LENGTH);
  if (!equalBytes(response.data.subarray(objects.length), encodeMacObject(channel, objects))) {
    throw new AppError('communicationError', `Response with status ${outerStatus} fails its MAC`);
  }

  const data = decodeCryptogram(channel, objects);
  const statusObject = parseTlvs(objects).find(({ tag }) => tag === SecureMessagingTag.status);
  // ISO 7816-4 lets a card omit the status object when it returns data.
  if (!statusObject && data.length > 0) return { data, status: response.status };

  const status = statusObject && decodeUnsigned(statusObject.value);
  if (!status || (response.status !== status && response.status !== Status.success)) {
    throw new AppError('communicationError', `No protected status matches status ${outerStatus}`);
  }
  return { data, status };
}
