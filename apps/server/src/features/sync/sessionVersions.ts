import { sql } from 'kysely';
import { SESSION_LIFETIME_MS, type Session } from '../../accounts/sessions';
import type { Services } from '../../services/services';

/** Maps the id of each session that is still valid to the latest version of its user. */
export async function loadSessionVersions(
  { database, clock }: Services,
  sessions: readonly Session[],
): Promise<Map<string, number>> {
  const userIds = sessions.map(({ userId }) => userId);
  const sessionIds = sessions.map(({ sessionId }) => sessionId);
  const { rows } = await sql<{ id: string; version: number }>`
    select sessions.id, users.version
    from unnest(${userIds}::uuid[], ${sessionIds}::uuid[]) as streams (user_id, id)
    join sessions using (user_id, id)
    join users on users.id = sessions.user_id
    where sessions.created_at > ${clock.getTime() - SESSION_LIFETIME_MS}
  `.execute(database.kysely);
  return new Map(rows.map(({ id, version }) => [id, version]));
}
