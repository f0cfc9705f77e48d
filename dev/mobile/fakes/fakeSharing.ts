import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clipboard, ShareSheet, UrlOpener } from '../../../apps/mobile/src/services/sharing';
import type { FakeEnvironment } from './fakeEnvironment';

export interface FakeShareSheet extends ShareSheet {
  state: StoreApi<{ outcome: 'shared' | 'dismissed' | 'unknown' }>;
}

export function createFakeShareSheet({ recordEffect }: FakeEnvironment): FakeShareSheet {
  const state: FakeShareSheet['state'] = createStore(() => ({ outcome: 'shared' }));
  return {
    state,
    shareText(text) {
      const { outcome } = state.getState();
      if (outcome !== 'dismissed') recordEffect('share', text);
      return Promise.resolve(outcome);
    },
    shareFile({ name, content }) {
      recordEffect('file', `${name}\n${content}`);
      return Promise.resolve();
    },
  };
}

export function createFakeClipboard({ recordEffect }: FakeEnvironment): Clipboard {
  let content = '';
  return {
    copyText(text) {
      content = text;
      recordEffect('clipboard', text);
      return Promise.resolve();
    },
    readText: () => Promise.resolve(content),
  };
}

export function createFakeUrlOpener({ recordEffect }: FakeEnvironment): UrlOpener {
  return {
    openUrl(url) {
      recordEffect('url', url);
      return Promise.resolve(true);
    },
    openAppSettings() {
      recordEffect('url', 'app-settings:');
      return Promise.resolve();
    },
  };
}
