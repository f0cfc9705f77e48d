import type { KeyValueStorage } from '../services/storage';
import { removeCursor } from './snapshotStorage';
import { getUserKeyPrefix, listKeys } from './storageKeys';

/** Close the user's store first. */
export async function removeUserData(storage: KeyValueStorage, userId: string): Promise<void> {
  await removeCursor(storage, userId);
  await storage.removeValues(await listKeys(storage, getUserKeyPrefix(userId)));
}

/** The target account lacks the copied checkpoint, so its first sync pushes the whole snapshot. */
export async function copyUserData(
  storage: KeyValueStorage,
  sourceUserId: string,
  targetUserId: string,
): Promise<void> {
  const values = await storage.readValues(await listKeys(storage, getUserKeyPrefix(sourceUserId)));
  await storage.writeValues(
    values.flatMap(([key, value]) =>
      value === null ? [] : [[key.replace(sourceUserId, targetUserId), value] as const],
    ),
  );
}
