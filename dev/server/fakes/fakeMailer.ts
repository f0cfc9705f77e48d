import type { Logger } from 'pino';
import type { Mailer } from '../../../apps/server/src/services/mailer';

/** Prints each mail, with its sign-in code, in the terminal. */
export function createFakeMailer(logger: Logger): Mailer {
  return {
    sendMail({ to, text }) {
      logger.info(`fake mail to ${to}: ${text.replace(/\n+/g, ' ')}`);
      return Promise.resolve();
    },
  };
}
