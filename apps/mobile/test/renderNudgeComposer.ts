import type { Item } from '@iou/core';
import { buildItem, buildPaybackLink } from '@iou/core/test';
import { screen } from '@testing-library/react-native';
import { renderApp } from './renderApp';

export function getLinkUrl(item: Item) {
  return `https://iou.example/p/${item.id}`;
}

/** Opens the composer for `items`, on a server that creates a payback link for each. */
export async function renderNudgeComposer({
  items = [buildItem()],
  handlers,
  ...options
}: Parameters<typeof renderApp>[1] = {}) {
  const linkHandlers = items.map((item) => [
    `POST /items/${item.id}/payback-link`,
    () => ({ body: { link: buildPaybackLink({ itemId: item.id }), url: getLinkUrl(item) } }),
  ]);
  const app = await renderApp(`/nudge?itemIds=${items.map(({ id }) => id).join(',')}`, {
    items,
    handlers: { ...Object.fromEntries(linkHandlers), ...handlers },
    ...options,
  });
  const getNudgeEvents = () =>
    app
      .getItems()
      .flatMap(({ events }) => events)
      .filter(({ type, voidedAt }) => type === 'nudge' && voidedAt === null);
  return { ...app, getNudgeEvents };
}

export function getMessageText(): string {
  return screen.getByLabelText('Message').props.value;
}
