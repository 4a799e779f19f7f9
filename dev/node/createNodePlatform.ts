import { createHash, getRandomValues, type Hash } from 'node:crypto';

import type { Clock, Cryptography, StreamingHash } from '@/services/interfaces';
import { createMemoryKeyValueStore, createMemorySecureStore } from '@/test/fakes/memoryStores';

import { createNodeFileStore } from './nodeFileStore';

function wrapHash(hash: Hash): StreamingHash {
  return {
    update: (bytes) => void hash.update(bytes),
    copy: () => wrapHash(hash.copy()),
    digest: () => new Uint8Array(hash.digest()),
  };
}

const cryptography: Cryptography = {
  createSha256: () => wrapHash(createHash('sha256')),
  getRandomBytes: (length) => getRandomValues(new Uint8Array(length)),
};

const clock: Clock = {
  getCurrentDate: () => new Date(),
  getUptimeMs: () => process.uptime() * 1000,
};

/** The members of PlatformServices that signing needs, apart from the card. */
export function createNodePlatform(rootDirectory: string) {
  return {
    clock,
    cryptography,
    files: createNodeFileStore(rootDirectory),
    keyValueStore: createMemoryKeyValueStore(),
    secureStore: createMemorySecureStore(),
  };
}
