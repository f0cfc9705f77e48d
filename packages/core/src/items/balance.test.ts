import { expect, test } from 'vitest';
import { buildAmountIncrease, buildItem, buildPayment } from '../../test';
import { getBalance, validateEditedAmount, validatePaymentAmount } from './balance';

const partlyPaidItem = buildItem({
  amountMinorUnits: 100_00,
  payments: [buildPayment({ amountMinorUnits: 40_00 })],
});

test('subtracts payments from the amount and its increases', () => {
  const item = {
    ...partlyPaidItem,
    amountIncreases: [buildAmountIncrease({ amountMinorUnits: 5_00 })],
  };

  expect(getBalance(item)?.remainingMinorUnits).toBe(65_00);
});

test('ignores a voided payment', () => {
  const item = buildItem({ payments: [buildPayment({ voidedAt: 1 })] });

  expect(getBalance(item)?.paidMinorUnits).toBe(0);
});

test('reports an overpayment instead of a negative balance', () => {
  const item = buildItem({
    amountMinorUnits: 100_00,
    payments: [buildPayment({ amountMinorUnits: 130_00 })],
  });

  expect(getBalance(item)).toMatchObject({ remainingMinorUnits: 0, overpaidMinorUnits: 30_00 });
});

test.each([
  [0, 'not_positive'],
  [60_00, null],
  [60_01, 'exceeds_remaining_balance'],
])('validates a payment of %i against 6000 remaining as %s', (minorUnits, expected) => {
  expect(validatePaymentAmount(getBalance(partlyPaidItem)!, minorUnits)).toBe(expected);
});

test('rejects an edit of the total below what is paid', () => {
  expect(validateEditedAmount(partlyPaidItem, 39_99)).toBe('below_paid_amount');
});
