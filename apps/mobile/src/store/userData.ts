import type { KeyValueStorage } from '../services/storage';
import { removeCursor } from './snapshotStorage';
import { getUserKeyPrefix } from './storageKeys';

async function listUserKeys(storage: KeyValueStorage, userId: string): Promise<string[]> {
  return (await storage.getKeys()).filter((key) => key.startsWith(getUserKeyPrefix(userId)));
}

/** Close the user's store first. */
export async function removeUserData(storage: KeyValueStorage, userId: string): Promise<void> {
  await removeCursor(storage, userId);
  await storage.removeValues(await listUserKeys(storage, userId));
}

/** The target account lacks the copied checkpoint, so its first sync pushes the whole snapshot. */
export async function copyUserData(
  storage: KeyValueStorage,
  sourceUserId: string,
  targetUserId: string,
): Promise<void> {
  const values = await storage.readValues(await listUserKeys(storage, sourceUserId));
  await storage.writeValues(
    values.flatMap(([key, value]) =>
      value === null ? [] : [[key.replace(sourceUserId, targetUserId), value] as const],
    ),
  );
}
