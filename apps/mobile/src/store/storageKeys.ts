import type { KeyValueStorage } from '../services/storage';

/** Raise it together with a migration of the stored values. */
const FORMAT_VERSION = 1;

export const DEVICE_KEY_PREFIX = `iou/v${FORMAT_VERSION}/`;

/** Sign-out removes every key with this prefix. */
export function getUserKeyPrefix(userId: string): string {
  return `${DEVICE_KEY_PREFIX}${userId}/`;
}

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getKeys()).filter((key) => key.startsWith(prefix));
}
