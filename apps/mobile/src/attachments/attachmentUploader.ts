import { getTier, TIER_CAPABILITIES } from '@iou/core';
import * as v from 'valibot';
import type { StoreApi } from 'zustand/vanilla';
import type { AttachmentFile } from '../services/attachmentFiles';
import type { Unsubscribe } from '../services/device';
import type { Services } from '../services/services';
import type { Account } from '../session/session';
import { parseStoredJson } from '../store/parseStoredJson';
import { getRetryDelayMs } from '../sync/backoff';
import {
  getPendingFiles,
  type AttachmentState,
  type UploadFailure,
  type UploadState,
} from './attachmentState';

const PERMANENT_FAILURES: Partial<Record<string, UploadFailure>> = {
  storage_full: 'storage_full',
  quota_exceeded: 'quota_exceeded',
  too_many_attachments: 'too_many_attachments',
  unsupported_image: 'unsupported_image',
  body_too_large: 'unsupported_image',
};

const errorResponseSchema = v.object({ error: v.object({ code: v.string() }) });

/** Resolves to `null` when the server has stored the file. */
async function sendFile(
  { attachmentFiles }: Services,
  { api }: Account,
  file: AttachmentFile,
  onProgress: (fraction: number) => void,
): Promise<UploadFailure | null> {
  const url = `${api.baseUrl}/attachments/${file.id}?itemId=${file.itemId}`;
  try {
    const { status, body } = await attachmentFiles.uploadFile(
      file,
      { url, headers: api.authorizationHeaders },
      onProgress,
    );
    if (status === 200) return null;
    const code = parseStoredJson(errorResponseSchema, body)?.error.code ?? '';
    return PERMANENT_FAILURES[code] ?? 'temporary';
  } catch {
    return 'temporary';
  }
}

/** Makes the failed uploads that match `shouldRetry` wait again. */
export function clearFailures(
  state: StoreApi<AttachmentState>,
  shouldRetry: (failure: UploadFailure) => boolean = () => true,
): void {
  const entries = Object.entries(state.getState().uploads).filter(
    ([, upload]) => upload?.status !== 'failed' || !shouldRetry(upload.failure),
  );
  state.setState({ uploads: Object.fromEntries(entries) });
}

/** Uploads the pending files one at a time, whenever the server has their item. */
export function startUploader(
  services: Services,
  account: Account,
  state: StoreApi<AttachmentState>,
): Unsubscribe {
  const { clock, connectivity, foreground } = services;
  let isUploading = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function findNextFile(): AttachmentFile | undefined {
    const { files, uploads } = state.getState();
    const { dataset } = account.store.state.getState().snapshot;
    const { attachments: isAllowed } =
      TIER_CAPABILITIES[getTier(dataset.entitlement, clock.getTime())];
    if (!isAllowed || !connectivity.getValue()) return undefined;
    return getPendingFiles(files, dataset).find(({ id }) => !uploads[id]);
  }

  function retryTemporaryFailures(): void {
    clearFailures(state, (failure) => failure === 'temporary');
  }

  async function uploadNextFile(): Promise<void> {
    const file = isUploading ? undefined : findNextFile();
    if (!file) return;
    const setUpload = (upload: UploadState): void =>
      state.setState(({ uploads }) => ({ uploads: { ...uploads, [file.id]: upload } }));

    isUploading = true;
    setUpload({ status: 'uploading', fraction: 0 });
    const failure = await sendFile(services, account, file, (fraction) =>
      setUpload({ status: 'uploading', fraction }),
    );
    failureCount = failure ? failureCount + 1 : 0;
    if (failure === 'temporary') {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(retryTemporaryFailures, getRetryDelayMs(failureCount));
    }
    isUploading = false;
    // This change of `state` starts the next upload.
    setUpload(failure ? { status: 'failed', failure } : { status: 'uploading', fraction: 1 });
    // Brings the new record, or the cause of a refusal: a deletion or a lapsed entitlement.
    void account.sync.syncNow();
  }

  const subscriptions = [
    state.subscribe(() => void uploadNextFile()),
    account.store.state.subscribe(() => void uploadNextFile()),
    connectivity.subscribe(retryTemporaryFailures),
    foreground.subscribe(retryTemporaryFailures),
  ];
  void uploadNextFile();
  return () => {
    clearTimeout(retryTimer);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
