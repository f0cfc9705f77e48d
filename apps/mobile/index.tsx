import { registerRootComponent } from 'expo';
import { createNativeServices } from './src/adapters/createNativeServices';
import { AppRoot } from './src/AppRoot';
import { createSession } from './src/session/session';

const services = createNativeServices();
const session = createSession(services);

registerRootComponent(() => <AppRoot services={services} session={session} />);
