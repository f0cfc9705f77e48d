import { randomUUID } from 'node:crypto';
import { createItem, deleteItem } from '@iou/core';
import { buildItem, buildItemDraft, USER_ID } from '@iou/core/test';
import {
  buildEntitlementChange,
  createTestApp,
  type TestAppOptions,
} from '../../test/createTestApp';
import { buildErrorResponse } from '../../test/fakes/stubNetwork';
import { acceptUploads, buildUploadError } from '../../test/stubUploads';
import { createAttachmentStore } from './attachmentStore';

const ITEM = buildItem();

async function startApp(options: TestAppOptions = {}) {
  jest.useFakeTimers();
  const app = await createTestApp({ items: [ITEM], ...options });
  const uploadFile = acceptUploads(app);
  const openStore = () => createAttachmentStore(app.services, app.session, app.getAccount());
  const attachments = openStore();
  return {
    ...app,
    attachments,
    openStore,
    uploadFile,
    stopFileSync: attachments.startFileSync(),
    async addPhoto(itemId = ITEM.id) {
      await attachments.addPhoto(itemId, 'file:///photo.jpg');
      await jest.advanceTimersByTimeAsync(0);
    },
    async countUploadedPhotos({ itemId = ITEM.id, delayMs = 0 } = {}) {
      await jest.advanceTimersByTimeAsync(delayMs);
      return app.getDataset().items.get(itemId)!.attachments.length;
    },
    listFiles: () => app.services.attachmentFiles.listFiles(USER_ID),
  };
}

describe('a photo is uploaded', () => {
  test('once', async () => {
    const app = await startApp();

    await app.addPhoto();

    expect([await app.countUploadedPhotos(), app.uploadFile.mock.calls.length]).toEqual([1, 1]);
  });

  test('when the connection returns', async () => {
    const app = await startApp();
    app.device.connectivity.setValue(false);
    await app.addPhoto();
    await app.addPhoto();
    expect(app.uploadFile).not.toHaveBeenCalled();

    app.device.connectivity.setValue(true);

    expect(await app.countUploadedPhotos()).toBe(2);
  });

  test('after a restart of the app', async () => {
    const app = await startApp();
    app.stopFileSync();
    await app.addPhoto();

    app.openStore().startFileSync();

    expect(await app.countUploadedPhotos()).toBe(1);
  });

  test('after its new item is saved', async () => {
    const app = await startApp();
    const itemId = randomUUID();
    app.attachments.retainItem(itemId);
    await app.addPhoto(itemId);
    expect(app.uploadFile).not.toHaveBeenCalled();

    await app
      .getAccount()
      .store.commitAction((context) => createItem(itemId, buildItemDraft(), context));

    expect(await app.countUploadedPhotos({ itemId })).toBe(1);
  });

  test('again after a network failure', async () => {
    const app = await startApp();
    app.uploadFile.mockRejectedValueOnce(new Error('Connection lost'));

    await app.addPhoto();

    expect(await app.countUploadedPhotos({ delayMs: 1000 })).toBe(1);
  });

  test('although the server refuses an earlier one', async () => {
    const app = await startApp();
    app.uploadFile.mockResolvedValueOnce(buildUploadError(415, 'unsupported_image'));

    await app.addPhoto();
    await app.addPhoto();

    expect(await app.countUploadedPhotos({ delayMs: 60_000 })).toBe(1);
  });

  test('when its lapsed owner subscribes again', async () => {
    const app = await startApp({ tier: 'lapsed' });
    await app.addPhoto();
    expect(app.uploadFile).not.toHaveBeenCalled();

    app.server.writeChanges([buildEntitlementChange('pro')]);
    await app.getAccount().sync.syncNow();

    expect(await app.countUploadedPhotos()).toBe(1);
  });
});

describe('a local file', () => {
  test('is kept after its upload', async () => {
    const app = await startApp();

    await app.addPhoto();

    expect([await app.countUploadedPhotos(), app.listFiles().length]).toEqual([1, 1]);
  });

  test('is deleted with its item', async () => {
    const app = await startApp();
    await app.addPhoto();

    await app.getAccount().store.commitAction(() => deleteItem(ITEM));

    expect(app.listFiles()).toEqual([]);
  });

  test('is deleted when another device deletes its attachment', async () => {
    const app = await startApp();
    await app.addPhoto();
    const [{ id }] = app.listFiles();

    app.server.writeChanges([
      { type: 'tombstone', record: { id, recordType: 'attachment', parentId: ITEM.id } },
    ]);
    await app.getAccount().sync.syncNow();

    expect(app.listFiles()).toEqual([]);
  });

  test('is deleted when its new item is discarded', async () => {
    const app = await startApp();
    const itemId = randomUUID();
    const releaseItem = app.attachments.retainItem(itemId);
    await app.addPhoto(itemId);
    expect(app.listFiles()).toHaveLength(1);

    releaseItem();

    expect(app.listFiles()).toEqual([]);
  });

  test('is deleted at sign-out', async () => {
    const app = await startApp();
    await app.addPhoto();

    await app.session.signOut();

    expect(app.listFiles()).toEqual([]);
  });

  test('is kept when the session expires', async () => {
    const app = await startApp();
    await app.addPhoto();
    app.network.handlers['GET /sync/pull'] = () => buildErrorResponse(401, 'invalid_session');

    await app.getAccount().sync.syncNow();

    expect([app.session.state.getState().status, app.listFiles().length]).toEqual(['expired', 1]);
  });
});
