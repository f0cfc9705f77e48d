import { useLingui } from '@lingui/react/macro';
import { useEffect, useState, type ReactNode } from 'react';
import { createStore, useStore } from 'zustand';
import { Snackbar } from '../components/Snackbar';
import { UndoOfferProvider, useUndoOfferStore, type UndoOffer } from './undoOffer';

const OFFER_DURATION_MS = 6000;

function UndoSnackbar(): ReactNode {
  const { t } = useLingui();
  const store = useUndoOfferStore();
  const offer = useStore(store, (state) => state.offer);

  useEffect(() => {
    if (!offer) return undefined;
    const timer = setTimeout(() => store.setState({ offer: null }), OFFER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [offer, store]);

  if (!offer) return null;
  const undo = async (): Promise<void> => {
    store.setState({ offer: null });
    await offer.undo();
  };
  return <Snackbar message={offer.message} actionLabel={t`Undo`} onAction={undo} />;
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
