import { registerRootComponent } from 'expo';
import { createNativeServices } from './src/adapters/createNativeServices';
import { reloadOnTimeZoneChange } from './src/adapters/timeZoneReload';
import { AppRoot } from './src/AppRoot';
import { startNotifications } from './src/features/notifications/startNotifications';
import { startWidgets } from './src/features/widgets/startWidgets';
import { createSession } from './src/session/session';

const services = createNativeServices();
const session = createSession(services);
startNotifications(services, session);
startWidgets(services, session);
reloadOnTimeZoneChange(services);

registerRootComponent(() => <AppRoot services={services} session={session} />);
