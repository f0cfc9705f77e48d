import { screen } from '@testing-library/react-native';
import { CREDENTIALS } from '../../../test/createTestApp';
import { buildErrorResponse } from '../../../test/fakes/stubNetwork';
import { advanceTime, pressControl, renderApp, typeText } from '../../../test/renderApp';

const EMAIL = 'aisha@example.com';
const CODE_ROUTE = 'POST /auth/email/code';
const SIGN_IN_ROUTE = 'POST /auth/email';

async function requestCode({ email = EMAIL, handlers = {} } = {}) {
  const app = await renderApp('/sign-in/email', {
    isSignedIn: false,
    handlers: {
      [CODE_ROUTE]: () => ({ status: 204 }),
      [SIGN_IN_ROUTE]: ({ code }) =>
        code === '123456' ? { body: CREDENTIALS } : buildErrorResponse(400, 'code_incorrect'),
      ...handlers,
    },
  });
  await typeText('Email', email);
  await pressControl('Send code');
  const getBodies = (route: string) =>
    app.network.requests.filter((request) => request.route === route).map(({ body }) => body);
  return { ...app, getBodies };
}

test("requests a code in the app's language", async () => {
  const app = await requestCode({ email: ` ${EMAIL} ` });

  expect(app.getBodies(CODE_ROUTE)).toEqual([{ email: EMAIL, locale: 'en' }]);
});

test('keeps a plus sign in the address', async () => {
  const app = await requestCode({ email: 'aisha+iou@example.com' });

  await typeText('Six-digit code', '123456');

  expect(app.getBodies(SIGN_IN_ROUTE)).toMatchObject([{ email: 'aisha+iou@example.com' }]);
});

test('refuses an invalid address without a request', async () => {
  const app = await requestCode({ email: 'aisha@example' });

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter an email address/);
  expect(app.getBodies(CODE_ROUTE)).toEqual([]);
});

test.each([
  ['is unreachable', undefined, 'Couldn’t reach the server.'],
  ['limits the rate', () => buildErrorResponse(429, 'rate_limited'), /Too many attempts/],
])('keeps the address when the server %s', async (_description, handler, expectedMessage) => {
  await requestCode({ handlers: { [CODE_ROUTE]: handler } });

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
});

test.each(['123456', '123 456', '١٢٣٤٥٦', 'Your sign-in code is: 123456'])(
  'opens Home as soon as the code is entered as "%s"',
  async (text) => {
    const app = await requestCode();

    await typeText('Six-digit code', text);

    expect(app.getPathname()).toBe('/');
  },
);

test('sends no incomplete code', async () => {
  const app = await requestCode();

  await typeText('Six-digit code', '12345');

  expect(app.getBodies(SIGN_IN_ROUTE)).toEqual([]);
});

test('reports an incorrect code', async () => {
  await requestCode();

  await typeText('Six-digit code', '654321');

  expect(screen.getByRole('alert')).toHaveTextContent(/That code isn’t right/);
});

test('offers no new code in the first 30 seconds', async () => {
  await requestCode();

  await advanceTime(29_000);

  expect(screen.queryByText('Send a new code')).toBeNull();
});

test('sends a new code on request after 30 seconds', async () => {
  const app = await requestCode();
  await advanceTime(30_000);

  await pressControl('Send a new code');

  expect(app.getBodies(CODE_ROUTE)).toHaveLength(2);
});

test('offers a new code at once when the code has expired', async () => {
  await requestCode({
    handlers: { [SIGN_IN_ROUTE]: () => buildErrorResponse(400, 'code_expired') },
  });

  await typeText('Six-digit code', '123456');

  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeVisible();
});

test('asks for the address when the code screen opens without one', async () => {
  const app = await renderApp('/sign-in/code', { isSignedIn: false });

  expect(app.getPathname()).toBe('/sign-in/email');
});
