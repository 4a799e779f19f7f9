import { utf8ToBytes } from '@noble/hashes/utils.js';

import { TEST_CREDENTIALS } from '@/dev/testCredentials';
import { createCardConnector } from '@/services/card/cardConnector';
import { createCardService } from '@/services/card/cardService';
import type { CardProgress, TapOptions } from '@/services/card/types';
import { createSigningService } from '@/services/signing/signingService';
import type { SignRequest } from '@/services/signing/types';
import { createCardAccessService } from '@/services/storage/cardAccessService';
import { createHistoryService } from '@/services/storage/historyService';
import { createFakeStorage } from '@/test/fakes/createFakeStorage';
import { FakeCard, type FakeCardOptions } from '@/test/fakes/FakeCard';

export const APP_VERSION = '1.2.3';

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;

/** The card and signing services on in-memory stores, with the card's access data saved. */
export async function createTestServices(cardOptions: Partial<FakeCardOptions> = {}) {
  const storage = createFakeStorage();
  // The card and the phone share one source of random bytes.
  storage.cryptography.getRandomBytes =
    cardOptions.getRandomBytes ?? storage.cryptography.getRandomBytes;
  // BAC takes a fraction of the time of PACE, and these services treat both alike.
  const fakeCard = new FakeCard({
    credentials: TEST_CREDENTIALS,
    generation: 'old',
    ...cardOptions,
  });
  const { documentNumber, birthDate, expiryDate } = TEST_CREDENTIALS;
  const cardAccess = createCardAccessService(storage);
  await cardAccess.saveAccess({ kind: 'mrz', documentNumber, birthDate, expiryDate });

  const history = createHistoryService(storage);
  const connector = createCardConnector({ ...storage, cardTransport: fakeCard, cardAccess });
  return {
    ...storage,
    fakeCard,
    cardAccess,
    history,
    connector,
    card: createCardService({ ...storage, connector, appVersion: APP_VERSION }),
    signing: createSigningService({ ...storage, connector, history }),
  };
}

function formatProgress({ step, fileNumber, fileCount }: CardProgress): string {
  return fileNumber ? `${step} ${fileNumber}/${fileCount}` : step;
}

/** Records each progress report in `steps`, and calls `onStep` with it. */
export function createTapOptions(onStep?: (step: string, cancel: () => void) => void) {
  const controller = new AbortController();
  const cancel = () => controller.abort();
  const steps: string[] = [];
  const options: TapOptions = {
    signal: controller.signal,
    onProgress(progress) {
      steps.push(formatProgress(progress));
      onStep?.(formatProgress(progress), cancel);
    },
    getProgressMessage: formatProgress,
    getErrorMessage: ({ code }) => `error ${code}`,
  };
  return { ...options, steps, cancel };
}

export function createCancellingOptions(cancelStep: string) {
  return createTapOptions((step, cancel) => {
    if (step === cancelStep) cancel();
  });
}

export function createSignRequest(overrides: Partial<SignRequest> = {}): SignRequest {
  return {
    pin: utf8ToBytes(TEST_CREDENTIALS.pin),
    isLastTryConfirmed: false,
    boxText: { heading: 'Digitally signed by', formatSigningTime: (date) => date.toISOString() },
    ...overrides,
  };
}
