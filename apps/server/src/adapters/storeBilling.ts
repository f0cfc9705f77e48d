import { auth } from '@googleapis/androidpublisher';
import type { Receipt } from '@iou/core';
import { pemSchema, requiredTextSchema, type Configuration } from '../configuration';
import type { Billing } from '../services/billing';
import { appStoreVariables, createAppStoreBilling } from './appStoreBilling';
import { createGooglePlayBilling } from './googlePlayBilling';

export const billingVariables = {
  ...appStoreVariables,
  GOOGLE_PLAY_PACKAGE_NAME: requiredTextSchema,
  GOOGLE_PLAY_CLIENT_EMAIL: requiredTextSchema,
  GOOGLE_PLAY_PRIVATE_KEY: pemSchema,
};

export function createStoreBilling(configuration: Configuration<typeof billingVariables>): Billing {
  const serviceAccount = new auth.JWT({
    email: configuration.GOOGLE_PLAY_CLIENT_EMAIL,
    key: configuration.GOOGLE_PLAY_PRIVATE_KEY,
    scopes: ['https://www.googleapis.com/auth/androidpublisher'],
  });
  const stores: Record<Receipt['store'], Billing> = {
    appStore: createAppStoreBilling(configuration),
    googlePlay: createGooglePlayBilling(configuration.GOOGLE_PLAY_PACKAGE_NAME, {
      auth: serviceAccount,
    }),
  };
  return { verifyReceipt: (receipt) => stores[receipt.store].verifyReceipt(receipt) };
}
