import type { StoreApi } from 'zustand/vanilla';
import { createRequiredContext } from '../services/createRequiredContext';

export interface UndoOffer {
  message: string;
  runUndo: () => Promise<unknown>;
}

export const [UndoOfferProvider, useUndoOfferStore] =
  createRequiredContext<StoreApi<{ offer: UndoOffer | null }>>('UndoHost');
