import { useLingui } from '@lingui/react/macro';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useServices } from '../services/useServices';

/**
 * Asks before Close, a swipe or Android's back button discards edits. Returns a function that
 * turns the question off; call it after saving and before navigating away.
 */
export function useDiscardGuard(hasEdits: boolean): () => void {
  const { t } = useLingui();
  const { dialogs } = useServices();
  const navigation = useNavigation();
  const isGuardActive = useRef(true);

  async function confirmDiscard(): Promise<boolean> {
    return dialogs.requestConfirmation({
      title: t`Discard your changes?`,
      confirmLabel: t`Discard`,
      cancelLabel: t`Keep editing`,
      isDestructive: true,
    });
  }

  usePreventRemove(hasEdits, ({ data }) => {
    const decision = isGuardActive.current ? confirmDiscard() : Promise.resolve(true);
    void decision.then((shouldLeave) => {
      if (shouldLeave) navigation.dispatch(data.action);
    });
  });

  return () => {
    isGuardActive.current = false;
  };
}
