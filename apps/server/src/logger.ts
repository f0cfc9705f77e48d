import { pino, type DestinationStream, type Level, type Logger } from 'pino';

/** Omits an error's other properties, where drivers and SDKs keep row values and request headers. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const code = 'code' in error ? error.code : undefined;
  return { type: error.name, code, stack: error.stack };
}

export function createLogger(level: Level | 'silent', destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
