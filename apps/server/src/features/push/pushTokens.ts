import { SESSION_LIFETIME_MS, type Session } from '../../accounts/sessions';
import type { Database, QueryExecutor } from '../../database/connect';
import type { Services } from '../../services/services';

/** Not scoped by user: a token identifies a device, which may have changed accounts. */
export async function removePushToken(executor: QueryExecutor, pushToken: string): Promise<void> {
  await executor
    .updateTable('sessions')
    .set({ pushToken: null })
    .where('pushToken', '=', pushToken)
    .execute();
}

/** Takes the token from the device's earlier session, whose sign-out may have been offline. */
export async function savePushToken(
  database: Database,
  session: Session,
  pushToken: string,
): Promise<void> {
  await database.kysely.transaction().execute(async (transaction) => {
    await removePushToken(transaction, pushToken);
    await transaction
      .updateTable('sessions')
      .set({ pushToken })
      .where('userId', '=', session.userId)
      .where('id', '=', session.sessionId)
      .execute();
  });
}

/** Omits expired sessions, because a push holds the item's title and the reply. */
export async function listPushTokens(
  { database, clock }: Services,
  userId: string,
): Promise<string[]> {
  const sessions = await database.kysely
    .selectFrom('sessions')
    .select('pushToken')
    .where('userId', '=', userId)
    .where('createdAt', '>', clock.getTime() - SESSION_LIFETIME_MS)
    .execute();
  return sessions.flatMap(({ pushToken }) => pushToken ?? []);
}
