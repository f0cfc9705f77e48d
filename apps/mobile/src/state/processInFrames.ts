interface SlicedTask<Value> {
  /** The number of values that `processSlice` handles well within one frame. */
  sliceSize: number;
  processSlice: (slice: Value[]) => void;
  /** Runs in the frame after the last slice. */
  onComplete?: () => void;
}

/** Processes one slice of `values` per frame, the first at once. Returns a function that cancels. */
export function processInFrames<Value>(
  values: readonly Value[],
  { sliceSize, processSlice, onComplete }: SlicedTask<Value>,
): () => void {
  let frameId: number | undefined;

  function runFrame(startIndex: number): void {
    if (startIndex >= values.length) {
      onComplete?.();
      return;
    }
    processSlice(values.slice(startIndex, startIndex + sliceSize));
    frameId = requestAnimationFrame(() => runFrame(startIndex + sliceSize));
  }

  runFrame(0);
  return () => {
    if (frameId !== undefined) cancelAnimationFrame(frameId);
  };
}
