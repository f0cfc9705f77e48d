import type { KeyObject } from 'node:crypto';
import type { Logger } from 'pino';
import type { Database } from '../database/connect';
import type { AppleAuthorization } from './appleAuthorization';
import type { AttachmentStorage } from './attachmentStorage';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { IdentityKeys, IdentityProvider } from './identityKeys';
import type { Mailer } from './mailer';
import type { NudgeWriter } from './nudgeWriter';
import type { PushSender } from './pushSender';

export interface Settings {
  /** Without a trailing slash. */
  publicBaseUrl: string;
  sessionKey: KeyObject;
  /** The `aud` claim that each provider's identity tokens must have. */
  identityAudiences: Record<IdentityProvider, string>;
  trustedProxyCount: number;
}

/** Everything that an entry point passes to the server. */
export interface Services {
  settings: Settings;
  database: Database;
  logger: Logger;
  clock: Clock;
  identityKeys: IdentityKeys;
  appleAuthorization: AppleAuthorization;
  attachmentStorage: AttachmentStorage;
  billing: Billing;
  mailer: Mailer;
  nudgeWriter: NudgeWriter;
  pushSender: PushSender;
}
