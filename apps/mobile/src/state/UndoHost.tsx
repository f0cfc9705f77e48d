import { useLingui } from '@lingui/react/macro';
import { useSegments } from 'expo-router';
import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { createStore, useStore } from 'zustand';
import { Snackbar } from '../components/Snackbar';
import { useServices } from '../services/useServices';
import { UndoOfferProvider, useUndoOfferStore, type UndoOffer } from './undoOffer';

const OFFER_DURATION_MS = 6000;

function UndoSnackbar(): ReactNode {
  const { t } = useLingui();
  const store = useUndoOfferStore();
  const offer = useStore(store, (state) => state.offer);
  const { foreground } = useServices();
  const isForeground = useSyncExternalStore(foreground.subscribe, foreground.getValue);
  const segments: string[] = useSegments();
  const isCoveredBySheet = segments.includes('(sheets)') || segments.includes('(menus)');
  const isVisible = isForeground && !isCoveredBySheet;

  // The offer must outlast the time spent in a sheet, or in the app that a nudge opens.
  useEffect(() => {
    if (!offer || !isVisible) return undefined;
    const timer = setTimeout(() => store.setState({ offer: null }), OFFER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [offer, isVisible, store]);

  if (!offer || isCoveredBySheet) return null;
  const acceptOffer = async (): Promise<void> => {
    store.setState({ offer: null });
    await offer.runUndo();
  };
  return <Snackbar message={offer.message} actionLabel={t`Undo`} onAction={acceptOffer} />;
}

/** Shows the latest undoable action above `children`. */
export function UndoHost({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState(() => createStore<{ offer: UndoOffer | null }>(() => ({ offer: null })));
  return (
    <UndoOfferProvider value={store}>
      {children}
      <UndoSnackbar />
    </UndoOfferProvider>
  );
}
