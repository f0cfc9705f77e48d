import { randomUUID } from 'node:crypto';
import type { Tier } from '@iou/core';
import type { TestServer } from './testServer';
import { createTestUser } from './testUser';

/** Has the signature of a JPEG file, which is all that the server inspects. */
export function buildJpeg(byteCount = 1000): Buffer {
  const content = Buffer.alloc(byteCount, 'pixels');
  content.set([0xff, 0xd8, 0xff, 0xe0]);
  return content;
}

/** A user with one item, to which `upload` attaches. */
export async function createUploader(
  server: TestServer,
  options: { tier?: Tier } = { tier: 'pro' },
) {
  const user = await createTestUser(server, options);
  const item = await user.addItem();

  function uploadPhoto({
    id = randomUUID() as string,
    itemId = item.id,
    content = buildJpeg(),
  } = {}) {
    return user.request.put(`/attachments/${id}`).query({ itemId }).type('image/png').send(content);
  }

  async function addAttachment(): Promise<string> {
    return (await uploadPhoto().expect(200)).body.id;
  }

  async function getAttachments() {
    return (await user.getItem(item.id)).attachments;
  }

  return { ...user, itemId: item.id, uploadPhoto, addAttachment, getAttachments };
}
