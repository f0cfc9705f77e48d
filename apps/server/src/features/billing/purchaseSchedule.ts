import { DAY_MS, type Timestamp } from '@iou/core';
import type { StorePurchase } from '../../services/billing';

const HOUR_MS = DAY_MS / 24;

/** Covers the time between a renewal and its verification, so that access has no gap. */
const RENEWAL_MARGIN_MS = DAY_MS;

/** Longer than the stores' billing retry (60 days) and Google Play's pause (3 months). */
const RECOVERY_PERIOD_MS = 120 * DAY_MS;

type PurchaseTerm = Pick<StorePurchase, 'state' | 'expiresAt' | 'isAutoRenewing'>;

export function getActiveUntil({
  state,
  expiresAt,
  isAutoRenewing,
}: PurchaseTerm): Timestamp | null {
  if (expiresAt === null) return null;
  return state === 'active' && isAutoRenewing ? expiresAt + RENEWAL_MARGIN_MS : expiresAt;
}

export function getRetryTime(now: Timestamp): Timestamp {
  return now + HOUR_MS;
}

/** Daily, at the expiry time, and hourly while a payment or a renewal is outstanding. */
export function getNextVerificationTime(
  { state, expiresAt }: Omit<PurchaseTerm, 'isAutoRenewing'>,
  now: Timestamp,
): Timestamp | null {
  const tomorrow = now + DAY_MS;
  if (state === 'pending') return getRetryTime(now);
  if (expiresAt === null) return tomorrow;
  if (state === 'inactive') return now < expiresAt + RECOVERY_PERIOD_MS ? tomorrow : null;
  return expiresAt > now ? Math.min(tomorrow, expiresAt) : getRetryTime(now);
}
