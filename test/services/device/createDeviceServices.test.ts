import './native/installFileModules';
import { presentCard } from './native/nfcModule';

import { utf8 } from '@scure/base';

import { DEFAULT_PLACEMENT } from '@/core/pdf/placement';
import { TEST_CREDENTIALS } from '@/dev/testCredentials';
import { createAppServices } from '@/services/createAppServices';
import { createDeviceServices } from '@/services/device/createDeviceServices';
import { importFiles } from '@/services/device/files/importFiles';
import { FakeCard } from '@/test/fakes/FakeCard';
import { createMemorySecureStore } from '@/test/fakes/memoryStores';
import { createPdf } from '@/test/fixtures/pdfs';

import { EXTERNAL_URI, readFile, writeFile } from './native/fileSystemModule';
import { UPTIME_MS } from './native/tapijaSystemModule';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-linking', () => ({ getLinkingURL: () => null, addEventListener: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'sr-Latn-ME' }, { languageTag: 'en-GB' }],
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-quick-crypto', () => jest.requireActual('node:crypto'));
// These libraries need their native code at import, and other suites cover their adapters.
jest.mock('expo-router', () => ({}));
jest.mock('react-native-pdf', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('@/services/device/camera/camera', () => ({ camera: {} }));

// Android's transport leaves reader mode on a timer, which must not outlive the suite.
beforeAll(() => jest.useFakeTimers({ advanceTimers: 1 }));
afterAll(() => jest.clearAllTimers());

it('reports the version of the app config', () => {
  expect(createDeviceServices().appVersion).toBe('1.2.3');
});

it("reports the phone's languages in order of preference", () => {
  expect(createDeviceServices().getLanguageTags()).toEqual(['sr-Latn-ME', 'en-GB']);
});

it('takes the uptime from the system, not from the wall clock', () => {
  expect(createDeviceServices().clock.getUptimeMs()).toBe(UPTIME_MS);
});

it('signs an imported PDF with the card, and lists the signed copy', async () => {
  const card = new FakeCard({ credentials: TEST_CREDENTIALS });
  await card.connect();
  presentCard(async (apdu) => [...(await card.transceive(Uint8Array.from(apdu)))]);
  const { cardAccess, history, signing } = createAppServices({
    ...createDeviceServices(),
    secureStore: createMemorySecureStore(),
  });
  await cardAccess.saveAccess({ kind: 'can', can: TEST_CREDENTIALS.can });
  const uri = writeFile(`${EXTERNAL_URI}original.pdf`, createPdf());
  const [file] = await importFiles([{ uri, fileName: 'Račun [1] 100% #2 📄.pdf' }]);

  const batch = signing.prepareBatch([await signing.inspectFile(file!)], DEFAULT_PLACEMENT);
  const { cardError } = await batch.sign(
    {
      pin: utf8.decode(TEST_CREDENTIALS.pin),
      isLastTryConfirmed: false,
      boxText: { heading: 'Signed', formatSigningTime: (date) => date.toISOString() },
    },
    {
      signal: new AbortController().signal,
      onProgress: jest.fn(),
      getProgressMessage: ({ step }) => step,
      getErrorMessage: ({ code }) => code,
    },
  );

  expect(cardError).toBeUndefined();
  const outputFileName = 'Račun [1] 100% #2 📄-signed.pdf';
  expect(await history.listEntries()).toMatchObject([
    { status: 'available', document: { outputFileName } },
  ]);
  expect(readFile(history.getFileUri(outputFileName))).toContain('ETSI.CAdES.detached');
});
