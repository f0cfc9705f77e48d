import { MAX_ATTACHMENT_BYTE_COUNT } from '@iou/core';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type {
  AttachmentFile,
  AttachmentFileKey,
  AttachmentFiles,
} from '../services/attachmentFiles';

const JPEG_OPTIONS = { format: SaveFormat.JPEG, compress: 0.8 };
const SCALE_FACTOR = 0.7;

function getUserDirectory(userId: string): Directory {
  return new Directory(Paths.document, 'attachments', userId);
}

function toAttachmentFile(key: AttachmentFileKey, file: File): AttachmentFile {
  return { ...key, uri: file.uri, createdAt: file.lastModified ?? 0 };
}

/** The move is atomic, so the user's directory never holds a partial file. */
async function storeFile(key: AttachmentFileKey, temporaryFile: File): Promise<AttachmentFile> {
  const directory = getUserDirectory(key.userId);
  directory.create({ intermediates: true, idempotent: true });
  const file = new File(directory, `${key.itemId}_${key.id}`);
  await temporaryFile.move(file, { overwrite: true });
  return toAttachmentFile(key, file);
}

/** Encoding again also drops the source's metadata, such as its location. */
async function encodeJpeg(sourceUri: string, width?: number): Promise<File> {
  const context = ImageManipulator.manipulate(sourceUri);
  const image = await (width ? context.resize({ width }) : context).renderAsync();
  const result = await image.saveAsync(JPEG_OPTIONS);
  image.release();
  context.release();

  const file = new File(result.uri);
  if (file.size <= MAX_ATTACHMENT_BYTE_COUNT) return file;
  file.delete();
  return encodeJpeg(sourceUri, Math.floor(result.width * SCALE_FACTOR));
}

function deleteFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

export function createExpoAttachmentFiles(): AttachmentFiles {
  return {
    listFiles(userId) {
      const directory = getUserDirectory(userId);
      const entries = directory.exists ? directory.list() : [];
      return entries
        .filter((entry) => entry instanceof File)
        .map((file) => {
          const [itemId = '', id = ''] = file.name.split('_');
          return toAttachmentFile({ userId, itemId, id }, file);
        });
    },
    async importImage(key, sourceUri) {
      const file = await encodeJpeg(sourceUri);
      deleteFile(sourceUri);
      return storeFile(key, file);
    },
    async downloadFile(key, { url, headers }) {
      const temporaryFile = new File(Paths.cache, key.id);
      await File.downloadFileAsync(url, temporaryFile, { headers, idempotent: true });
      return storeFile(key, temporaryFile);
    },
    uploadFile: ({ uri }, { url, headers }, onProgress) =>
      new File(uri).upload(url, {
        httpMethod: 'PUT',
        headers: { ...headers, 'Content-Type': 'image/jpeg' },
        // A background session waits for a connection without limit, which would block the queue.
        sessionType: 'foreground',
        onProgress: ({ bytesSent, totalBytes }) =>
          onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
      }),
    deleteFile: ({ uri }) => deleteFile(uri),
  };
}
