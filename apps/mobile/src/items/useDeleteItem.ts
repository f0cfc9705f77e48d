import { deleteItem, type Item } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useFormatter } from '../i18n/language';
import { useServices } from '../services/useServices';
import { useCommit } from '../state/useCommit';

/** Asks first, and afterwards closes the screens that showed the item. */
export function useDeleteItem(item: Item): () => Promise<void> {
  const { t } = useLingui();
  const { dialogs } = useServices();
  const commit = useCommit();
  const title = useFormatter().isolateText(item.title);

  return async () => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t`Delete “${title}”?`,
      message: t`Its payments, history, links and photos are deleted too. This can’t be undone.`,
      confirmLabel: t`Delete`,
      cancelLabel: t`Cancel`,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (await commit(() => deleteItem(item), { confirmation: t`Deleted` })) router.dismissAll();
  };
}
