import type { ByteSource } from '@/core/pdf/types';
import type { Clock, StreamingHash } from '@/services/interfaces';

const CHUNK_SIZE = 256 * 1024;
/** One frame at 60 Hz. A timer can itself take a frame, so a yield per chunk would waste seconds. */
const TIME_SLICE_MS = 16;

/** Returns a function that yields to the event loop once the current time slice is used up. */
export function createYielder(clock: Clock): () => Promise<void> {
  let sliceStartMs = clock.getUptimeMs();
  return async () => {
    if (clock.getUptimeMs() - sliceStartMs < TIME_SLICE_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartMs = clock.getUptimeMs();
  };
}

/** Feeds all of `source` to `hash`. `onChunk` may yield, or throw to stop. */
export async function hashSource(
  source: ByteSource,
  hash: StreamingHash,
  onChunk: () => Promise<void>,
): Promise<void> {
  for (let offset = 0; offset < source.size; offset += CHUNK_SIZE) {
    hash.update(source.read(offset, Math.min(CHUNK_SIZE, source.size - offset)));
    await onChunk();
  }
}
