import type { NotificationData } from '@iou/core';
import { buildItem, USER_ID } from '@iou/core/test';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { advanceTime, renderApp, type TestApp } from '../../../test/renderApp';
import { DEVICE_KEY_PREFIX } from '../../store/storageKeys';

const item = buildItem({ startedAt: '2027-01-01' });

async function tapNotification(app: TestApp, data: NotificationData) {
  act(() => app.services.notifications.tapNotification(data));
  await advanceTime();
}

test.each(['/', '/insights', `/items/${item.id}`])('opens the due items from %s', async (url) => {
  const app = await renderApp(url, { items: [item] });

  await tapNotification(app, {});

  expect(screen.getByRole('radio', { name: /Due today/ })).toBeChecked();
  expect(router.canDismiss()).toBe(false);
});

test('opens the due items from a screen above another tab', async () => {
  const app = await renderApp('/insights', { items: [item] });
  act(() => router.push(`/items/${item.id}`));

  await tapNotification(app, {});

  expect(app.getPathnameWithParams()).toBe('/?filter=due');
  expect(router.canDismiss()).toBe(false);
});

test('opens the item that the notification names', async () => {
  const app = await renderApp('/', { items: [item] });

  await tapNotification(app, { itemId: item.id });

  expect(app.getPathname()).toBe(`/items/${item.id}`);
});

test.each([
  [{ itemId: item.id }, `/items/${item.id}`],
  [{}, '/?filter=due'],
])('follows the tap that launched the app (%#)', async (data, expectedPath) => {
  const app = await renderApp('/', {
    items: [item],
    prepareApp: ({ services }) => services.notifications.tapNotification(data),
  });

  expect(app.getPathnameWithParams()).toBe(expectedPath);
});

test('shows the due items of every workspace', async () => {
  const workspace = {
    id: 'clients',
    name: 'Clients',
    isPersonal: false,
    createdAt: 1,
    updatedAt: 1,
  };
  const preferences = JSON.stringify({ appearance: 'system', selectedWorkspaceId: USER_ID });
  const app = await renderApp('/', {
    items: [{ ...item, workspaceId: workspace.id }],
    changes: [{ type: 'workspace', record: workspace }],
    prepareApp: ({ services }) =>
      services.storage.writeValues([[`${DEVICE_KEY_PREFIX}preferences`, preferences]]),
  });

  await tapNotification(app, {});

  expect(screen.getByText(item.personName)).toBeOnTheScreen();
});
