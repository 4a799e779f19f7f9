import { createSHA256 } from 'hash-wasm';

import type { Cryptography, StreamingHash } from '@/services/interfaces';

/** WebAssembly, because crypto.subtle can neither stream a hash nor copy one. */
export async function loadBrowserCryptography(): Promise<Cryptography> {
  // Instantiation is asynchronous, so all hashes share one instance and keep their own state.
  const hasher = await createSHA256();
  const initialState = hasher.init().save();

  function createHash(startState: Uint8Array): StreamingHash {
    let state = startState;
    return {
      update(bytes) {
        state = hasher.load(state).update(bytes).save();
      },
      copy: () => createHash(state),
      digest: () => hasher.load(state).digest('binary'),
    };
  }

  return {
    createSha256: () => createHash(initialState),
    getRandomBytes: (length) => crypto.getRandomValues(new Uint8Array(length)),
  };
}
