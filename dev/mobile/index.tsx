import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { router } from 'expo-router';
import { createRoot } from 'react-dom/client';
import { AppRoot } from '../../apps/mobile/src/AppRoot';
import { startNotifications } from '../../apps/mobile/src/features/notifications/startNotifications';
import { startWidgets } from '../../apps/mobile/src/features/widgets/startWidgets';
import { createSession } from '../../apps/mobile/src/session/session';
import { startFontScaling } from './browser/browserFontScale';
import { browserLayoutDirection } from './browser/browserLayoutDirection';
import { browserLocalization } from './browser/browserLocalization';
import { browserSheetPresenter } from './browser/browserSheetPresenter';
import { createSimulatedDevice } from './browser/simulatedDevice';
import { createFakeServices } from './fakes/createFakeServices';
import { createFakeEnvironment } from './fakes/fakeEnvironment';
import { FakeOverlayHost } from './fakes/FakeOverlayHost';
import { DevelopmentPanel } from './panel/DevelopmentPanel';
import type { PanelProps } from './panel/panelProps';

declare global {
  /** Lets a browser test, or the console, do what the panel does. */
  var preview: PanelProps & { router: typeof router };
}

const apiUrl = localStorage.getItem('development/api-url') ?? 'http://localhost:3000';
const device = createSimulatedDevice(apiUrl);
const services = createFakeServices(createFakeEnvironment(device.services), {
  layoutDirection: browserLayoutDirection,
  localization: browserLocalization,
  sheetPresenter: browserSheetPresenter,
});
const session = createSession(services);
startNotifications(services, session);
startWidgets(services, session);
startFontScaling(device.controls);
globalThis.preview = { services, session, controls: device.controls, router };

const overlay = <FakeOverlayHost overlays={services.overlays} />;
registerRootComponent(() => <AppRoot services={services} session={session} overlay={overlay} />);

const panelElement = document.getElementById('panel');
if (panelElement) createRoot(panelElement).render(<DevelopmentPanel {...globalThis.preview} />);
