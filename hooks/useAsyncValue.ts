import { useEffect, useState } from 'react';

import { type AppError, toAppError } from '@/core/errors';

export type AsyncValue<Value> =
  | { status: 'loading'; value?: undefined }
  | { status: 'ready'; value: Value }
  | { status: 'failed'; value?: undefined; error: AppError };

/** Calls `load` whenever its identity changes, and reports only the outcome of the latest call. */
export function useAsyncValue<Value>(load: () => Promise<Value>): AsyncValue<Value> {
  const [outcome, setOutcome] = useState<{ load: typeof load; state: AsyncValue<Value> }>();

  useEffect(() => {
    let isLatest = true;
    const settle = (state: AsyncValue<Value>) => isLatest && setOutcome({ load, state });
    load().then(
      (value) => settle({ status: 'ready', value }),
      (error: unknown) => settle({ status: 'failed', error: toAppError(error) }),
    );
    return () => {
      isLatest = false;
    };
  }, [load]);

  return outcome?.load === load ? outcome.state : { status: 'loading' };
}
