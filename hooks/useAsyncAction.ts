import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/providers/ToastProvider';

/** Wraps a button's action: a second press is ignored while it runs, and a failure is a toast. */
export function useAsyncAction<Arguments extends unknown[] = []>(
  action: (...values: Arguments) => Promise<unknown>,
  failureMessage?: string,
) {
  const { t } = useTranslation();
  const showToast = useToast();
  const isRunning = useRef(false);
  const [isPending, setIsPending] = useState(false);

  function runAction(...values: Arguments): void {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsPending(true);
    action(...values)
      .catch(() => showToast(failureMessage ?? t('common.actionFailed'), 'error'))
      .finally(() => {
        isRunning.current = false;
        setIsPending(false);
      });
  }

  return { runAction, isPending };
}
