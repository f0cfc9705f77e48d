import {
  canHavePaybackLink,
  getRequestableDateRange,
  type Dataset,
  type Item,
  type PaybackLink,
  type Profile,
  type RequestableDateRange,
  type Timestamp,
} from '@iou/core';
import { getDateInTimeZone } from '../../accounts/getDateInTimeZone';
import type { QueryExecutor } from '../../database/connect';
import { loadDataset } from '../../database/readRecords';
import { HttpError } from '../../http/httpError';
import { isLinkToken } from './linkTokens';

/** A link that accepts responses, with the records that the page and a response need. */
export interface OpenLink {
  link: PaybackLink;
  item: Item;
  owner: Profile;
  dataset: Dataset;
  dateRange: RequestableDateRange;
}

/** The same for an unknown, expired, revoked or resolved link, so that it reveals nothing. */
export function buildClosedLinkError(): HttpError {
  return new HttpError(404, 'link_closed', 'This request is closed.');
}

/** Throws the closed-link error unless `token` names an open link. */
export async function loadOpenLink(
  executor: QueryExecutor,
  token: string,
  now: Timestamp,
): Promise<OpenLink> {
  if (!isLinkToken(token)) throw buildClosedLinkError();
  const row = await executor
    .selectFrom('paybackLinks')
    .selectAll()
    .where('token', '=', token)
    .where('isActive', '=', true)
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow(buildClosedLinkError);

  const { userId, version, ...link } = row;
  const dataset = await loadDataset(executor, userId, [link.itemId, userId]);
  const item = dataset.items.get(link.itemId);
  const owner = dataset.profile;
  if (!item || !owner || !canHavePaybackLink(item)) throw buildClosedLinkError();

  const dateRange = getRequestableDateRange(getDateInTimeZone(now, owner.timeZone));
  return { link, item, owner, dataset, dateRange };
}
