import {
  ErrorCode,
  finishTransaction,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
} from 'expo-iap';
import { runCheckout, toTransaction } from './iapCheckout';

const mockRemoveListener = jest.fn();
jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  finishTransaction: jest.fn(),
  purchaseErrorListener: jest.fn(() => ({ remove: mockRemoveListener })),
  purchaseUpdatedListener: jest.fn(() => ({ remove: mockRemoveListener })),
  requestPurchase: jest.fn().mockResolvedValue(null),
}));

const PURCHASE = { store: 'apple', productId: 'iou.pro.yearly', purchaseToken: 'token' };
const emitPurchase = (purchase) => jest.mocked(purchaseUpdatedListener).mock.lastCall[0](purchase);
const emitError = (error) => jest.mocked(purchaseErrorListener).mock.lastCall[0](error);

beforeEach(() => jest.clearAllMocks());

test.each([
  ['yearly', 'subs'],
  ['lifetime', 'in-app'],
])('requests %s as %s, with the user id for both stores', (product, type) => {
  void runCheckout(product, 'user-1');

  expect(jest.mocked(requestPurchase).mock.lastCall[0]).toMatchObject({
    type,
    request: {
      apple: { sku: `iou.pro.${product}`, appAccountToken: 'user-1' },
      google: { skus: [`iou.pro.${product}`], obfuscatedAccountId: 'user-1' },
    },
  });
});

test('completes with the transaction of the requested product, not with a renewal', async () => {
  const checkout = runCheckout('yearly', 'user-1');

  emitPurchase({ ...PURCHASE, productId: 'iou.pro.monthly', purchaseToken: 'renewal' });
  emitPurchase(PURCHASE);

  expect(await checkout).toMatchObject({
    status: 'completed',
    transaction: { receipt: { store: 'appStore', product: 'yearly', token: 'token' } },
  });
});

test.each([
  [ErrorCode.UserCancelled, { status: 'cancelled' }],
  [ErrorCode.DeferredPayment, { status: 'pending' }],
  [ErrorCode.Pending, { status: 'pending' }],
  [ErrorCode.AlreadyOwned, { status: 'already_owned' }],
  [ErrorCode.DuplicatePurchase, { status: 'already_owned' }],
  [ErrorCode.BillingUnavailable, { status: 'refused', message: 'Store text' }],
])('maps the error %s to %j', async (code, expected) => {
  const checkout = runCheckout('yearly', 'user-1');

  emitError({ code, message: 'Store text' });

  expect(await checkout).toEqual(expected);
});

test('maps a rejected request like an error event', async () => {
  jest.mocked(requestPurchase).mockRejectedValueOnce({ code: ErrorCode.UserCancelled });

  expect(await runCheckout('yearly', 'user-1')).toEqual({ status: 'cancelled' });
});

test('removes both listeners afterwards', async () => {
  const checkout = runCheckout('yearly', 'user-1');

  emitPurchase(PURCHASE);
  await checkout;

  expect(mockRemoveListener).toHaveBeenCalledTimes(2);
});

test('finishes an App Store transaction without consuming it', async () => {
  await toTransaction(PURCHASE).confirmDelivery();

  expect(finishTransaction).toHaveBeenCalledWith({ purchase: PURCHASE, isConsumable: false });
});

test('leaves the acknowledgement of a Google Play purchase to the server', async () => {
  await toTransaction({ ...PURCHASE, store: 'google' }).confirmDelivery();

  expect(finishTransaction).not.toHaveBeenCalled();
});

test('ignores a purchase without a token', () => {
  expect(toTransaction({ ...PURCHASE, purchaseToken: null })).toBeNull();
});
