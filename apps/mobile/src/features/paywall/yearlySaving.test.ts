import type { StoreOffer } from '../../services/billing';
import { getYearlySavingPercent } from './yearlySaving';

test.each([
  [2.99, 19.99, 44],
  [10, 60, 50],
  [10, 120, null],
  [10, 130, null],
  [null, 60, null],
])(
  'gives a monthly price of %s and a yearly price of %s the saving %s',
  (monthly, yearly, expected) => {
    const offers: StoreOffer[] = [
      { product: 'monthly', price: monthly, displayPrice: '' },
      { product: 'yearly', price: yearly, displayPrice: '' },
    ];

    expect(getYearlySavingPercent(offers)).toBe(expected);
  },
);
