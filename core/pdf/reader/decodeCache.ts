// Inspection, the preview and planning each open the file, and in a long document most of that
// time goes into decoding the same xref stream. The key is the input itself, so no entry is stale.
import { decodeLatin1 } from '../bytes';
import { type Budget, spendBudget } from './limits';

const MAX_INPUT_SIZE = 1024 * 1024;
const MIN_DECODED_SIZE = 16 * 1024;
const MAX_CACHE_SIZE = 4 * 1024 * 1024;

/** `decodedByteCount` is what decoding took from the budget. */
const cache = new Map<string, { output: Uint8Array; decodedByteCount: number }>();
let cacheSize = 0;

/** Returns `decode(input)`, which may depend only on `input` and on `settingsKey`. */
export function decodeCached(
  input: Uint8Array,
  settingsKey: string,
  budget: Budget,
  decode: (input: Uint8Array) => Uint8Array,
): Uint8Array {
  if (input.length > MAX_INPUT_SIZE) return decode(input);
  const key = settingsKey + decodeLatin1(input);
  const entry = cache.get(key);
  if (entry) {
    // A file meets the same limit with and without the cache.
    spendBudget(budget, 'decodedByteCount', entry.decodedByteCount);
    return entry.output;
  }

  const remainingByteCount = budget.decodedByteCount;
  const output = decode(input);
  const entrySize = key.length + output.length;
  if (output.length < MIN_DECODED_SIZE || entrySize > MAX_CACHE_SIZE) return output;

  if (cacheSize + entrySize > MAX_CACHE_SIZE) {
    cache.clear();
    cacheSize = 0;
  }
  cache.set(key, { output, decodedByteCount: remainingByteCount - budget.decodedByteCount });
  cacheSize += entrySize;
  return output;
}
