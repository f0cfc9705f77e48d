import { getMutationTargetId, type Item, type Mutation } from '@iou/core';
import { expect } from 'vitest';
import { normalizeDataset } from '../support/normalizeDataset';
import type { Outcome } from './runSchedule';
import { InjectedStorageError } from './simulatedDevice';

function getAppendedRecord(mutation: Mutation) {
  if (mutation.type === 'putPayment') return mutation.payment;
  if (mutation.type === 'putAmountIncrease') return mutation.amountIncrease;
  return mutation.type === 'putEvent' ? mutation.event : null;
}

function listRecords({ payments, amountIncreases, events }: Item) {
  return [...payments, ...amountIncreases, ...events];
}

function listMutations({ confirmedActions }: Outcome): Mutation[] {
  return confirmedActions.flatMap(({ mutations }) => mutations);
}

/** Also after a restart, so the stored state equals the state in memory. */
export async function expectConvergence({ devices, serverDataset }: Outcome) {
  const expectedState = { dataset: normalizeDataset(serverDataset), outbox: [] };
  for (const device of devices) {
    const getState = () => {
      const { dataset, outbox } = device.getStore().state.getState();
      return { dataset: normalizeDataset(dataset), outbox };
    };
    expect(getState()).toEqual(expectedState);
    await device.restart();
    expect(getState()).toEqual(expectedState);
    expect(device.reportedErrors.filter((e) => !(e instanceof InjectedStorageError))).toEqual([]);
  }
}

/** Each confirmed record is stored, belongs to a deleted item, or is shown as rejected. */
export function expectNoLostRecord(outcome: Outcome) {
  const { items, tombstones, userId } = outcome.serverDataset;
  const rejectedIds = outcome.devices
    .flatMap((device) => device.getStore().state.getState().rejections)
    .filter(({ reason }) => reason === 'currency_mismatch')
    .map(({ mutation }) => getAppendedRecord(mutation)?.id);
  const mutations = listMutations(outcome);
  const deletedIds = mutations.flatMap((entry) =>
    entry.type === 'deleteItem' ? entry.itemId : [],
  );
  expect(new Set(tombstones.keys())).toEqual(new Set(deletedIds));

  for (const mutation of mutations) {
    const itemId = getMutationTargetId(mutation, userId);
    expect(items.has(itemId)).toBe(!tombstones.has(itemId));
    const record = getAppendedRecord(mutation);
    if (!record || tombstones.has(itemId) || rejectedIds.includes(record.id)) continue;
    const stored = listRecords(items.get(itemId)!).find(({ id }) => id === record.id);
    expect(stored).toBeDefined();
    if (record.voidedAt !== null) expect(stored?.voidedAt).not.toBeNull();
  }
  for (const { itemId, message } of outcome.confirmedReplies) {
    if (tombstones.has(itemId)) continue;
    expect(items.get(itemId)!.events.map(({ payload }) => payload)).toContainEqual({ message });
  }
}

/** No field returns to a value that a confirmed edit has replaced. */
export function expectNoLostEdit({ confirmedActions, serverDataset }: Outcome) {
  for (const { mutations, previousDataset } of confirmedActions) {
    for (const mutation of mutations.filter((entry) => entry.type === 'updateItem')) {
      const item = serverDataset.items.get(mutation.itemId);
      const previousItem = previousDataset.items.get(mutation.itemId)!;
      for (const field of ['title', 'notes'] as const) {
        if (item && field in mutation.fields) expect(item[field]).not.toBe(previousItem[field]);
      }
    }
  }
}

/** Each stored payment comes from a confirmed action, once, and has its item's currency. */
export function expectNoDoubledPayment(outcome: Outcome) {
  const confirmedIds = listMutations(outcome).map((mutation) => getAppendedRecord(mutation)?.id);
  for (const { payments, currency } of outcome.serverDataset.items.values()) {
    expect(new Set(payments.map(({ id }) => id)).size).toBe(payments.length);
    for (const payment of payments) {
      expect(confirmedIds).toContain(payment.id);
      if (payment.voidedAt === null) expect(payment.currency).toBe(currency);
    }
  }
}
