import type { Change, PullResponse } from '@iou/core';
import type { ApiClient } from './apiClient';
import { sendWithCheckpoints, SYNC_TIMEOUT_MS, type SyncProgress } from './syncProgress';

interface PagedPull {
  /** Downloads the changes so far in the background, unless a download is active. */
  prefetchPages: () => void;
  /** Downloads the rest. Returns all changes together, so that no payment lacks its item. */
  collectChanges: () => Promise<{ changes: Change[]; lastPage: PullResponse }>;
}

export function createPagedPull(
  api: ApiClient,
  progress: SyncProgress,
  afterVersion: number,
): PagedPull {
  const pages: PullResponse[] = [];
  let activePrefetch: Promise<void> | null = null;

  async function fetchPages(): Promise<PullResponse> {
    const after = pages.at(-1)?.version ?? afterVersion;
    const page = await sendWithCheckpoints(progress, (checkpoints) => {
      const path = `/sync/pull?after=${after}&checkpoints=${checkpoints.join(',')}`;
      return api.request<PullResponse>('GET', path, { timeoutMs: SYNC_TIMEOUT_MS });
    });
    pages.push(page);
    return page.hasMore ? fetchPages() : page;
  }

  return {
    prefetchPages() {
      // `collectChanges` repeats a request that fails here.
      activePrefetch ??= Promise.allSettled([fetchPages()]).then(() => {
        activePrefetch = null;
      });
    },
    async collectChanges() {
      await activePrefetch;
      const lastPage = await fetchPages();
      return { changes: pages.flatMap(({ changes }) => changes), lastPage };
    },
  };
}
