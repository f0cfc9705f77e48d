import type { SpeechRecognizer } from '../services/speechRecognizer';

export function createExpoSpeechRecognizer(): SpeechRecognizer {
  return {};
}
