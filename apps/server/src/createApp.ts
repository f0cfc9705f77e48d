import express, { type Express } from 'express';
import helmet from 'helmet';
import { limitRequests } from './accounts/limitRequests';
import { createAccountFeature } from './features/account';
import { createAttachmentsFeature } from './features/attachments';
import { createAuthFeature } from './features/auth';
import { createBillingFeature } from './features/billing';
import { createEmailSignInFeature } from './features/emailSignIn';
import { createHealthFeature } from './features/health';
import { createLegalFeature } from './features/legal';
import { createNudgesFeature } from './features/nudges';
import { createPaybackLinksFeature } from './features/paybackLinks';
import { createPushFeature } from './features/push';
import { createSyncFeature } from './features/sync';
import type { Feature } from './http/feature';
import { handleErrors } from './http/handleErrors';
import { HttpError } from './http/httpError';
import { logRequests } from './http/logRequests';
import type { Services } from './services/services';

const FEATURE_FACTORIES = [
  createSyncFeature,
  createHealthFeature,
  createAuthFeature,
  createEmailSignInFeature,
  createAccountFeature,
  createPaybackLinksFeature,
  createPushFeature,
  createNudgesFeature,
  createBillingFeature,
  createAttachmentsFeature,
  createLegalFeature,
];

export interface App {
  handler: Express;
  features: Feature[];
}

export function createApp(services: Services): App {
  const features = FEATURE_FACTORIES.map((createFeature) => createFeature(services));
  const handler = express();
  handler.set('trust proxy', services.settings.trustedProxyCount);
  handler.disable('etag');

  handler.use(logRequests(services.logger));
  // `upgrade-insecure-requests` breaks form posts when the server is reached over plain HTTP.
  handler.use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }));
  handler.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  handler.use(limitRequests(services));
  for (const { router } of features) handler.use(router);
  handler.use(() => {
    throw new HttpError(404, 'not_found', 'No route matches the method and path');
  });
  handler.use(handleErrors(services.logger));
  return { handler, features };
}
