import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { CREDENTIALS } from '../../../test/createTestApp';
import { advanceTime, pressControl, renderApp } from '../../../test/renderApp';

const QUICK_ADD_URL = 'iou://quick-add?text=Sam%20%26%20Al%20owe%2050%25';

beforeEach(() => Linking.addEventListener.mockClear());

async function receiveUrl(url) {
  for (const [, listener] of Linking.addEventListener.mock.calls)
    await act(async () => listener({ url }));
  await advanceTime();
}

async function signIn({ session }) {
  await act(() => session.signIn(CREDENTIALS));
  await advanceTime();
}

test('opens the link that started the app after the sign-in', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(QUICK_ADD_URL);
  const app = await renderApp('/', { isSignedIn: false });

  await signIn(app);

  expect(screen.getByDisplayValue('Sam & Al owe 50%')).toBeVisible();
});

test('opens a link received on the sign-in screen after the sign-in', async () => {
  const app = await renderApp('/', { isSignedIn: false });

  await receiveUrl(QUICK_ADD_URL);
  await signIn(app);

  expect(screen.getByDisplayValue('Sam & Al owe 50%')).toBeVisible();
});

test("does not repeat a signed-in user's link at the next sign-in", async () => {
  Linking.getInitialURL.mockResolvedValueOnce(QUICK_ADD_URL);
  const app = await renderApp('/');

  await act(() => app.session.signOut());
  await signIn(app);

  expect(app.getPathname()).toBe('/');
});

test('returns to Home from a deferred link', async () => {
  const app = await renderApp('/', { isSignedIn: false });
  await receiveUrl(QUICK_ADD_URL);
  await signIn(app);

  await pressControl('Close');

  expect(app.getPathname()).toBe('/');
});

test('prefills Quick Add from a link while signed in', async () => {
  await renderApp('/');

  await receiveUrl(QUICK_ADD_URL);

  expect(screen.getByDisplayValue('Sam & Al owe 50%')).toBeVisible();
});

test('shows the not-found screen for an unknown link', async () => {
  await renderApp('/');

  await receiveUrl('iou://nowhere');

  expect(screen.getByText('This link leads nowhere')).toBeVisible();
});
