import { undoAction } from '@iou/core';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useCallback } from 'react';
import { useServices } from '../services/useServices';
import type { BuildMutations } from '../store/localStore';
import { useAccount } from './contexts';
import { useUndoOfferStore } from './undoOffer';

const INVALID_INPUT_MESSAGE = msg`Not saved. Check the details and try again.`;
const FAILURE_MESSAGES: Partial<Record<string, MessageDescriptor>> = {
  storage_failure: msg`Not saved. Free up space and try again.`,
  limit_exceeded: msg`Not saved. This is more than the app can store.`,
};

export interface CommitFeedback {
  /** Shown as a toast after the write. */
  confirmation?: string;
  /** Shown with an Undo button after the write. */
  undoMessage?: string;
}

/** Resolves to false, after showing the failure, when nothing was stored. */
export type CommitAction = (
  buildMutations: BuildMutations,
  feedback?: CommitFeedback,
) => Promise<boolean>;

export function useCommitAction(): CommitAction {
  const { i18n } = useLingui();
  const { store } = useAccount();
  const { toaster, haptics } = useServices();
  const undoOfferStore = useUndoOfferStore();

  return useCallback(
    async function commitAction(
      buildMutations,
      { confirmation, undoMessage } = {},
    ): Promise<boolean> {
      const result = await store.commitAction(buildMutations);
      if (!result.isSaved) {
        haptics.playEffect('error');
        toaster.showError(i18n._(FAILURE_MESSAGES[result.reason] ?? INVALID_INPUT_MESSAGE));
        return false;
      }

      const { action } = result;
      const runUndo = (): Promise<boolean> =>
        commitAction((context, dataset) => undoAction(action, dataset, context));
      if (confirmation ?? undoMessage) haptics.playEffect('success');
      if (confirmation) toaster.showSuccess(confirmation);
      // An earlier offer is withdrawn, because its Undo could overwrite this change.
      undoOfferStore.setState({ offer: undoMessage ? { message: undoMessage, runUndo } : null });
      return true;
    },
    [store, toaster, haptics, undoOfferStore, i18n],
  );
}
