import { indexItemsForSearch, SEARCH_INDEX_SLICE_SIZE, type Item } from '@iou/core';
import { useEffect } from 'react';

/** Indexes one slice per frame while the keyboard opens, so that the first keystroke is quick. */
export function useSearchIndex(items: readonly Item[]): void {
  useEffect(() => {
    let frameId = requestAnimationFrame(() => indexSlice(0));
    function indexSlice(startIndex: number): void {
      const endIndex = startIndex + SEARCH_INDEX_SLICE_SIZE;
      indexItemsForSearch(items.slice(startIndex, endIndex));
      if (endIndex < items.length) frameId = requestAnimationFrame(() => indexSlice(endIndex));
    }
    return () => cancelAnimationFrame(frameId);
  }, [items]);
}
