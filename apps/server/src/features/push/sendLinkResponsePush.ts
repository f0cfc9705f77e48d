import { idSchema, isLinkResponse } from '@iou/core';
import * as v from 'valibot';
import { loadDataset } from '../../database/readRecords';
import type { Services } from '../../services/services';
import { buildLinkResponseAlert } from './linkResponseAlert';
import { sendPushMessages } from './pushDelivery';
import { listPushTokens } from './pushTokens';

const payloadSchema = v.object({ userId: idSchema, itemId: idSchema, eventId: idSchema });

/** Sends nothing when the item or the account was deleted after the job was added. */
export async function sendLinkResponsePush(services: Services, payload: unknown): Promise<void> {
  const { userId, itemId, eventId } = v.parse(payloadSchema, payload);
  const pushTokens = await listPushTokens(services, userId);
  if (pushTokens.length === 0) return;

  const { profile, items } = await loadDataset(services.database.kysely, userId, [userId, itemId]);
  const item = items.get(itemId);
  const response = item?.events.filter(isLinkResponse).find(({ id }) => id === eventId);
  if (!profile || !item || !response) return;

  const alert = buildLinkResponseAlert(item.title, response, profile.locale);
  const data = { itemId };
  // Only a silent message starts the background task of a terminated app, so each device gets both.
  const messages = pushTokens.flatMap((to) => [
    { to, alert, data },
    { to, alert: null, data },
  ]);
  await sendPushMessages(services, userId, messages);
}
