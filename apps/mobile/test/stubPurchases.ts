import type { Receipt } from '@iou/core';
import { buildEntitlementChange } from './createTestApp';
import type { TestApp } from './renderApp';

export const PURCHASE_ROUTE = 'POST /billing/purchases';
export const RECEIPT: Receipt = { store: 'appStore', product: 'yearly', token: 'token' };

/** Makes the stub server answer each receipt with a pro entitlement. */
export function grantPurchases({ network, server }: TestApp) {
  network.handlers[PURCHASE_ROUTE] = () => {
    server.writeChanges([buildEntitlementChange('pro')]);
    return { body: { state: 'active' } };
  };
}

export function getSubmittedReceipts({ network }: TestApp) {
  return network.requests.filter(({ route }) => route === PURCHASE_ROUTE).map(({ body }) => body);
}
