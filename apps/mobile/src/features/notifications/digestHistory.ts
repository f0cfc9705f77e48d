import type { CalendarDate, Timestamp } from '@iou/core';
import * as v from 'valibot';
import type { KeyValueStorage } from '../../services/storage';
import { parseStoredJson } from '../../store/parseStoredJson';
import { getUserKeyPrefix } from '../../store/storageKeys';

/** The time for which each date's digest was scheduled. The system keeps no record of past ones. */
export type DigestHistory = Record<CalendarDate, Timestamp>;

const historySchema = v.record(v.string(), v.number());

function getHistoryKey(userId: string): string {
  return `${getUserKeyPrefix(userId)}digestHistory`;
}

export async function readDigestHistory(
  storage: KeyValueStorage,
  userId: string,
): Promise<DigestHistory> {
  const [entry] = await storage.readValues([getHistoryKey(userId)]);
  return parseStoredJson(historySchema, entry?.[1]) ?? {};
}

export function writeDigestHistory(
  storage: KeyValueStorage,
  userId: string,
  history: DigestHistory,
): Promise<void> {
  return storage.writeValues([[getHistoryKey(userId), JSON.stringify(history)]]);
}
