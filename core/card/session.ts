import { equalBytes } from '@noble/curves/utils.js';
import { clean } from '@noble/hashes/utils.js';

import { AppError, toAppError } from '@/core/errors';

import {
  createStatusError,
  formatHex,
  Instruction,
  Status,
  type Command,
  type Response,
} from './apdu';
import type { CardTransport } from './CardTransport';
import { completeExchange, createPlainTransmit } from './exchange';
import { createSelectApplicationCommand, SELECT_BY_NAME, type FileReader } from './files';
import { wipeKeyPair } from './secureChannel/cipherSuites';
import { establishChannel, type ChannelOptions } from './secureChannel/establishChannel';
import { protectCommand, unprotectResponse } from './secureChannel/secureMessaging';
import { addTraceNote, formatBytes } from './trace';
import type { CardGeneration } from './types';

export interface CardSessionOptions extends ChannelOptions {
  /** Already connected. The caller closes it. */
  transport: Pick<CardTransport, 'transceive'>;
  throwIfCancelled?(): void;
}

/**
 * A secure channel to one card, for one operation. `transmit` protects every command. Once it has
 * rejected, the state of the card is unknown, so it rejects every later command without sending it.
 */
export interface CardSession extends FileReader {
  generation: CardGeneration;
  /** Returns whether the card has the application. Sends nothing if it is the current one. */
  selectApplication(aid: Uint8Array): Promise<boolean>;
  /** The card ended the channel, and its verified PINs with it. The next command opens a new one. */
  isChannelAborted(): boolean;
  /** Call it before a command with a secret, whose rejection would mean an unknown outcome. */
  throwIfCancelled(): void;
  /** Returns a copy of `secret` that `close` wipes, so that the caller may wipe its own any time. */
  retainSecret(secret: Uint8Array): Uint8Array;
  /** Wipes the channel keys and the retained secrets. */
  close(): void;
}

const SECURE_MESSAGING_ERRORS: number[] = [
  Status.secureMessagingNotSupported,
  Status.secureMessagingObjectMissing,
  Status.secureMessagingObjectIncorrect,
];
const SELECTED_STATUSES: number[] = [Status.success, Status.fileDeactivated];

/**
 * Some cards answer an error without protection, which ends the channel (ICAO 9303-11 §9.8.3).
 * Success, a try counter and the response to a secret are never taken without a MAC.
 */
function isUnprotectedRefusal(command: Command, { data, status }: Response): boolean {
  const isError = status >= 0x6400 && status <= 0x6fff && !SECURE_MESSAGING_ERRORS.includes(status);
  return isError && data.length === 0 && !command.hasSecret;
}

/**
 * A bare status to the first protected command, or 6882 to any, shows that the card does not take
 * ICAO secure messaging there. ISO-DEP has a CRC, so another tap would end the same way.
 */
function isSecureMessagingRefused({ data, status }: Response, isChannelProven: boolean): boolean {
  return data.length === 0 && (!isChannelProven || status === Status.secureMessagingNotSupported);
}

/** Rejects with accessMismatch, mrzRequired, canRequired, unsupportedCard or a transport error. */
export async function openCardSession(options: CardSessionOptions): Promise<CardSession> {
  const { transport, trace } = options;
  const transmitPlain = createPlainTransmit(transport, trace);
  const established = await establishChannel(transmitPlain, options);

  let { channel } = established;
  let isAborted = false;
  let isChannelProven = false;
  let failure: AppError | undefined;
  let currentAid: Uint8Array | undefined;
  const secrets: Uint8Array[] = [];

  async function transmitProtected(command: Command): Promise<Response> {
    if (isAborted && !failure) await reopenChannel();
    if (failure) throw failure;

    const response = await transmitPlain(protectCommand(channel, command));
    if (failure) throw failure;
    if (isUnprotectedRefusal(command, response)) {
      isAborted = true;
      return response;
    }
    if (isSecureMessagingRefused(response, isChannelProven)) {
      throw createStatusError('Secure messaging', response.status);
    }
    const plainResponse = unprotectResponse(channel, response);
    isChannelProven = true;
    if (plainResponse.status !== response.status) {
      addTraceNote(trace, `Protected status ${formatHex(plainResponse.status, 2)}`);
    }
    return plainResponse;
  }

  async function reopenChannel(): Promise<void> {
    addTraceNote(trace, 'Reopening the channel after an unprotected response');
    wipeKeyPair(channel);
    ({ channel } = await establishChannel(transmitPlain, options));
    isAborted = false;
    if (!currentAid) return;

    // In another application, the same reference could name another PIN.
    const { status } = await transmitProtected(createSelectApplicationCommand(currentAid));
    if (!SELECTED_STATUSES.includes(status)) {
      throw new AppError('communicationError', `Reselection returned ${formatHex(status, 2)}`);
    }
  }

  async function transmit(command: Command): Promise<Response> {
    try {
      const response = await completeExchange(transmitProtected, command);
      if (command.ins === Instruction.select && command.p1 === SELECT_BY_NAME) {
        currentAid = SELECTED_STATUSES.includes(response.status) ? command.data : undefined;
      }
      return response;
    } catch (error) {
      throw terminateSession(toAppError(error));
    }
  }

  function terminateSession(error: AppError): AppError {
    wipeKeyPair(channel);
    clean(...secrets);
    failure ??= error;
    return failure;
  }

  return {
    generation: established.generation,
    trace,
    transmit,
    async selectApplication(aid) {
      if (currentAid && equalBytes(currentAid, aid)) return true;
      addTraceNote(trace, `Application ${formatBytes(aid)}`);
      await transmit(createSelectApplicationCommand(aid));
      return currentAid !== undefined;
    },
    isChannelAborted: () => isAborted,
    throwIfCancelled: () => options.throwIfCancelled?.(),
    retainSecret(secret) {
      const copy = Uint8Array.from(secret);
      secrets.push(copy);
      return copy;
    },
    close() {
      terminateSession(new AppError('cancelled', 'The card session is closed'));
    },
  };
}
