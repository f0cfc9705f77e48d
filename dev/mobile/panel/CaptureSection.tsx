import type { ReactNode } from 'react';
import type { PanelProps } from './panelProps';

export function CaptureSection(_props: PanelProps): ReactNode {
  return null;
}
