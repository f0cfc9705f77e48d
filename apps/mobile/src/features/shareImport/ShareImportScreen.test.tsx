import { act, screen } from '@testing-library/react-native';
import {
  RECOGNITION_DURATION_MS,
  SAMPLE_IMAGE_URIS,
} from '../../../../../dev/mobile/fakes/fakeTextRecognizer';
import { buildEntitlementChange, CREDENTIALS } from '../../../test/createTestApp';
import { advanceTime, pressControl, renderApp } from '../../../test/renderApp';

const NOTE = { type: 'text', text: 'Sam owes me 50 & a coffee' };
const SCREENSHOT = { type: 'image', imageUri: SAMPLE_IMAGE_URIS.chat };

/** Starts the app as the share sheet does. */
const startWithContent = (content, options = {}) =>
  renderApp('/', {
    ...options,
    prepareApp: (app) => app.services.shareInbox.receiveContent(content),
  });

async function startWithScreenshot(content = SCREENSHOT, options = {}) {
  const app = await startWithContent(content, options);
  await advanceTime(RECOGNITION_DURATION_MS);
  return app;
}

function getQuickAddText(app) {
  const { pathname, searchParams } = new URL(app.getPathnameWithParams(), 'https://app.test');
  return pathname === '/quick-add' ? searchParams.get('text') : null;
}

test('prefills Quick Add with text shared on a cold start', async () => {
  const app = await startWithContent(NOTE);

  expect(getQuickAddText(app)).toBe(NOTE.text);
});

test('prefills Quick Add with text shared while the app runs', async () => {
  const app = await renderApp('/', { tier: 'free' });

  act(() => app.services.shareInbox.receiveContent(NOTE));
  await advanceTime();

  expect(getQuickAddText(app)).toBe(NOTE.text);
});

test('keeps shared content until the user has signed in', async () => {
  const app = await startWithContent(NOTE, { isSignedIn: false });

  await act(() => app.session.signIn(CREDENTIALS));
  await advanceTime();

  expect(getQuickAddText(app)).toBe(NOTE.text);
});

test('asks a signed-out user to sign in', async () => {
  await startWithContent(NOTE, { isSignedIn: false });

  expect(screen.getByText('Received. Sign in to add it.')).toBeVisible();
});

test('shows progress while a screenshot is read', async () => {
  await startWithContent(SCREENSHOT);

  expect(screen.getByText(/Reading the screenshot/)).toBeVisible();
});

test("prefills the screenshot's best match with its sender", async () => {
  const app = await startWithScreenshot();

  await pressControl('Use this message');

  expect(getQuickAddText(app)).toBe(
    "Sam Rivera: “I'll send you the $60 for the tickets on Friday”",
  );
});

test('prefills another message that the user picks', async () => {
  const app = await startWithScreenshot();

  await pressControl(/your charger/, 'radio');
  await pressControl('Use this message');

  expect(getQuickAddText(app)).toBe('Sam Rivera: “Also I still have your charger”');
});

test("prefills the chat's other person for the user's own message", async () => {
  await startWithScreenshot();

  await pressControl(/No rush/, 'radio');
  await pressControl('Use this message');

  expect(screen.getByDisplayValue('Sam Rivera')).toBeVisible();
});

test('saves nothing without a press', async () => {
  const app = await startWithContent(NOTE);

  expect(app.getItems()).toEqual([]);
});

test('clears the shared content when the sheet closes', async () => {
  const app = await startWithScreenshot();

  await pressControl('Close');

  expect(app.services.shareInbox.getContent()).toBeNull();
});

test.each([
  ['landscape', 'No message found'],
  ['arabicChat', 'Couldn’t read these messages'],
])('explains the sample image %s with "%s"', async (sampleName, expectedTitle) => {
  await startWithScreenshot({ type: 'image', imageUri: SAMPLE_IMAGE_URIS[sampleName] });

  expect(screen.getByText(expectedTitle)).toBeVisible();
});

test('explains an image that cannot be decoded', async () => {
  const app = await renderApp('/', {
    prepareApp: ({ services }) => (services.reportError = jest.fn()),
  });

  act(() =>
    app.services.shareInbox.receiveContent({ type: 'image', imageUri: SAMPLE_IMAGE_URIS.corrupt }),
  );
  await advanceTime(RECOGNITION_DURATION_MS);

  expect(screen.getByText('Couldn’t open this image')).toBeVisible();
});

test("sends a free user's screenshot to the Paywall", async () => {
  const app = await startWithScreenshot(SCREENSHOT, { tier: 'free' });

  await pressControl('Unlock screenshots');

  expect(app.getPathnameWithParams()).toBe('/paywall?feature=screenshotImport');
});

test('reads a locked screenshot after an upgrade', async () => {
  const app = await startWithScreenshot(SCREENSHOT, { tier: 'free' });

  app.server.writeChanges([buildEntitlementChange('pro')]);
  await act(() => app.getAccount().sync.syncNow());
  await advanceTime(RECOGNITION_DURATION_MS);

  expect(screen.getByText('Best match')).toBeVisible();
});

test('reads a screenshot picked in the app', async () => {
  await renderApp('/share-import');

  await pressControl('Choose a screenshot');
  await advanceTime(RECOGNITION_DURATION_MS);

  expect(screen.getByRole('radio', { name: /\$60/, checked: true })).toBeVisible();
});

test('prefills a pasted message on the free tier', async () => {
  const app = await renderApp('/share-import', { tier: 'free' });
  await app.services.clipboard.copyText(NOTE.text);

  await pressControl('Paste a message');

  expect(getQuickAddText(app)).toBe(NOTE.text);
});
