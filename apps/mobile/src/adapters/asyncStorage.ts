import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../services/storage';

/** AsyncStorage rejects an empty list. */
export const asyncStorage: KeyValueStorage = {
  getKeys: () => AsyncStorage.getAllKeys(),
  readValues: async (keys) => (keys.length > 0 ? AsyncStorage.multiGet(keys) : []),
  async writeValues(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  async removeValues(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
