import { randomUUID } from 'node:crypto';
import {
  ATTACHMENT_QUOTA_BYTE_COUNT,
  MAX_ATTACHMENT_BYTE_COUNT,
  MAX_ITEM_ATTACHMENT_COUNT,
} from '@iou/core';
import { expect, test } from 'vitest';
import { setTier } from '../../../../../dev/server/setTier';
import { buildJpeg, createUploader } from '../../../test/testAttachments';
import { startTestServer } from '../../../test/testServer';

const server = await startTestServer();

function buildError(status: number, code: string) {
  return { status, body: { error: { code } } };
}

test('adds a synced record with the type of the content, not of the header', async () => {
  const user = await createUploader(server);

  const id = await user.addAttachment();

  expect(await user.getAttachments()).toMatchObject([
    { id, mimeType: 'image/jpeg', byteCount: 1000 },
  ]);
});

test('returns an image of the maximum size unchanged', async () => {
  const user = await createUploader(server);
  const content = buildJpeg(MAX_ATTACHMENT_BYTE_COUNT);
  const { body: attachment } = await user.uploadPhoto({ content }).expect(200);

  const response = await user.request
    .get(`/attachments/${attachment.id}`)
    .expect('Content-Type', 'image/jpeg');

  expect(content.equals(response.body)).toBe(true);
});

test('hides an attachment from another user', async () => {
  const id = await (await createUploader(server)).addAttachment();
  const other = await createUploader(server);

  expect(await other.request.get(`/attachments/${id}`)).toMatchObject(
    buildError(404, 'unknown_attachment'),
  );
});

test("refuses an upload to another user's item", async () => {
  const [owner, other] = [await createUploader(server), await createUploader(server)];

  expect(await other.uploadPhoto({ itemId: owner.itemId })).toMatchObject(
    buildError(404, 'unknown_item'),
  );
});

test.each([
  ['free', {}],
  ['lapsed', { tier: 'free' }],
] as const)('refuses the upload of a %s user', async (_name, options) => {
  const user = await createUploader(server, options);

  expect(await user.uploadPhoto()).toMatchObject(buildError(403, 'paid_tier_required'));
});

test('lets a lapsed user read an earlier attachment', async () => {
  const user = await createUploader(server);
  const id = await user.addAttachment();
  await setTier(server.services, user.userId, 'free');

  expect((await user.request.get(`/attachments/${id}`)).body).toEqual(buildJpeg());
});

test.each([
  ['an oversized image', buildJpeg(MAX_ATTACHMENT_BYTE_COUNT + 1), 413, 'body_too_large'],
  ['an SVG document', Buffer.from('<svg></svg>'), 415, 'unsupported_image'],
  ['a PDF document', Buffer.from('%PDF-1.7\n'), 415, 'unsupported_image'],
  ['an empty body', Buffer.alloc(0), 415, 'unsupported_image'],
])('refuses %s', async (_name, content, status, code) => {
  const user = await createUploader(server);

  expect(await user.uploadPhoto({ content })).toMatchObject(buildError(status, code));
});

test('refuses an id that is not a UUID', async () => {
  const user = await createUploader(server);

  expect(await user.uploadPhoto({ id: '..%2Fphoto' })).toMatchObject(
    buildError(400, 'invalid_request'),
  );
});

test('keeps the first content of a repeated id', async () => {
  const user = await createUploader(server);
  const id = await user.addAttachment();

  await user.uploadPhoto({ id, content: buildJpeg(50) }).expect(200);

  expect((await user.request.get(`/attachments/${id}`)).body).toEqual(buildJpeg());
});

test('stores concurrent uploads of one id once', async () => {
  const user = await createUploader(server);
  const id = randomUUID();

  await Promise.all([1, 2, 3, 4].map(() => user.uploadPhoto({ id }).expect(200)));

  expect(await user.getAttachments()).toHaveLength(1);
});

test('does not restore a deleted attachment when its upload is retried', async () => {
  const user = await createUploader(server);
  const id = await user.addAttachment();
  await user.pushMutations([{ type: 'deleteAttachment', itemId: user.itemId, attachmentId: id }]);

  expect(await user.uploadPhoto({ id })).toMatchObject(buildError(410, 'deleted'));
});

test('refuses an upload to a deleted item', async () => {
  const user = await createUploader(server);
  await user.pushMutations([{ type: 'deleteItem', itemId: user.itemId }]);

  expect(await user.uploadPhoto()).toMatchObject(buildError(410, 'deleted'));
});

test("refuses an upload above the item's attachment count", async () => {
  const user = await createUploader(server);
  for (let count = 0; count < MAX_ITEM_ATTACHMENT_COUNT; count++) await user.addAttachment();

  expect(await user.uploadPhoto()).toMatchObject(buildError(409, 'too_many_attachments'));
});

test("refuses an upload above the user's quota", async () => {
  const user = await createUploader(server);
  const id = await user.addAttachment();
  await server.services.database.kysely
    .updateTable('attachments')
    .set({ byteCount: ATTACHMENT_QUOTA_BYTE_COUNT - 999 })
    .where('id', '=', id)
    .execute();

  expect(await user.uploadPhoto()).toMatchObject(buildError(409, 'quota_exceeded'));
});
