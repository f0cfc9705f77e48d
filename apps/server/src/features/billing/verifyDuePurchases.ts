import type { PurchaseRow } from '../../database/tables';
import type { StorePurchase } from '../../services/billing';
import type { Services } from '../../services/services';
import { getRetryTime } from './purchaseSchedule';
import { savePurchase } from './savePurchase';

const BATCH_SIZE = 4;

/** Postpones each returned row, so that no other process takes it and a failure is retried. */
function claimDuePurchases({ database, clock }: Services): Promise<PurchaseRow[]> {
  const now = clock.getTime();
  return database.kysely
    .with('due', (query) =>
      query
        .selectFrom('purchases')
        .select(['store', 'id'])
        .where('verifyAt', '<=', now)
        .orderBy('verifyAt')
        .limit(BATCH_SIZE)
        .forUpdate()
        .skipLocked(),
    )
    .updateTable('purchases')
    .from('due')
    .set({ verifyAt: getRetryTime(now) })
    .whereRef('purchases.store', '=', 'due.store')
    .whereRef('purchases.id', '=', 'due.id')
    .returningAll('purchases')
    .execute();
}

/** The state of a purchase that its store no longer recognizes. */
function toInactivePurchase({ id, product, activeUntil }: PurchaseRow): StorePurchase {
  return {
    id,
    product,
    state: 'inactive',
    expiresAt: activeUntil,
    isAutoRenewing: false,
    buyerId: null,
  };
}

async function verifyPurchase(services: Services, row: PurchaseRow): Promise<void> {
  try {
    const purchase = await services.billing.verifyReceipt(row);
    await savePurchase(services, row.userId, row, purchase ?? toInactivePurchase(row));
  } catch (error) {
    const context = { store: row.store, reason: String(error) };
    services.logger.error(context, 'purchase verification failed');
  }
}

/** Brings renewals, expiries and refunds to the entitlements without the app being opened. */
export async function verifyDuePurchases(services: Services, signal?: AbortSignal): Promise<void> {
  while (!signal?.aborted) {
    const rows = await claimDuePurchases(services);
    if (rows.length === 0) return;
    await Promise.all(rows.map((row) => verifyPurchase(services, row)));
  }
}
