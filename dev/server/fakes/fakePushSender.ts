import type { Logger } from 'pino';
import type { PushSender } from '../../../apps/server/src/services/pushSender';

export function createFakePushSender(_logger: Logger): PushSender {
  return {};
}
