import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Replaces Android's back button while the screen is focused. The handler mounted last wins. */
export function useBackButton(handler: (() => void) | undefined): void {
  const isEnabled = useIsFocused() && handler !== undefined;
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
