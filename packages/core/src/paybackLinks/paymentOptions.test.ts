import { expect, test } from 'vitest';
import { buildItem, buildPayment, buildProfile } from '../../test';
import { getPaymentOptions } from './paymentOptions';

const owner = buildProfile({
  paymentMethods: {
    paypal: 'aisha',
    upi: 'aisha@okbank',
    venmo: 'aisha-k',
    cashApp: 'aishak',
    bankDetails: 'https://bank.example/pay',
  },
});

test.each([
  ['USD', ['paypal', 'venmo', 'cashApp', 'bankDetails']],
  ['EUR', ['paypal', 'bankDetails']],
  ['INR', ['upi', 'bankDetails']],
  ['PKR', ['bankDetails']],
])('%s offers %j', (currency, expectedMethods) => {
  const options = getPaymentOptions(buildItem({ currency }), owner);

  expect(options.map(({ method }) => method)).toEqual(expectedMethods);
});

test('fills in the remaining amount, and never links to bank details', () => {
  const item = buildItem({ payments: [buildPayment({ amountMinorUnits: 74_50 })] });

  expect(getPaymentOptions(item, owner).map(({ url }) => url)).toEqual([
    'https://paypal.me/aisha/25.50USD',
    'https://venmo.com/aisha-k?txn=pay&amount=25.50',
    'https://cash.app/$aishak/25.50',
    undefined,
  ]);
});

test.each([
  ['HUF', 'https://paypal.me/aisha/100HUF'],
  ['JPY', 'https://paypal.me/aisha/10000JPY'],
])('a whole %s amount has no decimals in the PayPal URL', (currency, expectedUrl) => {
  expect(getPaymentOptions(buildItem({ currency }), owner)[0].url).toBe(expectedUrl);
});

test('a title cannot add a parameter to the UPI URL', () => {
  const item = buildItem({ currency: 'INR', title: 'Tea &pa=other@bank' });

  expect(getPaymentOptions(item, owner)[0].url).toBe(
    'upi://pay?pa=aisha@okbank&pn=Aisha&am=100.00&cu=INR&tn=Tea%20%26pa%3Dother%40bank',
  );
});

test.each([
  ['without an amount', { amountMinorUnits: null, currency: null }],
  ['that is paid in full', { payments: [buildPayment({ amountMinorUnits: 100_00 })] }],
])('an item %s has no options', (_description, overrides) => {
  expect(getPaymentOptions(buildItem(overrides), owner)).toEqual([]);
});
