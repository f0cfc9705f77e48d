import type { ReactNode } from 'react';
import type { PanelProps } from './panelProps';

export function NotificationsSection(_props: PanelProps): ReactNode {
  return null;
}
