import type { PaymentMethods, Profile } from '../contracts';
import { getRemainingMoney, type Item } from '../items';
import { toDecimalString, type Money } from '../money';
import { getFirstName } from '../text';

export type PaymentProvider = Exclude<keyof PaymentMethods, 'bankDetails'>;

export const PAYMENT_PROVIDER_NAMES: Record<PaymentProvider, string> = {
  paypal: 'PayPal',
  upi: 'UPI',
  venmo: 'Venmo',
  cashApp: 'Cash App',
};

export type PaymentOption =
  | { method: PaymentProvider; identifier: string; url: string }
  | { method: 'bankDetails'; identifier: string };

interface PaymentRequest {
  money: Money;
  payeeName: string;
  note: string;
}

interface ProviderRule {
  method: PaymentProvider;
  currencies: readonly string[];
  /** What the provider's own app prints before the account name. */
  identifierPrefix: string;
  /** `account` matches `PAYMENT_IDENTIFIER_PATTERNS`, so it needs no escaping. */
  buildUrl: (account: string, request: PaymentRequest) => string;
}

const PAYPAL_CURRENCIES =
  'AUD BRL CAD CHF CNY CZK DKK EUR GBP HKD HUF ILS JPY MXN MYR NOK NZD PHP PLN SEK SGD THB TWD USD';

/** Omits zero decimals, because PayPal accepts none for HUF and TWD. */
function buildPaypalUrl(account: string, { money }: PaymentRequest): string {
  const amount = toDecimalString(money).replace(/\.0+$/, '');
  return `https://paypal.me/${account}/${amount}${money.currency}`;
}

function buildUpiUrl(account: string, { money, payeeName, note }: PaymentRequest): string {
  const parameters = [
    `pa=${account}`,
    `pn=${encodeURIComponent(payeeName || account)}`,
    `am=${toDecimalString(money)}`,
    'cu=INR',
    `tn=${encodeURIComponent(note)}`,
  ];
  return `upi://pay?${parameters.join('&')}`;
}

const PROVIDER_RULES: readonly ProviderRule[] = [
  { method: 'upi', currencies: ['INR'], identifierPrefix: '', buildUrl: buildUpiUrl },
  {
    method: 'paypal',
    currencies: PAYPAL_CURRENCIES.split(' '),
    identifierPrefix: 'paypal.me/',
    buildUrl: buildPaypalUrl,
  },
  {
    method: 'venmo',
    currencies: ['USD'],
    identifierPrefix: '@',
    buildUrl: (account, { money }) =>
      `https://venmo.com/${account}?txn=pay&amount=${toDecimalString(money)}`,
  },
  {
    method: 'cashApp',
    currencies: ['USD'],
    identifierPrefix: '$',
    buildUrl: (account, { money }) => `https://cash.app/$${account}/${toDecimalString(money)}`,
  },
];

/** The owner's methods that accept the item's currency. Empty when nothing remains to be paid. */
export function getPaymentOptions(item: Item, owner: Profile): PaymentOption[] {
  const money = getRemainingMoney(item);
  if (!money || money.amountMinorUnits === 0) return [];

  const request = { money, payeeName: getFirstName(owner.displayName), note: item.title };
  const options: PaymentOption[] = [];
  for (const { method, currencies, identifierPrefix, buildUrl } of PROVIDER_RULES) {
    const account = owner.paymentMethods[method];
    if (account === null || !currencies.includes(money.currency)) continue;
    const identifier = `${identifierPrefix}${account}`;
    options.push({ method, identifier, url: buildUrl(account, request) });
  }
  const { bankDetails } = owner.paymentMethods;
  if (bankDetails !== null) options.push({ method: 'bankDetails', identifier: bankDetails });
  return options;
}
