import {
  TIER_CAPABILITIES,
  type CalendarDate,
  type Dataset,
  type Item,
  type PaidFeature,
  type Profile,
} from '@iou/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../services/useServices';
import { getProfile } from '../session/profileDefaults';
import type { LocalState } from '../store/localStore';
import { useAccount, useReminderContext } from './contexts';

/** `selector` must return a stored value or a primitive, never a new object. */
export function useLocalState<Selection>(selector: (state: LocalState) => Selection): Selection {
  return useStore(useAccount().store.state, selector);
}

/** Re-renders after every change of the data. */
export function useDataset(): Dataset {
  return useLocalState((state) => state.dataset);
}

export function useItem(itemId: string): Item | undefined {
  return useLocalState((state) => state.dataset.items.get(itemId));
}

/** The open and resolved items of every workspace. */
export function useItems(): Item[] {
  const items = useLocalState((state) => state.dataset.items);
  return useMemo(() => [...items.values()], [items]);
}

export function useProfile(): Profile {
  const { localization } = useServices();
  const { userId } = useAccount();
  const profile = useLocalState((state) => state.dataset.profile);
  return useMemo(
    () => getProfile({ profile, userId }, localization),
    [profile, userId, localization],
  );
}

export function useToday(): CalendarDate {
  return useReminderContext().today;
}

export function useHasPaidFeature(feature: PaidFeature): boolean {
  return TIER_CAPABILITIES[useReminderContext().tier][feature];
}
