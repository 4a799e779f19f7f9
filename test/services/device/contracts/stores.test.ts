import AsyncStorage from '@react-native-async-storage/async-storage';

import { keyValueStore, secureStore } from '@/services/device/stores';
import type { KeyValueStore, SecureStore } from '@/services/interfaces';
import { createMemoryKeyValueStore, createMemorySecureStore } from '@/test/fakes/memoryStores';

const mockKeychain = new Map<string, { value: string; keychainAccessible: string }>();

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  getValueWithKeyAsync: async (key: string) => mockKeychain.get(key)?.value ?? null,
  setValueWithKeyAsync: async (
    value: string,
    key: string,
    options: { keychainAccessible: string },
  ) => void mockKeychain.set(key, { value, ...options }),
  deleteValueWithKeyAsync: async (key: string) => void mockKeychain.delete(key),
}));

const KEY_VALUE_STORES: [string, () => KeyValueStore][] = [
  ['device key-value store', () => keyValueStore],
  ['memory key-value store', () => createMemoryKeyValueStore()],
];
const SECURE_STORES: [string, () => SecureStore][] = [
  ['device secure store', () => secureStore],
  ['memory secure store', () => createMemorySecureStore()],
];

beforeEach(async () => {
  mockKeychain.clear();
  await AsyncStorage.clear();
});

describe.each([...KEY_VALUE_STORES, ...SECURE_STORES])(
  'item contract: %s',
  (_name, createStore) => {
    it('returns null for a missing key', async () => {
      await expect(createStore().getItem('missing')).resolves.toBeNull();
    });

    it('returns the last value that was set', async () => {
      const store = createStore();
      await store.setItem('key', 'first');
      await store.setItem('key', 'Šćepan 📄');
      await expect(store.getItem('key')).resolves.toBe('Šćepan 📄');
    });

    it('removes an item', async () => {
      const store = createStore();
      await store.setItem('key', 'value');
      await store.removeItem('key');
      await expect(store.getItem('key')).resolves.toBeNull();
    });

    it('ignores the removal of a missing key', async () => {
      await expect(createStore().removeItem('missing')).resolves.toBeFalsy();
    });
  },
);

describe.each(KEY_VALUE_STORES)('batch contract: %s', (_name, createStore) => {
  let store: KeyValueStore;

  beforeEach(async () => {
    store = createStore();
    await store.setItem('a', '1');
    await store.setItem('history/Šćepan 100%.pdf', '2');
  });

  it('lists every key', async () => {
    expect([...(await store.getAllKeys())].sort()).toEqual(['a', 'history/Šćepan 100%.pdf']);
  });

  it('returns items in the order of the keys, with null for a missing one', async () => {
    await expect(store.getItems(['missing', 'a'])).resolves.toEqual([
      ['missing', null],
      ['a', '1'],
    ]);
  });

  it('removes only the given keys', async () => {
    await store.removeItems(['history/Šćepan 100%.pdf', 'missing']);
    await expect(store.getAllKeys()).resolves.toEqual(['a']);
  });
});

describe.each(SECURE_STORES)('key contract: %s', (_name, createStore) => {
  it('rejects a key with a slash', async () => {
    await expect(createStore().setItem('a/b', 'value')).rejects.toThrow();
  });
});

it('binds a keychain item to this device', async () => {
  await secureStore.setItem('key', 'value');
  expect(mockKeychain.get('key')?.keychainAccessible).toBe('thisDeviceOnly');
});
