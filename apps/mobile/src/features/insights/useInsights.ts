import {
  buildInsights,
  cacheItemStatistics,
  STATISTICS_SLICE_SIZE,
  type Insights,
} from '@iou/core';
import { useEffect, useState } from 'react';
import { processInFrames } from '../../state/processInFrames';
import { useItems, useToday } from '../../state/useLocalState';

/**
 * Computed over the frames after a render, because a large account takes longer than one. `null`
 * until the first result.
 */
export function useInsights(): Insights | null {
  const items = useItems();
  const today = useToday();
  const [insights, setInsights] = useState<Insights | null>(null);
  useEffect(
    () =>
      processInFrames(items, {
        sliceSize: STATISTICS_SLICE_SIZE,
        processSlice: (slice) => cacheItemStatistics(slice, today),
        onComplete: () => setInsights(buildInsights(items, today)),
      }),
    [items, today],
  );
  return insights;
}
