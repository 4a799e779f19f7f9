import { Platform } from 'react-native';

const mockWindow = { isSecure: false };

jest.mock('expo-screen-capture/build/ExpoScreenCapture', () => ({
  preventScreenCapture: async () => void (mockWindow.isSecure = true),
  allowScreenCapture: async () => void (mockWindow.isSecure = false),
}));

/** Loads the adapter anew, because the library keeps its keys in module state. */
function createProtection(apiLevel: number) {
  jest.resetModules();
  const reactNative = jest.requireActual<typeof import('react-native')>('react-native');
  jest.spyOn(reactNative.Platform, 'Version', 'get').mockReturnValue(apiLevel);
  mockWindow.isSecure = false;
  return jest
    .requireActual<typeof import('@/services/device/screenProtection')>(
      '@/services/device/screenProtection',
    )
    .createScreenProtection();
}

const isAndroid = Platform.OS === 'android';

it('blocks screenshots until the block is released', () => {
  const releaseBlock = createProtection(33).blockScreenshots();
  expect(mockWindow.isSecure).toBe(true);
  releaseBlock();
  expect(mockWindow.isSecure).toBe(false);
});

it('keeps blocking while an overlapping block holds, even if the other is released twice', () => {
  const protection = createProtection(33);
  const releaseFirstBlock = protection.blockScreenshots();
  protection.blockScreenshots();
  releaseFirstBlock();
  releaseFirstBlock();
  expect(mockWindow.isSecure).toBe(true);
});

it('never clears the flag that hides the recents thumbnail before Android 13', () => {
  createProtection(32).blockScreenshots()();
  expect(mockWindow.isSecure).toBe(isAndroid);
});
