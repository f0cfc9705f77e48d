import { randomUUID } from 'node:crypto';
import { createWorkspace, toItemRecord, type Mutation } from '@iou/core';
import { buildAmountIncrease, buildNudgeEvent, buildPayment, TODAY } from '@iou/core/test';
import { expect, test } from 'vitest';
import { buildJpeg, createUploader } from '../../apps/server/test/testAttachments';
import { startTestServer } from '../../apps/server/test/testServer';
import { createTestUser, type TestUser } from '../../apps/server/test/testUser';

const server = await startTestServer();

const owner = await createUploader(server);
const { itemId } = owner;
const workspaceId = randomUUID();
const payment = buildPayment({ itemId });
await owner.pushMutations([
  ...createWorkspace(workspaceId, 'Shop', owner.getContext()),
  { type: 'putPayment', payment },
]);
const attachmentId = await owner.addAttachment();
const linkPath = `/items/${itemId}/payback-link`;
const { link } = (await owner.request.post(linkPath)).body;
const item = await owner.getItem(itemId);
const expectedDataset = await owner.getDataset();
const updatedAt = Date.now();

/** Typed by mutation type, so that a new type needs an entry. */
const MUTATIONS: { [Type in Mutation['type']]: Omit<Extract<Mutation, { type: Type }>, 'type'> } = {
  putItem: { item: { ...toItemRecord(item), title: 'Changed', createdAt: updatedAt } },
  updateItem: { itemId, fields: { title: 'Changed' }, updatedAt },
  deleteItem: { itemId },
  putEvent: { event: { ...buildNudgeEvent(TODAY), itemId } },
  putPayment: { payment: { ...payment, voidedAt: updatedAt } },
  putAmountIncrease: { amountIncrease: buildAmountIncrease({ itemId }) },
  revokePaybackLink: { itemId, linkId: link.id },
  deleteAttachment: { itemId, attachmentId },
  putWorkspace: {
    workspace: { id: workspaceId, name: 'Changed', isPersonal: false, createdAt: 1, updatedAt },
  },
  deleteWorkspace: { workspaceId },
  updateProfile: { fields: { displayName: 'Changed' }, updatedAt },
};

const createOtherUser = () => createTestUser(server, { tier: 'pro' });

async function expectOwnerUnchanged() {
  expect(await owner.getDataset()).toEqual(expectedDataset);
  await owner.request.get(`/attachments/${attachmentId}`).expect(200, buildJpeg());
}

test.each(Object.entries(MUTATIONS))("another account's %s changes nothing", async (type, body) => {
  const other = await createOtherUser();

  const { results } = await other.pushMutations([{ type, ...body } as Mutation]);

  expect(results[0]?.rejectionReason).not.toBe('invalid_mutation');
  await expectOwnerUnchanged();
});

test('an item with the same id in another account shares no record', async () => {
  const other = await createOtherUser();

  await other.pushMutations([{ type: 'putItem', item: toItemRecord(item) }]);

  const expectedChildren = { payments: [], events: [], paybackLinks: [], attachments: [] };
  expect(await other.getItem(itemId)).toMatchObject(expectedChildren);
});

test('the same item id in another account gives no access to its link or photo', async () => {
  const other = await createOtherUser();
  await other.pushMutations([{ type: 'putItem', item: toItemRecord(item) }]);

  await other.request.put(`/attachments/${attachmentId}?itemId=${itemId}`).send(buildJpeg(50));
  await other.pushMutations([
    { type: 'revokePaybackLink', itemId, linkId: link.id },
    { type: 'deleteAttachment', itemId, attachmentId },
    { type: 'deleteItem', itemId },
  ]);

  await expectOwnerUnchanged();
});

test("a mutation id of one account does not suppress another account's", async () => {
  const [first, second] = [await createOtherUser(), await createOtherUser()];
  const mutations = [{ id: randomUUID(), mutation: { type: 'putItem', item: toItemRecord(item) } }];

  await first.request.post('/sync/push').send({ checkpoints: [], mutations });
  await second.request.post('/sync/push').send({ checkpoints: [], mutations });

  expect(await second.getItem(itemId)).toBeDefined();
});

const REQUESTS: Record<string, (request: TestUser['request']) => PromiseLike<{ status: number }>> =
  {
    'creating its link': (request) => request.post(linkPath),
    'changing its link': (request) =>
      request.patch(linkPath).send({ includesPaymentMethods: true }),
    'writing its nudge': (request) => request.post('/ai/nudge').send({ itemId, tone: 'firm' }),
    'reading its photo': (request) => request.get(`/attachments/${attachmentId}`),
    'attaching a photo': (request) =>
      request.put(`/attachments/${randomUUID()}?itemId=${itemId}`).send(buildJpeg()),
  };

test.each(Object.entries(REQUESTS))(
  "another account's item is unknown when %s",
  async (_name, send) => {
    const response = await send((await createOtherUser()).request);

    expect(response.status).toBe(404);
    await expectOwnerUnchanged();
  },
);

test("another account's purchase, push token, sign-out and deletion change nothing", async () => {
  const [other, deleted] = [await createOtherUser(), await createOtherUser()];
  const token = `granted.${other.userId}.1`;

  await other.request
    .post('/billing/purchases')
    .send({ store: 'appStore', product: 'yearly', token })
    .expect(200);
  await other.request.put('/push-token').send({ pushToken: 'ExponentPushToken[a]' }).expect(204);
  await other.request.delete('/auth/session').expect(204);
  await deleted.request.delete('/account').expect(204);

  await expectOwnerUnchanged();
});

test("a pull holds none of another account's records", async () => {
  const other = await createOtherUser();

  const { changes } = await other.pullChanges();

  expect(new Set(changes.map(({ record }) => record.id))).toEqual(new Set([other.userId]));
});

test("an event stream holds none of another account's messages", async () => {
  const [listener, writer] = [await createOtherUser(), await createOtherUser()];
  const headers = { Authorization: `Bearer ${listener.sessionToken}` };
  const stream = await fetch(`${server.url}/sync/events`, { headers });

  await writer.addItem();
  await listener.request.delete('/auth/session');

  expect(await stream.text()).not.toContain('data:');
});
