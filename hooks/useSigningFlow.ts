import { useEffect, useReducer, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { Placement } from '@/core/pdf/types';
import { createSignatureBoxText } from '@/locales/signatureBoxText';
import { useServices } from '@/providers/ServicesProvider';
import { useToast } from '@/providers/ToastProvider';
import type { BatchResult, InspectedFile, PreparedBatch } from '@/services/signing/types';

import { INITIAL_SIGNING_FLOW_STATE, isSigned, signingFlowReducer } from './signingFlowReducer';
import { useCardPrerequisites } from './useCardPrerequisites';
import { useCardTap } from './useCardTap';
import { useRefreshHistory } from './useHistory';

/** From Continue to the result. Every attempt covers only the `files` that are not yet signed. */
export function useSigningFlow(files: InspectedFile[], placement: Placement) {
  const { t, i18n } = useTranslation();
  const { haptics, signing } = useServices();
  const showToast = useToast();
  const refreshHistory = useRefreshHistory();
  const [state, dispatch] = useReducer(signingFlowReducer, INITIAL_SIGNING_FLOW_STATE);
  const { progress, runTap, cancelTap } = useCardTap();
  const { requirePrerequisites } = useCardPrerequisites((error) =>
    dispatch({ type: 'tapPrevented', error }),
  );
  const preparedBatch = useRef<PreparedBatch>(undefined);

  const signedUris = state.jobs.filter(isSigned).map((job) => job.file.uri);
  const pendingFiles = files.filter((file) => !signedUris.includes(file.uri));

  function takeBatch() {
    const batch = preparedBatch.current;
    preparedBatch.current = undefined;
    return batch;
  }

  useEffect(() => () => void takeBatch()?.discard(), []);

  /** The files are copied and hashed while the user types the PIN. */
  function openPinEntry({ isLastTryConfirmed }: { isLastTryConfirmed: boolean }) {
    requirePrerequisites(() => {
      preparedBatch.current ??= signing.prepareBatch(pendingFiles, placement);
      dispatch({ type: 'pinOpened', isLastTryConfirmed });
    });
  }

  function closePinEntry() {
    void takeBatch()?.discard();
    dispatch({ type: 'pinClosed' });
  }

  function finishTap(result: BatchResult) {
    const hasSignedFile = result.jobs.some(isSigned);
    if (hasSignedFile) void refreshHistory();
    if (result.cardError?.code === 'cancelled' && !hasSignedFile) {
      showToast(t('errors.cancelled.title'), 'info');
      dispatch({ type: 'failureDismissed' });
      return;
    }
    haptics.play(result.jobs.every(isSigned) ? 'success' : 'error');
    dispatch({ type: 'tapEnded', result });
  }

  /** Takes ownership of `pin`, and wipes it. */
  async function signWithPin(pin: Uint8Array) {
    try {
      const batch = takeBatch();
      if (!batch || !state.pinEntry) return;
      const request = { ...state.pinEntry, pin, boxText: createSignatureBoxText(i18n) };
      dispatch({ type: 'pinClosed' });
      await runTap(async (options) => finishTap(await batch.sign(request, options)));
    } finally {
      pin.fill(0);
    }
  }

  return {
    ...state,
    pendingFiles,
    progress,
    openPinEntry,
    closePinEntry,
    signWithPin,
    cancelTap,
    dismissFailure: () => dispatch({ type: 'failureDismissed' }),
  };
}
