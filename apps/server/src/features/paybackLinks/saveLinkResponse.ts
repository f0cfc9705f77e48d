import { randomUUID } from 'node:crypto';
import {
  applyMutation,
  isDuplicateLinkResponse,
  logLinkResponse,
  type Change,
  type Dataset,
  type LinkResponseRequest,
  type Mutation,
} from '@iou/core';
import { writeUserRecords } from '../../database/writeUserRecords';
import { addJob } from '../../jobs/addJob';
import type { Services } from '../../services/services';
import { consumeDailyLimit } from './dailyLimit';
import { loadOpenLink, type OpenLink } from './openLinks';

function applyMutations(dataset: Dataset, mutations: Mutation[]): Change[] {
  return mutations.flatMap((mutation) => {
    const outcome = applyMutation(dataset, mutation);
    if (outcome.isAccepted) return outcome.changes;
    throw new Error(`The ${mutation.type} of a link response was rejected: ${outcome.reason}`);
  });
}

/** A duplicate counts toward the daily limit, but writes no event and sends no push. */
export async function saveLinkResponse(
  services: Services,
  { link, owner }: OpenLink,
  request: LinkResponseRequest,
): Promise<void> {
  const userId = owner.id;
  await writeUserRecords(services, userId, async (transaction) => {
    const now = services.clock.getTime();
    // The link can close, and the item can change, before the lock is acquired.
    const { item, dataset } = await loadOpenLink(transaction, link.token, now);
    await consumeDailyLimit(transaction, userId, link.id, now);
    if (isDuplicateLinkResponse(item, request, now)) return { changes: [], result: null };

    const eventId = randomUUID();
    const context = { now, serverOffsetMs: 0, createId: randomUUID };
    const changes = applyMutations(dataset, logLinkResponse(item, request, eventId, context));
    const payload = { userId, itemId: item.id, eventId };
    await addJob(transaction, { taskName: 'sendLinkResponsePush', payload });
    return { changes, result: null };
  });
}
