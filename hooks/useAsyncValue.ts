import { useEffect, useState } from 'react';

import { type AppError, toAppError } from '@/core/errors';

export type AsyncValue<Value> =
  | { status: 'loading'; value?: undefined }
  | { status: 'ready'; value: Value }
  | { status: 'failed'; value?: undefined; error: AppError };

/** Calls `loadValue` whenever its identity changes, and reports only the outcome of the latest call. */
export function useAsyncValue<Value>(loadValue: () => Promise<Value>): AsyncValue<Value> {
  const [outcome, setOutcome] = useState<{
    loadValue: typeof loadValue;
    state: AsyncValue<Value>;
  }>();

  useEffect(() => {
    let isLatest = true;
    const reportState = (state: AsyncValue<Value>) => isLatest && setOutcome({ loadValue, state });
    loadValue().then(
      (value) => reportState({ status: 'ready', value }),
      (error: unknown) => reportState({ status: 'failed', error: toAppError(error) }),
    );
    return () => {
      isLatest = false;
    };
  }, [loadValue]);

  return outcome?.loadValue === loadValue ? outcome.state : { status: 'loading' };
}
