import { createSecretKey } from 'node:crypto';
import {
  appleAuthorizationVariables,
  createAppleRestAuthorization,
} from './adapters/appleRestAuthorization';
import {
  createConfiguredNudgeWriter,
  nudgeWriterVariables,
} from './adapters/configuredNudgeWriter';
import {
  attachmentStorageVariables,
  createDiskAttachmentStorage,
} from './adapters/diskAttachmentStorage';
import { createExpoPushSender, pushSenderVariables } from './adapters/expoPushSender';
import { createJwksIdentityKeys } from './adapters/jwksIdentityKeys';
import { createSmtpMailer, mailerVariables } from './adapters/smtpMailer';
import { billingVariables, createStoreBilling } from './adapters/storeBilling';
import {
  ConfigurationError,
  readConfiguration,
  serverVariables,
  type Configuration,
} from './configuration';
import { connectDatabase } from './database/connect';
import { createLogger } from './logger';
import type { Services } from './services/services';
import { startServer } from './startServer';

const VARIABLES = {
  ...serverVariables,
  ...appleAuthorizationVariables,
  ...attachmentStorageVariables,
  ...billingVariables,
  ...mailerVariables,
  ...nudgeWriterVariables,
  ...pushSenderVariables,
};

function createServices(configuration: Configuration<typeof VARIABLES>): Services {
  const logger = createLogger('info');
  return {
    settings: {
      publicBaseUrl: configuration.PUBLIC_BASE_URL,
      sessionKey: createSecretKey(configuration.SESSION_SECRET, 'utf8'),
      identityAudiences: {
        apple: configuration.APPLE_BUNDLE_ID,
        google: configuration.GOOGLE_WEB_CLIENT_ID,
      },
      trustedProxyCount: configuration.TRUSTED_PROXY_COUNT,
    },
    database: connectDatabase(configuration.DATABASE_URL, logger),
    logger,
    clock: { getTime: Date.now },
    identityKeys: createJwksIdentityKeys(),
    appleAuthorization: createAppleRestAuthorization(configuration),
    attachmentStorage: createDiskAttachmentStorage(configuration),
    billing: createStoreBilling(configuration),
    mailer: createSmtpMailer(configuration),
    nudgeWriter: createConfiguredNudgeWriter(configuration),
    pushSender: createExpoPushSender(configuration),
  };
}

try {
  const configuration = readConfiguration(VARIABLES, process.env);
  const services = createServices(configuration);
  const server = await startServer(services, {
    host: configuration.HOST,
    port: configuration.PORT,
  });
  services.logger.info({ port: server.port }, 'server started');
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
} catch (error) {
  console.error(error instanceof ConfigurationError ? error.message : error);
  process.exit(1);
}
