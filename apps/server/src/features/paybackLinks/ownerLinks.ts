import { randomUUID } from 'node:crypto';
import {
  canHavePaybackLink,
  DAY_MS,
  findActivePaybackLink,
  PAYBACK_LINK_LIFETIME_DAYS,
  type PaybackLink,
  type PaybackLinkResponse,
  type Timestamp,
  type UpdatePaybackLinkRequest,
} from '@iou/core';
import { loadDataset } from '../../database/readRecords';
import { writeUserRecords } from '../../database/writeUserRecords';
import { HttpError } from '../../http/httpError';
import type { Services } from '../../services/services';
import { createLinkToken } from './linkTokens';

function createLink(itemId: string, now: Timestamp): PaybackLink {
  return {
    id: randomUUID(),
    itemId,
    token: createLinkToken(),
    isActive: true,
    includesPaymentMethods: false,
    expiresAt: now + PAYBACK_LINK_LIFETIME_DAYS * DAY_MS,
    createdAt: now,
  };
}

/** Saves the result of `getNextLink`, unless it is the active link itself. */
async function writeLink(
  services: Services,
  userId: string,
  itemId: string,
  getNextLink: (activeLink: PaybackLink | null) => PaybackLink,
): Promise<PaybackLinkResponse> {
  const link = await writeUserRecords(services, userId, async (transaction) => {
    const item = (await loadDataset(transaction, userId, [itemId])).items.get(itemId);
    if (!item) throw new HttpError(404, 'unknown_item', `No item has the id ${itemId}`);
    if (!canHavePaybackLink(item)) {
      throw new HttpError(409, 'item_not_linkable', 'The item must be open and receivable');
    }
    const activeLink = findActivePaybackLink(item, services.clock.getTime());
    const record = getNextLink(activeLink);
    const changes = record === activeLink ? [] : [{ type: 'paybackLink', record } as const];
    return { changes, result: record };
  });
  return { link, url: `${services.settings.publicBaseUrl}/p/${link.token}` };
}

export function getOrCreateLink(
  services: Services,
  userId: string,
  itemId: string,
): Promise<PaybackLinkResponse> {
  return writeLink(
    services,
    userId,
    itemId,
    (activeLink) => activeLink ?? createLink(itemId, services.clock.getTime()),
  );
}

export function updateActiveLink(
  services: Services,
  userId: string,
  itemId: string,
  fields: UpdatePaybackLinkRequest,
): Promise<PaybackLinkResponse> {
  return writeLink(services, userId, itemId, (activeLink) => {
    if (!activeLink) throw new HttpError(404, 'link_closed', 'The item has no active link');
    return { ...activeLink, ...fields };
  });
}
