import { randomUUID } from 'node:crypto';
import { signIn, type Identity } from '../../../apps/server/src/accounts/signIn';
import { loadDataset } from '../../../apps/server/src/database/readRecords';
import { pushMutations } from '../../../apps/server/src/features/sync/pushMutations';
import type { Services } from '../../../apps/server/src/services/services';
import { setTier } from '../setTier';
import { buildDemoMutations } from './buildDemoMutations';

const PROFILE_DEFAULTS = { locale: 'en', defaultCurrency: 'USD', timeZone: 'UTC' } as const;

/** Creates a pro account with history for `identity`. Does nothing when it is already seeded. */
export async function seedDemoAccount(services: Services, identity: Identity): Promise<void> {
  const { userId } = await signIn(services, identity, PROFILE_DEFAULTS);
  const { entitlement } = await loadDataset(services.database.kysely, userId, [userId]);
  if (entitlement) return;

  const mutations = buildDemoMutations(userId, services.clock.getTime()).map((mutation) => ({
    id: randomUUID(),
    mutation,
  }));
  await pushMutations(services, userId, { checkpoints: [], mutations });
  await setTier(services, userId, 'pro');
}
