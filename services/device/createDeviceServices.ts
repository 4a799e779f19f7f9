import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import type { PlatformServices } from '@/services/interfaces';

import { authenticator } from './authenticator';
import { camera } from './camera/camera';
import { clock } from './clock';
import { cryptography } from './cryptography';
import { documentPicker } from './files/documentPicker';
import { fileStore } from './files/fileStore';
import { createIncomingFiles } from './files/incomingFiles';
import { createInboxSource } from './files/inboxSource';
import { intentSource } from './files/intentSource';
import { sharing } from './files/sharing';
import { haptics } from './haptics';
import { createAndroidCardTransport } from './nfc/androidCardTransport';
import { createIosCardTransport } from './nfc/iosCardTransport';
import { nfcAdapter } from './nfc/nfcAdapter';
import { PdfPageView } from './PdfPageView';
import { createScreenProtection } from './screenProtection';
import { keyValueStore, secureStore } from './stores';

/** Call once per process: the services own the NFC session and the queue of incoming files. */
export function createDeviceServices(): PlatformServices {
  const isIos = Platform.OS === 'ios';

  return {
    appVersion: Constants.expoConfig?.version ?? '',
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    authenticator,
    camera,
    cardTransport: isIos ? createIosCardTransport() : createAndroidCardTransport(),
    clock,
    cryptography,
    documentPicker,
    files: fileStore,
    haptics,
    incomingFiles: createIncomingFiles(isIos ? createInboxSource() : intentSource),
    keyValueStore,
    nfc: nfcAdapter,
    screenProtection: createScreenProtection(),
    secureStore,
    sharing,
    PdfPageView,
  };
}
