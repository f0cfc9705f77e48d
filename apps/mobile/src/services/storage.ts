/** A write of one key is atomic. A write of several keys can fail after any of them. */
export interface KeyValueStorage {
  getKeys: () => Promise<readonly string[]>;
  readValues: (keys: readonly string[]) => Promise<readonly (readonly [string, string | null])[]>;
  writeValues: (entries: [string, string][]) => Promise<void>;
  removeValues: (keys: readonly string[]) => Promise<void>;
}

/** The platform's keychain or keystore. */
export interface SecureStorage {
  readValue: (key: string) => Promise<string | null>;
  writeValue: (key: string, value: string) => Promise<void>;
  removeValue: (key: string) => Promise<void>;
}
