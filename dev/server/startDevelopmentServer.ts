import cors from 'cors';
import express from 'express';
import { handleErrors } from '../../apps/server/src/http/handleErrors';
import { startServer, type RunningServer } from '../../apps/server/src/startServer';
import type { DevelopmentServices } from './createDevelopmentServices';
import { createDevelopmentRouter } from './developmentRoutes';

const PREVIEW_ORIGIN = /^http:\/\/(?:localhost|127\.0\.0\.1):\d+$/;

/** The production app, plus CORS for the browser preview and the `/dev` routes. */
export function startDevelopmentServer(
  services: DevelopmentServices,
  address: { host: string; port: number },
): Promise<RunningServer> {
  return startServer(services, {
    ...address,
    wrapHandler: (handler) =>
      express()
        .use(cors({ origin: PREVIEW_ORIGIN, maxAge: 600 }))
        .use(createDevelopmentRouter(services), handleErrors(services.logger))
        .use(handler),
  });
}
