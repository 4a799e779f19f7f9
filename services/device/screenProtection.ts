import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenProtection } from '@/services/interfaces';

import { ignoreRejection } from './promises';

const ANDROID_13_API_LEVEL = 33;

export function createScreenProtection(): ScreenProtection {
  // Before Android 13, modules/tapija-system keeps FLAG_SECURE set to blank the recents thumbnail,
  // and allowScreenCaptureAsync would clear it.
  const isAlwaysBlocked = Platform.OS === 'android' && Platform.Version < ANDROID_13_API_LEVEL;
  let callCount = 0;

  return {
    blockScreenshots() {
      // The library allows screenshots again once it has been given back every key.
      const key = `block-${callCount++}`;
      void ignoreRejection(preventScreenCaptureAsync(key));

      return () => {
        if (!isAlwaysBlocked) void ignoreRejection(allowScreenCaptureAsync(key));
      };
    },
  };
}
