import NfcManager, { NfcError, NfcEvents, NfcTech } from 'react-native-nfc-manager';

import type { CardTransport } from '@/core/card/CardTransport';
import { AppError, type ErrorCode, toAppError } from '@/core/errors';

import { applyTimeout, ignoreRejection, waitFor } from '../promises';
import { startNfc } from './nfcAdapter';
import {
  createCardRemovedError,
  exchangeApdu,
  type NfcSession,
  throwIfCancelled,
} from './nfcSession';

/** Core NFC answers SystemBusy for a few seconds after the previous sheet closes. */
const BUSY_RETRY_COUNT = 4;
const BUSY_RETRY_DELAY_MS = 1_000;
const SESSION_END_TIMEOUT_MS = 3_000;

const POLLING_ERROR_CODES: [typeof NfcError.NfcErrorBase, ErrorCode][] = [
  [NfcError.UserCancel, 'cancelled'],
  // The system ended the session, for example because the app left the foreground.
  [NfcError.Unexpected, 'cancelled'],
  [NfcError.Timeout, 'timeout'],
  [NfcError.RadioDisabled, 'nfcDisabled'],
  [NfcError.UnsupportedFeature, 'nfcUnavailable'],
  // The build lacks the NFC entitlement.
  [NfcError.SecurityViolation, 'nfcUnavailable'],
];

function toPollingError(error: unknown): AppError {
  const [, code] = POLLING_ERROR_CODES.find(([errorClass]) => error instanceof errorClass) ?? [];
  return code
    ? new AppError(code, `NFC polling ended: ${code}`, { cause: error })
    : toAppError(error);
}

/** Resolves when the system sheet has closed, and marks `session` if the user dismissed it. */
function observeSessionEnd(session: NfcSession): Promise<void> {
  return new Promise((resolve) => {
    NfcManager.setEventListener(NfcEvents.SessionClosed, (error) => {
      // The library passes no error for UserCancel.
      if (!error) session.isCancelled = true;
      resolve();
    });
  });
}

export function createIosCardTransport(): CardTransport {
  let currentSession: NfcSession = { isCancelled: true };
  let sessionEnd = Promise.resolve();
  let pendingClose = Promise.resolve();
  let alertMessage = '';

  async function pollForCard(session: NfcSession, retriesLeft: number): Promise<void> {
    throwIfCancelled(session);
    sessionEnd = observeSessionEnd(session);
    try {
      await NfcManager.requestTechnology(NfcTech.IsoDep, { alertMessage });
    } catch (error) {
      if (!(error instanceof NfcError.SystemBusy) || retriesLeft === 0) throw error;
      await waitFor(BUSY_RETRY_DELAY_MS);
      await pollForCard(session, retriesLeft - 1);
    }
  }

  return {
    async connect() {
      const session: NfcSession = { isCancelled: false };
      currentSession = session;
      try {
        await pendingClose;
        await startNfc();
        await pollForCard(session, BUSY_RETRY_COUNT);
      } catch (error) {
        throw toPollingError(error);
      }
      throwIfCancelled(session);
    },

    async transceive(apdu) {
      const session = currentSession;
      throwIfCancelled(session);
      try {
        return await exchangeApdu(apdu);
      } catch (error) {
        if (error instanceof NfcError.UserCancel) session.isCancelled = true;
        // Only the event that follows tells a dismissed sheet from a session that timed out.
        if (error instanceof NfcError.SessionInvalidated) {
          await applyTimeout(sessionEnd, SESSION_END_TIMEOUT_MS, undefined);
        }
        throwIfCancelled(session);
        throw createCardRemovedError(error);
      }
    },

    reconnect(timeoutMs) {
      const isConnected = NfcManager.restartTechnologyRequestIOS().then(
        () => true,
        () => false,
      );
      return applyTimeout(isConnected, timeoutMs, false);
    },

    setMessage(message) {
      alertMessage = message;
      // Rejects while there is no session.
      void ignoreRejection(NfcManager.setAlertMessageIOS(message));
    },

    close(errorMessage) {
      currentSession.isCancelled = true;
      // Both resolve once the session has ended, and reject if there is none.
      const invalidation = errorMessage
        ? NfcManager.invalidateSessionWithErrorIOS(errorMessage)
        : NfcManager.invalidateSessionIOS();
      pendingClose = ignoreRejection(Promise.allSettled([pendingClose, invalidation]));
      return pendingClose;
    },
  };
}
