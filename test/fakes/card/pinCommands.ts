/** VERIFY, CHANGE REFERENCE DATA, RESET RETRY COUNTER, and GET DATA for a counter. */
import { utf8ToBytes } from '@noble/hashes/utils.js';

import { Status, type Response } from '@/core/card/apdu';
import { encodeTlv } from '@/core/card/tlv';
import { formatBytes } from '@/core/card/trace';

import {
  GLOBAL_PIN_REFERENCE,
  LOCAL_PIN_REFERENCE,
  MAX_SECRET_LENGTH,
  PUK_REFERENCE,
} from './pkcs15Files';
import { respondWithData, respondWithStatus } from './response';
import type { ChipContext, ReceivedCommand, ReceivedSecret } from './types';

type Role = ReceivedSecret['role'];

const COUNTER_REQUEST_PATTERN = /^4D087006BF81(..)02A080$/;

export function createPinCommands(context: ChipContext) {
  const { credentials, variant, state, log, selection, verifiedRoles } = context;
  const isInTransport = () => state.certificateState === 'notActivated';
  const getPin = () => (isInTransport() ? credentials.activationCode : state.pin);

  function findRole(reference: number): Role | undefined {
    const hasLocalPin = variant.signingApplication === 'eccEid';
    if (reference === GLOBAL_PIN_REFERENCE) return hasLocalPin ? 'identityPin' : 'pin';
    if (reference === PUK_REFERENCE && variant.aodf !== 'pukAsKey') return 'puk';
    const isLocalPinVisible = hasLocalPin && selection.application === 'eccEid';
    return reference === LOCAL_PIN_REFERENCE && isLocalPinVisible ? 'pin' : undefined;
  }

  function getCounter(role: Role) {
    if (role === 'puk') return { triesLeft: state.pukTriesLeft, maxTries: variant.maxPukTries };
    const triesLeft = role === 'pin' ? state.pinTriesLeft : variant.maxPinTries;
    return { triesLeft, maxTries: variant.maxPinTries };
  }

  /** No value matches the identity PIN: the app must never send one there, and the log shows it. */
  function compareSecret(role: Role, bytes: Uint8Array): number {
    const { triesLeft, maxTries } = getCounter(role);
    const expected = { pin: getPin(), puk: credentials.puk, identityPin: undefined }[role];
    const value = new TextDecoder().decode(bytes);
    const isAccepted = triesLeft > 0 && value === expected;
    log.secrets.push({ role, value, isAccepted });
    verifiedRoles.delete(role);
    if (triesLeft === 0) return Status.authenticationBlocked;

    if (role !== 'identityPin') state[`${role}TriesLeft`] = isAccepted ? maxTries : triesLeft - 1;
    if (!isAccepted) return 0x63c0 | (triesLeft - 1);
    verifiedRoles.add(role);
    return Status.success;
  }

  function queryCounter(role: Role): number {
    const { triesLeft } = getCounter(role);
    if (!variant.counterCommands.includes('verify')) return Status.wrongLength;
    if (triesLeft === 0) return Status.authenticationBlocked;
    if (verifiedRoles.has(role)) return Status.success;
    const isMarkedByStatus = variant.transportMark === '6984' || variant.transportMark === '6985';
    if (role === 'pin' && isInTransport() && isMarkedByStatus) {
      return parseInt(variant.transportMark, 16);
    }
    return 0x63c0 | triesLeft;
  }

  function storePin(bytes: Uint8Array = new Uint8Array()): number {
    if (bytes.length < variant.minPinLength || bytes.length > MAX_SECRET_LENGTH) {
      return Status.incorrectData;
    }
    state.pin = new TextDecoder().decode(bytes);
    state.pinTriesLeft = variant.maxPinTries;
    if (isInTransport()) state.certificateState = 'active';
    return Status.success;
  }

  function verifySecret(role: Role, { p1, data }: ReceivedCommand): number {
    if (p1 !== 0) return Status.incorrectParameters;
    return data ? compareSecret(role, data) : queryCounter(role);
  }

  function changeReferenceData(role: Role, { p1, data }: ReceivedCommand): number {
    if (role !== 'pin') return Status.conditionsNotSatisfied;
    if (p1 === 0x01 && verifiedRoles.has('puk') && variant.unblockForm === 'resetThenChange') {
      return state.pinTriesLeft > 0 ? storePin(data) : Status.authenticationBlocked;
    }
    if (p1 === 0x01 && variant.changeForm === 'newOnly') {
      return verifiedRoles.has('pin') ? storePin(data) : Status.securityStatusNotSatisfied;
    }
    if (p1 !== 0x00 || variant.changeForm !== 'oldAndNew') return Status.incorrectParameters;
    if (!data) return Status.wrongLength;

    // Nothing separates the two values, so the card splits at the length of its own PIN.
    const oldLength = utf8ToBytes(getPin()).length;
    const status = compareSecret('pin', data.subarray(0, oldLength));
    return status === Status.success ? storePin(data.subarray(oldLength)) : status;
  }

  function resetRetryCounter(role: Role, { p1, data }: ReceivedCommand): number {
    if (p1 !== (variant.unblockForm === 'resetWithNew' ? 0x02 : 0x03)) {
      return Status.incorrectParameters;
    }
    if (role !== 'pin') return Status.conditionsNotSatisfied;
    if (!verifiedRoles.has('puk')) return Status.securityStatusNotSatisfied;
    if (p1 === 0x02) return storePin(data);
    if (data) return Status.wrongLength;
    state.pinTriesLeft = variant.maxPinTries;
    return Status.success;
  }

  function getData({ data = new Uint8Array() }: ReceivedCommand): Response {
    if (!variant.counterCommands.includes('getData')) {
      return respondWithStatus(Status.instructionNotSupported);
    }
    const reference = parseInt(COUNTER_REQUEST_PATTERN.exec(formatBytes(data))?.[1] ?? '', 16);
    const role = selection.application === 'root' ? findRole(reference) : undefined;
    if (!role) return respondWithStatus(Status.referenceNotFound);

    const { triesLeft, maxTries } = getCounter(role);
    const parameters = encodeTlv(0xa0, encodeTlv(0x9a, maxTries), encodeTlv(0x9b, triesLeft));
    return respondWithData(encodeTlv(0x70, encodeTlv(0xbf8100 | reference, parameters)));
  }

  function createHandler(handle: (role: Role, command: ReceivedCommand) => number) {
    return (command: ReceivedCommand): Response => {
      const isPinVisible = selection.application !== 'root' && selection.application !== 'icao';
      const role = isPinVisible ? findRole(command.p2) : undefined;
      return respondWithStatus(role ? handle(role, command) : Status.referenceNotFound);
    };
  }

  return {
    verifySecret: createHandler(verifySecret),
    changeReferenceData: createHandler(changeReferenceData),
    resetRetryCounter: createHandler(resetRetryCounter),
    getData,
  };
}
