import { getTier, isOpen, isWithinOpenItemLimit } from '@iou/core';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useServices } from '../services/useServices';
import { useAccount } from './contexts';

interface LimitedAction {
  addedItemCount: number;
  runAction: () => Promise<unknown>;
}

/**
 * Returns a function that runs an action which adds or reopens items. Above the tier's limit it
 * opens the Paywall instead, and runs the action if the screen regains focus after a purchase.
 */
export function useOpenItemLimit(): (
  addedItemCount: number,
  runAction: LimitedAction['runAction'],
) => Promise<void> {
  const { store } = useAccount();
  const { clock } = useServices();
  const deferredAction = useRef<LimitedAction | null>(null);

  const isAllowed = useCallback(
    (addedItemCount: number) => {
      const { items, entitlement } = store.state.getState().dataset;
      const openItemCount = [...items.values()].filter(isOpen).length + addedItemCount;
      return (
        addedItemCount === 0 ||
        isWithinOpenItemLimit(getTier(entitlement, clock.getTime()), openItemCount)
      );
    },
    [store, clock],
  );

  useFocusEffect(
    useCallback(() => {
      const action = deferredAction.current;
      deferredAction.current = null;
      if (action && isAllowed(action.addedItemCount)) void action.runAction();
    }, [isAllowed]),
  );

  return async (addedItemCount, runAction) => {
    if (isAllowed(addedItemCount)) {
      await runAction();
      return;
    }
    deferredAction.current = { addedItemCount, runAction };
    router.navigate('/paywall?feature=openItemLimit');
  };
}
