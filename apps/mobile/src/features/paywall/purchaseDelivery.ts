import type { PurchaseResponse, PurchaseState } from '@iou/core';
import type { StoreTransaction } from '../../services/billing';
import type { Unsubscribe } from '../../services/device';
import type { Services } from '../../services/services';
import type { Account } from '../../session/session';
import { getRetryDelayMs } from '../../sync/backoff';

/** `unconfirmed` is temporary: the server or the store could not be reached. */
export type DeliveryResult = PurchaseState | 'other_account' | 'invalid' | 'unconfirmed';

const FAILURE_RESULTS: Partial<Record<string, DeliveryResult>> = {
  purchase_of_other_account: 'other_account',
  invalid_receipt: 'invalid',
};

/** The results with which the server has stored the purchase in a paid state. */
const FINAL_RESULTS: DeliveryResult[] = ['active', 'inactive', 'other_account'];

/** Has the server verify `transaction`, pulls the entitlement, and finishes the transaction. */
export async function deliverTransaction(
  { reportError }: Pick<Services, 'reportError'>,
  { api, sync }: Account,
  transaction: StoreTransaction,
): Promise<DeliveryResult> {
  const response = await api.request<PurchaseResponse>('POST', '/billing/purchases', {
    body: transaction.receipt,
  });
  const result = response.isOk
    ? response.data.state
    : (FAILURE_RESULTS[response.code] ?? 'unconfirmed');
  if (FINAL_RESULTS.includes(result)) await transaction.confirmDelivery().catch(reportError);
  if (result === 'active' && !(await sync.syncNow())) return 'unconfirmed';
  return result;
}

/** Delivers the purchases that complete outside the Paywall, also while the app was closed. */
export function startPurchaseDelivery(services: Services, account: Account): Unsubscribe {
  const { billing, connectivity, foreground, reportError } = services;
  const deliveredTokens = new Set<string>();
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function scheduleRetry(): void {
    failureCount += 1;
    clearTimeout(retryTimer);
    retryTimer = setTimeout(checkStore, getRetryDelayMs(failureCount));
  }

  async function deliverOnce(transaction: StoreTransaction): Promise<void> {
    const { token } = transaction.receipt;
    if (isStopped || deliveredTokens.has(token)) return;
    const result = await deliverTransaction(services, account, transaction);
    if (FINAL_RESULTS.includes(result)) deliveredTokens.add(token);
    if (result === 'unconfirmed') scheduleRetry();
  }

  function checkStore(): void {
    if (isStopped || !connectivity.getValue() || !foreground.getValue()) return;
    billing
      .getTransactions()
      .then((transactions) => Promise.all(transactions.map(deliverOnce)))
      .catch(reportError);
  }

  const subscriptions = [
    billing.addTransactionListener((transaction) => void deliverOnce(transaction)),
    connectivity.subscribe(checkStore),
    foreground.subscribe(checkStore),
  ];
  checkStore();
  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
