import type { Configuration } from '../configuration';
import type { PushSender } from '../services/pushSender';

export const pushSenderVariables = {};

export function createExpoPushSender(
  _configuration: Configuration<typeof pushSenderVariables>,
): PushSender {
  return {};
}
