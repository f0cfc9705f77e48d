import type { Locale } from '@iou/core';

export type DictationFailure = 'no_speech' | 'permission_denied' | 'offline' | 'unavailable';

export type DictationResult =
  | { status: 'recognized'; text: string }
  | { status: 'cancelled' }
  | { status: 'failed'; failure: DictationFailure };

export interface DictationOptions {
  locale: Locale;
  /** An ISO 3166 alpha-2 code, which selects the accent. */
  region: string;
  /** Receives the whole transcript so far. */
  onPartialText: (text: string) => void;
  /** Aborting turns the microphone off and discards the transcript. */
  signal: AbortSignal;
}

export interface SpeechRecognizer {
  /** Asks for permission if needed, then listens until a pause or a call to `stopListening`. */
  recognizeSpeech(options: DictationOptions): Promise<DictationResult>;
  /** Makes the pending `recognizeSpeech` call resolve with what was said so far. */
  stopListening(): void;
}
