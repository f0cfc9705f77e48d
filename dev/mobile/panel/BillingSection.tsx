import type { ReactNode } from 'react';
import type { PanelProps } from './panelProps';

export function BillingSection(_props: PanelProps): ReactNode {
  return null;
}
