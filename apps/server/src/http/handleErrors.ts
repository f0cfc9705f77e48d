import type { ErrorResponse } from '@iou/core';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { HttpError } from './httpError';

/** Express and its body parsers report bad input as an error with a 4xx `status`. */
function getClientErrorStatus(error: unknown): number | null {
  const status = error instanceof Error && 'status' in error ? Number(error.status) : NaN;
  return status >= 400 && status < 500 ? status : null;
}

/** Logs an unexpected `error` and replaces it with a 500 error that reveals nothing. */
export function toHttpError(error: unknown, logger: Logger): HttpError {
  if (error instanceof HttpError) return error;
  const status = getClientErrorStatus(error);
  if (status === 413) return new HttpError(413, 'body_too_large', 'The request body is too large');
  if (status !== null) return new HttpError(status, 'invalid_request', 'The request is malformed');
  logger.error({ err: error }, 'request failed');
  return new HttpError(500, 'internal_error', 'The server failed to process the request');
}

export function handleErrors(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const { status, code, message, headers } = toHttpError(error, logger);
    if (response.headersSent) {
      response.destroy();
      return;
    }
    const body: ErrorResponse = { error: { code, message } };
    response.status(status).set(headers).json(body);
  };
}
