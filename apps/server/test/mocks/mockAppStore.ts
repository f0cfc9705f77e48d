import { randomInt } from 'node:crypto';
import {
  APIError,
  AutoRenewStatus,
  Status,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { STORE_PRODUCT_IDS } from '@iou/core';
import express from 'express';
import jwt from 'jsonwebtoken';
import { afterAll } from 'vitest';
import { startHttpListener } from '../../src/http/httpListener';
import { createAppStoreSigner, generateKeyPair } from './appStoreSigner';

const BUNDLE_ID = 'com.example.iou';

interface MockPurchase {
  transaction: JWSTransactionDecodedPayload;
  renewal: JWSRenewalInfoDecodedPayload;
  status: Status;
}

/** The two endpoints of the App Store Server API that the adapter calls, in both environments. */
export async function startMockAppStore() {
  const { rootCertificate, signPayload } = createAppStoreSigner();
  const apiKey = generateKeyPair();
  const purchases = new Map<string, MockPurchase>();

  const app = express();
  app.get('/:environment/inApps/v1/:resource/:id', (request, response) => {
    const { environment, resource, id } = request.params;
    try {
      const token = request.get('Authorization')!.replace('Bearer ', '');
      jwt.verify(token, apiKey.publicKey, { audience: 'appstoreconnect-v1' });
    } catch {
      return response.sendStatus(401);
    }
    const purchase = purchases.get(id);
    if (purchase?.transaction.environment !== environment) {
      return response.status(404).json({ errorCode: APIError.TRANSACTION_ID_NOT_FOUND });
    }
    const signedTransactionInfo = signPayload(purchase.transaction);
    if (resource === 'transactions') return response.json({ signedTransactionInfo });
    const signedRenewalInfo = signPayload({ environment, ...purchase.renewal });
    const { status } = purchase;
    const latest = { originalTransactionId: id, status, signedTransactionInfo, signedRenewalInfo };
    return response.json({ data: [{ lastTransactions: [latest] }] });
  });
  const listener = await startHttpListener(app, { host: '127.0.0.1', port: 0 });
  afterAll(listener.close);

  const url = `http://127.0.0.1:${listener.port}`;
  return {
    purchases,
    apiUrls: { production: `${url}/Production`, sandbox: `${url}/Sandbox` },
    configuration: {
      APPLE_BUNDLE_ID: BUNDLE_ID,
      APP_STORE_APP_ID: 6_400_000_000,
      APP_STORE_ISSUER_ID: 'issuer',
      APP_STORE_KEY_ID: 'key',
      APP_STORE_PRIVATE_KEY: apiKey.privateKey,
      APP_STORE_ROOT_CERTIFICATE: rootCertificate,
    },
    /** Returns the receipt of checkout, and the store's record, which a test may then change. */
    addPurchase(overrides: JWSTransactionDecodedPayload = {}) {
      const id = String(randomInt(2 ** 47));
      const transaction = {
        originalTransactionId: id,
        bundleId: BUNDLE_ID,
        environment: 'Production',
        productId: STORE_PRODUCT_IDS.lifetime,
        signedDate: Date.now(),
        ...overrides,
      };
      const renewal = { autoRenewStatus: AutoRenewStatus.ON };
      const record: MockPurchase = { transaction, renewal, status: Status.ACTIVE };
      purchases.set(id, record);
      const token = signPayload(transaction);
      return { id, record, receipt: { store: 'appStore', product: 'lifetime', token } as const };
    },
  };
}
