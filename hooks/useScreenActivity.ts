import { useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';

import { useIsLocked } from '@/providers/appLockContexts';

/**
 * Returns a function that tells whether this screen is focused, unlocked and in the foreground.
 * It reads the state at the time of the call, so it stays valid after an `await`.
 */
export function useScreenActivity(): () => boolean {
  const navigation = useNavigation();
  const isLocked = useIsLocked();
  const isLockedRef = useRef(isLocked);

  useEffect(() => {
    isLockedRef.current = isLocked;
  }, [isLocked]);

  return () =>
    navigation.isFocused() && !isLockedRef.current && AppState.currentState !== 'background';
}
