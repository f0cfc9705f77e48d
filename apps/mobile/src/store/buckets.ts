import type { Dataset, Entitlement, Item, Profile, Tombstone, Workspace } from '@iou/core';
import * as v from 'valibot';

interface Bucket {
  profile?: Profile | null;
  entitlement?: Entitlement | null;
  workspaces: Workspace[];
  items: Item[];
  tombstones: Tombstone[];
}

/** Checks only the outline, because validating every record would dominate the start-up time. */
export const bucketSchema = v.custom<Bucket>((value) => {
  const { workspaces, items, tombstones } = Object(value) as Partial<Bucket>;
  return [workspaces, items, tombstones].every(Array.isArray);
});

/** 256 buckets keep each value far below Android's row limit of 2 MB. */
export function getBucketName(parentId: string): string {
  return parentId.slice(0, 2);
}

export function buildBuckets(dataset: Dataset, bucketNames: Set<string>): Map<string, Bucket> {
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

export function addBucket(dataset: Dataset, bucket: Bucket): void {
  dataset.profile ??= bucket.profile ?? null;
  dataset.entitlement ??= bucket.entitlement ?? null;
  for (const workspace of bucket.workspaces) dataset.workspaces.set(workspace.id, workspace);
  for (const item of bucket.items) dataset.items.set(item.id, item);
  for (const tombstone of bucket.tombstones) dataset.tombstones.set(tombstone.id, tombstone);
}
