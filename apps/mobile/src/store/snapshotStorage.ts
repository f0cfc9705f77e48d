import {
  createDataset,
  getChangeParentId,
  type Change,
  type Dataset,
  type Entitlement,
  type Item,
  type Profile,
  type Tombstone,
  type Workspace,
} from '@iou/core';
import * as v from 'valibot';
import type { KeyValueStorage } from '../services/storage';
import { parseStoredJson } from './parseStoredJson';
import { getUserKeyPrefix } from './storageKeys';

const cursorSchema = v.object({
  version: v.number(),
  checkpoint: v.string(),
  serverOffsetMs: v.number(),
});
export type Cursor = v.InferOutput<typeof cursorSchema>;

/** The server's records as of `cursor`, which is `null` before the first pull. */
export interface Snapshot {
  dataset: Dataset;
  cursor: Cursor | null;
}

interface Bucket {
  profile?: Profile | null;
  entitlement?: Entitlement | null;
  workspaces: Workspace[];
  items: Item[];
  tombstones: Tombstone[];
}

/** Checks only the outline, because validating every record would dominate the start-up time. */
const bucketSchema = v.custom<Bucket>((value) => {
  const { workspaces, items, tombstones } = Object(value) as Partial<Bucket>;
  return [workspaces, items, tombstones].every(Array.isArray);
});

/** 256 buckets keep each value far below Android's row limit of 2 MB. */
function getBucketName(parentId: string): string {
  return parentId.slice(0, 2);
}

function getKeys(userId: string): { cursorKey: string; bucketPrefix: string } {
  const prefix = getUserKeyPrefix(userId);
  return { cursorKey: `${prefix}cursor`, bucketPrefix: `${prefix}bucket/` };
}

async function listBucketKeys(storage: KeyValueStorage, userId: string): Promise<string[]> {
  const { bucketPrefix } = getKeys(userId);
  return (await storage.getKeys()).filter((key) => key.startsWith(bucketPrefix));
}

function buildBuckets(dataset: Dataset, bucketNames: Set<string>): Map<string, Bucket> {
  const buckets = new Map<string, Bucket>();
  for (const name of bucketNames) buckets.set(name, { workspaces: [], items: [], tombstones: [] });
  const findBucket = (parentId: string): Bucket | undefined => buckets.get(getBucketName(parentId));

  for (const item of dataset.items.values()) findBucket(item.id)?.items.push(item);
  for (const entry of dataset.workspaces.values()) findBucket(entry.id)?.workspaces.push(entry);
  for (const entry of dataset.tombstones.values())
    findBucket(entry.parentId)?.tombstones.push(entry);
  const userBucket = findBucket(dataset.userId);
  if (userBucket) {
    userBucket.profile = dataset.profile;
    userBucket.entitlement = dataset.entitlement;
  }
  return buckets;
}

function addBucket(dataset: Dataset, bucket: Bucket): void {
  dataset.profile ??= bucket.profile ?? null;
  dataset.entitlement ??= bucket.entitlement ?? null;
  for (const workspace of bucket.workspaces) dataset.workspaces.set(workspace.id, workspace);
  for (const item of bucket.items) dataset.items.set(item.id, item);
  for (const tombstone of bucket.tombstones) dataset.tombstones.set(tombstone.id, tombstone);
}

/** An unreadable bucket gives a `null` cursor, so that the next pull replaces the snapshot. */
export async function readSnapshot(storage: KeyValueStorage, userId: string): Promise<Snapshot> {
  const bucketKeys = await listBucketKeys(storage, userId);
  const { cursorKey } = getKeys(userId);
  const values = new Map(await storage.readValues([cursorKey, ...bucketKeys]));
  const dataset = createDataset(userId);
  let cursor = parseStoredJson(cursorSchema, values.get(cursorKey));
  for (const key of bucketKeys) {
    const bucket = parseStoredJson(bucketSchema, values.get(key));
    if (bucket) addBucket(dataset, bucket);
    else cursor = null;
  }
  return { dataset, cursor };
}

/** The cursor goes first, so that it never describes buckets that are missing. */
export async function removeSnapshot(storage: KeyValueStorage, userId: string): Promise<void> {
  await storage.removeValues([getKeys(userId).cursorKey]);
  await storage.removeValues(await listBucketKeys(storage, userId));
}

/** Writes the buckets that `changes` touched, then the cursor, so a failure only repeats a pull. */
export async function writeSnapshot(
  storage: KeyValueStorage,
  { dataset, cursor }: Snapshot,
  changes: readonly Change[],
): Promise<void> {
  const { cursorKey, bucketPrefix } = getKeys(dataset.userId);
  const bucketNames = new Set(changes.map((change) => getBucketName(getChangeParentId(change))));
  const buckets = [...buildBuckets(dataset, bucketNames)];
  await storage.writeValues(
    buckets.map(([name, bucket]) => [bucketPrefix + name, JSON.stringify(bucket)]),
  );
  await storage.writeValues([[cursorKey, JSON.stringify(cursor)]]);
}
