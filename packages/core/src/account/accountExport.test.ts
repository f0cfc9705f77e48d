import { expect, test } from 'vitest';
import { buildDataset, buildItem, buildPayment, USER_ID } from '../../test';
import { buildAccountExport } from './accountExport';

const SESSION = { provider: 'email', email: 'aisha@example.com', sessionToken: 'secret' } as const;

function exportItems(items) {
  return JSON.parse(buildAccountExport(buildDataset(items), SESSION, 0));
}

test('exports each item with its records', () => {
  const { groupUpdatedAt, ...expectedItem } = buildItem({ payments: [buildPayment()] });

  expect(exportItems([{ ...expectedItem, groupUpdatedAt }]).items).toEqual([expectedItem]);
});

test('exports the identity without the session token', () => {
  expect(exportItems([]).account).toEqual({
    id: USER_ID,
    provider: 'email',
    email: 'aisha@example.com',
  });
});

test('exports an item of a deleted workspace as Personal', () => {
  const item = buildItem({ workspaceId: '00000000-0000-4000-8000-0000000000ff' });

  expect(exportItems([item]).items[0].workspaceId).toBe(USER_ID);
});
