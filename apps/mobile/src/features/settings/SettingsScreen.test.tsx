import { buildItem } from '@iou/core/test';
import { screen } from '@testing-library/react-native';
import { pickValue, pressControl, renderApp, typeText } from '../../../test/renderApp';

test('saves the name', async () => {
  await renderApp('/settings', { profile: { displayName: '' } });

  await pressControl(/Add your name/);
  await typeText('Name', ' Aisha K ');
  await pressControl('Save');

  expect(screen.getByText('Aisha K')).toBeVisible();
});

test('saves the digest time', async () => {
  const app = await renderApp('/settings');

  await pressControl(/Digest time/);
  await pickValue('time', '18:30');

  expect(app.getDataset().profile?.digestTime).toBe('18:30');
});

test('saves the default currency', async () => {
  const app = await renderApp('/settings');

  await pressControl(/Default currency/);
  await pressControl(/EUR/, 'radio');

  expect(app.getDataset().profile?.defaultCurrency).toBe('EUR');
});

test('applies the dark appearance at once', async () => {
  await renderApp('/settings');

  await pressControl(/Appearance/);
  await pressControl('Dark', 'radio');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#EFF3F0' });
});

test.each([
  ['free', 'Free plan, room for 9 more items'],
  ['pro', 'Yearly plan'],
  ['lapsed', 'Pro has ended. Everything you added is still here.'],
])('describes the plan of a %s user', async (tier, expectedText) => {
  await renderApp('/settings', { tier, items: [buildItem()] });

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('opens the Paywall from the plan', async () => {
  const app = await renderApp('/settings');

  await pressControl(/IOU Pro/);

  expect(app.getPathname()).toBe('/paywall');
});

test("opens the system's settings when notifications are denied", async () => {
  const app = await renderApp('/settings', {
    prepareApp: ({ services }) => services.notifications.permission.setState('denied', true),
  });

  await pressControl('Off');

  expect(app.getEffects('url')).toEqual(['app-settings:']);
});

test.each(['free', 'lapsed'])('exports the data of a %s user as JSON', async (tier) => {
  const app = await renderApp('/settings', { tier, items: [buildItem({ title: 'Dinner' })] });

  await pressControl(/Export my data/);

  const [fileName, ...lines] = app.getEffects('file')[0].split('\n');
  expect(fileName).toBe('iou-2027-01-13.json');
  expect(JSON.parse(lines.join('')).items).toMatchObject([{ title: 'Dinner' }]);
});

test('reports an export that fails', async () => {
  const app = await renderApp('/settings');
  app.services.shareSheet.shareFile = () => Promise.reject(new Error('No space left on device'));
  app.services.reportError = jest.fn();

  await pressControl(/Export my data/);

  expect(app.getEffects('toast')).toEqual(['Couldn’t export. Free up space and try again.']);
});

test("opens the privacy policy in the app's language", async () => {
  const app = await renderApp('/settings');

  await pressControl('Privacy policy');

  expect(app.getEffects('url')).toEqual(['https://api.example/privacy?lang=en']);
});
