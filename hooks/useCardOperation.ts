import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type AppError, toAppError } from '@/core/errors';
import { useServices } from '@/providers/ServicesProvider';
import { useToast } from '@/providers/ToastProvider';
import type { TapOptions } from '@/services/card/types';

import { useCardPrerequisites } from './useCardPrerequisites';
import { useCardTap } from './useCardTap';

export type CardOperationState<Result> =
  | { status: 'idle' }
  | { status: 'succeeded'; result: Result }
  | { status: 'failed'; error: AppError };

/** The flow of one card service: prerequisites, the tap, then a result or a failure. */
export function useCardOperation<Result>() {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const showToast = useToast();
  const [state, setState] = useState<CardOperationState<Result>>({ status: 'idle' });
  const { progress, runTap, cancelTap } = useCardTap();
  const { requirePrerequisites, discardPendingStart } = useCardPrerequisites(showFailure);

  function showFailure(error: AppError) {
    if (error.code === 'cancelled') return showToast(t('errors.cancelled.title'), 'info');
    haptics.play('error');
    setState({ status: 'failed', error });
  }

  function clearOutcome() {
    setState({ status: 'idle' });
  }

  function startOperation(operation: (options: TapOptions) => Promise<Result>) {
    requirePrerequisites(() => {
      clearOutcome();
      void runTap(async (options) => {
        try {
          setState({ status: 'succeeded', result: await operation(options) });
          haptics.play('success');
        } catch (error) {
          showFailure(toAppError(error));
        }
      });
    });
  }

  return { state, progress, startOperation, discardPendingStart, cancelTap, clearOutcome };
}
