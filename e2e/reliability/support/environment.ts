import pg from 'pg';
import { onTestFinished } from 'vitest';
import { createLogger } from '../../../apps/server/src/logger';
import { startServer } from '../../../apps/server/src/startServer';
import { getTemporaryDatabaseUrl } from '../../../apps/server/test/testDatabase';
import { createDevelopmentServices } from '../../../dev/server/createDevelopmentServices';
import { createDatabase, dropDatabase } from '../../../dev/server/databases';
import { pollUntil } from './device';

/** A copy of `templateUrl` that lasts until the test ends. */
export async function cloneDatabase(templateUrl = process.env.TEMPLATE_DATABASE_URL) {
  const url = getTemporaryDatabaseUrl();
  await createDatabase(url, templateUrl);
  onTestFinished(() => dropDatabase(url));
  return url;
}

/** A server in this process, which the test can close before it ends. */
export async function startLocalServer(databaseUrl: string, port = 0) {
  const logger = createLogger('silent');
  const services = createDevelopmentServices(databaseUrl, 'https://iou.example', logger);
  const server = await startServer(services, { host: '127.0.0.1', port });
  let closing: Promise<void> | undefined;
  const close = () => (closing ??= server.close());
  onTestFinished(close);
  return { services, close, port: server.port, url: `http://127.0.0.1:${server.port}` };
}

/** Suspends each write of synced records inside its transaction, until `resume`. */
export async function suspendWrites(databaseUrl: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query('begin; lock table checkpoints in share mode');

  async function countSuspendedWrites() {
    const { rowCount } = await client.query(`
      select from pg_locks
      where not granted and relation = 'checkpoints'::regclass
        and database = (select oid from pg_database where datname = current_database())`);
    return rowCount;
  }

  return {
    waitForWrite: () => pollUntil(countSuspendedWrites).toBeGreaterThan(0),
    resume: () => client.end(),
  };
}
