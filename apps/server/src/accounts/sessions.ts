import { randomUUID } from 'node:crypto';
import { DAY_MS, idSchema } from '@iou/core';
import type { Request, RequestHandler, Response } from 'express';
import jwt from 'jsonwebtoken';
import { CompiledQuery, sql } from 'kysely';
import * as v from 'valibot';
import { buildDeletedAccountError } from '../database/checkpoints';
import { HttpError } from '../http/httpError';
import type { Services } from '../services/services';

export const SESSION_LIFETIME_MS = 365 * DAY_MS;
const SESSION_AUDIENCE = 'iou-session';

export interface Session {
  userId: string;
  sessionId: string;
}

const claimsSchema = v.object({ sub: idSchema, jti: idSchema, exp: v.number() });

/** Returns the session token. The row makes the token revocable. */
export async function createSession(services: Services, userId: string): Promise<string> {
  const id = randomUUID();
  const createdAt = services.clock.getTime();
  await services.database.kysely.insertInto('sessions').values({ userId, id, createdAt }).execute();
  return jwt.sign({ iat: Math.floor(createdAt / 1000) }, services.settings.sessionKey, {
    algorithm: 'HS256',
    subject: userId,
    jwtid: id,
    audience: SESSION_AUDIENCE,
    expiresIn: SESSION_LIFETIME_MS / 1000,
  });
}

function buildSessionError(): HttpError {
  return new HttpError(401, 'invalid_session', 'The session token is missing, expired or revoked');
}

function verifySessionToken({ settings, clock }: Services, request: Request): Session | null {
  const token = request.get('Authorization')?.replace(/^Bearer /, '');
  if (!token) return null;
  try {
    const payload = jwt.verify(token, settings.sessionKey, {
      algorithms: ['HS256'],
      audience: SESSION_AUDIENCE,
      clockTimestamp: clock.getTime() / 1000,
    });
    const claims = v.parse(claimsSchema, payload);
    return { userId: claims.sub, sessionId: claims.jti };
  } catch {
    return null;
  }
}

/** The rate limit and `requireSession` both read the token of each request. */
const sessionsByRequest = new WeakMap<Request, Session | null>();

/** Returns `null` unless the bearer token is signed and unexpired. It can still be revoked. */
export function readSessionToken(services: Services, request: Request): Session | null {
  if (!sessionsByRequest.has(request)) {
    sessionsByRequest.set(request, verifySessionToken(services, request));
  }
  return sessionsByRequest.get(request) ?? null;
}

/** Raw SQL, because every request runs it and the query builder costs more than the query. */
async function isSessionStored({ database }: Services, session: Session): Promise<boolean> {
  const query = CompiledQuery.raw('select from sessions where user_id = $1 and id = $2', [
    session.userId,
    session.sessionId,
  ]);
  return (await database.kysely.executeQuery(query)).rows.length > 0;
}

async function isAccountDeleted({ database }: Services, userId: string): Promise<boolean> {
  const { rows } = await sql`
    select from deleted_users where id_hash = sha256(uuid_send(${userId}))
  `.execute(database.kysely);
  return rows.length > 0;
}

/** Responds with 401 unless the request has a valid session. Place it before the body parser. */
export function requireSession(services: Services): RequestHandler {
  return async (request, response, next) => {
    const session = readSessionToken(services, request);
    if (!session) throw buildSessionError();
    if (!(await isSessionStored(services, session))) {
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
