import { concatBytes } from '@noble/hashes/utils.js';

import { AppError } from '@/core/errors';

import {
  encodeCommand,
  Instruction,
  MAX_LE,
  parseResponse,
  type Command,
  type Response,
  type Transmit,
} from './apdu';
import type { CardTransport } from './CardTransport';
import { traceExchange, type CardTrace } from './trace';

const SW1_MORE_DATA = 0x61;
const SW1_WRONG_LE = 0x6c;
const MAX_GET_RESPONSE_COUNT = 32;

/** Returns the length in SW2 if SW1 is `sw1`. */
function getAnnouncedLength({ status }: Response, sw1: number): number | undefined {
  return status >> 8 === sw1 ? status & 0xff || MAX_LE : undefined;
}

async function transmitWithCorrectLe(transmit: Transmit, command: Command): Promise<Response> {
  const response = await transmit(command);
  const le = getAnnouncedLength(response, SW1_WRONG_LE);
  // A 6Cxx that comes with data is a protected response, and belongs to the layer above.
  const isRepeatable = command.le !== undefined && !command.hasSecret && response.data.length === 0;
  return le !== undefined && isRepeatable ? transmit({ ...command, le }) : response;
}

/** Sends `command`, repeats it once on 6Cxx, and fetches the rest of its response on 61xx. */
export async function completeExchange(transmit: Transmit, command: Command): Promise<Response> {
  let response = await transmitWithCorrectLe(transmit, command);
  const parts = [response.data];

  for (let le; (le = getAnnouncedLength(response, SW1_MORE_DATA));) {
    if (parts.length > MAX_GET_RESPONSE_COUNT) {
      throw new AppError(
        'communicationError',
        `Response is incomplete after ${MAX_GET_RESPONSE_COUNT} GET RESPONSE commands`,
      );
    }
    const getResponse = { ins: Instruction.getResponse, p1: 0, p2: 0, le };
    response = await transmitWithCorrectLe(transmit, getResponse);
    parts.push(response.data);
  }
  return { data: concatBytes(...parts), status: response.status };
}

/** The layer below secure messaging, so its GET RESPONSE is never protected. */
export function createPlainTransmit(
  transport: Pick<CardTransport, 'transceive'>,
  trace: CardTrace,
): Transmit {
  const transmitOnce: Transmit = (command) =>
    traceExchange(trace, command, async () =>
      parseResponse(await transport.transceive(encodeCommand(command))),
    );
  return (command) => completeExchange(transmitOnce, command);
}
