import { createHash } from 'node:crypto';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import type { Database } from '../database/connect';
import { HttpError } from './httpError';

export interface RateLimitRule {
  name: string;
  maxRequestCount: number;
  windowSeconds: number;
}

/** Counts one request for `key`, and throws a 429 error above the limit. */
export type RateLimit = (key: string) => Promise<void>;

async function countRequest(
  limiter: RateLimiterAbstract,
  rule: RateLimitRule,
  key: string,
): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const message = `The limit is ${rule.maxRequestCount} requests in ${rule.windowSeconds} s`;
    const retryAfterSeconds = String(Math.ceil(rejection.msBeforeNext / 1000));
    throw new HttpError(429, 'rate_limited', message, { 'Retry-After': retryAfterSeconds });
  }
}

/** The counters are in PostgreSQL, shared by all server processes, under a hash of the key. */
export function createRateLimit(database: Database, rule: RateLimitRule): RateLimit {
  const limiter = new RateLimiterPostgres({
    storeClient: database.pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: rule.name,
    points: rule.maxRequestCount,
    duration: rule.windowSeconds,
  });
  return (key) => countRequest(limiter, rule, createHash('sha256').update(key).digest('base64url'));
}

/** The counters are in the memory of this process, so a refusal costs no query. */
export function createProcessRateLimit(rule: RateLimitRule): RateLimit {
  const limiter = new RateLimiterMemory({
    keyPrefix: rule.name,
    points: rule.maxRequestCount,
    duration: rule.windowSeconds,
  });
  return (key) => countRequest(limiter, rule, key);
}
