import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

import { useIsLocked } from '@/providers/appLockContexts';

/** Replaces Android's back button on a focused, unlocked screen. The handler mounted last wins. */
export function useBackButton(handler: (() => void) | undefined): void {
  const isLocked = useIsLocked();
  const isEnabled = useIsFocused() && !isLocked && handler !== undefined;
  const onBack = useEffectEvent(() => handler?.());

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
