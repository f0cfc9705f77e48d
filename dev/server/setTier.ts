import type { Change, Tier } from '@iou/core';
import { writeUserRecords } from '../../apps/server/src/database/writeUserRecords';
import type { Services } from '../../apps/server/src/services/services';

/** Writes the entitlement without a purchase. `free` leaves an inactive one, as a refund does. */
export async function setTier(services: Services, userId: string, tier: Tier): Promise<void> {
  const change: Change = {
    type: 'entitlement',
    record: { id: userId, product: 'lifetime', isActive: tier === 'pro', activeUntil: null },
  };
  await writeUserRecords(services, userId, () =>
    Promise.resolve({ changes: [change], result: null }),
  );
}
