import { expect, test } from 'vitest';
import { applyToItem, buildActionContext, buildDataset, buildItem } from '../../test';
import type { Mutation } from '../contracts';
import { getBalance } from './balance';
import type { Item } from './item';
import { resolveItem } from './resolveItem';
import { buildTimeline } from './timeline';
import { undoAction } from './undoAction';

const context = buildActionContext();

const settleItem = (item: Item) =>
  resolveItem(item, { resolution: 'settled', source: 'owner' }, context);

function applyAndUndo(item: Item, mutations: Mutation[]): Item {
  const changedItem = applyToItem(item, mutations);
  const action = { mutations, previousDataset: buildDataset([item]) };
  return applyToItem(changedItem, undoAction(action, buildDataset([changedItem]), context));
}

test('restores the status and the balance after a resolution', () => {
  const item = buildItem({ amountMinorUnits: 100_00 });

  const restoredItem = applyAndUndo(item, settleItem(item));

  expect([restoredItem.status, getBalance(restoredItem)?.remainingMinorUnits]).toEqual([
    'waiting',
    100_00,
  ]);
});

test('leaves no entry in the timeline', () => {
  const item = buildItem();

  expect(buildTimeline(applyAndUndo(item, settleItem(item)))).toMatchObject([{ type: 'created' }]);
});

test('allows settling again', () => {
  const item = buildItem();
  const restoredItem = applyAndUndo(item, settleItem(item));

  expect(getBalance(applyToItem(restoredItem, settleItem(restoredItem)))?.remainingMinorUnits).toBe(
    0,
  );
});
