import type {
  AttachmentFile,
  AttachmentFileKey,
  AttachmentFiles,
} from '../../../apps/mobile/src/services/attachmentFiles';
import type { FakeEnvironment } from './fakeEnvironment';

/** Keeps the files in memory, so a reload of the preview drops the photos not yet uploaded. */
export function createFakeAttachmentFiles({ clock, network }: FakeEnvironment): AttachmentFiles {
  const files = new Map<string, AttachmentFile>();
  const { signal } = new AbortController();

  function storeFile(key: AttachmentFileKey, uri: string): AttachmentFile {
    const file = { ...key, uri, createdAt: clock.getTime() };
    files.set(key.id, file);
    return file;
  }

  return {
    listFiles: (userId) => [...files.values()].filter((file) => file.userId === userId),
    importImage: (key, sourceUri) => Promise.resolve(storeFile(key, sourceUri)),
    async downloadFile(key, { url, headers }) {
      const response = await network.fetch(url, { method: 'GET', headers, signal });
      if (!response.ok) throw new Error(`The download returned status ${response.status}`);
      return storeFile(key, URL.createObjectURL(await new Response(response.body).blob()));
    },
    async uploadFile({ uri }, { url, headers }, onProgress) {
      // `Network` declares a text body, and passes it unchanged to the browser's `fetch`.
      const body = (await (await fetch(uri)).blob()) as unknown as string;
      onProgress(0.5);
      const response = await network.fetch(url, { method: 'PUT', headers, body, signal });
      return { status: response.status, body: JSON.stringify(await response.json()) };
    },
    deleteFile: ({ id }) => void files.delete(id),
  };
}
