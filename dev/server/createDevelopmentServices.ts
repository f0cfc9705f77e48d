import { createSecretKey } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import type { Logger } from 'pino';
import { createDiskAttachmentStorage } from '../../apps/server/src/adapters/diskAttachmentStorage';
import { connectDatabase } from '../../apps/server/src/database/connect';
import type { Services } from '../../apps/server/src/services/services';
import { createFakeAppleAuthorization } from './fakes/fakeAppleAuthorization';
import { createFakeBilling } from './fakes/fakeBilling';
import {
  createFakeIdentityProvider,
  FAKE_AUDIENCES,
  type FakeIdentityProvider,
} from './fakes/fakeIdentityProvider';
import { createFakeMailer } from './fakes/fakeMailer';
import { createFakeNudgeWriter } from './fakes/fakeNudgeWriter';
import { createFakePushSender } from './fakes/fakePushSender';

/** Constant, so that sessions survive a restart of the development server. */
const SESSION_SECRET = 'development-session-secret-development';
const ATTACHMENT_DIRECTORY = fileURLToPath(new URL('.data/attachments', import.meta.url));

export interface DevelopmentServices extends Services {
  identityKeys: FakeIdentityProvider;
}

export function createDevelopmentServices(
  databaseUrl: string,
  publicBaseUrl: string,
  logger: Logger,
): DevelopmentServices {
  return {
    settings: {
      publicBaseUrl,
      sessionKey: createSecretKey(SESSION_SECRET, 'utf8'),
      identityAudiences: FAKE_AUDIENCES,
      trustedProxyCount: 0,
    },
    database: connectDatabase(databaseUrl, logger),
    logger,
    clock: { getTime: Date.now },
    identityKeys: createFakeIdentityProvider(),
    appleAuthorization: createFakeAppleAuthorization(logger),
    attachmentStorage: createDiskAttachmentStorage({ ATTACHMENT_DIRECTORY }),
    billing: createFakeBilling(logger),
    mailer: createFakeMailer(logger),
    nudgeWriter: createFakeNudgeWriter(logger),
    pushSender: createFakePushSender(logger),
  };
}
