import NfcManager, { NfcAdapter, NfcEvents, NfcTech } from 'react-native-nfc-manager';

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

/** Resolves false if the last discovered tag is not ISO-DEP or has left the field. */
async function connectToTag(): Promise<boolean> {
  try {
    await NfcManager.connect([NfcTech.IsoDep]);
    await NfcManager.setTimeout(TRANSCEIVE_TIMEOUT_MS);
    return true;
  } catch {
    return false;
  }
}

export function createAndroidCardTransport(): CardTransport {
  let currentSession: NfcSession = { isCancelled: true };
  let stopPolling: (() => void) | undefined;
  let releaseTimer: ReturnType<typeof setTimeout> | undefined;

  /**
   * Resolves on a discovery or on `stopPolling`. Android reports a tag once, and requestTechnology
   * would miss one that is discovered before the request reaches native code.
   */
  async function pollForTag(): Promise<void> {
    const discovery = new Promise<void>((resolve) => {
      stopPolling = resolve;
      NfcManager.setEventListener(NfcEvents.DiscoverTag, () => resolve());
    });
    // Native calls run in order. The restart discovers a card that is already in the field.
    await Promise.all([
      NfcManager.cancelTechnologyRequest(),
      NfcManager.unregisterTagEvent(),
      NfcManager.registerTagEvent(READER_MODE_OPTIONS),
      discovery,
    ]);
  }

  return {
    async connect() {
      const session: NfcSession = { isCancelled: false };
      currentSession = session;
      try {
        await startNfc();
        do {
          throwIfCancelled(session);
          clearTimeout(releaseTimer);
          await pollForTag();
          throwIfCancelled(session);
        } while (!(await connectToTag()));
      } catch (error) {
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
      stopPolling?.();
      clearTimeout(releaseTimer);
      releaseTimer = setTimeout(
        () => void ignoreRejection(NfcManager.unregisterTagEvent()),
        READER_MODE_RELEASE_DELAY_MS,
      );
      return NfcManager.cancelTechnologyRequest();
    },
  };
}
