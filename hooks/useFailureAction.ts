import { type Href, router } from 'expo-router';

import type { FailureAction } from '@/constants/failureActions';
import { useServices } from '@/providers/ServicesProvider';
import { useSigningRequest } from '@/providers/SigningRequestProvider';

import { goHome } from './navigation';
import { useAsyncAction } from './useAsyncAction';
import { usePickPdfs } from './usePickPdfs';
import { useShareDiagnostics } from './useSharing';

export interface FailureHandlers {
  onRetry(options: { isLastTryConfirmed: boolean }): void;
  /** Clears the failure, so that the flow is ready when the user returns to it. */
  onDismiss(): void;
}

/** Returns the function that carries out a failure's main action. */
export function useFailureAction({ onRetry, onDismiss }: FailureHandlers) {
  const { nfc } = useServices();
  const { startSigning } = useSigningRequest();
  const shareDiagnostics = useShareDiagnostics();
  const chooseFile = usePickPdfs('single', (files) => startSigning('single', files));
  const openNfcSettings = useAsyncAction(async () => {
    await nfc.openSettings();
    onDismiss();
  });

  function openRoute(href: Href) {
    router.navigate(href);
    onDismiss();
  }

  const handlers: Record<FailureAction, () => void> = {
    retry: () => onRetry({ isLastTryConfirmed: false }),
    confirmLastTry: () => onRetry({ isLastTryConfirmed: true }),
    chooseFile: chooseFile.runAction,
    openNfcSettings: openNfcSettings.runAction,
    editAccess: () => openRoute('/access'),
    enterDocumentDetails: () => openRoute('/access/manual?method=details'),
    enterCan: () => openRoute('/access/manual?method=can'),
    unblockPin: () => openRoute('/card/unblock-pin'),
    activate: () => openRoute('/card/activate'),
    checkStatus: () => openRoute('/card/status'),
    shareDiagnostics,
    goHome,
  };

  return (action: FailureAction) => handlers[action]();
}
