import { randomUUID } from 'node:crypto';
import { buildItem, USER_ID } from '@iou/core/test';
import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../test/fakes/stubNetwork';
import { pressControl, renderApp, type TestApp } from '../../../test/renderApp';

const ITEM = buildItem();
const DELETION_ROUTE = 'DELETE /account';

async function getUserKeys(app: TestApp) {
  return (await app.services.storage.getKeys()).filter((key) => key.includes(USER_ID));
}

async function commitOffline(app: TestApp) {
  delete app.network.handlers['POST /sync/push'];
  await app.getAccount().store.commitAction(() => [{ type: 'deleteItem', itemId: ITEM.id }]);
}

function addPendingPhoto({ services }: TestApp) {
  const key = { userId: USER_ID, itemId: ITEM.id, id: randomUUID() };
  return services.attachmentFiles.importImage(key, 'file:///photo.jpg');
}

async function deleteAccount() {
  await pressControl('Delete my account');
  await pressControl('Delete');
}

describe('sign-out', () => {
  test('removes the local data', async () => {
    const app = await renderApp('/settings', { items: [ITEM] });

    await pressControl('Sign out');
    await pressControl('Sign out');

    expect([app.getPathname(), await getUserKeys(app)]).toEqual(['/sign-in', []]);
  });

  test('counts the unsynced changes before asking', async () => {
    await renderApp('/settings', { items: [ITEM], prepareApp: commitOffline });

    await pressControl('Sign out');

    expect(screen.getByText(/^1 change hasn’t synced yet/)).toBeVisible();
  });

  test('counts a photo that is not uploaded as an unsynced change', async () => {
    await renderApp('/settings', { items: [ITEM], prepareApp: addPendingPhoto });

    await pressControl('Sign out');

    expect(screen.getByText(/^1 change hasn’t synced yet/)).toBeVisible();
  });

  test('does nothing when cancelled', async () => {
    const app = await renderApp('/settings');

    await pressControl('Sign out');
    await pressControl('Cancel');

    expect(app.session.state.getState().status).toBe('signedIn');
  });
});

describe('account deletion', () => {
  test('removes the local data after the server has deleted the account', async () => {
    const handlers = { [DELETION_ROUTE]: () => ({ status: 204 }) };
    const app = await renderApp('/settings/delete-account', { items: [ITEM], handlers });

    await deleteAccount();

    expect([app.getPathname(), await getUserKeys(app)]).toEqual(['/sign-in', []]);
  });

  test('removes the local data when a sync is refused before the response arrives', async () => {
    const app = await renderApp('/settings/delete-account', { items: [ITEM] });
    app.network.handlers[DELETION_ROUTE] = async () => {
      app.network.handlers['GET /sync/pull'] = () => buildErrorResponse(401, 'invalid_session');
      await app.getAccount().sync.syncNow();
      return { status: 204 };
    };

    await deleteAccount();

    expect([app.session.state.getState().status, await getUserKeys(app)]).toEqual([
      'signedOut',
      [],
    ]);
  });

  test('keeps the account when the request fails', async () => {
    const app = await renderApp('/settings/delete-account', { items: [ITEM] });

    await deleteAccount();

    expect(screen.getByText('Couldn’t delete your account. Try again.')).toBeVisible();
    expect(app.getItems()).toHaveLength(1);
  });

  test('sends no request when cancelled', async () => {
    const app = await renderApp('/settings/delete-account');

    await pressControl('Delete my account');
    await pressControl('Cancel');

    expect(app.network.requests.map(({ route }) => route)).not.toContain(DELETION_ROUTE);
  });

  test('is disabled while offline', async () => {
    await renderApp('/settings/delete-account', {
      prepareApp: (app) => app.device.connectivity.setValue(false),
    });

    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  test.each([
    ['pro', 1],
    ['lapsed', 0],
    ['free', 0],
  ])('shows a %s user %i notices about the subscription', async (tier, expectedCount) => {
    await renderApp('/settings/delete-account', { tier });

    expect(screen.queryAllByText(/cancel your subscription/)).toHaveLength(expectedCount);
  });
});
