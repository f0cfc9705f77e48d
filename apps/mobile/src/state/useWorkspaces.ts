import { getItemWorkspaceId, type Item } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import { useCallback, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from './contexts';
import { usePreferences } from './preferences';
import { useDataset, useItems, useLocalState } from './useLocalState';

export interface WorkspaceOption {
  /** The workspace id. */
  value: string;
  label: string;
}

/** Personal first, under its translated name, then the others in order of creation. */
export function useWorkspaceOptions(): WorkspaceOption[] {
  const { t } = useLingui();
  const { userId } = useAccount();
  const workspaces = useLocalState(useShallow((state) => [...state.dataset.workspaces.values()]));
  const otherOptions = workspaces
    .filter((workspace) => !workspace.isPersonal)
    .sort((first, second) => first.createdAt - second.createdAt)
    .map(({ id, name }) => ({ value: id, label: name }));
  return [{ value: userId, label: t`Personal` }, ...otherOptions];
}

/** `null` means all workspaces, which also replaces a selection that has been deleted. */
export function useSelectedWorkspaceId(): string | null {
  const { selectedWorkspaceId } = usePreferences();
  const isKnown = useLocalState((state) => state.dataset.workspaces.has(selectedWorkspaceId ?? ''));
  return isKnown ? selectedWorkspaceId : null;
}

/** The function changes with the data and with the selection. */
export function useIsInSelectedWorkspace(): (item: Item) => boolean {
  const dataset = useDataset();
  const workspaceId = useSelectedWorkspaceId();
  return useCallback(
    (item) => workspaceId === null || getItemWorkspaceId(dataset, item) === workspaceId,
    [dataset, workspaceId],
  );
}

export function useSelectedWorkspaceItems(): Item[] {
  const items = useItems();
  const isSelected = useIsInSelectedWorkspace();
  return useMemo(() => items.filter(isSelected), [items, isSelected]);
}
