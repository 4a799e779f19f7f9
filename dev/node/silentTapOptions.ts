import type { TapOptions } from '@/services/card/types';

/** For a caller without a screen: it shows no progress and never cancels. */
export const SILENT_TAP_OPTIONS: TapOptions = {
  signal: new AbortController().signal,
  onProgress: () => undefined,
  getProgressMessage: ({ step }) => step,
  getErrorMessage: ({ code }) => code,
};
