import type { ReactNode } from 'react';
import type { PanelProps } from './panelProps';

export function WidgetsSection(_props: PanelProps): ReactNode {
  return null;
}
