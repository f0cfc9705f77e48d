import {
  buildQuickAddPath,
  findOnlySender,
  selectMessageIndex,
  toQuickAddText,
  type CapturedMessage,
} from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionTitle } from '../../components/SectionTitle';
import { useServices } from '../../services/useServices';
import { getDeviceRegion } from '../../session/profileDefaults';
import { useProfile, useToday } from '../../state/useLocalState';
import { MessageOption } from './MessageOption';

function openQuickAdd(message: CapturedMessage, messages: CapturedMessage[]): void {
  const recipient = message.sender === null ? findOnlySender(messages) : null;
  router.replace(buildQuickAddPath(toQuickAddText(message), recipient ?? ''));
}

/** Lists the best match first and selects it. A single message goes straight to Quick Add. */
export function MessagePicker({ messages }: { messages: CapturedMessage[] }): ReactNode {
  const { t } = useLingui();
  const { localization } = useServices();
  const { locale, defaultCurrency } = useProfile();
  const referenceDate = useToday();
  const [pickedMessage, setPickedMessage] = useState<CapturedMessage>();

  const bestMessage = useMemo(() => {
    const context = {
      referenceDate,
      locale,
      defaultCurrency,
      region: getDeviceRegion(localization),
    };
    return messages[selectMessageIndex(messages, context)];
  }, [messages, referenceDate, locale, defaultCurrency, localization]);
  const otherMessages = messages.filter((message) => message !== bestMessage);
  const selectedMessage = otherMessages.find((message) => message === pickedMessage) ?? bestMessage;
  const hasChoice = otherMessages.length > 0;

  useEffect(() => {
    if (bestMessage && !hasChoice) openQuickAdd(bestMessage, messages);
  }, [bestMessage, hasChoice, messages]);
  if (!bestMessage || !selectedMessage || !hasChoice) return null;

  const renderOption = (message: CapturedMessage, index: number): ReactNode => (
    <MessageOption
      key={index}
      message={message}
      isSelected={message === selectedMessage}
      onSelect={setPickedMessage}
    />
  );
  return (
    <ScrollBody
      footer={
        <Button
          label={t`Use this message`}
          onPress={() => openQuickAdd(selectedMessage, messages)}
        />
      }
    >
      <SectionTitle>{t`Best match`}</SectionTitle>
      {renderOption(bestMessage, 0)}
      <SectionTitle>{t`Or pick another message`}</SectionTitle>
      {otherMessages.map(renderOption)}
    </ScrollBody>
  );
}
