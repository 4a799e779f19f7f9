import packageJson from '@/package.json';
import type { PlatformServices } from '@/services/interfaces';
import { getNfcState } from '@/test/fakes/fakeNfcState';

import { card, cardTransport } from '../simulator/card';
import { phoneSettings, phoneState, showDialog } from '../simulator/phone';
import { loadBrowserCryptography } from './browserCryptography';
import { loadBrowserStorage } from './browserStorage';
import { createFileExchange } from './fileExchange';
import { createPdfPageView } from './pdfPageView';
import { TextCamera } from './TextCamera';

function requestConfirmation(
  title: string,
  message: string,
  acceptLabel: string,
  cancelLabel = 'Cancel',
): Promise<boolean> {
  return showDialog<boolean>((resolve) => ({
    kind: 'confirmation',
    title,
    message,
    acceptLabel,
    cancelLabel,
    resolve,
  }));
}

async function openSystemSettings(message: string, turnOn: () => void) {
  const isAccepted = await requestConfirmation('System settings', message, 'Turn on');
  if (isAccepted) turnOn();
  // The app returns from the system settings to the foreground.
  document.dispatchEvent(new Event('visibilitychange'));
}

/** Browser stand-ins for the hardware and the operating system. */
export async function loadPreviewServices(): Promise<PlatformServices> {
  const [storage, cryptography] = await Promise.all([
    loadBrowserStorage(),
    loadBrowserCryptography(),
  ]);

  return {
    ...storage,
    ...createFileExchange(storage.files),
    appVersion: packageJson.version,
    getLanguageTags: () => [...navigator.languages],
    authenticator: {
      isEnrolled: async () => phoneSettings.getState().isLockEnrolled,
      authenticate: async ({ prompt, cancel }) =>
        phoneSettings.getState().isLockEnrolled &&
        requestConfirmation('Device lock', prompt, 'Accept', cancel),
    },
    camera: {
      requestPermission: async () => phoneSettings.getState().cameraPermission,
      openSettings: () =>
        openSystemSettings('Camera access for Tapija', () =>
          phoneSettings.update({ cameraPermission: 'granted' }),
        ),
      TextCamera,
    },
    cardTransport,
    clock: {
      getCurrentDate: () => new Date(),
      getUptimeMs: () => performance.now() + phoneState.getState().skippedMs,
    },
    cryptography,
    // A desktop browser can neither vibrate nor block a screenshot.
    haptics: { play: () => undefined },
    screenProtection: { blockScreenshots: () => () => undefined },
    nfc: {
      getState: async () => getNfcState(card),
      openSettings: () => openSystemSettings('NFC', () => card.setState({ nfc: 'on' })),
    },
    PdfPageView: createPdfPageView(storage.files),
  };
}
