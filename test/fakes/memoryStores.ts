import type { KeyValueStore, SecureStore } from '@/services/interfaces';

import { createFaultInjector, type FaultInjector } from './faultInjector';

/** The keys that expo-secure-store accepts. */
const SECURE_KEY_PATTERN = /^[\w.-]+$/;

interface MemoryStoreOptions {
  faults?: FaultInjector;
}

export function createMemoryKeyValueStore({
  faults = createFaultInjector(),
}: MemoryStoreOptions = {}): KeyValueStore {
  const items = new Map<string, string>();

  async function removeItems(keys: readonly string[]): Promise<void> {
    faults.checkMutation('delete');
    keys.forEach((key) => items.delete(key));
  }

  return {
    getItem: async (key) => items.get(key) ?? null,
    getItems: async (keys) => keys.map((key) => [key, items.get(key) ?? null] as const),
    getAllKeys: async () => [...items.keys()],
    async setItem(key, value) {
      faults.checkMutation('write');
      items.set(key, value);
    },
    removeItem: (key) => removeItems([key]),
    removeItems,
  };
}

export function createMemorySecureStore(options: MemoryStoreOptions = {}): SecureStore {
  const store = createMemoryKeyValueStore(options);

  function checkKey(key: string): string {
    if (!SECURE_KEY_PATTERN.test(key)) {
      throw new Error(`key "${key}" does not match ${SECURE_KEY_PATTERN}`);
    }
    return key;
  }

  return {
    getItem: async (key) => store.getItem(checkKey(key)),
    setItem: async (key, value) => store.setItem(checkKey(key), value),
    removeItem: async (key) => store.removeItem(checkKey(key)),
  };
}
