import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import Languages from 'lucide-react-native/icons/languages';
import Lock from 'lucide-react-native/icons/lock';
import ScanText from 'lucide-react-native/icons/scan-text';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import type { SharedContent } from '../../services/shareInbox';
import { useServices } from '../../services/useServices';
import { useHasPaidFeature } from '../../state/useLocalState';
import type { Tint } from '../../theme/colors';
import type { ImportNoticeStatus } from './useImportState';

interface Notice {
  icon: LucideIcon;
  tint: Tint;
  title: MessageDescriptor;
  message: MessageDescriptor;
}

const NOTICES: Record<ImportNoticeStatus, Notice> = {
  idle: {
    icon: ScanText,
    tint: 'primary',
    title: msg`Turn a message into an item`,
    message: msg`Share a message or screenshot to IOU from any app, or choose one here. Screenshots never leave your phone.`,
  },
  locked: {
    icon: Lock,
    tint: 'primary',
    title: msg`Screenshots are part of Pro`,
    message: msg`Pro finds the name, amount and date in a chat screenshot. Pasting the text is free.`,
  },
  nothing_found: {
    icon: SearchX,
    tint: 'neutral',
    title: msg`No message found`,
    message: msg`Copy the message in its app and paste it here, or try a screenshot of the chat.`,
  },
  unsupported_script: {
    icon: Languages,
    tint: 'warning',
    title: msg`Couldn’t read these messages`,
    message: msg`Arabic and Urdu can’t be read from a screenshot. Copy the message in its app and paste it here.`,
  },
  unreadable_image: {
    icon: ImageOff,
    tint: 'danger',
    title: msg`Couldn’t open this image`,
    message: msg`Choose another screenshot, or paste the message.`,
  },
};

interface ImportNoticeProps {
  status: ImportNoticeStatus;
  onContent: (content: SharedContent) => void;
}

/** Explains a state without messages, and offers both ways to get some. */
export function ImportNotice({ status, onContent }: ImportNoticeProps): ReactNode {
  const { t } = useLingui();
  const { imagePicker, clipboard, toaster } = useServices();
  const canReadImages = useHasPaidFeature('screenshotImport');
  const { icon, tint, title, message } = NOTICES[status];
  const isPastePreferred =
    status === 'unsupported_script' || (status !== 'locked' && !canReadImages);

  async function pickScreenshot(): Promise<void> {
    const result = await imagePicker.pickImage('library');
    if (result.status === 'picked') onContent({ type: 'image', imageUri: result.uri });
    else if (result.status !== 'cancelled') toaster.showError(t`Couldn’t open your photos.`);
  }

  async function pasteText(): Promise<void> {
    const text = await clipboard.readText();
    if (text.trim() === '') toaster.showError(t`Copy a message first.`);
    else onContent({ type: 'text', text });
  }

  const screenshotAction = canReadImages
    ? { label: t`Choose a screenshot`, icon: ImageIcon, onPress: pickScreenshot }
    : {
        label: t`Unlock screenshots`,
        icon: Lock,
        onPress: () => router.navigate('/paywall?feature=screenshotImport'),
      };
  const pasteAction = { label: t`Paste a message`, icon: ClipboardPaste, onPress: pasteText };
  const footer = (
    <>
      <Button {...(isPastePreferred ? pasteAction : screenshotAction)} />
      <Button {...(isPastePreferred ? screenshotAction : pasteAction)} variant="surface" />
    </>
  );
  return (
    <ScrollBody footer={footer}>
      <EmptyState icon={icon} tint={tint} title={t(title)} message={t(message)} />
      {(status === 'idle' || status === 'locked') && (
        <Text variant="caption" color="textSecondary" align="center">
          {t`Screenshots work in English, Spanish and Hindi. For Arabic and Urdu, paste the message.`}
        </Text>
      )}
    </ScrollBody>
  );
}
