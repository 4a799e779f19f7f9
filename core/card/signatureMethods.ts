/** The ways in which a card may sign, in the order in which they are tried. None has a secret. */
import { numberToBytesBE } from '@noble/curves/utils.js';
import { _SHA256, sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';

import { encodeDigestInfo, padDigestInfo } from '@/core/cms/pkcs1';
import type { PublicKey } from '@/core/cms/types';

import { CLA_CHAINING, Instruction, MAX_LE, type Command } from './apdu';
import { ALGORITHM_REFERENCE } from './profile';
import { MAX_PROTECTED_DATA_LENGTH } from './secureChannel/secureMessaging';
import { encodeTlv } from './tlv';

interface SignatureInput {
  message: Uint8Array;
  keyReference: number;
  publicKey: PublicKey;
}

export interface SignatureMethod {
  name: string;
  /** The last command returns the signature. Undefined if the method does not suit the key. */
  createCommands(input: SignatureInput): Command[] | undefined;
}

/** The control reference templates of ISO 7816-4 §10.3.1. */
const Template = {
  authentication: 0xa4,
  hash: 0xaa,
  signature: 0xb6,
  confidentiality: 0xb8,
} as const;

/** P1-P2 of PERFORM SECURITY OPERATION (ISO 7816-8 §5.3). */
const SecurityOperation = {
  computeSignature: 0x9e9a,
  hash: 0x90a0,
  decipher: 0x8086,
} as const;

const SET_FOR_COMPUTATION = 0x41;
const INTERMEDIATE_HASH_TAG = 0x90;
const LAST_BLOCK_TAG = 0x80;
const BIT_COUNT_LENGTH = 8;
const RSA_PADDING_INDICATOR = 0x81;

const encodeAlgorithm = (reference: number) => encodeTlv(0x80, reference);
const encodeKey = (reference: number) => encodeTlv(0x84, reference);

function createSetEnvironment(template: number, ...objects: Uint8Array[]): Command {
  const data = concatBytes(...objects);
  return {
    ins: Instruction.manageSecurityEnvironment,
    p1: SET_FOR_COMPUTATION,
    p2: template,
    data,
  };
}

function createOperation(operation: number, data?: Uint8Array, le?: number): Command {
  const ins = Instruction.performSecurityOperation;
  return { ins, p1: operation >> 8, p2: operation & 0xff, data, le };
}

/** Command chaining (ISO 7816-4 §5.3.3). */
function createChainedOperation(operation: number, data: Uint8Array): Command[] {
  if (data.length <= MAX_PROTECTED_DATA_LENGTH) return [createOperation(operation, data, MAX_LE)];
  return [
    {
      ...createOperation(operation, data.subarray(0, MAX_PROTECTED_DATA_LENGTH)),
      cla: CLA_CHAINING,
    },
    ...createChainedOperation(operation, data.subarray(MAX_PROTECTED_DATA_LENGTH)),
  ];
}

/** noble exposes the chaining value only to subclasses. */
class InspectableSha256 extends _SHA256 {
  getChainingValue(): Uint8Array {
    return concatBytes(...Array.from(this.get(), (word) => numberToBytesBE(word >>> 0, 4)));
  }
}

/** The SHA-256 state after the whole blocks of `message`, and the bytes that remain. */
function encodePartialHash(message: Uint8Array): Uint8Array {
  const hashedLength = message.length - (message.length % sha256.blockLen);
  const hash = new InspectableSha256().update(message.subarray(0, hashedLength));
  const bitCount = numberToBytesBE(hashedLength * 8, BIT_COUNT_LENGTH);
  const state = hashedLength > 0 ? [hash.getChainingValue(), bitCount] : [];
  return concatBytes(
    encodeTlv(INTERMEDIATE_HASH_TAG, ...state),
    encodeTlv(LAST_BLOCK_TAG, message.subarray(hashedLength)),
  );
}

export const SIGNATURE_METHODS: SignatureMethod[] = [
  {
    name: 'signDigest',
    createCommands({ message, keyReference, publicKey }) {
      const digest = sha256(message);
      const input = publicKey.type === 'rsa' ? encodeDigestInfo(digest) : digest;
      const algorithm = encodeAlgorithm(ALGORITHM_REFERENCE.signDigest[publicKey.type]);
      return [
        createSetEnvironment(Template.signature, encodeKey(keyReference), algorithm),
        createOperation(SecurityOperation.computeSignature, input, MAX_LE),
      ];
    },
  },
  {
    name: 'lastRoundOnCard',
    createCommands({ message, keyReference, publicKey }) {
      if (publicKey.type !== 'rsa') return undefined;
      const algorithm = encodeAlgorithm(ALGORITHM_REFERENCE.rsaWithSha256);
      return [
        createSetEnvironment(Template.hash, encodeAlgorithm(ALGORITHM_REFERENCE.sha256)),
        createSetEnvironment(Template.signature, encodeKey(keyReference), algorithm),
        createOperation(SecurityOperation.hash, encodePartialHash(message)),
        createOperation(SecurityOperation.computeSignature, undefined, MAX_LE),
      ];
    },
  },
  {
    name: 'internalAuthenticate',
    createCommands({ message, keyReference, publicKey }) {
      if (publicKey.type !== 'rsa') return undefined;
      const algorithm = encodeAlgorithm(ALGORITHM_REFERENCE.internalAuthenticate);
      const data = encodeDigestInfo(sha256(message));
      return [
        createSetEnvironment(Template.authentication, encodeKey(keyReference), algorithm),
        { ins: Instruction.internalAuthenticate, p1: 0, p2: 0, data, le: MAX_LE },
      ];
    },
  },
  {
    name: 'rawRsa',
    createCommands({ message, keyReference, publicKey }) {
      if (publicKey.type !== 'rsa') return undefined;
      const algorithm = encodeAlgorithm(ALGORITHM_REFERENCE.rawRsa);
      const block = padDigestInfo(encodeDigestInfo(sha256(message)), publicKey.modulusLength);
      const data = concatBytes(Uint8Array.of(RSA_PADDING_INDICATOR), block);
      return [
        createSetEnvironment(Template.confidentiality, algorithm, encodeKey(keyReference)),
        ...createChainedOperation(SecurityOperation.decipher, data),
      ];
    },
  },
];
