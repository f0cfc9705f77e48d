import type { PaybackLinkResponse } from '@iou/core';
import type { SyncServices } from '../services/syncServices';
import type { Account } from '../session/session';

const LINK_TIMEOUT_MS = 10_000;

export type PaybackUrlFailureReason = 'offline' | 'request_failed';

type PaybackUrlResult =
  ({ isOk: true } & PaybackLinkResponse) | { isOk: false; reason: PaybackUrlFailureReason };

/**
 * Returns the item's active link, which the server creates if there is none. The outbox is pushed
 * first, because it can hold the item itself, a payment or the revocation of the previous link.
 */
export async function getPaybackUrl(
  { connectivity }: Pick<SyncServices, 'connectivity'>,
  { store, sync, api }: Account,
  itemId: string,
): Promise<PaybackUrlResult> {
  if (!connectivity.getValue()) return { isOk: false, reason: 'offline' };

  const isSynced = store.state.getState().outbox.length === 0 || (await sync.syncNow());
  if (!isSynced) return { isOk: false, reason: 'request_failed' };

  const result = await api.request<PaybackLinkResponse>('POST', `/items/${itemId}/payback-link`, {
    timeoutMs: LINK_TIMEOUT_MS,
  });
  return result.isOk ? { isOk: true, ...result.data } : { isOk: false, reason: 'request_failed' };
}
