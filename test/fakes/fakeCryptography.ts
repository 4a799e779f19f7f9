import { sha256 } from '@noble/hashes/sha2.js';
import { randomBytes } from '@noble/hashes/utils.js';

import type { Cryptography, StreamingHash } from '@/services/interfaces';

function wrapHash(hash: ReturnType<typeof sha256.create>): StreamingHash {
  return {
    update: (bytes) => void hash.update(bytes),
    copy: () => wrapHash(hash.clone()),
    digest: () => hash.digest(),
  };
}

/** Plain JavaScript, so it runs in Node and in the browser. */
export function createFakeCryptography(): Cryptography {
  return { createSha256: () => wrapHash(sha256.create()), getRandomBytes: randomBytes };
}
