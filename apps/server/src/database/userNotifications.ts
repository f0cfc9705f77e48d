import { isLinkResponse, type Change, type ItemEvent, type StreamMessage } from '@iou/core';
import type { Services } from '../services/services';

export type UserNotification =
  | { type: 'changed'; userId: string; message: StreamMessage }
  /** A `sessionId` of `null` means every session of the user. */
  | { type: 'revoked'; userId: string; sessionId: string | null };

/**
 * Reaches the event streams of every server process. Call it after the commit: `NOTIFY` inside a
 * transaction serializes all commits. The caller does not wait, and a failure is only logged,
 * because the write has succeeded and the streams' heartbeat covers a lost notification.
 */
export function notifyUser(
  { database, logger }: Pick<Services, 'database' | 'logger'>,
  notification: UserNotification,
): void {
  database.sendNotification(JSON.stringify(notification)).catch((error: unknown) => {
    logger.warn({ err: error }, 'notification failed');
  });
}

/** At most one, because a `NOTIFY` payload is limited to 8,000 bytes. A pull returns them all. */
function getStreamedEvents(changes: readonly Change[]): ItemEvent[] {
  return changes
    .flatMap(({ type, record }) => (type === 'event' && isLinkResponse(record) ? [record] : []))
    .slice(-1);
}

/** Tells the user's devices to pull up to `version`. */
export function notifyChanges(
  services: Pick<Services, 'database' | 'logger'>,
  userId: string,
  version: number,
  changes: readonly Change[],
): void {
  const message = { version, events: getStreamedEvents(changes) };
  notifyUser(services, { type: 'changed', userId, message });
}
