import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactNode } from 'react';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import type { DictationFailure } from '../services/speechRecognizer';
import { useServices } from '../services/useServices';

const NOTICES: Record<DictationFailure, { title: MessageDescriptor; message: MessageDescriptor }> =
  {
    no_speech: {
      title: msg`Didn’t catch that`,
      message: msg`Say who it is, what you’re waiting on and when it’s due.`,
    },
    permission_denied: {
      title: msg`Microphone access is off`,
      message: msg`Allow the microphone and speech recognition in Settings to dictate.`,
    },
    offline: {
      title: msg`Dictation needs a connection`,
      message: msg`Connect and try again, or type it instead.`,
    },
    unavailable: {
      title: msg`Dictation isn’t available`,
      message: msg`This phone can’t take dictation in this language right now.`,
    },
  };

interface DictationFailureNoticeProps {
  failure: DictationFailure;
  onRetry: () => void;
  onDismiss: () => void;
}

export function DictationFailureNotice({
  failure,
  onRetry,
  onDismiss,
}: DictationFailureNoticeProps): ReactNode {
  const { t } = useLingui();
  const { urlOpener } = useServices();
  const { title, message } = NOTICES[failure];

  async function openSettings(): Promise<void> {
    onDismiss();
    await urlOpener.openAppSettings();
  }

  const retryAction = { label: t`Try again`, onPress: onRetry };
  const actions = {
    no_speech: retryAction,
    offline: retryAction,
    permission_denied: { label: t`Open Settings`, onPress: openSettings },
    unavailable: { label: t`Type instead`, onPress: onDismiss },
  };
  return (
    <>
      <EmptyState icon={MicOff} tint="warning" title={t(title)} message={t(message)} />
      <Button {...actions[failure]} />
    </>
  );
}
