import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useIsOnline } from '../state/useIsOnline';
import { useItem } from '../state/useLocalState';
import { useAttachmentStore } from './AttachmentProvider';
import { getItemPhotos, type Photo } from './attachmentState';

export function useItemPhotos(itemId: string): Photo[] {
  return getItemPhotos(useStore(useAttachmentStore().state), itemId, useItem(itemId));
}

interface PhotoDownload {
  isUnavailable: boolean;
  retryDownload: () => void;
}

/** Downloads a photo that has no local file, and tries again when the connection returns. */
export function usePhotoDownload({ id, itemId, uri }: Photo): PhotoDownload {
  const { downloadPhoto } = useAttachmentStore();
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (uri !== null || !isOnline) return;
    setHasFailed(false);
    void downloadPhoto({ id, itemId }).then((isDownloaded) => setHasFailed(!isDownloaded));
  }, [downloadPhoto, id, itemId, uri, isOnline, retryCount]);

  return {
    isUnavailable: uri === null && (hasFailed || !isOnline),
    retryDownload: () => setRetryCount((count) => count + 1),
  };
}
