import {
  applyMutation,
  copyDataset,
  type Dataset,
  type QueuedMutation,
  type RejectionReason,
} from '@iou/core';
import * as v from 'valibot';
import { outboxEntrySchema, type OutboxEntry } from './outboxStorage';

type Trial =
  { isAccepted: true; dataset: Dataset } | { isAccepted: false; reason: RejectionReason };

/** Applies all of `mutations` to a copy of `dataset`, or returns the first rejection. */
export function tryMutations(dataset: Dataset, mutations: QueuedMutation[]): Trial {
  if (!v.is(outboxEntrySchema, mutations)) return { isAccepted: false, reason: 'invalid_mutation' };
  const result = copyDataset(dataset);
  for (const { mutation } of mutations) {
    const outcome = applyMutation(result, mutation);
    if (!outcome.isAccepted) return outcome;
  }
  return { isAccepted: true, dataset: result };
}

/** Skips a mutation that no longer applies; the server's rejection of it is reported later. */
export function replayOutbox(dataset: Dataset, outbox: readonly OutboxEntry[]): Dataset {
  const result = copyDataset(dataset);
  for (const entry of outbox) {
    for (const { mutation } of entry.mutations) applyMutation(result, mutation);
  }
  return result;
}
