import { getUnhandledLinkResponses } from '@iou/core';
import { buildEvent, buildItem, buildPayment, getNoon, TODAY } from '@iou/core/test';
import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../test/renderApp';

const DONE = { type: 'link_done', payload: {} };

function buildReply(message: string) {
  return { type: 'link_reply', payload: { message } };
}

async function renderHome(responses, overrides = {}) {
  const events = responses.map((content, index) =>
    buildEvent(content, { at: getNoon(TODAY) + index }),
  );
  const app = await renderApp('/', {
    items: [buildItem({ status: 'responded', events, ...overrides })],
  });
  return () => app.getItems()[0];
}

function renderMoreTimeRequest(previousDate: string | null) {
  const response = { type: 'link_more_time', payload: { date: '2027-02-01', previousDate } };
  return renderHome([response], { status: 'waiting', promisedDate: '2027-02-01' });
}

test.each([
  [{}, 'Sam says it’s paid'],
  [{ kind: 'item', amountMinorUnits: null, currency: null }, 'Sam says it’s returned'],
  [{ personName: '', amountMinorUnits: null, currency: null }, 'Someone says it’s done'],
])('link_done on an item with %j reads "%s"', async (overrides, expectedTitle) => {
  await renderHome([DONE], overrides);

  expect(screen.getByText(expectedTitle)).toBeVisible();
});

test('names the remaining amount that a confirmation logs', async () => {
  await renderHome([DONE], { payments: [buildPayment()] });

  expect(screen.getByText('Confirm to log $60.00 and resolve this.')).toBeVisible();
});

test.each([
  ['Confirm', DONE, { status: 'resolved', payments: [{ source: 'counterparty' }] }],
  ['Not yet', DONE, { status: 'snoozed', snoozedUntil: '2027-01-16' }],
  ['Dismiss', buildReply('Soon'), { status: 'snoozed', snoozedUntil: '2027-01-16' }],
])('%s updates the item', async (buttonName, response, expectedFields) => {
  const getItem = await renderHome([response]);

  await pressControl(buttonName);

  expect(getItem()).toMatchObject(expectedFields);
});

test('Undo after a confirmation brings the prompt back', async () => {
  await renderHome([DONE]);
  await pressControl('Confirm');

  await pressControl('Undo');

  expect(screen.getByText('Confirm to log $100.00 and resolve this.')).toBeVisible();
});

test.each([
  ['Keep new date', '2027-01-15', '2027-02-01'],
  ['Back to Jan 15', '2027-01-15', '2027-01-15'],
  ['Remove date', null, null],
])('%s decides a request for more time', async (buttonName, previousDate, expectedDate) => {
  const getItem = await renderMoreTimeRequest(previousDate);

  await pressControl(buttonName);

  expect(getItem().promisedDate).toBe(expectedDate);
  expect(getUnhandledLinkResponses(getItem())).toEqual([]);
});

test('shows the latest three replies and counts the others', async () => {
  await renderHome([1, 2, 3, 4, 5].map((number) => buildReply(`Reply ${number}`)));

  expect(screen.getAllByText(/^“Reply \d”$/)).toHaveLength(3);
  expect(screen.getByText('2 earlier replies are in the timeline')).toBeVisible();
});
