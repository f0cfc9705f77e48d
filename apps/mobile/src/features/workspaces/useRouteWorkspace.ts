import type { Workspace } from '@iou/core';
import { useLocalSearchParams } from 'expo-router';
import { useLocalState } from '../../state/useLocalState';

/** `undefined` when the route's `workspaceId` is unknown or deleted. */
export function useRouteWorkspace(): Workspace | undefined {
  const { workspaceId } = useLocalSearchParams<{ workspaceId: string }>();
  return useLocalState((state) => state.dataset.workspaces.get(workspaceId));
}
