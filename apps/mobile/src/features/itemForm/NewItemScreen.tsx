import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { useItemPhotos } from '../../attachments/usePhotos';
import { Button } from '../../components/Button';
import { ScrollBody } from '../../components/ScrollBody';
import { Sheet } from '../../components/Sheet';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { itemFormValuesSchema } from '../../items/form/itemFormValues';
import { useItemForm } from '../../items/form/useItemForm';
import { useEmptyValues, useNewItemId, useSaveNewItem } from '../../items/form/useNewItem';
import { parseStoredJson } from '../../store/parseStoredJson';
import { ItemFormFields } from './ItemFormFields';

/** The `values` parameter carries Quick Add's fields as JSON. */
export function NewItemScreen(): ReactNode {
  const { t } = useLingui();
  const parameters = useLocalSearchParams<{ values?: string }>();
  const passedValues = itemFormValuesSchema.safeParse(
    parseStoredJson(v.unknown(), parameters.values),
  ).data;
  const emptyValues = useEmptyValues();
  const form = useItemForm(passedValues ?? emptyValues);
  const { personName, title, amountText } = form.values;
  const itemId = useNewItemId();
  const hasPhotos = useItemPhotos(itemId).length > 0;
  const hasContent = `${personName}${title}${amountText}` !== '';
  const disableDiscardGuard = useDiscardGuard(form.hasEdits || hasContent || hasPhotos);
  const saveItem = useSaveNewItem(itemId, form, disableDiscardGuard);
  return (
    <Sheet title={t`New item`}>
      <ScrollBody footer={<Button label={t`Save`} onPress={saveItem} />}>
        <ItemFormFields form={form} itemId={itemId} />
      </ScrollBody>
    </Sheet>
  );
}
