import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { PanelProps } from './panelProps';

/** Splitting on a capture group puts the URLs at the odd indexes. */
function LinkedText({ text }: { text: string }): ReactNode {
  return text.split(/(https?:\/\/\S+)/).map((part, index) =>
    index % 2 === 1 ? (
      <a key={index} href={part} target="_blank" rel="noreferrer">
        {part}
      </a>
    ) : (
      part
    ),
  );
}

export function EffectsSection({ services }: PanelProps): ReactNode {
  const effects = useStore(services.effects).filter(({ type }) => type !== 'toast');
  return (
    <section>
      <h2>Sent outside the app</h2>
      <ul>
        {effects.map(({ type, text }, index) => (
          <li key={index}>
            <b>{type}</b> <LinkedText text={text} />
          </li>
        ))}
      </ul>
    </section>
  );
}
