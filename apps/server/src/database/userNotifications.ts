import type { StreamMessage } from '@iou/core';
import { sql } from 'kysely';
import type { Services } from '../services/services';

export const USER_NOTIFICATION_CHANNEL = 'user_notifications';

export type UserNotification =
  | { type: 'changed'; userId: string; message: StreamMessage }
  /** A `sessionId` of `null` means every session of the user. */
  | { type: 'revoked'; userId: string; sessionId: string | null };

/**
 * Reaches the event streams of every server process. Call it after the commit: `NOTIFY` inside a
 * transaction serializes all commits. A failure is only logged, because the write has succeeded.
 */
export async function notifyUser(
  { database, logger }: Pick<Services, 'database' | 'logger'>,
  notification: UserNotification,
): Promise<void> {
  try {
    const payload = JSON.stringify(notification);
    await sql`select pg_notify(${USER_NOTIFICATION_CHANNEL}, ${payload})`.execute(database.kysely);
  } catch (error) {
    logger.warn({ err: error }, 'notification failed');
  }
}
