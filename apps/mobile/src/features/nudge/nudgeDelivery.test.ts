import { getUnhandledLinkResponses } from '@iou/core';
import { buildEvent, buildItem } from '@iou/core/test';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildErrorResponse, type StubResponse } from '../../../test/fakes/stubNetwork';
import { advanceTime, pressControl, typeText } from '../../../test/renderApp';
import { getLinkUrl, getMessageText, renderNudgeComposer } from '../../../test/renderNudgeComposer';

const ITEM = buildItem();
const LINK_ROUTE = `POST /items/${ITEM.id}/payback-link`;

test('shares the edited text with the payback link', async () => {
  const app = await renderNudgeComposer({ items: [ITEM] });
  await typeText('Message', 'My own words');

  await pressControl('Send via…');

  expect(app.getEffects('share')).toEqual([
    `My own words\n\nYou can answer here, no app needed:\n${getLinkUrl(ITEM)}`,
  ]);
});

test('logs the tone and language of a shared nudge on the free tier', async () => {
  const app = await renderNudgeComposer({ tier: 'free' });
  await pressControl('Firm', 'radio');

  await pressControl('Send via…');

  expect(app.getNudgeEvents()).toMatchObject([{ payload: { tone: 'firm', locale: 'en' } }]);
});

test('closes without a question after sending edited text', async () => {
  const app = await renderNudgeComposer();
  await typeText('Message', 'My own words');

  await pressControl('Send via…');

  expect(app.getPathname()).toBe('/');
});

test.each([
  ['dismissed', 0],
  ['unknown', 1],
] as const)('for the share outcome "%s", logs %i nudges', async (outcome, expectedCount) => {
  const app = await renderNudgeComposer();
  app.services.shareSheet.state.setState({ outcome });

  await pressControl('Send via…');

  expect(app.getNudgeEvents()).toHaveLength(expectedCount);
});

test('voids the nudge on Undo', async () => {
  const app = await renderNudgeComposer();
  await pressControl('Send via…');

  await pressControl('Undo');

  expect(app.getNudgeEvents()).toEqual([]);
});

test('still offers Undo after a minute in another app', async () => {
  const app = await renderNudgeComposer();
  await pressControl('Send via…');

  act(() => app.device.foreground.setValue(false));
  await advanceTime(60_000);
  act(() => app.device.foreground.setValue(true));
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

test('cannot send a blank message', async () => {
  await renderNudgeComposer();

  await typeText('Message', ' ');

  expect(screen.getByRole('button', { name: 'Send via…' })).toBeDisabled();
});

test('creates no link when the switch is off', async () => {
  const app = await renderNudgeComposer({ items: [ITEM] });
  fireEvent(screen.getByLabelText('Add payback link'), 'valueChange', false);

  await pressControl('Send via…');

  expect(app.network.requests.map(({ route }) => route)).not.toContain(LINK_ROUTE);
});

test('shares the template without a link while offline', async () => {
  const app = await renderNudgeComposer();
  act(() => app.device.connectivity.setValue(false));
  const template = getMessageText();

  await pressControl('Send via…');

  expect(app.getEffects('share')).toEqual([template]);
});

test.each([
  ['Continue without link', 1],
  ['Cancel', 0],
])('after a link failure, "%s" shares %i messages', async (choice, expectedCount) => {
  const handlers = { [LINK_ROUTE]: () => buildErrorResponse(500, 'internal_error') };
  const app = await renderNudgeComposer({ items: [ITEM], handlers });
  await pressControl('Send via…');

  await pressControl(choice);

  expect(app.getEffects('share')).toHaveLength(expectedCount);
});

test('shares nothing when the composer closes while the link loads', async () => {
  const buildLinkResponse = () =>
    new Promise<StubResponse>((resolve) => setTimeout(resolve, 1000, { body: { url: 'url' } }));
  const app = await renderNudgeComposer({
    items: [ITEM],
    handlers: { [LINK_ROUTE]: buildLinkResponse },
  });
  await pressControl('Send via…');

  await pressControl('Close');
  await advanceTime(1000);

  expect(app.getEffects('share')).toEqual([]);
});

test('gives each item of a combined nudge its own link and event', async () => {
  const items = [buildItem(), buildItem(), buildItem()];
  const app = await renderNudgeComposer({ items });

  await pressControl('Send via…');

  expect(app.getEffects('share')[0]?.match(/https:\S+/g)).toEqual(items.map(getLinkUrl));
  expect(new Set(app.getNudgeEvents().map(({ itemId }) => itemId)).size).toBe(3);
});

test('copies the message with its link', async () => {
  const app = await renderNudgeComposer({ items: [ITEM] });

  await pressControl('Copy');

  expect(app.getEffects('clipboard')).toEqual([expect.stringContaining(getLinkUrl(ITEM))]);
});

test('logs no nudge for a message that is only copied', async () => {
  const app = await renderNudgeComposer();

  await pressControl('Copy');

  expect(app.getNudgeEvents()).toEqual([]);
});

test('logs a copied message that is marked as sent', async () => {
  const app = await renderNudgeComposer();
  await pressControl('Copy');

  await pressControl('Mark as sent');

  expect(app.getNudgeEvents()).toHaveLength(1);
});

test('leaves a response to the copied message unhandled', async () => {
  const app = await renderNudgeComposer({ items: [ITEM] });
  await pressControl('Copy');
  const response = buildEvent({ type: 'link_done', payload: {} }, { itemId: ITEM.id });
  app.server.writeChanges([{ type: 'event', record: response }]);
  await act(() => app.getAccount().sync.syncNow());

  await pressControl('Mark as sent');

  expect(getUnhandledLinkResponses(app.getItems()[0]!)).toEqual([response]);
});
