import { createLogger } from '../../apps/server/src/logger';
import { createDevelopmentServices } from './createDevelopmentServices';
import { createDatabase, DatabaseUnreachableError, getDatabaseUrl } from './databases';
import { startDevelopmentServer } from './startDevelopmentServer';

const host = process.env.API_HOST ?? '127.0.0.1';
const port = Number(process.env.API_PORT ?? 3000);
const publicBaseUrl = process.env.PUBLIC_BASE_URL ?? `http://localhost:${port}`;

try {
  const databaseUrl = getDatabaseUrl();
  await createDatabase(databaseUrl);
  const services = createDevelopmentServices(databaseUrl, publicBaseUrl, createLogger('info'));
  // A line for each request would bury what the fakes log, such as sign-in codes.
  await startDevelopmentServer({ ...services, logger: createLogger('warn') }, { host, port });
  console.log(`API listening at ${publicBaseUrl}`);
} catch (error) {
  console.error(error instanceof DatabaseUnreachableError ? error.message : error);
  process.exit(1);
}
