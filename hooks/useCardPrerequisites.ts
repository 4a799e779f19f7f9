import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { AppError, toAppError } from '@/core/errors';
import { useServices } from '@/providers/ServicesProvider';

/**
 * Returns a function that calls `onReady` once NFC is on and card access data is saved, so that
 * nobody enters a PIN in vain. Without access data it opens the setup and continues after a save.
 */
export function useCardPrerequisites(onError: (error: AppError) => void) {
  const { cardAccess, nfc } = useServices();
  const isChecking = useRef(false);
  const resumeAfterSetup = useRef<() => Promise<void>>(undefined);

  useFocusEffect(
    useCallback(() => {
      void resumeAfterSetup.current?.();
      resumeAfterSetup.current = undefined;
    }, []),
  );

  async function assertNfcEnabled() {
    const state = await nfc.getState();
    if (state === 'enabled') return;
    const code = state === 'disabled' ? 'nfcDisabled' : 'nfcUnavailable';
    throw new AppError(code, `Expected NFC state "enabled", got "${state}"`);
  }

  async function check(onReady: () => void, onMissingAccess?: () => void) {
    if (isChecking.current) return;
    isChecking.current = true;
    try {
      await assertNfcEnabled();
      if (await cardAccess.getAccess()) onReady();
      else onMissingAccess?.();
    } catch (error) {
      onError(toAppError(error));
    } finally {
      isChecking.current = false;
    }
  }

  return function requirePrerequisites(onReady: () => void): void {
    void check(onReady, () => {
      resumeAfterSetup.current = () => check(onReady);
      router.navigate('/access');
    });
  };
}
