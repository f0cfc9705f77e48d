import type { StreamMessage } from '@iou/core';
import type { Services } from '../services/services';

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
    await database.notify(JSON.stringify(notification));
  } catch (error) {
    logger.warn({ err: error }, 'notification failed');
  }
}
