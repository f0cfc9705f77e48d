import { buildItem } from '@iou/core/test';
import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../test/renderApp';

test('does not ask for the permission before the first item', async () => {
  await renderApp('/');

  expect(screen.getByText(/^Nothing pending/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Turn on' })).toBeNull();
});

test('disappears when the permission is granted', async () => {
  await renderApp('/', { items: [buildItem()] });

  await pressControl('Turn on');

  expect(screen.queryByText(/one reminder a day|Reminders are off/)).toBeNull();
});

test('explains that reminders are off when the permission is denied', async () => {
  const app = await renderApp('/', { items: [buildItem()] });
  app.services.notifications.state.setState({ promptAnswer: 'denied' });

  await pressControl('Turn on');

  expect(screen.getByText(/^Reminders are off/)).toBeOnTheScreen();
});

test('opens the system settings while the permission is denied', async () => {
  const app = await renderApp('/', {
    items: [buildItem()],
    prepareApp: ({ services }) => services.notifications.permission.setState('denied'),
  });

  await pressControl('Open Settings');

  expect(app.getEffects('url')).toEqual(['app-settings:']);
});
