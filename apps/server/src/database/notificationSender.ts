import { sql, type Kysely } from 'kysely';
import type { Tables } from './tables';

export const USER_NOTIFICATION_CHANNEL = 'user_notifications';

/**
 * Returns a function that sends one `NOTIFY` payload. The payloads that arrive during a statement
 * share the next one, because PostgreSQL commits notifications one transaction at a time.
 */
export function createNotificationSender(
  kysely: Kysely<Tables>,
): (payload: string) => Promise<void> {
  const payloads: string[] = [];
  let lastBatch = Promise.resolve();

  async function sendBatch(): Promise<void> {
    await sql`
      select pg_notify(${USER_NOTIFICATION_CHANNEL}, unnest(${payloads.splice(0)}::text[]))
    `.execute(kysely);
  }

  return (payload) => {
    if (payloads.length === 0) lastBatch = lastBatch.then(sendBatch, sendBatch);
    payloads.push(payload);
    return lastBatch;
  };
}
