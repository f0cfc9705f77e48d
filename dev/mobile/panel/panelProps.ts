import type { Session } from '../../../apps/mobile/src/session/session';
import type { DeviceControls } from '../browser/simulatedDevice';
import type { FakeServices } from '../fakes/createFakeServices';

export interface PanelProps {
  services: FakeServices;
  session: Session;
  controls: DeviceControls;
}
