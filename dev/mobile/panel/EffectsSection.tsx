import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { PanelProps } from './panelProps';

export function EffectsSection({ services }: PanelProps): ReactNode {
  const effects = useStore(services.effects).filter(({ type }) => type !== 'toast');
  return (
    <section>
      <h2>Sent outside the app</h2>
      <ul>
        {effects.map(({ type, text }, index) => (
          <li key={index}>
            <b>{type}</b>{' '}
            {/^https?:\S+$/.test(text) ? (
              <a href={text} target="_blank" rel="noreferrer">
                {text}
              </a>
            ) : (
              text
            )}
          </li>
        ))}
      </ul>
    </section>
  );
}
