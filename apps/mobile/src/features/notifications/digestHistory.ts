import type { DigestHistory } from '@iou/core';
import * as v from 'valibot';
import type { KeyValueStorage } from '../../services/storage';
import { parseStoredJson } from '../../store/parseStoredJson';
import { getUserKeyPrefix } from '../../store/storageKeys';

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
