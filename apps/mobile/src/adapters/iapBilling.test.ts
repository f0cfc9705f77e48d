import {
  deepLinkToSubscriptions,
  fetchProducts,
  getAvailablePurchases,
  initConnection,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';
import { createIapBilling } from './iapBilling';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  deepLinkToSubscriptions: jest.fn(),
  fetchProducts: jest.fn(),
  getAvailablePurchases: jest.fn(),
  initConnection: jest.fn(),
  purchaseErrorListener: () => ({ remove: jest.fn() }),
  purchaseUpdatedListener: jest.fn(() => ({ remove: jest.fn() })),
  requestPurchase: jest.fn().mockRejectedValue({ code: 'user-cancelled' }),
  restorePurchases: jest.fn(),
}));
jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'com.example.iou' } } }));

const buildPlayOffer = (offerTokenAndroid, displayPrice, price, phaseCount) => ({
  offerTokenAndroid,
  displayPrice,
  price,
  pricingPhasesAndroid: { pricingPhaseList: Array(phaseCount).fill({}) },
});
const PLAY_SUBSCRIPTION = {
  id: 'iou.pro.yearly',
  platform: 'android',
  type: 'subs',
  displayPrice: 'Free',
  subscriptionOffers: [buildPlayOffer('trial', 'Free', 0, 2), buildPlayOffer('base', '$20', 20, 1)],
};
const PURCHASE = { store: 'apple', productId: 'iou.pro.yearly', purchaseToken: 'token' };
const RECEIPT = { store: 'appStore', product: 'yearly', token: 'token' };
const billing = createIapBilling();

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(initConnection).mockResolvedValue(true);
});

test('offers an App Store product at its price', async () => {
  const storeProduct = { id: 'iou.pro.monthly', platform: 'ios', displayPrice: '€3', price: 3 };
  jest.mocked(fetchProducts).mockResolvedValue([storeProduct]);

  expect(await billing.getOffers()).toEqual([{ product: 'monthly', displayPrice: '€3', price: 3 }]);
});

test('offers a Google Play subscription at the price of its base plan', async () => {
  jest.mocked(fetchProducts).mockResolvedValue([PLAY_SUBSCRIPTION]);

  expect(await billing.getOffers()).toEqual([
    { product: 'yearly', displayPrice: '$20', price: 20 },
  ]);
});

test('buys the base plan of a Google Play subscription', async () => {
  jest.mocked(fetchProducts).mockResolvedValue([PLAY_SUBSCRIPTION]);

  await billing.startCheckout('yearly', 'user-1');

  expect(jest.mocked(requestPurchase).mock.lastCall[0].request.google.subscriptionOffers).toEqual([
    { sku: 'iou.pro.yearly', offerToken: 'base' },
  ]);
});

test('rejects when the store is unavailable', async () => {
  jest.mocked(initConnection).mockResolvedValue(false);

  await expect(billing.getOffers()).rejects.toThrow('initConnection');
});

test('lists only the purchases of known products', async () => {
  const unknownPurchase = { ...PURCHASE, productId: 'unknown' };
  jest.mocked(getAvailablePurchases).mockResolvedValue([unknownPurchase, PURCHASE]);

  expect(await billing.getTransactions()).toMatchObject([{ receipt: RECEIPT }]);
});

test('asks the store to restore purchases', async () => {
  await billing.restorePurchases();

  expect(restorePurchases).toHaveBeenCalledTimes(1);
});

test('reports a new transaction to a listener', () => {
  const listener = jest.fn();
  billing.addTransactionListener(listener);

  jest.mocked(purchaseUpdatedListener).mock.lastCall[0](PURCHASE);

  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ receipt: RECEIPT }));
});

test('opens the settings of one subscription', async () => {
  await billing.openSubscriptionSettings('monthly');

  expect(deepLinkToSubscriptions).toHaveBeenCalledWith({
    skuAndroid: 'iou.pro.monthly',
    packageNameAndroid: 'com.example.iou',
  });
});
