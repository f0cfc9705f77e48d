import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route pattern instead of the URL, which can hold a payback link's token. */
export function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startMs = performance.now();
    response.once('finish', () => {
      const route = (request.route as { path: string } | undefined)?.path;
      const durationMs = Math.round(performance.now() - startMs);
      logger.info(
        { method: request.method, route, status: response.statusCode, durationMs },
        'request completed',
      );
    });
    next();
  };
}
