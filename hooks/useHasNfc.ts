import { useCallback } from 'react';

import { useServices } from '@/providers/ServicesProvider';

import { useAsyncValue } from './useAsyncValue';

/** False only once the phone has reported that it has no NFC hardware. */
export function useHasNfc(): boolean {
  const { nfc } = useServices();
  return useAsyncValue(useCallback(() => nfc.getState(), [nfc])).value !== 'unavailable';
}
