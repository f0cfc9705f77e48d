import type { ActionContext, Mutation } from '@iou/core';
import { useCommitAction, type CommitFeedback } from './useCommitAction';

/** One commit is one storage value, and Android limits a value to 2 MB. */
const MAX_CHUNK_LENGTH = 100;

interface ChunkedCommitOptions extends CommitFeedback {
  onProgress?: (savedCount: number) => void;
}

/** Stops at the first failure, after showing it, and resolves to the number of stored values. */
type ChunkedCommit = <Value>(
  values: readonly Value[],
  buildMutations: (chunk: Value[], context: ActionContext) => Mutation[],
  options?: ChunkedCommitOptions,
) => Promise<number>;

/** Stores an action on any number of items. Undo is offered only when it fits one commit. */
export function useChunkedCommit(): ChunkedCommit {
  const commitAction = useCommitAction();

  return async (values, buildMutations, { onProgress, ...feedback } = {}) => {
    const finalFeedback =
      values.length > MAX_CHUNK_LENGTH
        ? { confirmation: feedback.confirmation ?? feedback.undoMessage }
        : feedback;
    let savedCount = 0;
    while (savedCount < values.length) {
      const chunk = values.slice(savedCount, savedCount + MAX_CHUNK_LENGTH);
      const isLastChunk = savedCount + chunk.length === values.length;
      const isSaved = await commitAction(
        (context) => buildMutations(chunk, context),
        isLastChunk ? finalFeedback : {},
      );
      if (!isSaved) break;
      savedCount += chunk.length;
      onProgress?.(savedCount);
    }
    return savedCount;
  };
}
