import { useRef, useState } from 'react';
import { useServices } from '../services/useServices';

/** Ignores presses while the promise of the previous press is pending, so that none saves twice. */
export function usePendingPress(onPress: (() => unknown) | undefined): {
  isPending: boolean;
  handlePress: () => void;
} {
  const { reportError } = useServices();
  const isLocked = useRef(false);
  const [isPending, setIsPending] = useState(false);

  function handlePress(): void {
    if (isLocked.current) return;
    const result = onPress?.();
    if (!(result instanceof Promise)) return;
    isLocked.current = true;
    setIsPending(true);
    void result.catch(reportError).then(() => {
      isLocked.current = false;
      setIsPending(false);
    });
  }
  return { isPending, handlePress };
}
