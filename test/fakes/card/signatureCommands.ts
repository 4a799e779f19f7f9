/** MANAGE SECURITY ENVIRONMENT, PERFORM SECURITY OPERATION and INTERNAL AUTHENTICATE. */
import { _SHA256, sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, createView } from '@noble/hashes/utils.js';

import { CLA_CHAINING, Status, type Response } from '@/core/card/apdu';
import { decodeUnsigned, findUnsigned, findValue } from '@/core/card/tlv';
import { padDigestInfo } from '@/core/cms/pkcs1';

import { applyRsaPrivateKey, RSA_IDENTITY_KEY, signDigest, type TestKey } from '../testKeys';
import { IDENTITY_KEY_REFERENCE, SIGNING_KEY_REFERENCE } from './pkcs15Files';
import { respondWithData, respondWithStatus } from './response';
import type { ChipContext, FakeCardVariant, ReceivedCommand } from './types';

type Method = FakeCardVariant['signatureMethod'];

/** By the template in P2 and the algorithm reference. */
const METHOD_BY_ENVIRONMENT: Partial<Record<number, { method: Method; keyType: string }>> = {
  0xb602: { method: 'signDigest', keyType: 'rsa' },
  0xb644: { method: 'signDigest', keyType: 'ec' },
  0xb642: { method: 'lastRoundOnCard', keyType: 'rsa' },
  0xa402: { method: 'internalAuthenticate', keyType: 'rsa' },
  0xb88c: { method: 'rawRsa', keyType: 'rsa' },
};
const SHA256_ENVIRONMENT = 0xaa40;

/** Continues a hash from a chaining value that the terminal has computed. */
class ResumedSha256 extends _SHA256 {
  constructor(state: Uint8Array) {
    super();
    if (state.length === 0) return;
    const view = createView(state);
    this.S.set(Array.from({ length: 8 }, (_, index) => view.getInt32(4 * index)));
    this.length = decodeUnsigned(state.subarray(32)) / 8;
  }
}

function signInput(key: TestKey, input: Uint8Array): Uint8Array {
  return key.type === 'rsa'
    ? applyRsaPrivateKey(key, padDigestInfo(input, key.modulusLength))
    : signDigest(key, input, 'compact');
}

export function createSignatureCommands(context: ChipContext) {
  const { variant, state, log, selection, verifiedRoles } = context;
  let environment: { method: Method; reference: number; key: TestKey } | undefined;
  let isHashEnvironmentSet = false;
  let pendingDigest: Uint8Array | undefined;
  let chainedData: Uint8Array = new Uint8Array();

  function findKey(reference: number): TestKey | undefined {
    const { application } = selection;
    if (reference === IDENTITY_KEY_REFERENCE && application === 'generic') return RSA_IDENTITY_KEY;
    const isSigningKey =
      reference === SIGNING_KEY_REFERENCE && application === variant.signingApplication;
    return isSigningKey ? variant.signingKey : undefined;
  }

  function setEnvironment({ p2, data }: ReceivedCommand): Response {
    const environmentId = (p2 << 8) | (findUnsigned(data, 0x80) ?? 0);
    if (environmentId === SHA256_ENVIRONMENT && variant.signatureMethod === 'lastRoundOnCard') {
      isHashEnvironmentSet = true;
      return respondWithData();
    }
    environment = undefined;
    const { method, keyType } = METHOD_BY_ENVIRONMENT[environmentId] ?? {};
    const isSupported =
      method === variant.signatureMethod ||
      (method === 'signDigest' && variant.signatureFault === 'rehash');
    if (!method || !isSupported) return respondWithStatus(Status.incorrectData);

    const reference = findUnsigned(data, 0x84) ?? 0;
    const key = findKey(reference);
    if (!key || key.type !== keyType) return respondWithStatus(Status.referenceNotFound);
    environment = { method, reference, key };
    return respondWithData();
  }

  /** `compute` returns undefined for an input that the method does not take. */
  function signWithMethod(
    method: Method,
    compute: (key: TestKey) => Uint8Array | undefined,
  ): Response {
    if (environment?.method !== method || !findKey(environment.reference)) {
      return respondWithStatus(Status.conditionsNotSatisfied);
    }
    if (!verifiedRoles.has('pin') || state.certificateState === 'notActivated') {
      return respondWithStatus(Status.securityStatusNotSatisfied);
    }
    const signature = compute(environment.key);
    if (!signature) return respondWithStatus(Status.incorrectData);

    if (variant.userConsent !== 'none') verifiedRoles.delete('pin');
    log.signatures.push(environment.reference);
    const isWrong = variant.signatureFault === 'wrongSignature';
    return respondWithData(isWrong ? signature.reverse() : signature);
  }

  function finishHash(data: Uint8Array | undefined): Response {
    const hashState = findValue(data, 0x90);
    const lastBlock = findValue(data, 0x80);
    if (!isHashEnvironmentSet) return respondWithStatus(Status.conditionsNotSatisfied);
    if (!hashState || ![0, 40].includes(hashState.length) || !lastBlock || lastBlock.length > 64) {
      return respondWithStatus(Status.incorrectData);
    }
    pendingDigest = new ResumedSha256(hashState).update(lastBlock).digest();
    return respondWithData();
  }

  function computeSignature(data: Uint8Array | undefined): Response {
    const digest = pendingDigest;
    pendingDigest = undefined;
    if (!data) return signWithMethod('lastRoundOnCard', (key) => digest && signDigest(key, digest));
    return signWithMethod('signDigest', (key) =>
      variant.signatureFault === 'rehash'
        ? signDigest(key, sha256(data), 'compact')
        : signInput(key, data),
    );
  }

  function decipherBlock({ cla, data = new Uint8Array() }: ReceivedCommand): Response {
    const input = concatBytes(chainedData, data);
    chainedData = cla === CLA_CHAINING ? input : new Uint8Array();
    if (cla === CLA_CHAINING) return respondWithData();
    return signWithMethod('rawRsa', (key) =>
      key.type === 'rsa' && input[0] === 0x81 && input.length === 1 + key.modulusLength
        ? applyRsaPrivateKey(key, input.subarray(1))
        : undefined,
    );
  }

  function performSecurityOperation(command: ReceivedCommand): Response {
    const operation = (command.p1 << 8) | command.p2;
    if (operation === 0x90a0) return finishHash(command.data);
    if (operation === 0x9e9a) return computeSignature(command.data);
    if (operation === 0x8086) return decipherBlock(command);
    return respondWithStatus(Status.incorrectParameters);
  }

  function internalAuthenticate({ data }: ReceivedCommand): Response {
    return signWithMethod('internalAuthenticate', (key) => data && signInput(key, data));
  }

  return { setEnvironment, performSecurityOperation, internalAuthenticate };
}
