/** Signs with a verified PIN: finds a method that works, and repeats VERIFY where a key needs it. */
import { bytesToNumberBE, numberToVarBytesBE } from '@noble/curves/utils.js';
import { concatBytes } from '@noble/hashes/utils.js';

import type { PublicKey } from '@/core/cms/types';
import { verifySignature } from '@/core/cms/verifySignature';
import { AppError, toAppError } from '@/core/errors';

import { Status, type Command, type Response } from './apdu';
import type { CardSession } from './session';
import { SIGNATURE_METHODS, type SignatureMethod } from './signatureMethods';
import { Asn1Tag, encodeTlv } from './tlv';
import { addTraceNote } from './trace';
import type { CardSigner } from './types';

interface VerifiedKey {
  keyReference: number;
  publicKey: PublicKey;
  needsUserConsent: boolean;
  /** Presents the PIN that the card has accepted in this session. */
  reverifyPin(): Promise<void>;
}

function encodeDerInteger(unsignedBytes: Uint8Array): Uint8Array {
  const magnitude = numberToVarBytesBE(bytesToNumberBE(unsignedBytes));
  const signPrefix = (magnitude[0] ?? 0) >= 0x80 ? [0] : [];
  return encodeTlv(Asn1Tag.integer, ...signPrefix, magnitude);
}

/** Restores leading zeros that a card drops from an RSA result, and encodes r‖s as DER. */
function toCmsSignature(publicKey: PublicKey, output: Uint8Array): Uint8Array {
  if (publicKey.type === 'rsa') {
    const zeroCount = Math.max(0, publicKey.modulusLength - output.length);
    return concatBytes(new Uint8Array(zeroCount), output);
  }
  const coordinateLength = (publicKey.point.length - 1) / 2;
  if (output.length !== 2 * coordinateLength) return output;
  const halves = [output.subarray(0, coordinateLength), output.subarray(coordinateLength)];
  return encodeTlv(Asn1Tag.sequence, ...halves.map(encodeDerInteger));
}

/** Returns the response of the first command that fails, or else of the last. */
async function transmitAll(session: CardSession, commands: Command[]): Promise<Response> {
  let response: Response = { data: new Uint8Array(), status: Status.success };
  for (const command of commands) {
    response = await session.transmit(command);
    if (response.status !== Status.success) break;
  }
  return response;
}

export function createSignFunction(session: CardSession, key: VerifiedKey): CardSigner['sign'] {
  const { keyReference, publicKey } = key;
  let workingMethod: SignatureMethod | undefined;
  let { needsUserConsent } = key;
  let isVerified = true;
  let hasSignedSinceVerify = false;
  let verifyFailure: AppError | undefined;

  async function restoreVerification(): Promise<void> {
    try {
      await key.reverifyPin();
    } catch (error) {
      verifyFailure = toAppError(error);
      throw verifyFailure;
    }
    hasSignedSinceVerify = false;
  }

  async function runCommands(commands: Command[]): Promise<Response> {
    if (verifyFailure) throw verifyFailure;
    if (!isVerified) await restoreVerification();

    const response = await transmitAll(session, commands);
    const isVerificationLost =
      response.status === Status.securityStatusNotSatisfied && hasSignedSinceVerify;
    needsUserConsent ||= isVerificationLost;
    isVerified = !needsUserConsent && !session.isChannelAborted();
    hasSignedSinceVerify ||= response.status === Status.success;
    // The VERIFY of the second run clears hasSignedSinceVerify, so there is no third.
    return isVerificationLost ? runCommands(commands) : response;
  }

  return async (message) => {
    let hasInvalidResult = false;
    for (const method of workingMethod ? [workingMethod] : SIGNATURE_METHODS) {
      const commands = method.createCommands({ message, keyReference, publicKey });
      if (!commands) continue;
      addTraceNote(session.trace, `Signature method ${method.name}`);
      const { data, status } = await runCommands(commands);
      if (status !== Status.success) continue;

      const signature = toCmsSignature(publicKey, data);
      if (verifySignature(publicKey, message, signature)) {
        workingMethod = method;
        return signature;
      }
      addTraceNote(session.trace, 'The result does not verify');
      hasInvalidResult = true;
    }
    if (hasInvalidResult) {
      throw new AppError('invalidSignature', 'No result verifies against the signing certificate');
    }
    throw workingMethod
      ? new AppError('communicationError', `The card refuses ${workingMethod.name} after using it`)
      : new AppError('unsupportedCard', 'The card refuses every signature method');
  };
}
