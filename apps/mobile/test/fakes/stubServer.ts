import {
  applyChanges,
  applyMutation,
  createDataset,
  toItemRecord,
  type Change,
  type Item,
  type QueuedMutation,
} from '@iou/core';
import { USER_ID } from '@iou/core/test';
import type { StubHandler } from './stubNetwork';

export function toItemChanges(item: Item): Change[] {
  return [
    { type: 'item', record: toItemRecord(item) },
    ...item.payments.map((record): Change => ({ type: 'payment', record })),
    ...item.amountIncreases.map((record): Change => ({ type: 'amountIncrease', record })),
    ...item.events.map((record): Change => ({ type: 'event', record })),
    ...item.paybackLinks.map((record): Change => ({ type: 'paybackLink', record })),
    ...item.attachments.map((record): Change => ({ type: 'attachment', record })),
  ];
}

/** The sync routes for one device, in memory. Sync itself is tested against the real server. */
export function createStubServer(getTime: () => number) {
  const dataset = createDataset(USER_ID);
  const pendingChanges: Change[] = [];
  const getHeader = () => ({ checkpoint: `1.${USER_ID}`, serverTime: getTime() });

  function applyQueuedMutation({ id, mutation }: QueuedMutation) {
    const outcome = applyMutation(dataset, mutation);
    if (outcome.isAccepted) pendingChanges.push(...outcome.changes);
    return { id, rejectionReason: outcome.isAccepted ? null : outcome.reason };
  }

  const handlers: Record<string, StubHandler> = {
    'POST /sync/push': ({ mutations }: { mutations: QueuedMutation[] }) => ({
      body: { ...getHeader(), results: mutations.map(applyQueuedMutation) },
    }),
    'GET /sync/pull': () => ({
      body: { ...getHeader(), changes: pendingChanges.splice(0), version: 1, hasMore: false },
    }),
  };
  return {
    handlers,
    /** The device receives `changes` with its next pull. */
    writeChanges(changes: Change[]) {
      applyChanges(dataset, changes);
      pendingChanges.push(...changes);
    },
  };
}
