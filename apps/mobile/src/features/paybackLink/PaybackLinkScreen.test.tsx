import { createItem, NO_PAYMENT_METHODS } from '@iou/core';
import { buildItem, buildItemDraft, buildPaybackLink, buildResolvedItem } from '@iou/core/test';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../test/fakes/stubNetwork';
import { advanceTime, pressControl, renderApp } from '../../../test/renderApp';

const item = buildItem({ paybackLinks: [buildPaybackLink()] });
const [link] = item.paybackLinks;
const url = `https://iou.example/p/${link.token}`;
const PATH = `/items/${item.id}/payback-link`;
const PAYPAL_PROFILE = { paymentMethods: { ...NO_PAYMENT_METHODS, paypal: 'aisha' } };

const buildLinkResponse = () => ({ body: { link, url } });
const disconnectDevice = (app) => app.device.connectivity.setValue(false);

function renderSheet(options = {}) {
  const handlers = { [`POST ${PATH}`]: buildLinkResponse, ...options.handlers };
  return renderApp(PATH, { items: [item], ...options, handlers });
}

async function revokeLink() {
  await pressControl('Turn off link');
  await pressControl('Turn off');
}

async function showPaymentMethods() {
  fireEvent(screen.getByLabelText('Show how to pay'), 'valueChange', true);
  await advanceTime();
}

/** `toBeChecked` does not recognise Android's switch, which names its value `on`. */
function isSwitchOn() {
  const { value, on } = screen.getByLabelText('Show how to pay').props;
  return value ?? on;
}

test.each([
  ['Share link', 'share', `About “Concert tickets”: you can answer here, no app needed.\n${url}`],
  [/^Copy link/, 'clipboard', url],
  ['Preview the page', 'url', url],
])('%s passes the URL to the %s service', async (buttonName, effectType, expectedText) => {
  const app = await renderSheet();

  await pressControl(buttonName);

  expect(app.getEffects(effectType)).toEqual([expectedText]);
});

test('shows the expiry date', async () => {
  await renderSheet();

  expect(screen.getByText('Works until Mar 14')).toBeVisible();
});

test('pushes an unsynced item before it requests the link', async () => {
  const app = await renderSheet({
    items: [],
    prepareApp: (app) =>
      app
        .getAccount()
        .store.commitAction((context) => createItem(item.id, buildItemDraft(), context)),
  });

  const routes = app.network.requests.map(({ route }) => route);
  expect(routes.filter((route) => ['POST /sync/push', `POST ${PATH}`].includes(route))).toEqual([
    'POST /sync/push',
    `POST ${PATH}`,
  ]);
});

test('revokes the link after a confirmation', async () => {
  const app = await renderSheet();

  await revokeLink();

  expect(app.getItems()[0].paybackLinks[0].isActive).toBe(false);
  expect(screen.getByText('Link turned off')).toBeVisible();
});

test('says that a revocation waits for the next sync', async () => {
  const app = await renderSheet();
  delete app.network.handlers['POST /sync/push'];

  await revokeLink();

  expect(screen.getByText('The link turns off as soon as this phone syncs.')).toBeVisible();
});

test('does not offer the old link again while its revocation is unsynced', async () => {
  const app = await renderSheet();
  delete app.network.handlers['POST /sync/push'];
  await revokeLink();

  await pressControl('Create a new link');

  expect(screen.getByText('Couldn’t get the link')).toBeVisible();
});

test.each([
  ['was turned off', { isActive: false }],
  ['has expired', { expiresAt: 1 }],
])('says that the earlier link is closed when it %s', async (_description, fields) => {
  await renderSheet({ items: [{ ...item, paybackLinks: [{ ...link, ...fields }] }] });

  expect(screen.getByText('Your earlier link is closed')).toBeVisible();
});

test('says that the link stays closed after Resolve is undone', async () => {
  await renderApp(`/items/${item.id}`, { items: [item] });
  await pressControl('Resolve');
  await pressControl(/Cancelled/);
  await pressControl('Undo');

  await pressControl('Payback link');

  expect(screen.getByText('Your earlier link is closed')).toBeVisible();
});

test('replaces a closed link on request', async () => {
  await renderSheet({
    items: [{ ...item, paybackLinks: [{ ...link, id: 'closed', isActive: false }] }],
  });

  await pressControl('Create a new link');

  expect(screen.getByText(url)).toBeVisible();
});

test('notices a revocation from another device', async () => {
  const app = await renderSheet();
  app.server.writeChanges([{ type: 'paybackLink', record: { ...link, isActive: false } }]);

  await act(() => app.getAccount().sync.syncNow());

  expect(screen.getByText('Link turned off')).toBeVisible();
});

test('says that the device is offline', async () => {
  await renderSheet({ prepareApp: disconnectDevice });

  expect(screen.getByText('You’re offline')).toBeVisible();
});

test('gets the link on reconnection', async () => {
  const app = await renderSheet({ prepareApp: disconnectDevice });

  act(() => app.device.connectivity.setValue(true));
  await advanceTime();

  expect(screen.getByText(url)).toBeVisible();
});

test('retries after a server error', async () => {
  const handlers = { [`POST ${PATH}`]: () => buildErrorResponse(500, 'internal_error') };
  const app = await renderSheet({ handlers });
  app.network.handlers[`POST ${PATH}`] = buildLinkResponse;

  await pressControl('Try again');

  expect(screen.getByText(url)).toBeVisible();
});

test.each([
  ['resolved', buildResolvedItem({ id: item.id })],
  ['payable', buildItem({ id: item.id, direction: 'payable' })],
])('offers no link for a %s item', async (_description, unlinkableItem) => {
  await renderSheet({ items: [unlinkableItem] });

  expect(screen.getByText('No link for this item')).toBeVisible();
});

test('saves the payment methods switch', async () => {
  const app = await renderSheet({ profile: PAYPAL_PROFILE });
  app.network.handlers[`PATCH ${PATH}`] = (fields) => {
    app.server.writeChanges([{ type: 'paybackLink', record: { ...link, ...fields } }]);
    return {};
  };

  await showPaymentMethods();

  expect(isSwitchOn()).toBe(true);
});

test('reverts the payment methods switch when the request fails', async () => {
  const app = await renderSheet({ profile: PAYPAL_PROFILE });

  await showPaymentMethods();

  expect(isSwitchOn()).toBe(false);
  expect(app.getEffects('toast')).toEqual(['Not saved. Check your connection and try again.']);
});

test("asks for a payment method when none accepts the item's currency", async () => {
  await renderSheet({ profile: PAYPAL_PROFILE, items: [{ ...item, currency: 'PKR' }] });

  expect(screen.getByText('Add a way to get paid in PKR.')).toBeVisible();
});
