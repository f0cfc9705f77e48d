import DataLoader from 'dataloader';
import type { RequestHandler, Response } from 'express';
import { sql } from 'kysely';
import { buildDeletedAccountError } from '../database/checkpoints';
import { HttpError } from '../http/httpError';
import type { Services } from '../services/services';
import { readSessionToken, type Session } from './sessions';
import { loadSessionVersions } from './sessionVersions';

function buildSessionError(): HttpError {
  return new HttpError(401, 'invalid_session', 'The session token is missing, expired or revoked');
}

async function isAccountDeleted({ database }: Services, userId: string): Promise<boolean> {
  const { rows } = await sql`
    select from deleted_users where id_hash = sha256(uuid_send(${userId}))
  `.execute(database.kysely);
  return rows.length > 0;
}

/** Responds with 401 unless the request has a valid session. Place it before the body parser. */
export function requireSession(services: Services): RequestHandler {
  // The requests of one event loop iteration share a query. A cache would delay a revocation.
  const versionLoader = new DataLoader<Session, number | null>(
    (sessions) => loadSessionVersions(services, sessions),
    { batchScheduleFn: setImmediate, cache: false },
  );
  return async (request, response, next) => {
    const session = readSessionToken(services, request);
    if (!session) throw buildSessionError();
    if ((await versionLoader.load(session)) === null) {
      const isDeleted = await isAccountDeleted(services, session.userId);
      throw isDeleted ? buildDeletedAccountError() : buildSessionError();
    }
    response.locals.session = session;
    next();
  };
}

export function getSession(response: Response): Session {
  const session = response.locals.session as Session | undefined;
  if (!session) throw new Error('getSession requires the requireSession middleware on the route');
  return session;
}
