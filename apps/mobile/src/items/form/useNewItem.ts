import { createItem } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { goBack } from '../../components/goBack';
import { useServices } from '../../services/useServices';
import { useAccount } from '../../state/contexts';
import { usePreferences } from '../../state/preferences';
import { useCommitAction } from '../../state/useCommitAction';
import { useProfile, useToday } from '../../state/useLocalState';
import { useOpenItemLimit } from '../../state/useOpenItemLimit';
import { useSelectedWorkspaceId } from '../../state/useWorkspaces';
import { buildEmptyValues, type ItemFormValues } from './itemFormValues';
import type { ItemForm } from './useItemForm';

export function useNewItemId(): string {
  const [itemId] = useState(useServices().idGenerator.createId);
  return itemId;
}

export function useEmptyValues(): ItemFormValues {
  const { userId } = useAccount();
  return buildEmptyValues(
    useSelectedWorkspaceId() ?? userId,
    useProfile().defaultCurrency,
    useToday(),
  );
}

/** Returns a function that validates, applies the tier's limit, stores the item and closes the sheet. */
export function useSaveNewItem(
  itemId: string,
  form: ItemForm,
  disableDiscardGuard: () => void,
): () => Promise<void> {
  const { t } = useLingui();
  const { updatePreferences } = usePreferences();
  const selectedWorkspaceId = useSelectedWorkspaceId();
  const commitAction = useCommitAction();
  const runWithinLimit = useOpenItemLimit();
  const [isSaved, setIsSaved] = useState(false);
  const { draft } = form;

  async function storeItem(): Promise<void> {
    const isStored = await commitAction((context) => createItem(itemId, draft, context), {
      confirmation: t`Added`,
    });
    if (!isStored) return;
    setIsSaved(true);
    // Home must show the new item.
    if (selectedWorkspaceId !== null) updatePreferences({ selectedWorkspaceId: draft.workspaceId });
    disableDiscardGuard();
    goBack();
  }

  return async () => {
    if (!isSaved && form.validateFields()) await runWithinLimit(1, storeItem);
  };
}
