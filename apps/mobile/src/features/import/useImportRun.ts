import { createImportedItem, type ImportedItem } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { useServices } from '../../services/useServices';
import { useChunkedCommit } from '../../state/useChunkedCommit';
import { useOpenItemLimit } from '../../state/useOpenItemLimit';

export type ImportRun =
  | { phase: 'saving'; savedCount: number; totalCount: number }
  | { phase: 'saved'; itemIds: string[]; totalCount: number };

interface ImportRunState {
  /** `null` until an import starts, and again after it is undone or stored nothing. */
  run: ImportRun | null;
  importItems: (items: ImportedItem[], workspaceId: string) => Promise<void>;
  undoImport: (itemIds: string[]) => Promise<void>;
}

export function useImportRun(): ImportRunState {
  const { t } = useLingui();
  const { idGenerator, haptics } = useServices();
  const commitInChunks = useChunkedCommit();
  const runWithinLimit = useOpenItemLimit();
  const [run, setRun] = useState<ImportRun | null>(null);

  async function saveItems(items: ImportedItem[], workspaceId: string): Promise<void> {
    const totalCount = items.length;
    const showProgress = (savedCount: number): void =>
      setRun({ phase: 'saving', savedCount, totalCount });
    showProgress(0);
    // Items of one date and one commit are ordered by id, so ascending ids keep the file's order.
    const ids = items.map(() => idGenerator.createId()).sort();
    const entries = items.flatMap((item, index) => (ids[index] ? { id: ids[index], item } : []));
    const savedCount = await commitInChunks(
      entries,
      (chunk, context) =>
        chunk.flatMap(({ id, item }) => createImportedItem(id, item, workspaceId, context)),
      { onProgress: showProgress },
    );
    if (savedCount === totalCount) haptics.playEffect('success');
    const itemIds = ids.slice(0, savedCount);
    setRun(savedCount > 0 ? { phase: 'saved', itemIds, totalCount } : null);
  }

  function importItems(items: ImportedItem[], workspaceId: string): Promise<void> {
    const openItemCount = items.filter((item) => item.status !== 'resolved').length;
    return runWithinLimit(openItemCount, () => saveItems(items, workspaceId));
  }

  async function undoImport(itemIds: string[]): Promise<void> {
    const deletedCount = await commitInChunks(
      itemIds,
      (chunk) => chunk.map((itemId) => ({ type: 'deleteItem', itemId })),
      { confirmation: t`Import undone` },
    );
    if (deletedCount === itemIds.length) setRun(null);
  }

  return { run, importItems, undoImport };
}
