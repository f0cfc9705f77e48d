import { DAY_MS, deleteItem, editItem, reopenItem, resolveItem } from '@iou/core';
import { describe, expect, test } from 'vitest';
import { createTestLink } from '../../../test/testLink';
import { startTestServer } from '../../../test/testServer';

const server = await startTestServer();
const CLOSED_HEADING = '<h1>This request is closed.</h1>';

function resolveLinkedItem({ user, item }) {
  return user.pushMutations(
    resolveItem(item, { resolution: 'settled', source: 'owner' }, user.getContext()),
  );
}

const CLOSING_OPERATIONS = {
  'the link is revoked': ({ user, item, link }) =>
    user.pushMutations([{ type: 'revokePaybackLink', itemId: item.id, linkId: link.id }]),
  'the item is resolved': resolveLinkedItem,
  'the item is resolved and reopened': async ({ user, item }) => {
    await resolveLinkedItem({ user, item });
    await user.pushMutations(reopenItem(await user.getItem(item.id), user.getContext()));
  },
  'the item is deleted': ({ user, item }) => user.pushMutations(deleteItem(item)),
  'the item becomes payable': ({ user, item }) =>
    user.pushMutations(editItem(item, { direction: 'payable' }, user.getContext())),
};

describe.each(Object.entries(CLOSING_OPERATIONS))('after %s', (_description, closeLink) => {
  test('the page is closed', async () => {
    const testLink = await createTestLink(server);
    await closeLink(testLink);

    const response = await server.request.get(testLink.pagePath).expect(404);

    expect(response.text).toContain(CLOSED_HEADING);
  });

  test('a response is refused', async () => {
    const testLink = await createTestLink(server);
    await closeLink(testLink);

    const response = await server.request.post(testLink.respondPath).send({ action: 'done' });

    expect([response.status, response.body.error.code]).toEqual([404, 'link_closed']);
  });
});

test.each([
  [59, 200],
  [60, 404],
])('after %i days the page has status %i', async (dayCount, expectedStatus) => {
  const { pagePath } = await createTestLink(server);

  const response = await server.runWithClockOffset(dayCount * DAY_MS, () =>
    server.request.get(pagePath),
  );

  expect(response.status).toBe(expectedStatus);
});

test.each(['a'.repeat(22), 'short', '%00', '%E0%A4', '', 'a/b/c'])(
  'the unknown token %j gets the closed page',
  async (token) => {
    const response = await server.request.get(`/p/${token}`).expect(404);

    expect(response.text).toContain(CLOSED_HEADING);
  },
);
