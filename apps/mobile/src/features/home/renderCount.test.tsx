import { snoozeItem } from '@iou/core';
import { buildItem } from '@iou/core/test';
import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';

/** A render creates a new props object, and a skipped render keeps the previous one. */
const getCardProps = (title: string) => screen.getByText(title).props;

test('an action re-renders only the card that it changed', async () => {
  const changedItem = buildItem({ title: 'Changed' });
  const app = await renderApp('/', { items: [changedItem, buildItem({ title: 'Unchanged' })] });
  const previousProps = { changed: getCardProps('Changed'), unchanged: getCardProps('Unchanged') };

  await act(async () => {
    await app.getAccount().store.commitAction((context) => snoozeItem(changedItem, 7, context));
    await app.getAccount().sync.syncNow();
  });

  expect(getCardProps('Changed')).not.toBe(previousProps.changed);
  expect(getCardProps('Unchanged')).toBe(previousProps.unchanged);
});
