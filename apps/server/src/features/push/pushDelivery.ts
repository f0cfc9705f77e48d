import { idSchema } from '@iou/core';
import * as v from 'valibot';
import { addJob } from '../../jobs/addJob';
import type { PushFailure, PushMessage } from '../../services/pushSender';
import type { Services } from '../../services/services';
import { removePushToken } from './pushTokens';

/** Expo recommends this delay, and deletes a receipt after 24 hours. */
const RECEIPT_DELAY_SECONDS = 15 * 60;
/** graphile-worker's backoff spreads these attempts over about 10 hours. */
const MAX_RECEIPT_ATTEMPT_COUNT = 11;

const payloadSchema = v.object({
  userId: idSchema,
  pushTokensByReceiptId: v.record(v.string(), v.string()),
});

async function handleFailure(
  { database, logger }: Services,
  pushToken: string,
  failure: PushFailure,
): Promise<void> {
  if (failure.status === 'invalidToken') await removePushToken(database.kysely, pushToken);
  else logger.error({ errorCode: failure.errorCode }, 'push message refused');
}

/** Sends `messages`, handles the refused ones, and schedules the receipt check of the others. */
export async function sendPushMessages(
  services: Services,
  userId: string,
  messages: readonly PushMessage[],
): Promise<void> {
  const tickets = await services.pushSender.sendMessages(messages);
  const pushTokensByReceiptId: Record<string, string> = {};
  for (const [index, { to }] of messages.entries()) {
    const ticket = tickets[index];
    if (!ticket)
      throw new Error(`sendMessages returned no ticket for the message at index ${index}`);
    if (ticket.status === 'accepted') pushTokensByReceiptId[ticket.receiptId] = to;
    else await handleFailure(services, to, ticket);
  }

  if (Object.keys(pushTokensByReceiptId).length === 0) return;
  await addJob(services.database.kysely, {
    taskName: 'checkPushReceipts',
    payload: { userId, pushTokensByReceiptId },
    delaySeconds: RECEIPT_DELAY_SECONDS,
    maxAttemptCount: MAX_RECEIPT_ATTEMPT_COUNT,
  });
}

/** A receipt that is not ready is skipped, because the next push finds an invalid token again. */
export async function checkPushReceipts(services: Services, payload: unknown): Promise<void> {
  const { pushTokensByReceiptId } = v.parse(payloadSchema, payload);
  const failures = await services.pushSender.getDeliveryFailures(
    Object.keys(pushTokensByReceiptId),
  );
  for (const [receiptId, pushToken] of Object.entries(pushTokensByReceiptId)) {
    const failure = failures.get(receiptId);
    if (failure) await handleFailure(services, pushToken, failure);
  }
}
