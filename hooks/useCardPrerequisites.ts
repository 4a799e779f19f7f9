import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { AppError, toAppError } from '@/core/errors';
import { useServices } from '@/providers/ServicesProvider';

import { useScreenActivity } from './useScreenActivity';

/** Checks NFC and the card access data before a PIN is requested or a card operation starts. */
export function useCardPrerequisites(onError: (error: AppError) => void) {
  const { cardAccess, nfc } = useServices();
  const isScreenActive = useScreenActivity();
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

  async function checkPrerequisites(onReady: () => void, onMissingAccess?: () => void) {
    if (isChecking.current) return;
    isChecking.current = true;
    try {
      await assertNfcEnabled();
      const access = await cardAccess.getAccess();
      // An operation that started on an inactive screen could be neither seen nor cancelled.
      if (!isScreenActive()) return;
      if (access) onReady();
      else onMissingAccess?.();
    } catch (error) {
      onError(toAppError(error));
    } finally {
      isChecking.current = false;
    }
  }

  /** Without access data, opens the setup and calls `onReady` after a save. */
  function requirePrerequisites(onReady: () => void): void {
    void checkPrerequisites(onReady, () => {
      resumeAfterSetup.current = () => checkPrerequisites(onReady);
      router.navigate('/access');
    });
  }

  /** Drops the `onReady` that waits for the setup, along with any secret in its closure. */
  function discardPendingStart(): void {
    resumeAfterSetup.current = undefined;
  }

  return { requirePrerequisites, discardPendingStart };
}
