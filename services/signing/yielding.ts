import type { Clock } from '@/services/interfaces';

/** One frame at 60 Hz. A timer can itself take a frame, so a yield per chunk would waste seconds. */
const TIME_SLICE_MS = 16;

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Returns a function that yields to the event loop once the current time slice is used up. */
export function createYielder(clock: Clock): () => Promise<void> {
  let sliceStartMs = clock.getUptimeMs();
  return async () => {
    if (clock.getUptimeMs() - sliceStartMs < TIME_SLICE_MS) return;
    await yieldToEventLoop();
    sliceStartMs = clock.getUptimeMs();
  };
}
