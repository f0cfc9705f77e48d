import { createAgendaBuilder, type AgendaEntry } from '@iou/core';
import { useMemo } from 'react';
import { useReminderContext } from '../../state/contexts';
import { useItems } from '../../state/useLocalState';
import { useIsInSelectedWorkspace } from '../../state/useWorkspaces';

interface Agenda {
  entries: AgendaEntry[];
  resolvedItemCount: number;
}

/** The selected workspace's agenda. All workspaces are sorted, so that a switch only filters. */
export function useAgenda(): Agenda {
  const items = useItems();
  const isSelected = useIsInSelectedWorkspace();
  const reminderContext = useReminderContext();
  const buildAgenda = useMemo(() => createAgendaBuilder(reminderContext), [reminderContext]);
  const allEntries = useMemo(() => buildAgenda(items), [buildAgenda, items]);
  return useMemo(() => {
    const entries = allEntries.filter(({ item }) => isSelected(item));
    return { entries, resolvedItemCount: items.filter(isSelected).length - entries.length };
  }, [items, allEntries, isSelected]);
}
