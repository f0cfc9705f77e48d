import { getTier, isOpen, isWithinOpenItemLimit } from '@iou/core';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useServices } from '../services/useServices';
import { useAccount } from './contexts';

interface LimitedAction {
  addedItemCount: number;
  run: () => Promise<unknown>;
}

/**
 * Returns a function that runs an action which adds or reopens items. Above the tier's limit it
 * opens the Paywall instead, and runs the action if the screen regains focus after a purchase.
 */
export function useOpenItemLimit(): (
  addedItemCount: number,
  run: LimitedAction['run'],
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
      if (action && isAllowed(action.addedItemCount)) void action.run();
    }, [isAllowed]),
  );

  return async (addedItemCount, run) => {
    if (isAllowed(addedItemCount)) {
      await run();
      return;
    }
    deferredAction.current = { addedItemCount, run };
    router.navigate('/paywall?feature=openItemLimit');
  };
}
