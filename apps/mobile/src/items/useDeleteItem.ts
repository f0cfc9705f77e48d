import { deleteItem, type Item } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import { router, useNavigation } from 'expo-router';
import { useFormatter } from '../i18n/language';
import { useServices } from '../services/useServices';
import { useCommitAction } from '../state/useCommitAction';

/** Asks first, and afterwards closes the screens that showed the item. */
export function useDeleteItem(item: Item): () => Promise<void> {
  const { t } = useLingui();
  const { dialogs } = useServices();
  const commitAction = useCommitAction();
  const navigation = useNavigation();
  const title = useFormatter().isolateText(item.title);

  /** The number of screens at the top of the stack whose route names the item. */
  function countItemScreens(): number {
    const routes = navigation.getState()?.routes ?? [];
    const lastOtherIndex = routes.findLastIndex(
      ({ params }) => !(params && 'itemId' in params && params.itemId === item.id),
    );
    return routes.length - 1 - lastOtherIndex;
  }

  return async () => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t`Delete “${title}”?`,
      message: t`Its payments, history, links and photos are deleted too. This can’t be undone.`,
      confirmLabel: t`Delete`,
      cancelLabel: t`Cancel`,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const screenCount = countItemScreens();
    const isDeleted = await commitAction(() => deleteItem(item), { confirmation: t`Deleted` });
    if (isDeleted) router.dismiss(screenCount);
  };
}
