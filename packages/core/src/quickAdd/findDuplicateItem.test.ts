import { expect, test } from 'vitest';
import { buildItem, buildItemDraft, buildResolvedItem } from '../../test/builders';
import { findDuplicateItem } from './findDuplicateItem';

const LENT_OBJECT = { kind: 'item', amountMinorUnits: null, currency: null } as const;

test('matches the same person and amount under another title and spelling', () => {
  const item = buildItem({ personName: 'José' });

  expect(findDuplicateItem(buildItemDraft({ personName: 'jose', title: 'Money' }), [item])).toBe(
    item,
  );
});

test.each([
  { personName: 'Kate' },
  { amountMinorUnits: 99_00 },
  { currency: 'EUR' },
  { direction: 'payable' },
] as const)('does not match a draft with %o', (overrides) => {
  expect(findDuplicateItem(buildItemDraft(overrides), [buildItem()])).toBeNull();
});

test('ignores resolved items', () => {
  expect(findDuplicateItem(buildItemDraft(), [buildResolvedItem()])).toBeNull();
});

test('matches an item without an amount by a similar title', () => {
  const item = buildItem({ ...LENT_OBJECT, title: 'Cordless drill' });

  expect(findDuplicateItem(buildItemDraft({ ...LENT_OBJECT, title: 'Drill' }), [item])).toBe(item);
});

test('does not match another object lent to the same person', () => {
  const item = buildItem({ ...LENT_OBJECT, title: 'Ladder' });

  expect(findDuplicateItem(buildItemDraft({ ...LENT_OBJECT, title: 'Drill' }), [item])).toBeNull();
});

test('returns the newest of several matches', () => {
  const items = [
    buildItem({ createdAt: 1 }),
    buildItem({ createdAt: 3 }),
    buildItem({ createdAt: 2 }),
  ];

  expect(findDuplicateItem(buildItemDraft(), items)).toBe(items[1]);
});
