import {
  Environment,
  SignedDataVerifier,
  VerificationException,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import * as v from 'valibot';
import { pemSchema, requiredTextSchema, type Configuration } from '../configuration';
import type { Billing } from '../services/billing';
import { AppStoreClient } from './appStoreClient';
import { fetchPurchase, type Connection } from './appStorePurchases';

export const appStoreVariables = {
  APPLE_BUNDLE_ID: requiredTextSchema,
  APP_STORE_APP_ID: v.pipe(v.string(), v.digits('must be numeric'), v.transform(Number)),
  APP_STORE_ISSUER_ID: requiredTextSchema,
  APP_STORE_KEY_ID: requiredTextSchema,
  APP_STORE_PRIVATE_KEY: pemSchema,
  APP_STORE_ROOT_CERTIFICATE: pemSchema,
};

const API_URLS = {
  production: 'https://api.storekit.apple.com',
  sandbox: 'https://api.storekit-sandbox.apple.com',
};

/**
 * Online checks validate the certificates at the current time, so a stored receipt would stop
 * verifying. A receipt only identifies the purchase; its state comes from Apple's API over TLS.
 */
const ENABLE_ONLINE_CHECKS = false;

function createConnection(
  configuration: Configuration<typeof appStoreVariables>,
  environment: Environment,
  baseUrl: string,
): Connection {
  return {
    verifier: new SignedDataVerifier(
      [Buffer.from(configuration.APP_STORE_ROOT_CERTIFICATE)],
      ENABLE_ONLINE_CHECKS,
      environment,
      configuration.APPLE_BUNDLE_ID,
      configuration.APP_STORE_APP_ID,
    ),
    client: new AppStoreClient(
      baseUrl,
      configuration.APP_STORE_PRIVATE_KEY,
      configuration.APP_STORE_KEY_ID,
      configuration.APP_STORE_ISSUER_ID,
      configuration.APPLE_BUNDLE_ID,
      environment,
    ),
  };
}

async function decodeReceipt(
  { verifier }: Connection,
  token: string,
): Promise<JWSTransactionDecodedPayload | null> {
  try {
    return await verifier.verifyAndDecodeTransaction(token);
  } catch (error) {
    if (error instanceof VerificationException) return null;
    throw error;
  }
}

/** Accepts Sandbox purchases too, because App Review buys there with the production build. */
export function createAppStoreBilling(
  configuration: Configuration<typeof appStoreVariables>,
  apiUrls = API_URLS,
): Billing {
  const connections = [
    createConnection(configuration, Environment.PRODUCTION, apiUrls.production),
    createConnection(configuration, Environment.SANDBOX, apiUrls.sandbox),
  ];

  return {
    async verifyReceipt({ token }) {
      for (const connection of connections) {
        const transaction = await decodeReceipt(connection, token);
        if (transaction) return fetchPurchase(connection, transaction);
      }
      return null;
    },
  };
}
