import { router } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';

import type { PickedFile } from '@/services/interfaces';

import { createRequiredContext } from './createRequiredContext';

export type SigningMode = 'single' | 'batch';

export interface SigningRequest {
  mode: SigningMode;
  files: PickedFile[];
}

interface SigningRequestState {
  request: SigningRequest | undefined;
  /** Opens the signing flow on `files`, in place of any flow that is open. */
  startSigning(mode: SigningMode, files: PickedFile[]): void;
}

const [SigningRequestContext, useSigningRequest] =
  createRequiredContext<SigningRequestState>('SigningRequestProvider');
export { useSigningRequest };

/** Carries picked files to the signing route. In route parameters, a link could supply them. */
export function SigningRequestProvider({ children }: { children: ReactNode }) {
  const [request, setRequest] = useState<SigningRequest>();

  const startSigning = useCallback((mode: SigningMode, files: PickedFile[]) => {
    setRequest({ mode, files });
    if (router.canDismiss()) router.dismissTo('/');
    router.push('/sign');
  }, []);

  return (
    <SigningRequestContext value={{ request, startSigning }}>{children}</SigningRequestContext>
  );
}
