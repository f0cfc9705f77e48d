import { randomUUID } from 'node:crypto';
import { auth, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import { DAY_MS, STORE_PRODUCT_IDS, type Product } from '@iou/core';
import express from 'express';
import { afterAll } from 'vitest';
import { createGooglePlayBilling } from '../../src/adapters/googlePlayBilling';
import { startHttpListener } from '../../src/http/httpListener';

const PACKAGE_NAME = 'com.example.iou';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;
const UNACKNOWLEDGED = { acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING' };

type Subscription = androidpublisher_v3.Schema$SubscriptionPurchaseV2;
type ProductPurchase = androidpublisher_v3.Schema$ProductPurchaseV2;

export function buildLineItems(expiresAt: number, autoRenewEnabled = true) {
  const expiryTime = new Date(expiresAt).toISOString();
  return [
    { productId: STORE_PRODUCT_IDS.monthly, expiryTime, autoRenewingPlan: { autoRenewEnabled } },
  ];
}

/** The endpoints of the Google Play Developer API that the adapter calls, and an adapter on them. */
export async function startMockGooglePlay() {
  const records: Record<string, Map<string, Subscription | ProductPurchase>> = {
    subscriptions: new Map(),
    products: new Map(),
  };
  /** The error status that the lookup of a token responds with. */
  const errorStatuses = new Map<string, number>();

  const app = express();
  app.get(`${PURCHASES_PATH}/:resource/tokens/:token`, ({ params }, response) => {
    const record = records[params.resource.replace(/v2$/, '')].get(params.token);
    const code = errorStatuses.get(params.token) ?? (record ? 200 : 400);
    response.status(code).json(code === 200 ? record : { error: { code, message: 'Failed' } });
  });
  app.post(
    `${PURCHASES_PATH}/:resource/:productId/tokens/:token\\:acknowledge`,
    ({ params }, response) => {
      const record = records[params.resource].get(params.token)!;
      record.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
      response.sendStatus(204);
    },
  );
  const listener = await startHttpListener(app, { host: '127.0.0.1', port: 0 });
  afterAll(listener.close);

  const client = new auth.OAuth2();
  client.setCredentials({ access_token: 'access-token' });
  const rootUrl = `http://127.0.0.1:${listener.port}/`;

  /** Returns the receipt of checkout, and the store's record, which a test may then change. */
  function addRecord<Purchase extends object>(product: Product, record: Purchase) {
    const token = randomUUID();
    records[product === 'lifetime' ? 'products' : 'subscriptions'].set(token, record);
    return { record, receipt: { store: 'googlePlay', product, token } as const };
  }

  return {
    errorStatuses,
    billing: createGooglePlayBilling(PACKAGE_NAME, { auth: client, rootUrl }),
    addSubscription: (overrides: Subscription = {}) =>
      addRecord<Subscription>('monthly', {
        ...UNACKNOWLEDGED,
        subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
        lineItems: buildLineItems(Date.now() + 30 * DAY_MS),
        ...overrides,
      }),
    addLifetimePurchase: (overrides: ProductPurchase = {}) =>
      addRecord<ProductPurchase>('lifetime', {
        ...UNACKNOWLEDGED,
        purchaseStateContext: { purchaseState: 'PURCHASED' },
        productLineItem: [{ productId: STORE_PRODUCT_IDS.lifetime }],
        ...overrides,
      }),
  };
}
