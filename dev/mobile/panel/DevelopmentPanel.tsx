import type { ReactNode } from 'react';
import { BillingSection } from './BillingSection';
import { CaptureSection } from './CaptureSection';
import { DeviceSection } from './DeviceSection';
import { EffectsSection } from './EffectsSection';
import { NotificationsSection } from './NotificationsSection';
import type { PanelProps } from './panelProps';
import { PhotosSection } from './PhotosSection';
import { WidgetsSection } from './WidgetsSection';

/** Controls the fakes, and shows what they would have done on a phone. */
export function DevelopmentPanel(props: PanelProps): ReactNode {
  return (
    <>
      <strong>Development panel</strong>
      <DeviceSection {...props} />
      <BillingSection {...props} />
      <PhotosSection {...props} />
      <EffectsSection {...props} />
      <NotificationsSection {...props} />
      <CaptureSection {...props} />
      <WidgetsSection {...props} />
    </>
  );
}
