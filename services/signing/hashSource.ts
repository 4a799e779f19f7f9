import type { ByteSource } from '@/core/pdf/types';
import type { StreamingHash } from '@/services/interfaces';

const CHUNK_SIZE = 256 * 1024;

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
