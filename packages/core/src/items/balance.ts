import type { AmountIncrease, Payment } from '../contracts';
import { MAX_AMOUNT_MINOR_UNITS, type CurrencyCode, type Money } from '../money';
import type { Item } from './item';

export interface Balance {
  currency: CurrencyCode;
  /** The item's amount plus its increases. */
  totalMinorUnits: number;
  paidMinorUnits: number;
  remainingMinorUnits: number;
  /** Above 0 when payments from two offline devices exceed the total. */
  overpaidMinorUnits: number;
}

export type AmountError =
  'not_positive' | 'exceeds_remaining_balance' | 'exceeds_maximum' | 'below_paid_amount';

function sumUnvoided(entries: readonly (Payment | AmountIncrease)[]): number {
  let sum = 0;
  for (const entry of entries) {
    if (entry.voidedAt === null) sum += entry.amountMinorUnits;
  }
  return sum;
}

/** Returns `null` for an item without an amount. */
export function getBalance(item: Item): Balance | null {
  if (item.amountMinorUnits === null || item.currency === null) return null;
  const totalMinorUnits = item.amountMinorUnits + sumUnvoided(item.amountIncreases);
  const paidMinorUnits = sumUnvoided(item.payments);
  return {
    currency: item.currency,
    totalMinorUnits,
    paidMinorUnits,
    remainingMinorUnits: Math.max(0, totalMinorUnits - paidMinorUnits),
    overpaidMinorUnits: Math.max(0, paidMinorUnits - totalMinorUnits),
  };
}

/** Returns `null` for an item without an amount. */
export function getRemainingMoney(item: Item): Money | null {
  const balance = getBalance(item);
  return balance && { amountMinorUnits: balance.remainingMinorUnits, currency: balance.currency };
}

/** False for an item without an amount. */
export function isPaidInFull(item: Item): boolean {
  return getBalance(item)?.remainingMinorUnits === 0;
}

/** While true, the currency cannot change and the amount cannot be removed. */
export function isCurrencyLocked(item: Item): boolean {
  return sumUnvoided(item.payments) > 0 || sumUnvoided(item.amountIncreases) > 0;
}

export function validatePaymentAmount(balance: Balance, minorUnits: number): AmountError | null {
  if (minorUnits <= 0) return 'not_positive';
  return minorUnits > balance.remainingMinorUnits ? 'exceeds_remaining_balance' : null;
}

export function validateAmountIncrease(balance: Balance, minorUnits: number): AmountError | null {
  if (minorUnits <= 0) return 'not_positive';
  return balance.totalMinorUnits + minorUnits > MAX_AMOUNT_MINOR_UNITS ? 'exceeds_maximum' : null;
}

/** An unchanged amount is valid even on an overpaid item, so that its other fields stay editable. */
export function validateEditedAmount(item: Item, minorUnits: number): AmountError | null {
  if (minorUnits === item.amountMinorUnits) return null;
  const totalMinorUnits = minorUnits + sumUnvoided(item.amountIncreases);
  if (totalMinorUnits > MAX_AMOUNT_MINOR_UNITS) return 'exceeds_maximum';
  return totalMinorUnits < sumUnvoided(item.payments) ? 'below_paid_amount' : null;
}
