import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  DictationFailure,
  DictationResult,
  SpeechRecognizer,
} from '../../../apps/mobile/src/services/speechRecognizer';

interface SpeechState {
  spokenText: string;
  failure: DictationFailure | null;
  isListening: boolean;
}

interface FakeSpeechRecognizer extends SpeechRecognizer {
  state: StoreApi<SpeechState>;
}

/** Hears `spokenText` at once, and listens until it is stopped. */
export function createFakeSpeechRecognizer(): FakeSpeechRecognizer {
  const state = createStore<SpeechState>(() => ({
    spokenText: 'Sam owes me 50 Friday',
    failure: null,
    isListening: false,
  }));
  let resolveResult: ((result: DictationResult) => void) | undefined;

  function finishListening(result: DictationResult): void {
    state.setState({ isListening: false });
    resolveResult?.(result);
  }

  return {
    state,
    recognizeSpeech({ onPartialText, signal }) {
      const { failure, spokenText } = state.getState();
      if (failure) return Promise.resolve({ status: 'failed', failure });
      state.setState({ isListening: true });
      signal.addEventListener('abort', () => finishListening({ status: 'cancelled' }));
      onPartialText(spokenText);
      return new Promise((resolve) => {
        resolveResult = resolve;
      });
    },
    stopListening: () =>
      finishListening({ status: 'recognized', text: state.getState().spokenText }),
  };
}
