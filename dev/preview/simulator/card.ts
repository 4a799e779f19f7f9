import type { CardTransport } from '@/core/card/CardTransport';
import { AppError, type ErrorCode } from '@/core/errors';
import { DEFAULT_VARIANT } from '@/test/fakes/card/types';
import { FakeCard, type FakeCardState } from '@/test/fakes/FakeCard';

import { TEST_CREDENTIALS } from '../../testCredentials';
import { CARD_VARIANTS } from './cardVariants';
import { createPersistentStore, createStore } from './store';

const APDU_DELAY_MS = 25;

export const cardSettings = createPersistentStore<{ variantName: string; state?: FakeCardState }>(
  'tapija.card',
  { variantName: 'Standard' },
);

interface ReaderState {
  isPolling: boolean;
  /** The card leaves the field once, after this many signatures of one tap; 0 is never. */
  removalSignatureCount: number;
  /** The next tap ends with this error, without reaching the card. */
  forcedErrorCode: ErrorCode | 'none';
}

export const readerState = createStore<ReaderState>({
  isPolling: false,
  removalSignatureCount: 0,
  forcedErrorCode: 'none',
});

export const card = new FakeCard({
  ...cardSettings.getState().state,
  credentials: TEST_CREDENTIALS,
  apduDelayMs: APDU_DELAY_MS,
  isPresent: false,
});
card.subscribe(() => cardSettings.update({ state: card.getState() }));

export const MRZ_LINES = card.getMrzLines();

/** The number of signatures in the card's log when it connected; undefined between taps. */
let initialSignatureCount: number | undefined;

/** The card's own transport, plus the panel's settings and a holder who ends each tap. */
export const cardTransport: CardTransport = {
  async connect() {
    const { forcedErrorCode } = readerState.getState();
    if (forcedErrorCode !== 'none') {
      readerState.update({ forcedErrorCode: 'none' });
      throw new AppError(forcedErrorCode, 'The simulator forced this error');
    }

    card.setVariant({ ...DEFAULT_VARIANT, ...CARD_VARIANTS[cardSettings.getState().variantName] });
    readerState.update({ isPolling: true });
    await card.connect().finally(() => readerState.update({ isPolling: false }));

    initialSignatureCount = card.log.signatures.length;
    const afterSignatureCount = readerState.getState().removalSignatureCount;
    card.scheduleRemoval(afterSignatureCount > 0 ? { afterSignatureCount } : undefined);
  },
  transceive: (apdu) => card.transceive(apdu),
  reconnect: (timeoutMs) => card.reconnect(timeoutMs),
  setMessage: (message) => card.setMessage(message),
  async close(errorMessage) {
    await card.close(errorMessage);
    if (initialSignatureCount === undefined) return;

    const signatureCount = card.log.signatures.length - initialSignatureCount;
    if (signatureCount >= readerState.getState().removalSignatureCount) {
      readerState.update({ removalSignatureCount: 0 });
    }
    initialSignatureCount = undefined;
    card.remove();
  },
};
