import { Linking, Platform } from 'react-native';
import NfcManager, { NfcTech } from 'react-native-nfc-manager';

import { AppError } from '@/core/errors';
import type { NfcAdapter } from '@/services/interfaces';

export const nfcAdapter: NfcAdapter = {
  async getState() {
    if (!(await NfcManager.isSupported(NfcTech.IsoDep))) return 'unavailable';
    return (await NfcManager.isEnabled()) ? 'enabled' : 'disabled';
  },

  async openSettings() {
    // iOS has no NFC page, and goToNfcSetting resolves false on an Android build without one.
    const isOpened = Platform.OS === 'android' && (await NfcManager.goToNfcSetting());
    if (!isOpened) await Linking.openSettings();
  },
};

/** Initialises the library, or rejects with nfcUnavailable or nfcDisabled. */
export async function startNfc(): Promise<void> {
  const state = await nfcAdapter.getState();
  if (state === 'unavailable') throw new AppError('nfcUnavailable', 'The device has no NFC reader');
  if (state === 'disabled') throw new AppError('nfcDisabled', 'NFC is off in the system settings');
  await NfcManager.start();
}
