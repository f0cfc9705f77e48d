import { editItem, type NudgedItems } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import BookUser from 'lucide-react-native/icons/book-user';
import type { ReactNode } from 'react';
import { IconBadge } from '../../components/IconBadge';
import { Row } from '../../components/Row';
import { useFormatter } from '../../i18n/language';
import { useContactPicker } from '../../items/useContactPicker';
import { useServices } from '../../services/useServices';
import { useCommitAction } from '../../state/useCommitAction';

interface ContactRowProps {
  items: NudgedItems;
  contact: string | null;
  onChange: (contact: string) => void;
}

/** Saves the picked contact on every item, and its name on those that name nobody. */
export function ContactRow({ items, contact, onChange }: ContactRowProps): ReactNode {
  const { t } = useLingui();
  const formatter = useFormatter();
  const { toaster } = useServices();
  const pickContact = useContactPicker();
  const commitAction = useCommitAction();

  async function changeContact(): Promise<void> {
    const picked = await pickContact();
    if (!picked) return;
    if (picked.contact === null) {
      toaster.showError(t`That contact has no phone number or email.`);
      return;
    }
    const isSaved = await commitAction((context) =>
      items.flatMap((item) =>
        editItem(
          item,
          { contact: picked.contact, personName: item.personName || picked.name },
          context,
        ),
      ),
    );
    if (isSaved) onChange(picked.contact);
  }

  return (
    <Row
      leading={<IconBadge icon={BookUser} />}
      label={contact === null ? t`Choose from contacts` : formatter.isolateText(contact)}
      description={contact === null ? t`Opens WhatsApp, Text or Mail directly` : t`Change contact`}
      onPress={changeContact}
    />
  );
}
