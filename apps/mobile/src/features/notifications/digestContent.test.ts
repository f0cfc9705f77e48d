import type { Item } from '@iou/core';
import { buildItem, buildPayment } from '@iou/core/test';
import { createLanguage } from '../../i18n/language';
import { buildDigestContent } from './digestContent';

function buildContent(topItems: Item[], dueItemCount = topItems.length) {
  return buildDigestContent(
    { date: '2027-01-22', dueItemCount, topItems },
    createLanguage('en', 'US'),
  );
}

const NO_AMOUNT = { amountMinorUnits: null, currency: null };

test.each<[Partial<Item>, string]>([
  [{ payments: [buildPayment()] }, 'Sam Rivera · $60.00 · Waiting 9 days'],
  [{ ...NO_AMOUNT, title: '<b>Camera</b>' }, 'Sam Rivera · <b>Camera</b> · Waiting 9 days'],
  [{ personName: '' }, 'Concert tickets · $100.00 · Waiting 9 days'],
  [{ ...NO_AMOUNT, personName: '' }, 'Concert tickets · Waiting 9 days'],
  [
    { payments: [buildPayment({ amountMinorUnits: 100_00 })] },
    'Sam Rivera · Paid in full · Waiting 9 days',
  ],
  [{ direction: 'payable' }, 'Sam Rivera · You owe $100.00 · Open 9 days'],
])('describes an item as of the digest’s date (%#)', (fields, expectedBody) => {
  expect(buildContent([buildItem(fields)]).body).toBe(expectedBody);
});

test('gives the count of all due items in the title', () => {
  expect(buildContent([buildItem()], 5).title).toBe('5 things to follow up today');
});

test('has one line per top item', () => {
  const { body } = buildContent([buildItem(), buildItem(), buildItem()], 5);

  expect(body.split('\n')).toHaveLength(3);
});

test('links to the item when only one is due', () => {
  const item = buildItem();

  expect(buildContent([item]).data).toEqual({ itemId: item.id });
});

test('links to no item when several are due', () => {
  expect(buildContent([buildItem(), buildItem()]).data).toEqual({});
});
