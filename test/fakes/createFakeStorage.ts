import { createFakeClock } from './fakeClock';
import { createFakeCryptography } from './fakeCryptography';
import { createFaultInjector } from './faultInjector';
import { createMemoryFileStore } from './memoryFileStore';
import { createMemoryKeyValueStore, createMemorySecureStore } from './memoryStores';

export type FakeStorage = ReturnType<typeof createFakeStorage>;

/** The members of PlatformServices that need no React. All stores share `faults`. */
export function createFakeStorage() {
  const faults = createFaultInjector();
  return {
    faults,
    files: createMemoryFileStore({ faults }),
    keyValueStore: createMemoryKeyValueStore({ faults }),
    secureStore: createMemorySecureStore({ faults }),
    clock: createFakeClock(),
    cryptography: createFakeCryptography(),
  };
}
