import { expect, test } from 'vitest';
import { applyToItem, buildActionContext, buildItem, buildPaybackLink } from '../../test';
import { getBalance } from './balance';
import type { Item } from './item';
import { resolveItem } from './resolveItem';
import { reopenItem } from './statusActions';

const context = buildActionContext();

const settleItem = (item: Item) =>
  resolveItem(item, { resolution: 'settled', source: 'owner' }, context);

test('settling logs the remaining balance as a payment', () => {
  const item = buildItem({ amountMinorUnits: 100_00 });

  expect(getBalance(applyToItem(item, settleItem(item)))?.paidMinorUnits).toBe(100_00);
});

test('forgiving logs no payment', () => {
  const item = buildItem();

  const mutations = resolveItem(item, { resolution: 'forgiven', source: 'owner' }, context);

  expect(applyToItem(item, mutations).payments).toEqual([]);
});

test('two devices that settle the same item count one payment', () => {
  const item = buildItem();

  expect(applyToItem(item, [...settleItem(item), ...settleItem(item)]).payments).toHaveLength(1);
});

test('reopening does not reactivate the payback link', () => {
  const item = buildItem({ paybackLinks: [buildPaybackLink()] });
  const resolvedItem = applyToItem(item, settleItem(item));

  const reopenedItem = applyToItem(resolvedItem, reopenItem(resolvedItem, context));

  expect(reopenedItem.paybackLinks[0].isActive).toBe(false);
});
