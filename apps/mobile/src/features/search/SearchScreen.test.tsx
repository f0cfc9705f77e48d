import { buildResolvedItem } from '@iou/core/test';
import { screen } from '@testing-library/react-native';
import { pressControl, renderApp, typeText } from '../../../test/renderApp';

test('finds a resolved item', async () => {
  await renderApp('/', { items: [buildResolvedItem({ title: 'Café tab' })] });

  await pressControl('Search');
  await typeText('Search', 'cafe');

  expect(screen.getByText('Café tab')).toBeVisible();
});
