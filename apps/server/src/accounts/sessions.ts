import { randomUUID, type KeyObject } from 'node:crypto';
import { DAY_MS, idSchema, type Timestamp } from '@iou/core';
import type { Request } from 'express';
import jwt from 'jsonwebtoken';
import { LRUCache } from 'lru-cache';
import * as v from 'valibot';
import type { Services } from '../services/services';

export const SESSION_LIFETIME_MS = 365 * DAY_MS;
const SESSION_AUDIENCE = 'iou-session';

export interface Session {
  userId: string;
  sessionId: string;
}

interface VerifiedToken {
  session: Session;
  key: KeyObject;
  expiresAt: Timestamp;
}

/** The rate limit and `requireSession` read each token, and a sync cycle makes several requests. */
const verifiedTokens = new LRUCache<string, VerifiedToken>({ max: 10_000 });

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

function verifyToken({ settings, clock }: Services, token: string): Session | null {
  try {
    const payload = jwt.verify(token, settings.sessionKey, {
      algorithms: ['HS256'],
      audience: SESSION_AUDIENCE,
      clockTimestamp: clock.getTime() / 1000,
    });
    const { sub: userId, jti: sessionId, exp } = v.parse(claimsSchema, payload);
    const session = { userId, sessionId };
    verifiedTokens.set(token, { session, key: settings.sessionKey, expiresAt: exp * 1000 });
    return session;
  } catch {
    return null;
  }
}

/** Returns `null` unless the bearer token is signed and unexpired. It can still be revoked. */
export function readSessionToken(services: Services, request: Request): Session | null {
  const token = request.get('Authorization')?.replace(/^Bearer /, '');
  if (!token) return null;
  const cached = verifiedTokens.get(token);
  const isCurrent =
    cached?.key === services.settings.sessionKey && services.clock.getTime() < cached.expiresAt;
  return isCurrent ? cached.session : verifyToken(services, token);
}
