import { createStore } from 'zustand/vanilla';
import type { SharedContent, ShareInbox } from '../../../apps/mobile/src/services/shareInbox';
import type { FakeEnvironment } from './fakeEnvironment';

interface FakeShareInbox extends ShareInbox {
  /** Does what another app's share sheet would. */
  receiveContent: (content: SharedContent) => void;
}

export function createFakeShareInbox(_environment: FakeEnvironment): FakeShareInbox {
  const state = createStore<{ content: SharedContent | null }>(() => ({ content: null }));
  return {
    receiveContent: (content) => state.setState({ content }),
    getContent: () => state.getState().content,
    clear: () => state.setState({ content: null }),
    subscribe: (onShare) =>
      state.subscribe(({ content }) => {
        if (content) onShare();
      }),
  };
}
