import { createAgendaBuilder, type AgendaEntry } from '@iou/core';
import { useMemo } from 'react';
import { useReminderContext } from '../../state/contexts';
import { useItems } from '../../state/useLocalState';
import { useIsInSelectedWorkspace } from '../../state/useWorkspaces';

/** The selected workspace's entries. All workspaces are sorted, so that a switch only filters. */
export function useAgenda(): AgendaEntry[] {
  const items = useItems();
  const isSelected = useIsInSelectedWorkspace();
  const reminderContext = useReminderContext();
  const buildAgenda = useMemo(() => createAgendaBuilder(reminderContext), [reminderContext]);
  const allEntries = useMemo(() => buildAgenda(items), [buildAgenda, items]);
  return useMemo(() => allEntries.filter(({ item }) => isSelected(item)), [allEntries, isSelected]);
}
