import { MAX_ATTACHMENT_BYTE_COUNT } from '@iou/core';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { createExpoAttachmentFiles } from './expoAttachmentFiles';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const KEY = { userId: 'user-1', itemId: 'item-1', id: 'photo-1' };
const REQUEST = { url: 'https://api.test/photo-1', headers: { Authorization: 'Bearer token' } };
const attachmentFiles = createExpoAttachmentFiles();

function writeCacheFile(name, content) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  return file;
}

/** The encoder writes `bytesPerColumn` bytes for each pixel of the image's width. */
function stubEncoder({ sourceWidth = 1000, bytesPerColumn = 1 } = {}) {
  jest.mocked(ImageManipulator.manipulate).mockImplementation(() => {
    let width = sourceWidth;
    const saveAsync = async () => ({
      width,
      uri: writeCacheFile('encoded.jpg', new Uint8Array(width * bytesPerColumn)).uri,
    });
    const context = {
      resize(size) {
        width = size.width;
        return context;
      },
      renderAsync: async () => ({ saveAsync, release: jest.fn() }),
      release: jest.fn(),
    };
    return context;
  });
}

const importImage = (source = writeCacheFile('picked.heic', 'image')) =>
  attachmentFiles.importImage(KEY, source.uri);

beforeEach(() => {
  jest.restoreAllMocks();
  stubEncoder();
  const directory = new Directory(Paths.document, 'attachments');
  if (directory.exists) directory.delete();
});

test('lists an imported image under its item id and attachment id', async () => {
  const { uri } = await importImage();

  expect(attachmentFiles.listFiles(KEY.userId)).toMatchObject([{ ...KEY, uri }]);
});

test('lists no file of another user', async () => {
  await importImage();

  expect(attachmentFiles.listFiles('user-2')).toEqual([]);
});

test('deletes the source of an imported image', async () => {
  const source = writeCacheFile('picked.heic', 'image');

  await importImage(source);

  expect(source.exists).toBe(false);
});

test('scales an image down until it fits the byte limit', async () => {
  stubEncoder({ sourceWidth: 2400, bytesPerColumn: 4000 });

  const { uri } = await importImage();

  expect(new File(uri).size).toBeLessThanOrEqual(MAX_ATTACHMENT_BYTE_COUNT);
});

test('downloads with the headers of the request', async () => {
  const download = jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementation(async (_url, file) => writeCacheFile(file.name, 'image'));

  await attachmentFiles.downloadFile(KEY, REQUEST);

  expect(download).toHaveBeenCalledWith(REQUEST.url, expect.any(File), {
    headers: REQUEST.headers,
    idempotent: true,
  });
});

test('lists no file after an interrupted download', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file) => {
    writeCacheFile(file.name, 'ima');
    throw new Error('The connection was lost');
  });

  await expect(attachmentFiles.downloadFile(KEY, REQUEST)).rejects.toThrow('connection');
  expect(attachmentFiles.listFiles(KEY.userId)).toEqual([]);
});

test('uploads a JPEG with PUT', async () => {
  const upload = jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 204, body: '' });

  await attachmentFiles.uploadFile(await importImage(), REQUEST, jest.fn());

  expect(upload.mock.lastCall).toMatchObject([
    REQUEST.url,
    { httpMethod: 'PUT', headers: { ...REQUEST.headers, 'Content-Type': 'image/jpeg' } },
  ]);
});

test.each([
  [{ bytesSent: 25, totalBytes: 100 }, 0.25],
  [{ bytesSent: 25, totalBytes: -1 }, 0],
])('reports the upload progress %o as %d', async (progress, expected) => {
  const upload = jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 204, body: '' });
  const onProgress = jest.fn();
  await attachmentFiles.uploadFile(await importImage(), REQUEST, onProgress);

  upload.mock.lastCall[1].onProgress(progress);

  expect(onProgress).toHaveBeenCalledWith(expected);
});

test('ignores the deletion of an absent file', async () => {
  const file = await importImage();
  attachmentFiles.deleteFile(file);

  expect(() => attachmentFiles.deleteFile(file)).not.toThrow();
});
