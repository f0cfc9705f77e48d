export type SharedContent = { type: 'text'; text: string } | { type: 'image'; imageUri: string };

/** Holds what another app shared until it is cleared, so it outlasts a cold start and sign-in. */
export interface ShareInbox {
  getContent(): SharedContent | null;
  /** Also deletes a shared image's file. */
  clearContent(): void;
  /** Calls `onShare` when content arrives while the app is running. */
  subscribe(onShare: () => void): () => void;
}
