import type { Item } from '@iou/core';
import { useLocalSearchParams } from 'expo-router';
import { useItem } from '../state/useLocalState';

/** The item that the route's `itemId` names, unless it is unknown or deleted. */
export function useRouteItem(): Item | undefined {
  return useItem(useLocalSearchParams<{ itemId: string }>().itemId);
}
