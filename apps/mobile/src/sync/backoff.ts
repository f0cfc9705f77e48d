const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Capped exponential backoff. The jitter of up to half the delay spreads out reconnections. */
export function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** (failureCount - 1));
  return delayMs * (1 - Math.random() / 2);
}
