import { getRandomValues } from 'expo-crypto';
import { createHash } from 'react-native-quick-crypto';

import type { Cryptography, StreamingHash } from '@/services/interfaces';

function wrapHash(hash: ReturnType<typeof createHash>): StreamingHash {
  return {
    update(bytes) {
      hash.update(bytes);
    },
    copy: () => wrapHash(hash.copy()),
    // The library returns its own Buffer, whose slice() does not copy.
    digest: () => new Uint8Array(hash.digest()),
  };
}

export const cryptography: Cryptography = {
  createSha256: () => wrapHash(createHash('sha256')),
  // expo-crypto's getRandomBytes can fall back to Math.random in a development build.
  getRandomBytes: (length) => getRandomValues(new Uint8Array(length)),
};
