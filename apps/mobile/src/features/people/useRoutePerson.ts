import { findPerson, type Person } from '@iou/core';
import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { useItems } from '../../state/useLocalState';

/** `useLocalSearchParams` decodes a value once more than the router encodes it. */
export function buildPersonParams(personName: string): { personName: string } {
  return { personName: encodeURIComponent(personName) };
}

/** The person that the route's `personName` names, unless no item has that name. */
export function useRoutePerson(): Person | null {
  const { personName = '' } = useLocalSearchParams<{ personName?: string }>();
  const items = useItems();
  return useMemo(() => findPerson(items, personName), [items, personName]);
}
