import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { PanelProps } from './panelProps';

export function PhotosSection({ services: { imagePicker } }: PanelProps): ReactNode {
  const { outcome } = useStore(imagePicker.state);
  return (
    <section>
      <h2>Photos</h2>
      <label>
        <input
          type="checkbox"
          checked={outcome === 'permission_denied'}
          onChange={({ target }) =>
            imagePicker.state.setState({ outcome: target.checked ? 'permission_denied' : 'picked' })
          }
        />
        Deny camera and library
      </label>
    </section>
  );
}
