import NfcManager, { NfcAdapter, NfcError, NfcTech } from 'react-native-nfc-manager';

import type { CardTransport } from '@/core/card/CardTransport';
import { toAppError } from '@/core/errors';

import { ignoreRejection } from '../promises';
import { startNfc } from './nfcAdapter';
import {
  createCardRemovedError,
  exchangeApdu,
  type NfcSession,
  throwIfCancelled,
} from './nfcSession';

/** The default is under 1 s, and a card may stall for 30 s after wrong CANs. */
const TRANSCEIVE_TIMEOUT_MS = 35_000;
/** Without reader mode, Android offers a card that is still on the phone to other apps. */
const READER_MODE_RELEASE_DELAY_MS = 5_000;

const READER_MODE_OPTIONS = {
  isReaderModeEnabled: true,
  readerModeFlags:
    NfcAdapter.FLAG_READER_NFC_A |
    NfcAdapter.FLAG_READER_NFC_B |
    NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK |
    NfcAdapter.FLAG_READER_NO_PLATFORM_SOUNDS,
  // The idle time before a presence check, whose plain command would end secure messaging.
  readerModeDelay: 60_000,
};

export function createAndroidCardTransport(): CardTransport {
  let currentSession: NfcSession = { isCancelled: true };
  let isRequestPending = false;
  let pendingClose = Promise.resolve();
  let releaseTimer: ReturnType<typeof setTimeout> | undefined;

  /** Resolves false for a tag that is not ISO-DEP or that left the field at once. */
  async function pollForCard(session: NfcSession): Promise<boolean> {
    // Restarting reader mode discovers a card that is already in the field.
    await NfcManager.unregisterTagEvent();
    await NfcManager.registerTagEvent(READER_MODE_OPTIONS);
    throwIfCancelled(session);

    isRequestPending = true;
    const technology = await NfcManager.requestTechnology(NfcTech.IsoDep).finally(() => {
      isRequestPending = false;
    });
    if (technology === null) return false;

    return NfcManager.setTimeout(TRANSCEIVE_TIMEOUT_MS).then(
      () => true,
      () => false,
    );
  }

  async function cancelRequest(): Promise<void> {
    // requestTechnology reaches native code one round trip late, so it can overtake a cancel.
    do {
      await NfcManager.cancelTechnologyRequest();
    } while (isRequestPending);
  }

  return {
    async connect() {
      const session: NfcSession = { isCancelled: false };
      currentSession = session;
      try {
        await pendingClose;
        await startNfc();
        throwIfCancelled(session);
        clearTimeout(releaseTimer);

        while (!(await pollForCard(session))) {
          throwIfCancelled(session);
          // The failed request stays registered, and blocks a new one.
          await cancelRequest();
        }
      } catch (error) {
        // The library cancels the request itself when the activity is destroyed.
        if (error instanceof NfcError.UserCancel) session.isCancelled = true;
        throwIfCancelled(session);
        throw toAppError(error);
      }
      throwIfCancelled(session);
    },

    async transceive(apdu) {
      const session = currentSession;
      throwIfCancelled(session);
      try {
        return await exchangeApdu(apdu);
      } catch (error) {
        throwIfCancelled(session);
        // The library reports every I/O failure as "transceive fail".
        throw createCardRemovedError(error);
      }
    },

    // Android keeps a connection for as long as the card stays in the field.
    reconnect: () => Promise.resolve(false),

    // Android has no system NFC sheet.
    setMessage: () => undefined,

    close() {
      currentSession.isCancelled = true;
      clearTimeout(releaseTimer);
      releaseTimer = setTimeout(
        () => void ignoreRejection(NfcManager.unregisterTagEvent()),
        READER_MODE_RELEASE_DELAY_MS,
      );
      pendingClose = cancelRequest();
      return pendingClose;
    },
  };
}
