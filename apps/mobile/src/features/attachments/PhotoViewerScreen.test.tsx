import { randomUUID } from 'node:crypto';
import { buildItem } from '@iou/core/test';
import { screen } from '@testing-library/react-native';
import { pressControl, renderApp, type TestApp } from '../../../test/renderApp';
import { buildAttachment } from '../../../test/stubUploads';

const ITEM = buildItem();
const ATTACHMENTS = [1, 2, 3].map(() => buildAttachment(randomUUID(), ITEM.id));

function acceptDownloads({ services: { attachmentFiles } }: TestApp) {
  jest
    .spyOn(attachmentFiles, 'downloadFile')
    .mockImplementation((key) => attachmentFiles.importImage(key, 'file:///photo.jpg'));
}

/** The user's subscription has lapsed, which must not restrict existing photos. */
function openFirstPhoto(prepareApp: (app: TestApp) => unknown = acceptDownloads) {
  const items = [{ ...ITEM, attachments: ATTACHMENTS }];
  return renderApp(`/photo?itemId=${ITEM.id}&id=${ATTACHMENTS[0].id}`, {
    items,
    tier: 'lapsed',
    prepareApp,
  });
}

test('downloads and shows a photo from another device', async () => {
  await openFirstPhoto();

  expect(screen.getByLabelText('Photo 1 of 3')).toBeVisible();
});

test.each([
  ['Next photo', 'Photo 2 of 3'],
  ['Previous photo', 'Photo 3 of 3'],
])('"%s" shows %s', async (buttonName, label) => {
  await openFirstPhoto();

  await pressControl(buttonName);

  expect(screen.getByLabelText(label)).toBeVisible();
});

test('repeats a failed download on request', async () => {
  const app = await openFirstPhoto(() => undefined);
  acceptDownloads(app);

  await pressControl('Try again');

  expect(screen.getByLabelText('Photo 1 of 3')).toBeVisible();
});

test.each([
  ['Delete', ATTACHMENTS.slice(1)],
  ['Cancel', ATTACHMENTS],
])('applies the answer "%s" to the deletion prompt', async (answer, expected) => {
  const app = await openFirstPhoto();

  await pressControl('Delete photo');
  await pressControl(answer);

  expect(app.getItems()[0].attachments).toEqual(expected);
});
