import { useLingui } from '@lingui/react/macro';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { IconButton } from '../components/IconButton';
import { PickerSheet } from '../components/PickerSheet';
import { useServices } from '../services/useServices';
import { DictationFailureNotice } from './DictationFailureNotice';
import { useDictation } from './useDictation';
import { VoicePhraseHint } from './VoicePhraseHint';

/** A microphone button that opens a sheet, listens, and passes the sentence to `onText`. */
export function DictationButton({ onText }: { onText: (text: string) => void }): ReactNode {
  const { t } = useLingui();
  const { speechRecognizer, haptics } = useServices();
  const { state, startDictation, cancelDictation } = useDictation(onText);

  function openSheet(): void {
    Keyboard.dismiss();
    haptics.playEffect('selection');
    startDictation();
  }

  return (
    <>
      <IconButton
        icon={Mic}
        label={t`Dictate`}
        color="primary"
        background="primaryMuted"
        onPress={openSheet}
      />
      {state && (
        <PickerSheet title={t`Add by voice`} onDismiss={cancelDictation}>
          {state.status === 'failed' ? (
            <DictationFailureNotice
              failure={state.failure}
              onRetry={startDictation}
              onDismiss={cancelDictation}
            />
          ) : (
            <>
              <EmptyState
                icon={Mic}
                title={state.partialText || t`Listening…`}
                message={state.partialText ? t`Listening…` : t`Try “Sam owes me 50 Friday”`}
              />
              <Button label={t`Done`} onPress={() => speechRecognizer.stopListening()} />
            </>
          )}
          <VoicePhraseHint />
        </PickerSheet>
      )}
    </>
  );
}
