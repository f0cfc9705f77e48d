import { createTransport } from 'nodemailer';
import * as v from 'valibot';
import type { Configuration } from '../configuration';
import type { Mailer } from '../services/mailer';

const TIMEOUT_MS = 20_000;

export const mailerVariables = {
  SMTP_URL: v.pipe(
    v.string(),
    v.url('must be a URL'),
    v.regex(/^smtps?:\/\//, 'must use the smtp: or smtps: scheme'),
  ),
  SMTP_REQUIRE_TLS: v.optional(v.picklist(['true', 'false'], 'must be true or false'), 'true'),
  MAIL_FROM: v.pipe(v.string(), v.includes('@', 'must contain an email address')),
};

/** Omits the server's reply text, which can quote the recipient or the message. */
function buildDeliveryError(error: unknown): Error {
  const { code, responseCode } = error as { code?: string; responseCode?: number };
  return new Error(`SMTP delivery failed: code ${code ?? 'none'}, reply ${responseCode ?? 'none'}`);
}

export function createSmtpMailer(configuration: Configuration<typeof mailerVariables>): Mailer {
  const transport = createTransport({
    url: configuration.SMTP_URL,
    requireTLS: configuration.SMTP_REQUIRE_TLS === 'true',
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      try {
        await transport.sendMail({ ...mail, from: configuration.MAIL_FROM });
      } catch (error) {
        throw buildDeliveryError(error);
      }
    },
  };
}
