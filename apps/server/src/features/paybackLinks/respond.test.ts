import { addDays, DAY_MS, fromDayNumber } from '@iou/core';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createTestLink } from '../../../test/testLink';
import { startTestServer } from '../../../test/testServer';

const server = await startTestServer();
const NEXT_WEEK = addDays(fromDayNumber(Math.floor(Date.now() / DAY_MS)), 7);

function postForm(path: string, fields: object) {
  return server.request.post(path).type('form').send(fields);
}

function postReplies(path: string, count: number) {
  const requests = Array.from({ length: count }, (_, index) =>
    server.request.post(path).send({ action: 'reply', message: `Reply ${index}` }),
  );
  return Promise.all(requests);
}

test.each([
  [{ action: 'done' }, 'link_done', { status: 'responded', resolvedAt: null }],
  [{ action: 'reply', message: 'Soon' }, 'link_reply', { status: 'responded' }],
  [{ action: 'more_time', date: NEXT_WEEK }, 'link_more_time', { promisedDate: NEXT_WEEK }],
])('the JSON %j writes a %s event and updates the item', async (body, type, expectedFields) => {
  const { user, item, respondPath, getResponses } = await createTestLink(server);

  await server.request.post(respondPath).send(body).expect(200);

  expect(await getResponses()).toMatchObject([{ type }]);
  expect(await user.getItem(item.id)).toMatchObject(expectedFields);
});

test('a form submission redirects to a thank-you page in the same language', async () => {
  const { respondPath } = await createTestLink(server);

  const response = await postForm(`${respondPath}?lang=es`, { action: 'done' }).redirects(1);

  expect(response.text).toContain('<h1>Gracias</h1>');
});

test("a response sends a push to the owner's device", async () => {
  const { user, item, respondPath } = await createTestLink(server);
  await user.request.put('/push-token').send({ pushToken: 'ExponentPushToken[owner]' }).expect(204);
  const sendMessages = vi.spyOn(server.services.pushSender, 'sendMessages');

  await server.request.post(respondPath).send({ action: 'done' });

  await expect
    .poll(() => sendMessages.mock.lastCall?.[0][0], { timeout: 20_000 })
    .toMatchObject({ data: { itemId: item.id } });
});

test('a double submit makes one event and thanks the visitor twice', async () => {
  const { respondPath, getResponses } = await createTestLink(server);
  const submitResponse = () => postForm(respondPath, { action: 'more_time', date: NEXT_WEEK });

  const responses = await Promise.all([submitResponse(), submitResponse()]);

  expect(responses.map(({ status }) => status)).toEqual([303, 303]);
  expect(await getResponses()).toHaveLength(1);
});

test('accepts exactly 20 of 50 concurrent responses', async () => {
  const { respondPath, getResponses } = await createTestLink(server);

  const statuses = (await postReplies(respondPath, 50)).map(({ status }) => status);

  expect(statuses.sort()).toEqual([...Array(20).fill(200), ...Array(30).fill(429)]);
  expect(await getResponses()).toHaveLength(20);
});

test('accepts responses again after the Retry-After interval', async () => {
  const { respondPath } = await createTestLink(server);
  await postReplies(respondPath, 20);
  const submitResponse = () => server.request.post(respondPath).send({ action: 'done' });
  const retryAfterMs = Number((await submitResponse()).headers['retry-after']) * 1000;

  expect((await server.runWithClockOffset(retryAfterMs, submitResponse)).status).toBe(200);
});

test('the daily limit page keeps the message', async () => {
  const { respondPath } = await createTestLink(server);
  await postReplies(respondPath, 20);

  const response = await postForm(respondPath, { action: 'reply', message: '<b>Sorry</b>' });

  expect(response.status).toBe(429);
  expect(response.text).toContain('&lt;b&gt;Sorry&lt;/b&gt;');
});

test.each([{}, { action: 'resolve' }, { action: 'more_time', date: '2020-01-01' }])(
  'rejects the JSON %j without an event',
  async (body) => {
    const { respondPath, getResponses } = await createTestLink(server);

    const response = await server.request.post(respondPath).send(body).expect(400);

    expect(response.body.error.code).toBe('invalid_request');
    expect(await getResponses()).toEqual([]);
  },
);

test('a reply that is too long returns the form with the text escaped', async () => {
  const { respondPath } = await createTestLink(server);
  const message = `</textarea>${'a'.repeat(500)}`;

  const response = await postForm(respondPath, { action: 'reply', message }).expect(400);

  expect(response.text).toContain(`&lt;/textarea&gt;${'a'.repeat(500)}</textarea`);
});

test('a failed write saves nothing and offers to send the message again', async () => {
  const { respondPath, getResponses } = await createTestLink(server);
  const runSql = (statement: string) => sql.raw(statement).execute(server.services.database.kysely);
  await runSql('alter table events add constraint reject_all check (false) not valid');
  onTestFinished(() => runSql('alter table events drop constraint reject_all'));

  const response = await postForm(respondPath, { action: 'reply', message: 'Soon' }).expect(500);

  expect(response.text).toContain('name="message" value="Soon"');
  expect(await getResponses()).toEqual([]);
});
