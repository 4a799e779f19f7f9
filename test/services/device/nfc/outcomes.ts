import { AppError } from '@/core/errors';

/** Long enough for a chain of native calls, and shorter than every timeout of the transports. */
export const SETTLE_DELAY_MS = 50;

/** Tracks `promise`. The function advances the clock, then returns the value or error code. */
export function trackOutcome(promise: Promise<unknown>) {
  let outcome: unknown = 'pending';
  promise.then(
    (value) => (outcome = value ?? 'resolved'),
    (error) => (outcome = error instanceof AppError ? error.code : error),
  );
  return async (delayMs = SETTLE_DELAY_MS) => {
    await jest.advanceTimersByTimeAsync(delayMs);
    return outcome;
  };
}

export function getOutcome(promise: Promise<unknown>, delayMs?: number) {
  return trackOutcome(promise)(delayMs);
}
