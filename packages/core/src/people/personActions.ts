import type { CalendarDate } from '../calendar';
import type { Direction, Mutation } from '../contracts';
import {
  addPayment,
  buildItemUpdate,
  getRemainingMoney,
  resolveItem,
  type ActionContext,
  type Item,
} from '../items';
import type { Money } from '../money';
import type { Person } from './person';

/** The part of a payment that goes to one item. */
export interface PaymentAllocation {
  item: Item;
  payment: Money;
  /** What the item still owes after `payment`. */
  remainingMinorUnits: number;
}

interface AllocatedPaymentOptions {
  date: CalendarDate;
  /** Whether an item that the payment pays in full is also resolved. */
  resolvesPaidItems: boolean;
}

/**
 * Spreads `payment` over the person's open debts in its currency, oldest first. Debts that the
 * payment does not reach are listed with an amount of 0.
 */
export function allocatePayment(
  person: Person,
  direction: Direction,
  payment: Money,
): PaymentAllocation[] {
  const { currency } = payment;
  const allocations: PaymentAllocation[] = [];
  let unallocatedMinorUnits = payment.amountMinorUnits;
  for (const item of person.openItems) {
    const debt = item.direction === direction ? getRemainingMoney(item) : null;
    if (debt?.currency !== currency || debt.amountMinorUnits === 0) continue;

    const amountMinorUnits = Math.min(debt.amountMinorUnits, unallocatedMinorUnits);
    unallocatedMinorUnits -= amountMinorUnits;
    allocations.push({
      item,
      payment: { amountMinorUnits, currency },
      remainingMinorUnits: debt.amountMinorUnits - amountMinorUnits,
    });
  }
  return allocations;
}

export function addAllocatedPayments(
  allocations: readonly PaymentAllocation[],
  { date, resolvesPaidItems }: AllocatedPaymentOptions,
  context: ActionContext,
): Mutation[] {
  return allocations.flatMap(({ item, payment, remainingMinorUnits }) => {
    if (payment.amountMinorUnits === 0) return [];
    const mutations = addPayment(item, { ...payment, date, note: null }, context);
    if (remainingMinorUnits > 0 || !resolvesPaidItems) return mutations;

    // `resolveItem` must see the new payment, or it would log the balance a second time.
    const newPayments = mutations.flatMap((mutation) =>
      mutation.type === 'putPayment' ? mutation.payment : [],
    );
    const paidItem = { ...item, payments: [...item.payments, ...newPayments] };
    const resolution = { resolution: 'settled', source: 'owner' } as const;
    return [...mutations, ...resolveItem(paidItem, resolution, context)];
  });
}

/** Renames a person when given all of their items. A name that is in use merges two people. */
export function setPersonName(
  items: readonly Item[],
  personName: string,
  context: ActionContext,
): Mutation[] {
  return items
    .filter((item) => item.personName !== personName)
    .map((item) => buildItemUpdate(item, { personName }, context));
}
