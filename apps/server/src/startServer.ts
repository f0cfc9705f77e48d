import type { RequestListener } from 'node:http';
import { createApp, type App } from './createApp';
import { migrateDatabase } from './database/migrate';
import { startHttpListener } from './http/httpListener';
import { startWorker } from './jobs/startWorker';
import type { Services } from './services/services';

export interface ServerOptions {
  host: string;
  port: number;
  /** Lets an entry point mount the app inside its own handler. */
  wrapHandler?: (handler: App['handler']) => RequestListener;
}

export interface RunningServer {
  port: number;
  /** Finishes the active requests and jobs, then closes the database pool. */
  close: () => Promise<void>;
}

export async function startServer(
  services: Services,
  { host, port, wrapHandler = (handler) => handler }: ServerOptions,
): Promise<RunningServer> {
  await migrateDatabase(services.database);
  const { handler, features } = createApp(services);
  const worker = await startWorker(services, features);
  const listener = await startHttpListener(wrapHandler(handler), { host, port });
  return {
    port: listener.port,
    async close() {
      const closeFeatures = features.map(async (feature) => feature.close?.());
      await Promise.all([listener.close(), worker.stop(), ...closeFeatures]);
      await services.database.kysely.destroy();
    },
  };
}
