import { buildItem } from '@iou/core/test';
import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';

test('offers a retry after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const item = buildItem({ currency: 'ZZZ' });

  await renderApp(`/items/${item.id}`, { items: [item] });

  expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
});
