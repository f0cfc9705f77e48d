import { getTier, TIER_CAPABILITIES, type PaidFeature } from '@iou/core';
import { loadDataset } from '../database/readRecords';
import { HttpError } from '../http/httpError';
import type { Services } from '../services/services';

/** Throws a 403 error unless the user's tier includes `feature`. */
export async function requirePaidFeature(
  { database, clock }: Services,
  userId: string,
  feature: PaidFeature,
): Promise<void> {
  const { entitlement } = await loadDataset(database.kysely, userId, [userId]);
  if (!TIER_CAPABILITIES[getTier(entitlement, clock.getTime())][feature]) {
    throw new HttpError(
      403,
      'paid_tier_required',
      `The feature "${feature}" requires the pro tier`,
    );
  }
}
