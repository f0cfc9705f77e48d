import { CompiledQuery } from 'kysely';
import type { Services } from '../services/services';
import { SESSION_LIFETIME_MS, type Session } from './sessions';

const SELECT_SESSION_VERSIONS_SQL = `
  select (
    select version from sessions join users on users.id = user_id
    where (user_id, sessions.id) = (requested.user_id, requested.id) and sessions.created_at > $3
  ) as version
  from unnest($1::uuid[], $2::uuid[]) with ordinality as requested (user_id, id)
  order by ordinality`;

/** For each of `sessions`, the latest version of its user, or `null` when it is no longer valid. */
export async function loadSessionVersions(
  { database, clock }: Services,
  sessions: readonly Session[],
): Promise<(number | null)[]> {
  const query = CompiledQuery.raw(SELECT_SESSION_VERSIONS_SQL, [
    sessions.map(({ userId }) => userId),
    sessions.map(({ sessionId }) => sessionId),
    clock.getTime() - SESSION_LIFETIME_MS,
  ]);
  const { rows } = await database.kysely.executeQuery<{ version: number | null }>(query);
  return rows.map(({ version }) => version);
}
