import { registerRootComponent } from 'expo';
import { createNativeServices } from './src/adapters/createNativeServices';
import { AppRoot } from './src/AppRoot';
import { startNotifications } from './src/features/notifications/startNotifications';
import { createSession } from './src/session/session';

const services = createNativeServices();
const session = createSession(services);
startNotifications(services, session);

registerRootComponent(() => <AppRoot services={services} session={session} />);
