import type { Locale } from '@iou/core';
import {
  ExpoSpeechRecognitionModule as SpeechRecognition,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';
import type {
  DictationFailure,
  DictationOptions,
  DictationResult,
  SpeechRecognizer,
} from '../services/speechRecognizer';

/** The recognizers reject other pairs of language and region. The first region is the default. */
const SPEECH_REGIONS: Record<Locale, [string, ...string[]]> = {
  en: ['US', 'GB', 'IN', 'AU', 'CA', 'IE', 'NZ', 'PH', 'SG', 'ZA'],
  es: ['ES', 'MX', 'US', 'CO', 'CL'],
  hi: ['IN'],
  ur: ['PK', 'IN'],
  ar: ['SA'],
};

const FAILURES: Partial<Record<ExpoSpeechRecognitionErrorCode, DictationFailure>> = {
  'no-speech': 'no_speech',
  'speech-timeout': 'no_speech',
  interrupted: 'no_speech',
  'not-allowed': 'permission_denied',
  network: 'offline',
};

function getSpeechLanguageTag({ locale, region }: DictationOptions): string {
  const regions = SPEECH_REGIONS[locale];
  return `${locale}-${regions.includes(region) ? region : regions[0]}`;
}

/** The library emits `end` last, also after an error or an abort. */
function runRecognition(options: DictationOptions): Promise<DictationResult> {
  return new Promise((resolve) => {
    let text = '';
    let failure: DictationFailure = 'no_speech';
    const abortRecognition = (): void => SpeechRecognition.abort();

    const subscriptions = [
      SpeechRecognition.addListener('result', ({ results }) => {
        const transcript = results[0]?.transcript.trim();
        if (!transcript) return;
        text = transcript;
        options.onPartialText(text);
      }),
      SpeechRecognition.addListener('error', ({ error }) => {
        failure = FAILURES[error] ?? 'unavailable';
      }),
      SpeechRecognition.addListener('end', () => {
        for (const subscription of subscriptions) subscription.remove();
        options.signal.removeEventListener('abort', abortRecognition);
        if (options.signal.aborted) resolve({ status: 'cancelled' });
        else resolve(text === '' ? { status: 'failed', failure } : { status: 'recognized', text });
      }),
    ];
    options.signal.addEventListener('abort', abortRecognition);
    SpeechRecognition.start({ lang: getSpeechLanguageTag(options), interimResults: true });
  });
}

export function createExpoSpeechRecognizer(): SpeechRecognizer {
  return {
    async recognizeSpeech(options) {
      if (!SpeechRecognition.isRecognitionAvailable()) {
        return { status: 'failed', failure: 'unavailable' };
      }
      const { granted } = await SpeechRecognition.requestPermissionsAsync();
      if (options.signal.aborted) return { status: 'cancelled' };
      return granted ? runRecognition(options) : { status: 'failed', failure: 'permission_denied' };
    },
    stopListening: () => SpeechRecognition.stop(),
  };
}
