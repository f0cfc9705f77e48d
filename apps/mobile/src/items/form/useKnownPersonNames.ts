import { getKnownPersonNames } from '@iou/core';
import { useState } from 'react';
import { useAccount } from '../../state/contexts';

/** Read once, so that the parser indexes the names once while a form is open. */
export function useKnownPersonNames(): readonly string[] {
  const { store } = useAccount();
  const [names] = useState(() =>
    getKnownPersonNames(store.state.getState().dataset.items.values()),
  );
  return names;
}
