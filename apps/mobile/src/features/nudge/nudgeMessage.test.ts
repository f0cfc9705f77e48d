import { editItem } from '@iou/core';
import { buildEvent, buildItem, buildResolvedItem } from '@iou/core/test';
import { act, screen } from '@testing-library/react-native';
import { buildErrorResponse, type StubResponse } from '../../../test/fakes/stubNetwork';
import { advanceTime, pressControl, renderApp, typeText } from '../../../test/renderApp';
import { getMessageText, renderNudgeComposer } from '../../../test/renderNudgeComposer';

const FAILURE_MESSAGE = "Couldn't write message, template used.";
const WRITTEN_RESPONSE = { body: { text: 'Please pay.' } };

function buildDelayedHandler(delayMs: number) {
  return () =>
    new Promise<StubResponse>((resolve) => setTimeout(resolve, delayMs, WRITTEN_RESPONSE));
}

test('opens with the friendly template', async () => {
  await renderNudgeComposer();

  expect(getMessageText()).toMatch(/^Hey Sam!\n.*\$100\.00 open for “Concert tickets”/);
});

test('opens in the tone and language of the latest nudge', async () => {
  const nudge = buildEvent({ type: 'nudge', payload: { tone: 'firm', locale: 'es' } });

  await renderNudgeComposer({ items: [buildItem({ events: [nudge] })] });

  expect(getMessageText()).toContain('págalo hoy');
});

test('shows the template of the selected language', async () => {
  await renderNudgeComposer();
  await pressControl('Message language: English');

  await pressControl('Español', 'radio');

  expect(getMessageText()).toContain('¡Hola, Sam!');
});

test.each([
  ['Replace', 'Please pay it today'],
  ['Keep editing', 'My own words'],
])(
  'after an edit, changing the tone and choosing "%s" shows "%s"',
  async (choice, expectedText) => {
    await renderNudgeComposer();
    await typeText('Message', 'My own words');
    await pressControl('Firm', 'radio');

    await pressControl(choice);

    expect(getMessageText()).toContain(expectedText);
  },
);

test('adds the greeting to a written message', async () => {
  await renderNudgeComposer({ handlers: { 'POST /ai/nudge': () => WRITTEN_RESPONSE } });

  await pressControl('Write');

  expect(getMessageText()).toBe('Hey Sam!\nPlease pay.');
});

test('requests the next wording in the selected tone on a second Write', async () => {
  const item = buildItem();
  const writeNudge = jest.fn(() => WRITTEN_RESPONSE);
  await renderNudgeComposer({ items: [item], handlers: { 'POST /ai/nudge': writeNudge } });
  await pressControl('Firm', 'radio');
  await pressControl('Write');

  await pressControl('Write');

  expect(writeNudge).toHaveBeenLastCalledWith({
    itemId: item.id,
    tone: 'firm',
    locale: 'en',
    region: 'US',
    attemptIndex: 1,
  });
});

test('requests no message while an edit of the item cannot be pushed', async () => {
  const item = buildItem();
  const writeNudge = jest.fn(() => WRITTEN_RESPONSE);
  const app = await renderNudgeComposer({
    items: [item],
    handlers: {
      'POST /ai/nudge': writeNudge,
      'POST /sync/push': () => buildErrorResponse(500, 'internal_error'),
    },
  });
  await act(() =>
    app.getAccount().store.commitAction((context) => editItem(item, { title: 'Rent' }, context)),
  );

  await pressControl('Write');

  expect(writeNudge).not.toHaveBeenCalled();
});

test('uses the template when writing fails', async () => {
  const handlers = { 'POST /ai/nudge': () => buildErrorResponse(503, 'writer_unavailable') };
  await renderNudgeComposer({ handlers });
  const template = getMessageText();

  await pressControl('Write');

  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  expect(getMessageText()).toBe(template);
});

test('accepts a message that arrives within 15 s', async () => {
  await renderNudgeComposer({ handlers: { 'POST /ai/nudge': buildDelayedHandler(14_900) } });
  await pressControl('Write');

  await advanceTime(14_900);

  expect(getMessageText()).toContain('Please pay.');
});

test('uses the template when writing takes over 15 s', async () => {
  await renderNudgeComposer({ handlers: { 'POST /ai/nudge': buildDelayedHandler(15_100) } });
  const template = getMessageText();
  await pressControl('Write');

  await advanceTime(15_100);

  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  expect(getMessageText()).toBe(template);
});

test('keeps text typed while a message is being written', async () => {
  await renderNudgeComposer({ handlers: { 'POST /ai/nudge': buildDelayedHandler(1000) } });
  await pressControl('Write');
  await typeText('Message', 'My own words');

  await advanceTime(1000);

  expect(getMessageText()).toBe('My own words');
});

test.each(['free', 'lapsed'] as const)(
  'opens the Paywall from Write for a %s user',
  async (tier) => {
    const app = await renderNudgeComposer({ tier });

    await pressControl('Write · Pro');

    expect(app.getPathnameWithParams()).toBe('/paywall?feature=aiNudges');
  },
);

test('covers only the open, receivable items of one person', async () => {
  await renderNudgeComposer({
    items: [
      buildItem({ title: 'Logo' }),
      buildItem({ title: 'Website' }),
      buildItem({ title: 'Lunch', direction: 'payable' }),
      buildResolvedItem({ title: 'Flyer' }),
      buildItem({ title: 'Rent', personName: 'Omar' }),
    ],
  });

  expect(getMessageText().match(/• \w+/g)).toEqual(['• Logo', '• Website']);
});

test('explains that a resolved item has no nudge', async () => {
  await renderNudgeComposer({ items: [buildResolvedItem()] });

  expect(screen.getByText('Nothing to follow up')).toBeOnTheScreen();
});

test('explains an unknown item id', async () => {
  await renderApp('/nudge?itemIds=unknown');

  expect(screen.getByText('This item isn’t here')).toBeOnTheScreen();
});
