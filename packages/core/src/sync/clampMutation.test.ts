import { expect, test } from 'vitest';
import { buildDataset, buildItem } from '../../test';
import { clampMutation } from './clampMutation';

const NOW = 5000;

test.each([
  ['keeps a past time', 1000, 4000, 4000],
  ['lowers a future time to now', 1000, 9000, NOW],
  ['stops at a stored time from a server whose clock is ahead', 6000, 9000, 6000],
])('%s', (_description, createdAt, updatedAt, expectedTime) => {
  const item = buildItem({ createdAt });
  const mutation = { type: 'updateItem', itemId: item.id, fields: {}, updatedAt } as const;

  const clamped = clampMutation(buildDataset([item]), mutation, NOW);

  expect(clamped).toMatchObject({ updatedAt: expectedTime });
});
