/** The card's side of Basic Access Control. */
import { equalBytes } from '@noble/curves/utils.js';
import { concatBytes } from '@noble/hashes/utils.js';

import { Status, type Response } from '@/core/card/apdu';
import {
  decryptBacMessage,
  deriveBacChannel,
  deriveBacKeys,
  encryptBacMessage,
} from '@/core/card/secureChannel/bac';
import { encodePassword } from '@/core/card/secureChannel/password';
import type { SecureChannel } from '@/core/card/secureChannel/secureMessaging';

import { respondWithData, respondWithStatus } from './response';
import type { ChipContext, ReceivedCommand } from './types';

export function createBacCommands(
  { credentials, state, selection, getRandomBytes }: ChipContext,
  openChannel: (channel: SecureChannel) => void,
) {
  let pendingChallenge: Uint8Array | undefined;

  function getChallenge(): Response {
    if (state.generation !== 'old' || selection.application !== 'icao') {
      return respondWithStatus(Status.conditionsNotSatisfied);
    }
    pendingChallenge = getRandomBytes(8);
    return respondWithData(pendingChallenge);
  }

  function externalAuthenticate({ data = new Uint8Array() }: ReceivedCommand): Response {
    const challenge = pendingChallenge;
    pendingChallenge = undefined;
    if (!challenge) return respondWithStatus(Status.conditionsNotSatisfied);

    const keys = deriveBacKeys(encodePassword({ ...credentials, kind: 'mrz' }));
    const request = decryptBacMessage(keys, data);
    if (!request || !equalBytes(request.subarray(8, 16), challenge)) {
      return respondWithStatus(Status.verificationFailed);
    }
    const reply = concatBytes(challenge, request.subarray(0, 8), getRandomBytes(16));
    openChannel(deriveBacChannel(request, reply));
    return respondWithData(encryptBacMessage(keys, reply));
  }

  return { getChallenge, externalAuthenticate };
}
