import './native/installFileModules';
import { presentCard } from './native/nfcModule';

import { createDeviceServices } from '@/services/device/createDeviceServices';

import { UPTIME_MS } from './native/tapijaSystemModule';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-linking', () => ({ getLinkingURL: () => null, addEventListener: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'sr-Latn-ME' }, { languageTag: 'en-GB' }],
}));
// These libraries need their native code at import, and other suites cover their adapters.
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('react-native-pdf', () => ({}));
jest.mock('react-native-quick-crypto', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('@/services/device/camera/camera', () => ({ camera: {} }));

it('reports the version of the app config', () => {
  expect(createDeviceServices().appVersion).toBe('1.2.3');
});

it("reports the phone's languages in order of preference", () => {
  expect(createDeviceServices().getLanguageTags()).toEqual(['sr-Latn-ME', 'en-GB']);
});

it('takes the uptime from the system, not from the wall clock', () => {
  expect(createDeviceServices().clock.getUptimeMs()).toBe(UPTIME_MS);
});

it("connects to a card through this platform's transport", async () => {
  presentCard();
  await expect(createDeviceServices().cardTransport.connect()).resolves.toBeUndefined();
});
