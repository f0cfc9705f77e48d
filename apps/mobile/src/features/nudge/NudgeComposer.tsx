import { getNudgeDefaults, type NudgedItems } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { goBack } from '../../components/goBack';
import { RowGroup } from '../../components/RowGroup';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { useLanguage } from '../../i18n/language';
import { useAccount } from '../../state/contexts';
import { ContactRow } from './ContactRow';
import { DraftButtons } from './DraftButtons';
import { MessageCard } from './MessageCard';
import { PaybackLinkRow } from './PaybackLinkRow';
import { TonePicker } from './TonePicker';
import { useNudgeDelivery } from './useNudgeDelivery';
import { useNudgeMessage } from './useNudgeMessage';

export function NudgeComposer({ items }: { items: NudgedItems }): ReactNode {
  const { t } = useLingui();
  const { store } = useAccount();
  const { locale: appLocale } = useLanguage();
  const [defaults] = useState(() =>
    getNudgeDefaults(items, store.state.getState().dataset.items.values(), appLocale),
  );
  const [contact, setContact] = useState(defaults.contact);
  const [includesLinks, setIncludesLinks] = useState(true);
  const message = useNudgeMessage(items, defaults);
  const disableDiscardGuard = useDiscardGuard(message.isEdited);
  const { text, style } = message;
  const delivery = useNudgeDelivery({ items, text, style, includesLinks }, () => {
    disableDiscardGuard();
    goBack();
  });
  const isEmpty = text.trim() === '';

  const footer = (
    <>
      <Button
        label={t`Send via…`}
        icon={Share}
        isDisabled={isEmpty}
        onPress={delivery.shareMessage}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {t`Nothing is sent until you send it.`}
      </Text>
    </>
  );
  return (
    <ScrollBody footer={footer}>
      <TonePicker tone={style.tone} onChange={(tone) => message.changeStyle({ tone })} />
      {message.hasWriterFailed && (
        <Banner icon={CircleAlert} message={t`Couldn't write message, template used.`} />
      )}
      <MessageCard
        message={message}
        canWrite={items.length === 1}
        onCopy={isEmpty ? null : delivery.copyMessage}
      />
      {delivery.logCopiedMessage && (
        <Banner
          icon={CopyCheck}
          tint="primary"
          message={t`Copied. Paste it into any chat.`}
          action={{ label: t`Mark as sent`, onPress: delivery.logCopiedMessage }}
        />
      )}
      <RowGroup>
        <PaybackLinkRow items={items} isOn={includesLinks} onChange={setIncludesLinks} />
        <ContactRow items={items} contact={contact} onChange={setContact} />
      </RowGroup>
      {contact !== null && (
        <DraftButtons contact={contact} isDisabled={isEmpty} onPress={delivery.openDraft} />
      )}
    </ScrollBody>
  );
}
