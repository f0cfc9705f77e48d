import type { Item, ItemDraft } from '@iou/core';
import { useState } from 'react';
import { useLanguage } from '../../i18n/language';
import { useServices } from '../../services/useServices';
import { getItemFormErrors, type ItemFormErrors } from './itemFormErrors';
import { toItemDraft, type ItemFormValues } from './itemFormValues';

export interface ItemForm {
  values: ItemFormValues;
  draft: ItemDraft;
  /** Empty until the first `validate`. */
  errors: ItemFormErrors;
  hasEdits: boolean;
  setValues: (edits: Partial<ItemFormValues>) => void;
  /** Shows the errors, and returns whether there are none. */
  validateFields: () => boolean;
}

/**
 * Lays the user's edits over `baseValues`. A field that the user has not edited keeps following
 * its source: the parsed sentence in Quick Add, or the synced item in the edit form.
 */
export function useItemForm(baseValues: ItemFormValues, item?: Item): ItemForm {
  const language = useLanguage();
  const { haptics } = useServices();
  const [edits, setEdits] = useState<Partial<ItemFormValues>>({});
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const values = { ...baseValues, ...edits };
  const editedFields = Object.keys(edits) as (keyof ItemFormValues)[];

  return {
    values,
    draft: toItemDraft(values, language),
    errors: areErrorsShown ? getItemFormErrors(values, item, language) : {},
    hasEdits: editedFields.some((field) => edits[field] !== baseValues[field]),
    setValues: (newEdits) => setEdits((previousEdits) => ({ ...previousEdits, ...newEdits })),
    validateFields() {
      const isValid = Object.keys(getItemFormErrors(values, item, language)).length === 0;
      if (!isValid) haptics.playEffect('error');
      setAreErrorsShown(true);
      return isValid;
    },
  };
}
