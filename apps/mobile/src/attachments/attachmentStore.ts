import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AttachmentFile } from '../services/attachmentFiles';
import type { Unsubscribe } from '../services/device';
import type { Services } from '../services/services';
import type { Account, Session } from '../session/session';
import type { AttachmentState, Photo } from './attachmentState';
import { clearFailures, startUploader } from './attachmentUploader';

/** The signed-in user's photos on this device. */
export interface AttachmentStore {
  state: StoreApi<AttachmentState>;
  /** Uploads pending files and deletes obsolete ones, until the returned function is called. */
  startFileSync: () => Unsubscribe;
  addPhoto: (itemId: string, sourceUri: string) => Promise<void>;
  /** Resolves to false when the download failed. */
  downloadPhoto: (photo: Pick<Photo, 'id' | 'itemId'>) => Promise<boolean>;
  /** For a photo of an unsaved item. The `deleteAttachment` mutation deletes any other. */
  discardPhoto: (id: string) => void;
  retryUploads: () => void;
  /** Keeps the photos of an unsaved item until the returned function is called. */
  retainItem: (itemId: string) => Unsubscribe;
}

export function createAttachmentStore(
  services: Services,
  session: Session,
  account: Account,
): AttachmentStore {
  const { attachmentFiles, idGenerator, reportError } = services;
  const { userId, api, store } = account;
  const storedFiles = attachmentFiles
    .listFiles(userId)
    .sort((first, second) => first.createdAt - second.createdAt);
  const state = createStore<AttachmentState>(() => ({ files: storedFiles, uploads: {} }));
  const retainedItems = new Set<{ itemId: string }>();
  const downloads = new Map<string, Promise<boolean>>();
  let isSignedOut = false;

  function deleteFiles(shouldDelete: (file: AttachmentFile) => boolean): void {
    const deletedFiles = new Set(state.getState().files.filter(shouldDelete));
    if (deletedFiles.size === 0) return;
    state.setState(({ files }) => ({ files: files.filter((file) => !deletedFiles.has(file)) }));
    try {
      for (const file of deletedFiles) attachmentFiles.deleteFile(file);
    } catch (error) {
      reportError(error);
    }
  }

  function isObsolete({ id, itemId }: AttachmentFile): boolean {
    if (isSignedOut) return true;
    const { dataset, snapshot } = store.state.getState();
    if (dataset.tombstones.has(id) || dataset.tombstones.has(itemId)) return true;
    // Without a cursor the snapshot is incomplete, so an absent item may still arrive.
    if (dataset.items.has(itemId) || snapshot.cursor === null) return false;
    return ![...retainedItems].some((retained) => retained.itemId === itemId);
  }

  function deleteObsoleteFiles(): void {
    deleteFiles(isObsolete);
  }

  function addFile(file: AttachmentFile): void {
    state.setState(({ files }) => ({ files: [...files, file] }));
    deleteObsoleteFiles();
  }

  async function downloadFile(id: string, itemId: string): Promise<boolean> {
    const request = { url: `${api.baseUrl}/attachments/${id}`, headers: api.authorizationHeaders };
    const file = await attachmentFiles
      .downloadFile({ userId, itemId, id }, request)
      .catch(() => null);
    downloads.delete(id);
    if (file) addFile(file);
    return file !== null;
  }

  return {
    state,
    startFileSync() {
      deleteObsoleteFiles();
      const subscriptions = [
        store.state.subscribe(deleteObsoleteFiles),
        session.state.subscribe(({ status }) => {
          isSignedOut ||= status === 'signedOut';
          deleteObsoleteFiles();
        }),
        startUploader(services, account, state),
      ];
      return () => {
        for (const unsubscribe of subscriptions) unsubscribe();
      };
    },
    async addPhoto(itemId, sourceUri) {
      addFile(
        await attachmentFiles.importImage(
          { userId, itemId, id: idGenerator.createId() },
          sourceUri,
        ),
      );
    },
    downloadPhoto({ id, itemId }) {
      const download = downloads.get(id) ?? downloadFile(id, itemId);
      downloads.set(id, download);
      return download;
    },
    discardPhoto: (id) => deleteFiles((file) => file.id === id),
    retryUploads: () => clearFailures(state),
    retainItem(itemId) {
      const retained = { itemId };
      retainedItems.add(retained);
      return () => {
        retainedItems.delete(retained);
        deleteObsoleteFiles();
      };
    },
  };
}
