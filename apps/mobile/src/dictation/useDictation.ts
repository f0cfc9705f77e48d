import { useEffect, useRef, useState } from 'react';
import { useLanguage } from '../i18n/language';
import type { DictationFailure, DictationResult } from '../services/speechRecognizer';
import { useServices } from '../services/useServices';
import { getDeviceRegion } from '../session/profileDefaults';

export type DictationState =
  { status: 'listening'; partialText: string } | { status: 'failed'; failure: DictationFailure };

interface Dictation {
  /** `null` while idle. */
  state: DictationState | null;
  startDictation: () => void;
  cancelDictation: () => void;
}

export function useDictation(onText: (text: string) => void): Dictation {
  const { speechRecognizer, localization, reportError } = useServices();
  const { locale } = useLanguage();
  const [state, setState] = useState<DictationState | null>(null);
  const activeController = useRef<AbortController | null>(null);

  useEffect(() => () => activeController.current?.abort(), []);

  async function runDictation(signal: AbortSignal): Promise<void> {
    const result = await speechRecognizer
      .recognizeSpeech({
        locale,
        region: getDeviceRegion(localization),
        signal,
        onPartialText: (partialText) => {
          if (!signal.aborted) setState({ status: 'listening', partialText });
        },
      })
      .catch((error: unknown): DictationResult => {
        reportError(error);
        return { status: 'failed', failure: 'unavailable' };
      });
    if (signal.aborted) return;
    setState(result.status === 'failed' ? result : null);
    if (result.status === 'recognized') onText(result.text);
  }

  return {
    state,
    startDictation() {
      activeController.current?.abort();
      activeController.current = new AbortController();
      setState({ status: 'listening', partialText: '' });
      void runDictation(activeController.current.signal);
    },
    cancelDictation() {
      activeController.current?.abort();
      setState(null);
    },
  };
}
