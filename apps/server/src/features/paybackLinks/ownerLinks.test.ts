import { DAY_MS, resolveItem } from '@iou/core';
import { expect, test } from 'vitest';
import { createTestLink } from '../../../test/testLink';
import { startTestServer } from '../../../test/testServer';
import { createTestUser } from '../../../test/testUser';

const server = await startTestServer();

test('the URL is a 22-character token under the public base URL', async () => {
  const { url } = await createTestLink(server);

  expect(url).toMatch(/^https:\/\/iou\.example\/p\/[A-Za-z\d]{22}$/);
});

test('a new link syncs to the owner', async () => {
  const { user, item, link } = await createTestLink(server);

  expect((await user.getItem(item.id)).paybackLinks).toEqual([link]);
});

test('a new link lasts 60 days', async () => {
  const { link } = await createTestLink(server);

  expect(link.expiresAt - link.createdAt).toBe(60 * DAY_MS);
});

test('a new link hides the payment methods', async () => {
  const { link } = await createTestLink(server);

  expect(link.includesPaymentMethods).toBe(false);
});

test('concurrent requests return one link', async () => {
  const user = await createTestUser(server);
  const path = `/items/${(await user.addItem()).id}/payback-link`;

  const responses = await Promise.all([user.request.post(path), user.request.post(path)]);

  expect(responses[0].body.url).toBe(responses[1].body.url);
});

test('a revoked link is replaced by a new one', async () => {
  const { user, item, link, linkPath, url } = await createTestLink(server);
  await user.pushMutations([{ type: 'revokePaybackLink', itemId: item.id, linkId: link.id }]);

  expect((await user.request.post(linkPath).expect(200)).body.url).not.toBe(url);
});

test('an expired link is replaced by a new one', async () => {
  const { user, linkPath, url } = await createTestLink(server);

  const response = await server.runWithClockOffset(60 * DAY_MS, () =>
    user.request.post(linkPath).expect(200),
  );

  expect(response.body.url).not.toBe(url);
});

test('refuses a link for a resolved item', async () => {
  const { user, item, linkPath } = await createTestLink(server);
  await user.pushMutations(
    resolveItem(item, { resolution: 'settled', source: 'owner' }, user.getContext()),
  );

  expect((await user.request.post(linkPath)).status).toBe(409);
});

test('refuses a link for a payable item', async () => {
  const user = await createTestUser(server);
  const item = await user.addItem({ direction: 'payable' });

  expect((await user.request.post(`/items/${item.id}/payback-link`)).status).toBe(409);
});

test.each(['post', 'patch'])("%s on another user's item is a 404", async (method) => {
  const { linkPath } = await createTestLink(server);
  const otherUser = await createTestUser(server);

  const response = await otherUser.request[method](linkPath).send({ includesPaymentMethods: true });

  expect(response.status).toBe(404);
});

test.each(['post', 'patch'])('%s requires a session', async (method) => {
  const { linkPath } = await createTestLink(server);

  expect((await server.request[method](linkPath)).status).toBe(401);
});

test('an update does not reactivate a revoked link', async () => {
  const { user, item, link, linkPath } = await createTestLink(server);
  await user.pushMutations([{ type: 'revokePaybackLink', itemId: item.id, linkId: link.id }]);

  const response = await user.request.patch(linkPath).send({ includesPaymentMethods: true });

  expect(response.body.error.code).toBe('link_closed');
});
