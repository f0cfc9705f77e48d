import type { Configuration } from '../configuration';
import type { Mailer } from '../services/mailer';

export const mailerVariables = {};

export function createSmtpMailer(_configuration: Configuration<typeof mailerVariables>): Mailer {
  return {};
}
