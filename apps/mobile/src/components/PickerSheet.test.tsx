import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { advanceTime, pressControl, renderApp } from '../../test/renderApp';

test('closes when a link opens another screen', async () => {
  await renderApp('/');
  await pressControl(/^Workspace:/);
  expect(screen.getByText('Manage workspaces')).toBeOnTheScreen();

  act(() => router.push('/quick-add'));
  await advanceTime();

  expect(screen.queryByText('Manage workspaces', { includeHiddenElements: true })).toBeNull();
});
