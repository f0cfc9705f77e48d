import { DAY_MS, MAX_DAILY_LINK_RESPONSE_COUNT, type Timestamp } from '@iou/core';
import type { QueryExecutor } from '../../database/connect';
import { HttpError } from '../../http/httpError';

/**
 * Counts one response, or throws a 429 error when the last 24 hours already hold the maximum.
 * The count is exact because `transaction` holds the owner's row lock.
 */
export async function consumeDailyLimit(
  transaction: QueryExecutor,
  userId: string,
  linkId: string,
  now: Timestamp,
): Promise<void> {
  const recentResponses = await transaction
    .selectFrom('linkResponses')
    .select('receivedAt')
    .where('userId', '=', userId)
    .where('linkId', '=', linkId)
    .where('receivedAt', '>', now - DAY_MS)
    .execute();

  if (recentResponses.length >= MAX_DAILY_LINK_RESPONSE_COUNT) {
    const oldestReceivedAt = Math.min(...recentResponses.map(({ receivedAt }) => receivedAt));
    const retryAfterSeconds = Math.ceil((oldestReceivedAt + DAY_MS - now) / 1000);
    const message = `A link accepts ${MAX_DAILY_LINK_RESPONSE_COUNT} responses in 24 hours`;
    throw new HttpError(429, 'rate_limited', message, { 'Retry-After': String(retryAfterSeconds) });
  }
  await transaction
    .insertInto('linkResponses')
    .values({ userId, linkId, receivedAt: now })
    .execute();
}
