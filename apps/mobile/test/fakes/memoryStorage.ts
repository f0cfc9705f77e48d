import type { KeyValueStorage, SecureStorage } from '../../src/services/storage';

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** Runs before each key is written or removed. Assign a function that throws to fail there. */
  beforeWrite: (key: string) => void;
}

export function createMemoryStorage(): MemoryStorage {
  const values = new Map<string, string>();
  const storage: MemoryStorage = {
    values,
    beforeWrite: () => undefined,
    getKeys: async () => [...values.keys()],
    readValues: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    async writeValues(entries) {
      for (const [key, value] of entries) {
        storage.beforeWrite(key);
        values.set(key, value);
      }
    },
    async removeValues(keys) {
      for (const key of keys) {
        storage.beforeWrite(key);
        values.delete(key);
      }
    },
  };
  return storage;
}

export function createMemorySecureStorage(): SecureStorage {
  const values = new Map<string, string>();
  return {
    readValue: async (key) => values.get(key) ?? null,
    writeValue: async (key, value) => void values.set(key, value),
    removeValue: async (key) => void values.delete(key),
  };
}
