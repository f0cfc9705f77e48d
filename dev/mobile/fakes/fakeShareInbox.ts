import { createStore } from 'zustand/vanilla';
import type { SharedContent, ShareInbox } from '../../../apps/mobile/src/services/shareInbox';

interface FakeShareInbox extends ShareInbox {
  /** Does what another app's share sheet would. */
  receiveContent: (content: SharedContent) => void;
}

export function createFakeShareInbox(): FakeShareInbox {
  const state = createStore<{ content: SharedContent | null }>(() => ({ content: null }));
  return {
    receiveContent: (content) => state.setState({ content }),
    getContent: () => state.getState().content,
    clearContent: () => state.setState({ content: null }),
    subscribe: (onShare) =>
      state.subscribe(({ content }) => {
        if (content) onShare();
      }),
  };
}
