import type { RequestHandler } from 'express';
import { getClientAddress } from '../http/getClientAddress';
import { createProcessRateLimit } from '../http/rateLimit';
import type { Services } from '../services/services';
import { readSessionToken } from './sessions';

export const REQUEST_RATE_LIMIT = { name: 'request', maxRequestCount: 1200, windowSeconds: 60 };

/**
 * Counts every request by its session, or by its client address when it has no valid token. A
 * mobile carrier puts many users behind one address, and they must not share a counter.
 */
export function limitRequests(services: Services): RequestHandler {
  const countRequest = createProcessRateLimit(REQUEST_RATE_LIMIT);
  return async (request, _response, next) => {
    await countRequest(readSessionToken(services, request)?.sessionId ?? getClientAddress(request));
    next();
  };
}
