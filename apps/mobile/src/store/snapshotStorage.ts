import { createDataset, getChangeParentId, type Change, type Dataset } from '@iou/core';
import * as v from 'valibot';
import type { KeyValueStorage } from '../services/storage';
import { addBucket, bucketSchema, buildBuckets, getBucketName } from './buckets';
import { parseStoredJson } from './parseStoredJson';
import { getUserKeyPrefix, listKeys } from './storageKeys';

const cursorSchema = v.object({
  version: v.number(),
  checkpoint: v.string(),
  serverOffsetMs: v.number(),
});
export type Cursor = v.InferOutput<typeof cursorSchema>;

/** The server's records as of `cursor`. */
export interface Snapshot {
  dataset: Dataset;
  /** `null` while `dataset` is incomplete: before the first pull, or with an unreadable bucket. */
  cursor: Cursor | null;
  /** No record of `dataset` is newer than this server write, even when `cursor` is `null`. */
  checkpoint: string | null;
}

export interface PulledChanges {
  changes: readonly Change[];
  cursor: Cursor;
  /** True when the pull started from version 0, so that `changes` replace the snapshot. */
  isFullPull: boolean;
}

function getKeys(userId: string): Record<'cursorKey' | 'checkpointKey' | 'bucketPrefix', string> {
  const prefix = getUserKeyPrefix(userId);
  return {
    cursorKey: `${prefix}cursor`,
    checkpointKey: `${prefix}checkpoint`,
    bucketPrefix: `${prefix}bucket/`,
  };
}

/** An unreadable bucket gives a `null` cursor, so that the next pull replaces the snapshot. */
export async function readSnapshot(storage: KeyValueStorage, userId: string): Promise<Snapshot> {
  const { cursorKey, checkpointKey, bucketPrefix } = getKeys(userId);
  const bucketKeys = await listKeys(storage, bucketPrefix);
  const values = new Map(await storage.readValues([cursorKey, checkpointKey, ...bucketKeys]));
  const dataset = createDataset(userId);
  let cursor = parseStoredJson(cursorSchema, values.get(cursorKey));
  const checkpoint =
    parseStoredJson(v.string(), values.get(checkpointKey)) ?? cursor?.checkpoint ?? null;
  for (const key of bucketKeys) {
    const bucket = parseStoredJson(bucketSchema, values.get(key));
    if (bucket) addBucket(dataset, bucket);
    else cursor = null;
  }
  return { dataset, cursor, checkpoint };
}

/** The cursor must never describe buckets that are missing, so this precedes their removal. */
export function removeCursor(storage: KeyValueStorage, userId: string): Promise<void> {
  return storage.removeValues([getKeys(userId).cursorKey]);
}

/**
 * Writes the checkpoint, the buckets that `changes` touched, then the cursor. A failure between
 * two writes only repeats the pull, and the checkpoint covers every bucket that was written.
 */
export async function writeSnapshot(
  storage: KeyValueStorage,
  dataset: Dataset,
  { changes, cursor, isFullPull }: PulledChanges,
): Promise<void> {
  const { cursorKey, checkpointKey, bucketPrefix } = getKeys(dataset.userId);
  const bucketNames = new Set(changes.map((change) => getBucketName(getChangeParentId(change))));
  const buckets = [...buildBuckets(dataset, bucketNames)];

  if (isFullPull) await removeCursor(storage, dataset.userId);
  await storage.writeValues([[checkpointKey, JSON.stringify(cursor.checkpoint)]]);
  await storage.writeValues(
    buckets.map(([name, bucket]) => [bucketPrefix + name, JSON.stringify(bucket)]),
  );
  if (isFullPull) {
    const storedKeys = await listKeys(storage, bucketPrefix);
    await storage.removeValues(
      storedKeys.filter((key) => !bucketNames.has(key.slice(bucketPrefix.length))),
    );
  }
  await storage.writeValues([[cursorKey, JSON.stringify(cursor)]]);
}
