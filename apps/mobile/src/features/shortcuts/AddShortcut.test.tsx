import { act } from '@testing-library/react-native';
import { CREDENTIALS } from '../../../test/createTestApp';
import { advanceTime, renderApp } from '../../../test/renderApp';

const pressShortcut = ({ services }) =>
  services.launcherShortcuts.state.setState({ hasPendingPress: true });

test('offers Add in the launcher menu', async () => {
  const { services } = await renderApp('/');

  expect(services.launcherShortcuts.state.getState().title).toBe('Add');
});

test('opens Quick Add when the shortcut starts the app', async () => {
  const app = await renderApp('/', { prepareApp: pressShortcut });

  expect(app.getPathname()).toBe('/quick-add');
});

test('opens Quick Add after the sign-in that the shortcut required', async () => {
  const app = await renderApp('/', { isSignedIn: false, prepareApp: pressShortcut });

  await act(() => app.session.signIn(CREDENTIALS));
  await advanceTime();

  expect(app.getPathname()).toBe('/quick-add');
});
