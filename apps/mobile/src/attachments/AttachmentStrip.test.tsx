import { randomUUID } from 'node:crypto';
import { MAX_ITEM_ATTACHMENT_COUNT } from '@iou/core';
import { buildItem } from '@iou/core/test';
import { act, screen } from '@testing-library/react-native';
import type { TestAppOptions } from '../../test/createTestApp';
import { pressControl, renderApp, typeText } from '../../test/renderApp';
import { acceptUploads, buildAttachment, buildUploadError } from '../../test/stubUploads';

async function openItem({
  photoCount = 0,
  ...options
}: TestAppOptions & { photoCount?: number } = {}) {
  const item = buildItem();
  const attachments = Array.from({ length: photoCount }, () =>
    buildAttachment(randomUUID(), item.id),
  );
  const app = await renderApp(`/items/${item.id}`, {
    items: [{ ...item, attachments }],
    ...options,
  });
  return { ...app, uploadFile: acceptUploads(app) };
}

async function addPhoto(sourceName = 'Choose from library') {
  await pressControl('Add photo');
  await pressControl(sourceName);
}

test.each([
  ['Take a photo', 'camera'],
  ['Choose from library', 'library'],
])('"%s" uploads a photo from the %s', async (sourceName, source) => {
  const app = await openItem();

  await addPhoto(sourceName);

  expect(app.getEffects('image picker')).toEqual([source]);
  expect(screen.getByRole('button', { name: 'Photo 1' })).toBeVisible();
});

test.each(['free', 'lapsed'] as const)(
  'opens the Paywall when a %s user adds a photo',
  async (tier) => {
    await openItem({ tier });

    await pressControl('Add photo');

    expect(screen.getByRole('heading', { name: 'Attach photos and receipts.' })).toBeVisible();
  },
);

test('shows the progress of an upload', async () => {
  const app = await openItem();
  app.uploadFile.mockImplementation(
    (_file, _request, onProgress) => new Promise(() => onProgress(0.4)),
  );

  await addPhoto();

  expect(screen.getByRole('progressbar', { name: 'Uploading' })).toHaveAccessibilityValue({
    now: 40,
  });
});

test('says that a photo added offline is kept on the phone', async () => {
  const app = await openItem();
  act(() => app.device.connectivity.setValue(false));

  await addPhoto();

  expect(screen.getByText(/uploads when you’re online/)).toBeVisible();
});

test.each([
  [507, 'storage_full', /server is out of space/],
  [409, 'quota_exceeded', /photo storage is full/],
  [413, 'body_too_large', /can’t be uploaded/],
  [502, 'bad_gateway', /keep trying/],
])('explains an upload that gets %i %s', async (status, code, message) => {
  const app = await openItem();
  app.uploadFile.mockResolvedValue(buildUploadError(status, code));

  await addPhoto();

  expect(screen.getByText(message)).toBeVisible();
});

test('retries a failed upload on request', async () => {
  const app = await openItem();
  app.uploadFile.mockResolvedValueOnce(buildUploadError(507, 'storage_full'));
  await addPhoto();

  await pressControl('Try again');

  expect(app.getItems()[0].attachments).toHaveLength(1);
});

test('offers the system settings when the camera permission is denied', async () => {
  const app = await openItem();
  app.services.imagePicker.state.setState({ outcome: 'permission_denied' });

  await addPhoto('Take a photo');

  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeVisible();
});

test('says when the device cannot store the photo', async () => {
  const app = await openItem();
  jest.spyOn(app.services.attachmentFiles, 'importImage').mockRejectedValue(new Error('ENOSPC'));

  await addPhoto();

  expect(screen.getByText(/Couldn’t save the photo/)).toBeVisible();
});

test('has no add button at the photo limit', async () => {
  await openItem({ photoCount: MAX_ITEM_ATTACHMENT_COUNT });

  expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
});

test('uploads a photo from the form of a new item once the item is saved', async () => {
  const app = await renderApp('/items/new', { prepareApp: acceptUploads });
  await typeText('Person', 'Sam');
  await typeText('For', 'Dinner');
  await typeText('Amount', '50');
  await addPhoto();

  await pressControl('Save');

  expect(app.getItems()[0].attachments).toHaveLength(1);
});
