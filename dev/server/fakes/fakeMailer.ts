import type { Logger } from 'pino';
import type { Mailer } from '../../../apps/server/src/services/mailer';

export function createFakeMailer(_logger: Logger): Mailer {
  return {};
}
