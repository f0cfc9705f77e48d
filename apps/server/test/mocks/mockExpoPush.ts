import { randomUUID } from 'node:crypto';
import type { ExpoPushErrorReceipt, ExpoPushMessage } from 'expo-server-sdk';
import express from 'express';
import { afterAll } from 'vitest';
import { startHttpListener } from '../../src/http/httpListener';

type ErrorCode = NonNullable<ExpoPushErrorReceipt['details']>['error'];

const MAX_MESSAGE_COUNT = 100;

/** A local mock of Expo's push API, built from the types of expo-server-sdk. */
export async function startMockExpoPush() {
  const state = {
    messages: [] as ExpoPushMessage[],
    authorization: undefined as string | undefined,
    ticketErrorsByToken: new Map<unknown, ErrorCode>(),
    receiptErrorsByToken: new Map<unknown, ErrorCode>(),
    failingRequestCount: 0,
  };
  const tokensByReceiptId = new Map<string, unknown>();
  const buildError = (error: ErrorCode) => ({
    status: 'error',
    message: error,
    details: { error },
  });

  function acceptMessage(message: ExpoPushMessage) {
    state.messages.push(message);
    const error = state.ticketErrorsByToken.get(message.to);
    if (error) return buildError(error);
    const id = randomUUID();
    tokensByReceiptId.set(id, message.to);
    return { status: 'ok', id };
  }

  function getReceipt(receiptId: string) {
    const error = state.receiptErrorsByToken.get(tokensByReceiptId.get(receiptId));
    return error ? buildError(error) : { status: 'ok' };
  }

  const app = express().use(express.json());
  app.post('/--/api/v2/push/send', (request, response) => {
    state.authorization = request.get('Authorization');
    if (state.failingRequestCount > 0) {
      state.failingRequestCount -= 1;
      response.sendStatus(503);
    } else if (request.body.length > MAX_MESSAGE_COUNT) {
      response.status(400).json({ errors: [{ code: 'PUSH_TOO_MANY_NOTIFICATIONS', message: '' }] });
    } else {
      response.json({ data: request.body.map(acceptMessage) });
    }
  });
  app.post('/--/api/v2/push/getReceipts', (request, response) => {
    const receiptIds: string[] = request.body.ids;
    response.json({ data: Object.fromEntries(receiptIds.map((id) => [id, getReceipt(id)])) });
  });

  const listener = await startHttpListener(app, { host: '127.0.0.1', port: 0 });
  afterAll(listener.close);
  return { state, url: `http://127.0.0.1:${listener.port}` };
}
