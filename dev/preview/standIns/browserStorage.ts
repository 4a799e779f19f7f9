import * as idb from 'idb-keyval';

import type { KeyValueStore } from '@/services/interfaces';
import { createFaultInjector, type FaultInjector } from '@/test/fakes/faultInjector';
import { createMemoryFileStore, isMemoryDocumentUri } from '@/test/fakes/memoryFileStore';

import { phoneSettings } from '../simulator/phone';

const DATABASES = {
  documents: idb.createStore('tapija-documents', 'items'),
  keyValue: idb.createStore('tapija-key-value', 'items'),
  secure: idb.createStore('tapija-secure', 'items'),
};

function createKeyValueStore(database: idb.UseStore, faults: FaultInjector): KeyValueStore {
  return {
    getItem: async (key) => (await idb.get<string>(key, database)) ?? null,
    async getItems(keys) {
      const values = await idb.getMany<string>([...keys], database);
      return keys.map((key, index) => [key, values[index] ?? null] as const);
    },
    getAllKeys: () => idb.keys<string>(database),
    async setItem(key, value) {
      faults.checkMutation('write');
      await idb.set(key, value, database);
    },
    removeItem: (key) => idb.del(key, database),
    removeItems: (keys) => idb.delMany([...keys], database),
  };
}

async function persistDocument(uri: string, bytes: Uint8Array | undefined): Promise<void> {
  if (!isMemoryDocumentUri(uri)) return;
  // The copy drops the spare capacity of the buffer, which IndexedDB would store too.
  await (bytes
    ? idb.set(uri, bytes.slice(), DATABASES.documents)
    : idb.del(uri, DATABASES.documents));
}

/** FileStore reads synchronously, so files stay in memory and IndexedDB mirrors the documents. */
export async function loadBrowserStorage() {
  const faults = createFaultInjector();
  const applySettings = () => faults.setStorageFull(phoneSettings.getState().isStorageFull);
  applySettings();
  phoneSettings.subscribe(applySettings);

  const initialFiles = await idb.entries<string, Uint8Array>(DATABASES.documents);
  return {
    files: createMemoryFileStore({ faults, initialFiles, onChange: persistDocument }),
    keyValueStore: createKeyValueStore(DATABASES.keyValue, faults),
    secureStore: createKeyValueStore(DATABASES.secure, faults),
  };
}

/** Erases the app's data and the simulator's settings, and restarts the app. */
export async function resetPreview(): Promise<void> {
  await Promise.all(Object.values(DATABASES).map((database) => idb.clear(database)));
  localStorage.clear();
  location.assign('/');
}
