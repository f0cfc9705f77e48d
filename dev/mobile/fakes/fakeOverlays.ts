import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Dialogs, Toaster } from '../../../apps/mobile/src/services/feedback';
import type { FakeEnvironment } from './fakeEnvironment';

export interface Choice<Value> {
  label: string;
  value: Value;
  isDestructive?: boolean;
}

export interface OverlayState {
  toast: { message: string; isError: boolean } | null;
  dialog: { title: string; message?: string; choices: Choice<() => void>[] } | null;
}

/** The alerts and toasts that the operating system would draw; `FakeOverlayHost` draws them. */
export interface FakeOverlays extends Dialogs, Toaster {
  state: StoreApi<OverlayState>;
  requestChoice: <Value>(
    title: string,
    choices: Choice<Value>[],
    message?: string,
  ) => Promise<Value>;
}

export function createFakeOverlays({ recordEffect }: FakeEnvironment): FakeOverlays {
  const state = createStore<OverlayState>(() => ({ toast: null, dialog: null }));

  function showToast(message: string, isError: boolean): void {
    recordEffect('toast', message);
    state.setState({ toast: { message, isError } });
  }

  function requestChoice<Value>(
    title: string,
    choices: Choice<Value>[],
    message?: string,
  ): Promise<Value> {
    return new Promise((resolve) => {
      const buildHandler = (value: Value) => () => {
        state.setState({ dialog: null });
        resolve(value);
      };
      const handlers = choices.map((choice) => ({ ...choice, value: buildHandler(choice.value) }));
      state.setState({ dialog: { title, message, choices: handlers } });
    });
  }

  return {
    state,
    requestChoice,
    showSuccess: (message) => showToast(message, false),
    showError: (message) => showToast(message, true),
    requestConfirmation: ({ title, message, confirmLabel, cancelLabel, isDestructive }) =>
      requestChoice(
        title,
        [
          { label: confirmLabel, value: true, isDestructive },
          { label: cancelLabel, value: false },
        ],
        message,
      ),
  };
}
