import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { buildDataset, buildItem, buildResolvedItem, USER_ID } from '../../test';
import type { Item } from '../items';
import { summarizeWorkspaces } from './workspaceSummaries';

function summarizePersonal(items: Item[]) {
  const dataset = buildDataset(items.map((item) => ({ ...item, id: randomUUID() })));
  return summarizeWorkspaces(dataset).get(USER_ID);
}

test('counts only open items', () => {
  expect(summarizePersonal([buildItem(), buildResolvedItem()])?.openItemCount).toBe(1);
});

test('counts an item of a deleted workspace in Personal', () => {
  expect(summarizePersonal([buildItem({ workspaceId: randomUUID() })])?.openItemCount).toBe(1);
});

test('totals what the user is owed per currency', () => {
  const summary = summarizePersonal([
    buildItem({ amountMinorUnits: 5_00, currency: 'EUR' }),
    buildItem({ amountMinorUnits: 10_00, currency: 'USD' }),
    buildItem({ amountMinorUnits: 20_00, currency: 'USD' }),
    buildItem({ amountMinorUnits: 99_00, currency: 'USD', direction: 'payable' }),
  ]);

  expect(summary?.receivableTotals).toEqual([
    { amountMinorUnits: 30_00, currency: 'USD' },
    { amountMinorUnits: 5_00, currency: 'EUR' },
  ]);
});
