import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

import type { KeyValueStore, SecureStore } from '@/services/interfaces';

/** iOS never restores such an item to another device. Android Keystore keys cannot leave theirs. */
const KEYCHAIN_OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secureStore: SecureStore = {
  getItem: (key) => getItemAsync(key, KEYCHAIN_OPTIONS),
  setItem: (key, value) => setItemAsync(key, value, KEYCHAIN_OPTIONS),
  removeItem: (key) => deleteItemAsync(key, KEYCHAIN_OPTIONS),
};

export const keyValueStore: KeyValueStore = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: (key) => AsyncStorage.removeItem(key),
  getAllKeys: () => AsyncStorage.getAllKeys(),
  getItems: (keys) => AsyncStorage.multiGet(keys),
  removeItems: (keys) => AsyncStorage.multiRemove(keys),
};
