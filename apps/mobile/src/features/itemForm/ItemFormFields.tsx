import type { ReactNode } from 'react';
import { AttachmentStrip } from '../../attachments/AttachmentStrip';
import { ClassificationChips } from '../../items/form/ClassificationChips';
import { MainFields } from '../../items/form/MainFields';
import type { ItemForm } from '../../items/form/useItemForm';
import { useKnownPersonNames } from '../../items/form/useKnownPersonNames';
import { DetailFields } from './DetailFields';

interface ItemFormFieldsProps {
  form: ItemForm;
  itemId: string;
  isCurrencyLocked?: boolean;
}

export function ItemFormFields({ form, itemId, isCurrencyLocked }: ItemFormFieldsProps): ReactNode {
  const knownPersonNames = useKnownPersonNames();
  return (
    <>
      <ClassificationChips form={form} />
      <MainFields
        form={form}
        knownPersonNames={knownPersonNames}
        isCurrencyLocked={isCurrencyLocked}
        hasStartDate
      />
      <DetailFields form={form} />
      <AttachmentStrip itemId={itemId} />
    </>
  );
}
