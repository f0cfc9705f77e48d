import * as SecureStore from 'expo-secure-store';
import type { SecureStorage } from '../services/storage';

/** Readable by a background pull on a locked phone, and never copied to another device. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const expoSecureStorage: SecureStorage = {
  readValue: (key) => SecureStore.getItemAsync(key, OPTIONS),
  writeValue: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeValue: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
