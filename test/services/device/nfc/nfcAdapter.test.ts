import { nfcState, resetNfc } from '../native/nfcModule';

import { Linking, Platform } from 'react-native';

import { nfcAdapter } from '@/services/device/nfc/nfcAdapter';

const isAndroid = Platform.OS === 'android';
const openAppSettings = jest.spyOn(Linking, 'openSettings');

beforeEach(() => {
  resetNfc();
  openAppSettings.mockClear();
});

it('reports a working reader as enabled', async () => {
  await expect(nfcAdapter.getState()).resolves.toBe('enabled');
});

it('reports a device without a reader as unavailable', async () => {
  Object.assign(nfcState, { isSupported: false, isEnabled: false });
  await expect(nfcAdapter.getState()).resolves.toBe('unavailable');
});

it('reports the NFC switch, which only Android has', async () => {
  nfcState.isEnabled = false;
  await expect(nfcAdapter.getState()).resolves.toBe(isAndroid ? 'disabled' : 'enabled');
});

it("opens Android's NFC settings", async () => {
  await nfcAdapter.openSettings();
  expect(nfcState.isSettingsPageOpen).toBe(isAndroid);
  expect(openAppSettings).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
});

it("opens the app's settings where there is no NFC page", async () => {
  nfcState.hasSettingsPage = false;
  await nfcAdapter.openSettings();
  expect(openAppSettings).toHaveBeenCalledTimes(1);
});
