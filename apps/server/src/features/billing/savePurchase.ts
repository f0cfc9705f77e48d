import { idSchema, type Receipt } from '@iou/core';
import * as v from 'valibot';
import type { StorePurchase } from '../../services/billing';
import type { Services } from '../../services/services';
import { getActiveUntil, getNextVerificationTime } from './purchaseSchedule';
import { updateEntitlement } from './updateEntitlement';

async function findExistingUserId(
  { database }: Services,
  userId: string | null,
): Promise<string | undefined> {
  if (!v.is(idSchema, userId)) return undefined;
  const user = await database.kysely
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .executeTakeFirst();
  return user?.id;
}

/** A failure is only logged, because each verification retries it. */
async function acknowledgePurchase({ logger }: Services, purchase: StorePurchase): Promise<void> {
  if (purchase.state !== 'active') return;
  try {
    await purchase.acknowledge?.();
  } catch (error) {
    logger.warn({ reason: String(error) }, 'purchase acknowledgement failed');
  }
}

/**
 * Stores a verified purchase and returns the id of its owner: the account that paid for it or,
 * when that account is unknown or deleted, the first account that submitted the receipt.
 */
export async function savePurchase(
  services: Services,
  submitterId: string,
  { store, token }: Receipt,
  purchase: StorePurchase,
): Promise<string> {
  const { kysely } = services.database;
  const { id, product, state } = purchase;
  const buyerId = await findExistingUserId(services, purchase.buyerId);
  const previous = await kysely
    .selectFrom('purchases')
    .select('userId')
    .where('store', '=', store)
    .where('id', '=', id)
    .executeTakeFirst();

  const fields = {
    product,
    token,
    state,
    activeUntil: getActiveUntil(purchase),
    verifyAt: getNextVerificationTime(purchase, services.clock.getTime()),
  };
  const { userId: ownerId } = await kysely
    .insertInto('purchases')
    .values({ ...fields, store, id, userId: buyerId ?? submitterId })
    // An undefined `buyerId` leaves the column unchanged.
    .onConflict((conflict) =>
      conflict.columns(['store', 'id']).doUpdateSet({ ...fields, userId: buyerId }),
    )
    .returning('userId')
    .executeTakeFirstOrThrow();

  await updateEntitlement(services, ownerId);
  // The App Store reuses a subscription's id when its customer subscribes from another account.
  if (previous && previous.userId !== ownerId) await updateEntitlement(services, previous.userId);
  await acknowledgePurchase(services, purchase);
  return ownerId;
}
