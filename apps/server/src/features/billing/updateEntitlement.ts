import { isDeepStrictEqual } from 'node:util';
import type { Entitlement } from '@iou/core';
import type { QueryExecutor } from '../../database/connect';
import { loadDataset } from '../../database/readRecords';
import { writeUserRecords } from '../../database/writeUserRecords';
import type { Services } from '../../services/services';

/** The active purchase that lasts longest. Without one, `current` stays as a lapsed entitlement. */
async function computeEntitlement(
  transaction: QueryExecutor,
  userId: string,
  current: Entitlement | null,
): Promise<Entitlement | null> {
  const purchase = await transaction
    .selectFrom('purchases')
    .select(['product', 'activeUntil'])
    .where('userId', '=', userId)
    .where('state', '=', 'active')
    .orderBy('activeUntil', (order) => order.desc().nullsFirst())
    .executeTakeFirst();
  if (purchase) return { id: userId, isActive: true, ...purchase };
  return current && { ...current, isActive: false };
}

/** Derives the synced entitlement from the user's purchases, and writes it when it differs. */
export async function updateEntitlement(services: Services, userId: string): Promise<void> {
  await writeUserRecords(services, userId, async (transaction) => {
    const { entitlement: current } = await loadDataset(transaction, userId, [userId]);
    const record = await computeEntitlement(transaction, userId, current);
    if (!record || isDeepStrictEqual(record, current)) return { changes: [], result: null };
    return { changes: [{ type: 'entitlement', record }], result: null };
  });
}
