import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { buildJpeg, createUploader } from '../../../test/testAttachments';
import { startTestServer } from '../../../test/testServer';
import { createDiskAttachmentStorage } from '../../adapters/diskAttachmentStorage';
import { deleteAttachmentFile } from './fileCleanup';

vi.mock('node:fs/promises', { spy: true });

const directory = await mkdtemp(join(tmpdir(), 'iou-attachments-'));
afterAll(() => rm(directory, { recursive: true }));
const attachmentStorage = createDiskAttachmentStorage({ ATTACHMENT_DIRECTORY: directory });
const server = await startTestServer({ attachmentStorage });
const { kysely } = server.services.database;
const POLL_OPTIONS = { timeout: 20_000 };

type Uploader = Awaited<ReturnType<typeof createUploader>>;

async function listFiles({ userId }: Uploader) {
  return (await readdir(directory)).filter((name) => name.includes(userId));
}

/** The next write stores a part of the file and then fails, as on a full disk. */
function simulateFullDisk() {
  vi.mocked(writeFile).mockImplementationOnce(async (path) => {
    writeFileSync(String(path), buildJpeg(100));
    throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  });
}

test.each<[string, (user: Uploader, attachmentId: string) => Promise<unknown>]>([
  [
    'attachment',
    ({ pushMutations, itemId }, attachmentId) =>
      pushMutations([{ type: 'deleteAttachment', itemId, attachmentId }]),
  ],
  ['item', ({ pushMutations, itemId }) => pushMutations([{ type: 'deleteItem', itemId }])],
  ['user', ({ userId }) => kysely.deleteFrom('users').where('id', '=', userId).execute()],
])('deleting the %s deletes the file', async (_name, deleteRecord) => {
  const user = await createUploader(server);
  const attachmentId = await user.addAttachment();
  expect(await listFiles(user)).toHaveLength(1);

  await deleteRecord(user, attachmentId);

  await expect.poll(() => listFiles(user), POLL_OPTIONS).toEqual([]);
});

test('the cleanup job keeps a file that has a row', async () => {
  const user = await createUploader(server);
  const key = { userId: user.userId, attachmentId: await user.addAttachment() };

  await deleteAttachmentFile(server.services, { key });

  expect(await listFiles(user)).toHaveLength(1);
});

test('a job deletes the file of an upload that failed before its commit', async () => {
  const user = await createUploader(server);
  const { writeFile: writeAttachment } = attachmentStorage;
  vi.spyOn(attachmentStorage, 'writeFile').mockImplementationOnce(async (key, content) => {
    await writeAttachment(key, content);
    throw new Error('connection lost');
  });
  await user.uploadPhoto().expect(500);

  await sql`
    select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())
  `.execute(kysely);

  await expect.poll(() => listFiles(user), POLL_OPTIONS).toEqual([]);
});

describe('an upload to a full disk', () => {
  test('is refused with storage_full', async () => {
    const user = await createUploader(server);
    simulateFullDisk();

    expect(await user.uploadPhoto()).toMatchObject({
      status: 507,
      body: { error: { code: 'storage_full' } },
    });
  });

  test('leaves no row and no partial file', async () => {
    const user = await createUploader(server);
    simulateFullDisk();

    await user.uploadPhoto();

    expect([await user.getAttachments(), await listFiles(user)]).toEqual([[], []]);
  });

  test('succeeds when it is retried with free space', async () => {
    const user = await createUploader(server);
    const id = randomUUID();
    simulateFullDisk();
    await user.uploadPhoto({ id });

    await user.uploadPhoto({ id });

    expect((await user.request.get(`/attachments/${id}`)).body).toEqual(buildJpeg());
  });
});
