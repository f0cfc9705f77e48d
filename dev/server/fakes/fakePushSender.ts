import { randomUUID } from 'node:crypto';
import type { Logger } from 'pino';
import type { PushSender } from '../../../apps/server/src/services/pushSender';

/** Logs each message instead of sending it. */
export function createFakePushSender(logger: Logger): PushSender {
  return {
    sendMessages(messages) {
      for (const { to, alert, data } of messages) {
        logger.info({ payload: { to, ...alert, data } }, 'fake push sent');
      }
      return Promise.resolve(messages.map(() => ({ status: 'accepted', receiptId: randomUUID() })));
    },
    getDeliveryFailures: () => Promise.resolve(new Map()),
  };
}
