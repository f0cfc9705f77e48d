import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import type { TestAppOptions } from '../../../test/createTestApp';
import { buildErrorResponse } from '../../../test/fakes/stubNetwork';
import { advanceTime, pressControl, renderApp, type TestApp } from '../../../test/renderApp';
import {
  getSubmittedReceipts,
  grantPurchases,
  PURCHASE_ROUTE,
  RECEIPT,
} from '../../../test/stubPurchases';

/** Opens the Paywall over Home, for a free user whose purchases the server grants. */
async function openPaywall(
  options: TestAppOptions & { query?: string; prepareApp?: (app: TestApp) => unknown } = {},
) {
  const app = await renderApp('/', { tier: 'free', ...options });
  if (!options.handlers) grantPurchases(app);
  act(() => router.push(`/paywall${options.query ?? ''}`));
  await advanceTime();
  return app;
}

test.each([
  ['?feature=attachments', 'Attach photos and receipts.'],
  ['?feature=insights', 'See what you got back with Insights.'],
  ['?feature=constructor', 'Get it all back. Go Pro.'],
  ['', 'Get it all back. Go Pro.'],
])('heads /paywall%s with "%s"', async (query, headline) => {
  await openPaywall({ query });

  expect(screen.getByRole('heading', { name: headline })).toBeVisible();
});

test.each(['free', 'lapsed'] as const)(
  "offers a %s user three plans at the store's prices",
  async (tier) => {
    await openPaywall({ tier });

    expect(screen.getByRole('radio', { name: 'Yearly' })).toHaveTextContent(/\$19\.99/);
    expect(screen.getByRole('radio', { name: 'Monthly' })).toHaveTextContent(/\$2\.99/);
    expect(screen.getByRole('radio', { name: 'Lifetime' })).toHaveTextContent(/\$49\.99/);
  },
);

test('buys the selected plan', async () => {
  const app = await openPaywall();

  await pressControl(/Lifetime/, 'radio');
  await pressControl('Continue');

  expect(getSubmittedReceipts(app)[0]).toMatchObject({ product: 'lifetime' });
});

test('closes once the purchased entitlement is synced', async () => {
  const app = await openPaywall();

  await pressControl('Continue');

  expect([app.getPathname(), app.getDataset().entitlement?.isActive]).toEqual(['/', true]);
});

test.each([
  ['refuse', 'Your payment method was declined.'],
  ['cancel', 'Purchase cancelled. You weren’t charged.'],
  ['defer', /waiting for approval/],
] as const)(
  'explains the store outcome "%s" and leaves the tier unchanged',
  async (behavior, message) => {
    const app = await openPaywall();
    app.services.billing.state.setState({ behavior });

    await pressControl('Continue');

    expect(screen.getByText(message)).toBeVisible();
    expect(app.getDataset().entitlement).toBeNull();
  },
);

test.each([
  [409, 'purchase_of_other_account', /belongs to another IOU account/],
  [422, 'invalid_receipt', /didn’t recognise this purchase/],
  [503, 'store_unavailable', /no need to pay again/],
])("explains the server's %i %s", async (status, code, message) => {
  await openPaywall({ handlers: { [PURCHASE_ROUTE]: () => buildErrorResponse(status, code) } });

  await pressControl('Continue');

  expect(screen.getByText(message)).toBeVisible();
});

test('prevents a second payment while the first is unconfirmed', async () => {
  await openPaywall({
    handlers: { [PURCHASE_ROUTE]: () => buildErrorResponse(503, 'store_unavailable') },
  });

  await pressControl('Continue');

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('closes when a deferred purchase is approved', async () => {
  const app = await openPaywall();
  app.services.billing.state.setState({ behavior: 'defer' });
  await pressControl('Continue');

  app.services.billing.approveDeferredPurchase();
  await advanceTime();

  expect(app.getPathname()).toBe('/');
});

test('shows progress until the store returns its prices', async () => {
  await openPaywall({
    prepareApp: ({ services }) =>
      jest.spyOn(services.billing, 'getOffers').mockReturnValue(new Promise(() => undefined)),
  });

  expect(screen.getByText('Getting prices…')).toBeVisible();
});

test('loads the plans on retry after the store was unavailable', async () => {
  const app = await openPaywall({
    prepareApp: ({ services }) => services.billing.state.setState({ behavior: 'unavailable' }),
  });
  app.services.billing.state.setState({ behavior: 'grant' });

  await pressControl('Try again');

  expect(screen.getByRole('radio', { name: /Yearly/ })).toBeChecked();
});

test('disables the purchase while offline', async () => {
  await openPaywall({ prepareApp: ({ device }) => device.connectivity.setValue(false) });

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test("restores the store account's purchase", async () => {
  const app = await openPaywall();
  app.services.billing.state.setState({ ownedReceipts: [RECEIPT] });

  await pressControl('Restore');

  expect(app.getEffects('toast')).toEqual(['Welcome to IOU Pro']);
});

test('says when there is nothing to restore', async () => {
  await openPaywall();

  await pressControl('Restore');

  expect(screen.getByText(/no active purchase to restore/)).toBeVisible();
});

test('restores a plan that the store reports as already owned', async () => {
  const app = await openPaywall();
  app.services.billing.state.setState({ ownedReceipts: [RECEIPT] });
  jest.spyOn(app.services.billing, 'startCheckout').mockResolvedValue({ status: 'already_owned' });

  await pressControl('Continue');

  expect(getSubmittedReceipts(app)).toEqual([RECEIPT]);
});

test.each([
  ['Terms', 'https://api.example/terms?lang=en'],
  ['Privacy', 'https://api.example/privacy?lang=en'],
])("opens the %s page in the app's language", async (name, url) => {
  const app = await openPaywall();

  await pressControl(name, 'link');

  expect(app.getEffects('url')).toEqual([url]);
});

test("sends a subscriber to the store's subscription settings", async () => {
  const app = await openPaywall({ tier: 'pro' });

  await pressControl('Manage subscription');

  expect(app.getEffects('store')).toEqual(['manage yearly']);
});
