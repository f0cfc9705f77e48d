import type { Mutation } from '../contracts';
import { getMutationTargetId } from './applyMutation';

/** An account's records are divided by target id. Mutations of different partitions commute. */
export const PARTITION_COUNT = 4;

export function getPartitionIndex(mutation: Mutation, userId: string): number {
  const lastDigit = getMutationTargetId(mutation, userId).slice(-1);
  return Number.parseInt(lastDigit, 16) % PARTITION_COUNT;
}
