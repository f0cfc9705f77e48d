import { idSchema, mutationSchema, type QueuedMutation, type RejectionReason } from '@iou/core';
import * as v from 'valibot';
import type { KeyValueStorage } from '../services/storage';
import { parseStoredJson } from './parseStoredJson';
import { getUserKeyPrefix, listKeys } from './storageKeys';

/** The mutations of one user action, stored under one key. */
export interface OutboxEntry {
  key: string;
  mutations: QueuedMutation[];
}

export interface RejectedMutation extends QueuedMutation {
  reason: RejectionReason;
}

interface StoredOutbox {
  entries: OutboxEntry[];
  /** Unreadable entries stay in storage. */
  unreadableEntryCount: number;
  lastSequenceNumber: number;
}

const queuedMutationFields = { id: idSchema, mutation: mutationSchema };
export const outboxEntrySchema = v.array(v.object(queuedMutationFields));
const rejectionSchema = v.object({
  ...queuedMutationFields,
  reason: v.custom<RejectionReason>((reason) => typeof reason === 'string'),
});

/** At up to 3 bytes per code unit, an entry stays below the 2 MB that Android can read back. */
export const MAX_OUTBOX_ENTRY_LENGTH = 650_000;

const SEQUENCE_DIGIT_COUNT = 12;

/** Key order is commit order. */
export function getOutboxKey(userId: string, sequenceNumber: number): string {
  const paddedNumber = String(sequenceNumber).padStart(SEQUENCE_DIGIT_COUNT, '0');
  return `${getUserKeyPrefix(userId)}outbox/${paddedNumber}`;
}

export function getRejectionKey(userId: string, mutationId: string): string {
  return `${getUserKeyPrefix(userId)}rejected/${mutationId}`;
}

async function readByPrefix(
  storage: KeyValueStorage,
  prefix: string,
): Promise<(readonly [string, string | null])[]> {
  const keys = await listKeys(storage, prefix);
  const values = [...(await storage.readValues(keys))];
  return values.sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1));
}

export async function readOutbox(storage: KeyValueStorage, userId: string): Promise<StoredOutbox> {
  const values = await readByPrefix(storage, `${getUserKeyPrefix(userId)}outbox/`);
  const entries = values.flatMap(([key, text]) => {
    const mutations = parseStoredJson(outboxEntrySchema, text);
    return mutations ? [{ key, mutations }] : [];
  });
  return {
    entries,
    unreadableEntryCount: values.length - entries.length,
    lastSequenceNumber: Number(values.at(-1)?.[0].slice(-SEQUENCE_DIGIT_COUNT) ?? 0),
  };
}

export async function readRejections(
  storage: KeyValueStorage,
  userId: string,
): Promise<RejectedMutation[]> {
  const values = await readByPrefix(storage, getRejectionKey(userId, ''));
  return values.flatMap(([, text]) => parseStoredJson(rejectionSchema, text) ?? []);
}
