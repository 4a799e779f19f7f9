import { openSigner, type SignerOptions } from '@/core/card/operations/openSigner';
import type { CardSigner } from '@/core/card/types';
import { toAppError, type AppError, type ErrorCode } from '@/core/errors';
import type { CardConnector, CardTap } from '@/services/card/cardConnector';
import type { TapOptions } from '@/services/card/types';
import type { Clock } from '@/services/interfaces';

import type { SignRequest } from './types';

/** Runs `operation` in one tap, once the card has accepted the PIN. Rejects with AppError. */
export type RunWithSigner = (
  request: SignRequest,
  options: TapOptions,
  operation: (signer: CardSigner, reportProgress: CardTap['reportProgress']) => Promise<void>,
) => Promise<void>;

/**
 * A failed reconnect is reported as the removal, unless the user cancelled or the card refused the
 * PIN. A lost VERIFY is a removal too, because this card has already accepted that PIN.
 */
const REPORTED_RECONNECT_ERRORS: ErrorCode[] = ['cancelled', 'wrongPin', 'pinBlocked'];

async function reopenSigner(
  tap: CardTap,
  options: SignerOptions,
  removalError: AppError,
): Promise<CardSigner> {
  try {
    const session = await tap.reconnect();
    if (session) return await openSigner(session, options);
  } catch (cause) {
    const error = toAppError(cause);
    if (REPORTED_RECONNECT_ERRORS.includes(error.code)) throw error;
  }
  throw removalError;
}

/**
 * iOS ends a connection after about 20 s, so the signer survives one tag loss. The PIN is sent again
 * only to the card that has accepted it, which its signing certificate identifies.
 */
async function openReconnectingSigner(tap: CardTap, options: SignerOptions): Promise<CardSigner> {
  let signer = await openSigner(tap.session, options);
  let hasReconnected = false;
  const { certificate, chain } = signer;

  async function sign(signedAttributes: Uint8Array): Promise<Uint8Array> {
    try {
      return await signer.sign(signedAttributes);
    } catch (cause) {
      const error = toAppError(cause);
      if (error.code !== 'cardRemoved' || hasReconnected) throw error;
      hasReconnected = true;
      const reopenOptions = {
        ...options,
        expectedCertificate: certificate,
        // The progress stays at the current file.
        onVerifyStart: () => undefined,
      };
      signer = await reopenSigner(tap, reopenOptions, error);
      return signer.sign(signedAttributes);
    }
  }

  return { certificate, chain, sign };
}

export function createCardSignerRunner(connector: CardConnector, clock: Clock): RunWithSigner {
  return ({ pin, isLastTryConfirmed }, options, operation) =>
    connector.runTap(options, async (tap) => {
      const signer = await openReconnectingSigner(tap, {
        pin,
        isLastTryConfirmed,
        currentDate: clock.getCurrentDate(),
        onVerifyStart: () => tap.reportProgress({ step: 'verifyingPin' }),
      });
      await operation(signer, tap.reportProgress);
    });
}
