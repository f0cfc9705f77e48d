import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  buildActionContext,
  buildAmountIncrease,
  buildDataset,
  buildItem,
  buildPayment,
  buildResolvedItem,
  TODAY,
  USER_ID,
} from '../../test';
import { parseImportLines } from '../../test/parseImportLines';
import type { Item } from '../items';
import { applyMutation } from '../sync';
import { buildItemsCsv } from './buildItemsCsv';
import { createImportedItem } from './createImportedItem';
import type { ImportedItem } from './importResult';
import { removeDuplicateItems } from './removeDuplicateItems';

function storeItems(importedItems: ImportedItem[]): Item[] {
  const dataset = buildDataset();
  const context = buildActionContext();
  for (const item of importedItems) {
    for (const mutation of createImportedItem(context.createId(), item, USER_ID, context)) {
      applyMutation(dataset, mutation);
    }
  }
  return [...dataset.items.values()];
}

function reimportItem(item: Item): ImportedItem[] {
  return parseImportLines([buildItemsCsv([item], TODAY)], { locale: 'es' }).items;
}

const ITEMS: [string, Item][] = [
  ['a partly paid debt', buildItem({ payments: [buildPayment()], promisedDate: '2027-02-01' })],
  ['an increased debt', buildItem({ amountIncreases: [buildAmountIncrease()] })],
  ['a debt of the owner', buildItem({ direction: 'payable' })],
  ['a paid but open debt', buildItem({ payments: [buildPayment({ amountMinorUnits: 100_00 })] })],
  ['a settled debt', buildResolvedItem({ payments: [buildPayment({ amountMinorUnits: 100_00 })] })],
  ['a forgiven debt', buildResolvedItem({ resolution: 'forgiven', payments: [buildPayment()] })],
  ['a snoozed item', buildItem({ status: 'snoozed', snoozedUntil: '2027-01-20' })],
  ['a responded item', buildItem({ status: 'responded' })],
  ['three decimals', buildItem({ amountMinorUnits: 1_250, currency: 'KWD' })],
  [
    'an item without an amount',
    buildItem({ kind: 'reply', amountMinorUnits: null, currency: null }),
  ],
  ['an item without a person', buildItem({ title: 'Total', personName: '' })],
];

describe('exporting and importing', () => {
  test.each(ITEMS)('preserves %s', (_, item) => {
    const storedItems = storeItems(reimportItem(item));

    expect(buildItemsCsv(storedItems, TODAY)).toBe(buildItemsCsv([item], TODAY));
  });

  test.each(ITEMS)('does not duplicate %s', (_, item) => {
    expect(removeDuplicateItems(reimportItem(item), [item])).toEqual([]);
  });

  test('preserves any title', () => {
    const unit = fc.constantFrom('a', '1', ' ', '=', '-', "'", '"', ',', ';', '\t', '\n', 'ع');
    const titles = fc.string({ unit }).map((text) => text.trim() || 'a');
    const property = fc.property(titles, (title) => {
      expect(reimportItem(buildItem({ title }))[0]?.title).toBe(title);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('importing a spreadsheet again', () => {
  const LINES = ['Name,Amount', 'Sam,5', 'Sam,5'];

  test('adds nothing on a later day and in another language', () => {
    const storedItems = storeItems(parseImportLines(LINES).items);

    const { items } = parseImportLines(LINES, { referenceDate: '2027-03-01', locale: 'es' });

    expect(removeDuplicateItems(items, storedItems)).toEqual([]);
  });

  test('adds the second of two equal rows when only one is stored', () => {
    const { items } = parseImportLines(LINES);

    expect(removeDuplicateItems(items, storeItems(items.slice(1)))).toHaveLength(1);
  });

  test('adds an equal loan from another date', () => {
    const { items } = parseImportLines([
      'Name,Amount,Date',
      'Sam,5,2026-11-01',
      'Sam,5,2026-12-01',
    ]);

    expect(removeDuplicateItems(items, storeItems(items.slice(1)))).toEqual([items[0]]);
  });
});

test('dates the payment of an old paid invoice in the past', () => {
  const { items } = parseImportLines(['Name,Amount,Date,Status', 'Sam,5,2026-03-01,Paid']);

  expect(storeItems(items)[0]?.payments).toMatchObject([{ paidAt: '2026-03-01' }]);
});
