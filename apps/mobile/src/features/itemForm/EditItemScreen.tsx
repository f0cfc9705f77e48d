import { editItem, getItemWorkspaceId, isCurrencyLocked, type Item } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { goBack } from '../../components/goBack';
import { ScrollBody } from '../../components/ScrollBody';
import { Sheet } from '../../components/Sheet';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { useLanguage } from '../../i18n/language';
import { toFormValues } from '../../items/form/itemFormValues';
import { useItemForm } from '../../items/form/useItemForm';
import { RouteItem } from '../../items/RouteItem';
import { useDeleteItem } from '../../items/useDeleteItem';
import { useCommitAction } from '../../state/useCommitAction';
import { useLocalState, useProfile } from '../../state/useLocalState';
import { ItemFormFields } from './ItemFormFields';

function EditItemForm({ item }: { item: Item }): ReactNode {
  const { t } = useLingui();
  const { languageTag } = useLanguage();
  const { defaultCurrency } = useProfile();
  const workspaceId = useLocalState(({ dataset }) => getItemWorkspaceId(dataset, item));
  const form = useItemForm(
    toFormValues({ ...item, workspaceId }, defaultCurrency, languageTag),
    item,
  );
  const disableDiscardGuard = useDiscardGuard(form.hasEdits);
  const commitAction = useCommitAction();
  const deleteItem = useDeleteItem(item);

  async function saveItem(): Promise<void> {
    if (!form.validateFields()) return;
    const isSaved = await commitAction((context) => editItem(item, form.draft, context), {
      confirmation: t`Saved`,
    });
    if (!isSaved) return;
    disableDiscardGuard();
    goBack();
  }
  return (
    <Sheet title={t`Edit item`}>
      <ScrollBody footer={<Button label={t`Save`} onPress={saveItem} />}>
        <ItemFormFields form={form} itemId={item.id} isCurrencyLocked={isCurrencyLocked(item)} />
        <Button label={t`Delete`} variant="danger" icon={Trash2} onPress={deleteItem} />
      </ScrollBody>
    </Sheet>
  );
}

export function EditItemScreen(): ReactNode {
  return <RouteItem frame={Sheet}>{(item) => <EditItemForm item={item} />}</RouteItem>;
}
