import { act, screen } from '@testing-library/react-native';
import { CREDENTIALS } from '../../../test/createTestApp';
import { buildErrorResponse } from '../../../test/fakes/stubNetwork';
import { pressControl, renderApp } from '../../../test/renderApp';

const IDENTITY_HANDLER = {
  'POST /dev/identity-token': () => ({ body: { identityToken: 'token' } }),
};

async function signInWithGoogle() {
  await pressControl('Sign in with Google');
  await pressControl('New account');
}

test('opens Home after a sign-in', async () => {
  const handlers = { ...IDENTITY_HANDLER, 'POST /auth/google': () => ({ body: CREDENTIALS }) };
  const app = await renderApp('/', { isSignedIn: false, handlers });

  await signInWithGoogle();

  expect(app.getPathname()).toBe('/');
});

test('asks for a connection while offline', async () => {
  await renderApp('/', {
    isSignedIn: false,
    prepareApp: (app) => app.device.connectivity.setValue(false),
  });

  expect(screen.getByText('Connect to sign in.')).toBeVisible();
});

test('offers a retry when the server is unreachable', async () => {
  await renderApp('/', { isSignedIn: false, handlers: IDENTITY_HANDLER });

  await signInWithGoogle();

  expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
});

test('asks for a new sign-in when the server refuses the session', async () => {
  const app = await renderApp('/');
  app.network.handlers['GET /sync/pull'] = () => buildErrorResponse(401, 'invalid_session');

  await act(() => app.getAccount().sync.syncNow());

  expect(screen.getByText(/Please sign in again/)).toBeVisible();
});
