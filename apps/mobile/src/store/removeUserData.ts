import type { KeyValueStorage } from '../services/storage';
import { removeCursor } from './snapshotStorage';
import { getUserKeyPrefix } from './storageKeys';

/** Close the user's store first. */
export async function removeUserData(storage: KeyValueStorage, userId: string): Promise<void> {
  await removeCursor(storage, userId);
  const keys = await storage.getKeys();
  await storage.removeValues(keys.filter((key) => key.startsWith(getUserKeyPrefix(userId))));
}
