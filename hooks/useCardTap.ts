import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ANTENNA_POSITION } from '@/constants/antenna';
import { formatError } from '@/locales/formatters';
import { formatProgress } from '@/locales/progressText';
import { useSystemSheet } from '@/providers/appLockContexts';
import { useServices } from '@/providers/ServicesProvider';
import type { CardProgress, TapOptions } from '@/services/card/types';

import { useOnBackground } from './useAppStateChange';

/** Runs one card operation at a time. `progress` is set for as long as the tap sheet is due. */
export function useCardTap() {
  const { i18n } = useTranslation();
  const { haptics } = useServices();
  const runWithSystemSheet = useSystemSheet();
  const controller = useRef<AbortController>(undefined);
  const [progress, setProgress] = useState<CardProgress>();

  function cancelTap() {
    controller.current?.abort();
  }

  useEffect(() => cancelTap, []);

  // A secret must not wait for a card in the background. A running exchange is left to finish.
  useOnBackground(() => {
    if (progress?.step === 'connecting') cancelTap();
  });

  /** Does nothing while another operation runs. */
  async function runTap(operation: (options: TapOptions) => Promise<void>): Promise<void> {
    if (controller.current) return;
    controller.current = new AbortController();
    setProgress({ step: 'connecting' });

    const options: TapOptions = {
      signal: controller.current.signal,
      onProgress(nextProgress) {
        if (nextProgress.step === 'secureChannel') haptics.play('cardContact');
        setProgress(nextProgress);
      },
      getProgressMessage: (nextProgress) => formatProgress(i18n, nextProgress, ANTENNA_POSITION),
      getErrorMessage: (error) => formatError(i18n, error).title,
    };
    try {
      await runWithSystemSheet(() => operation(options));
    } finally {
      controller.current = undefined;
      setProgress(undefined);
    }
  }

  return { progress, runTap, cancelTap };
}
