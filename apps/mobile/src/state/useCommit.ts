import { undoAction } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import { useCallback } from 'react';
import { useServices } from '../services/useServices';
import type { BuildMutations } from '../store/localStore';
import { useAccount } from './contexts';
import { useUndoOfferStore } from './undoOffer';

export interface CommitFeedback {
  /** Shown as a toast after the write. */
  confirmation?: string;
  /** Shown with an Undo button after the write. */
  undoMessage?: string;
}

/** Resolves to false, after showing the failure, when nothing was stored. */
export type Commit = (
  buildMutations: BuildMutations,
  feedback?: CommitFeedback,
) => Promise<boolean>;

export function useCommit(): Commit {
  const { t } = useLingui();
  const { store } = useAccount();
  const { toaster, haptics } = useServices();
  const undoOfferStore = useUndoOfferStore();

  return useCallback(
    async function commit(buildMutations, { confirmation, undoMessage } = {}): Promise<boolean> {
      const result = await store.commit(buildMutations);
      if (!result.isSaved) {
        haptics.play('error');
        toaster.showError(
          result.reason === 'storage_failure'
            ? t`Not saved. Free up space and try again.`
            : t`Not saved. Check the details and try again.`,
        );
        return false;
      }

      const { action } = result;
      const undo = (): Promise<boolean> =>
        commit((context, dataset) => undoAction(action, dataset, context));
      if (confirmation ?? undoMessage) haptics.play('success');
      if (confirmation) toaster.showSuccess(confirmation);
      if (undoMessage) undoOfferStore.setState({ offer: { message: undoMessage, undo } });
      return true;
    },
    [store, toaster, haptics, undoOfferStore, t],
  );
}
