import { randomUUID } from 'node:crypto';
import { createItem } from '@iou/core';
import { buildItemDraft } from '@iou/core/test';
import { expect, test } from 'vitest';
import { createLogger } from '../../apps/server/src/logger';
import { createTestLink } from '../../apps/server/test/testLink';
import { startTestServer } from '../../apps/server/test/testServer';
import { createTestUser, PROFILE_DEFAULTS } from '../../apps/server/test/testUser';
import { pollUntil } from './support/device';

const PRIVATE_TEXT = 'Private text';
const lines: string[] = [];
const mails: string[] = [];
const logger = createLogger('trace', { write: (line) => lines.push(line) });

// The development fakes print what they send, so they keep the test server's silent logger.
const { services: silentServices } = await startTestServer();
const server = await startTestServer({
  logger,
  pushSender: silentServices.pushSender,
  mailer: { sendMail: async ({ text }) => void mails.push(text) },
});

async function expectLogWithout(expectedText: string, secrets: string[]) {
  await pollUntil(() => lines.join('')).toContain(expectedText);
  for (const secret of secrets) expect(lines.join('')).not.toContain(secret);
}

test('logs no session token, link or message of a payback response', async () => {
  const { user, link, pagePath, respondPath } = await createTestLink(server, {
    item: { title: PRIVATE_TEXT },
  });
  await user.request.put('/push-token').send({ pushToken: 'ExponentPushToken[private]' });

  await server.request.get(pagePath);
  await server.request.get(`${pagePath}/unknown`);
  await server.request.post(respondPath).send({ action: 'reply', message: PRIVATE_TEXT });

  const secrets = [user.sessionToken, link.token, PRIVATE_TEXT, 'ExponentPushToken'];
  await expectLogWithout('/p/:token/respond', secrets);
});

test('logs no address, code or token of a sign-in by mail', async () => {
  const email = 'private@example.com';
  await server.request.post('/auth/email/code').send({ email, locale: 'en' });
  await pollUntil(() => mails).toHaveLength(1);
  const [code] = /\d{6}/.exec(mails[0]!)!;

  const { body } = await server.request
    .post('/auth/email')
    .send({ email, code, profileDefaults: PROFILE_DEFAULTS })
    .expect(200);

  await expectLogWithout('"/auth/email"', [email, body.sessionToken]);
  expect(lines.join('')).not.toMatch(new RegExp(`(?<![\\d:])${code}`));
});

test('logs no text of a malformed body', async () => {
  await server.request.post('/auth/google').type('json').send(`{${PRIVATE_TEXT}`).expect(400);

  await expectLogWithout('/auth/google', [PRIVATE_TEXT]);
});

test('logs no row value of a database error', async () => {
  const user = await createTestUser(server);
  const { pool } = server.services.database;
  await pool.query("alter table items add constraint failing check (kind <> 'refund')");
  const draft = buildItemDraft({ kind: 'refund', title: PRIVATE_TEXT });

  await expect(
    user.pushMutations(createItem(randomUUID(), draft, user.getContext())),
  ).rejects.toThrow('500');

  await expectLogWithout('violates check constraint', [PRIVATE_TEXT]);
});
