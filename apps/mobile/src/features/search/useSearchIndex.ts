import { indexItemsForSearch, SEARCH_INDEX_SLICE_SIZE, type Item } from '@iou/core';
import { useEffect } from 'react';
import { processInFrames } from '../../state/processInFrames';

/** Indexes one slice per frame while the keyboard opens, so that the first keystroke is quick. */
export function useSearchIndex(items: readonly Item[]): void {
  useEffect(
    () =>
      processInFrames(items, {
        sliceSize: SEARCH_INDEX_SLICE_SIZE,
        processSlice: indexItemsForSearch,
      }),
    [items],
  );
}
