import type { HttpResponse } from '../services/network';

const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;
const MAX_RETRY_AFTER_MS = 900_000;

/** Reads the header's form in seconds. Its date form would depend on the device's clock. */
export function readRetryAfterMs({ headers }: HttpResponse): number | undefined {
  const seconds = Number(headers.get('Retry-After'));
  return seconds > 0 ? seconds * 1000 : undefined;
}

/**
 * Capped exponential backoff, added to the server's `retryAfterMs`. The jitter of up to half the
 * backoff spreads out reconnections.
 */
export function getRetryDelayMs(failureCount: number, retryAfterMs = 0): number {
  const backoffMs = Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** (failureCount - 1));
  return Math.min(retryAfterMs, MAX_RETRY_AFTER_MS) + backoffMs * (1 - Math.random() / 2);
}
