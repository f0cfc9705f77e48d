import { resolveAppUrl } from '@iou/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { DictationFailure } from '../../../apps/mobile/src/services/speechRecognizer';
import { SAMPLE_IMAGE_URIS } from '../fakes/fakeTextRecognizer';
import type { PanelProps } from './panelProps';

const SAMPLE_CHAT = [
  '[1/13/27, 9:40 AM] Mike Chen: Thanks for covering dinner',
  "[1/13/27, 9:42 AM] Mike Chen: I'll pay you back the $45 on Friday",
].join('\n');
const DICTATION_FAILURES: DictationFailure[] = [
  'no_speech',
  'permission_denied',
  'offline',
  'unavailable',
];

export function CaptureSection({ services }: PanelProps): ReactNode {
  const { shareInbox, speechRecognizer, launcherShortcuts } = services;
  const [text, setText] = useState(SAMPLE_CHAT);
  const [url, setUrl] = useState('iou://quick-add?text=Sam owes me 50');
  const speech = useStore(speechRecognizer.state);
  const shortcut = useStore(launcherShortcuts.state);
  return (
    <section>
      <h2>Share into the app</h2>
      <textarea
        aria-label="Text to share"
        rows={3}
        cols={44}
        value={text}
        onChange={({ target }) => setText(target.value)}
      />
      <button onClick={() => shareInbox.receiveContent({ type: 'text', text })}>Share text</button>
      {Object.entries(SAMPLE_IMAGE_URIS).map(([name, imageUri]) => (
        <button key={name} onClick={() => shareInbox.receiveContent({ type: 'image', imageUri })}>
          Share image: {name}
        </button>
      ))}

      <h2>Dictation</h2>
      <input
        aria-label="Spoken text"
        value={speech.spokenText}
        onChange={({ target }) => speechRecognizer.state.setState({ spokenText: target.value })}
      />
      <select
        aria-label="Dictation outcome"
        onChange={({ target }) =>
          speechRecognizer.state.setState({
            failure: DICTATION_FAILURES.find((failure) => failure === target.value) ?? null,
          })
        }
      >
        {['recognized', ...DICTATION_FAILURES].map((outcome) => (
          <option key={outcome}>{outcome}</option>
        ))}
      </select>

      <h2>Links and shortcuts</h2>
      <input
        aria-label="App URL"
        size={34}
        value={url}
        onChange={({ target }) => setUrl(target.value)}
      />
      <button onClick={() => router.navigate(resolveAppUrl(url) ?? '/')}>Open URL</button>
      {shortcut.title !== null && (
        <button onClick={() => launcherShortcuts.state.setState({ hasPendingPress: true })}>
          Launcher shortcut: {shortcut.title}
        </button>
      )}
    </section>
  );
}
