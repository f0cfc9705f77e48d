import supertest from 'supertest';
import { afterAll } from 'vitest';
import {
  createDevelopmentServices,
  type DevelopmentServices,
} from '../../../dev/server/createDevelopmentServices';
import { dropDatabase } from '../../../dev/server/databases';
import { createLogger } from '../src/logger';
import { startServer } from '../src/startServer';
import { createMemoryAttachmentStorage } from './fakes/memoryAttachmentStorage';
import { createTestDatabase } from './testDatabase';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/**
 * Starts the production app and its job worker with fakes, on a database of its own. Call it at
 * the top level of a test file; the server stops after the file's last test.
 */
export async function startTestServer(overrides: Partial<DevelopmentServices> = {}) {
  const databaseUrl = await createTestDatabase();
  let clockOffsetMs = 0;
  const logger = overrides.logger ?? createLogger('silent');
  const services: DevelopmentServices = {
    ...createDevelopmentServices(databaseUrl, 'https://iou.example', logger),
    clock: { getTime: () => Date.now() + clockOffsetMs },
    attachmentStorage: createMemoryAttachmentStorage(),
    ...overrides,
  };
  const server = await startServer(services, { host: '127.0.0.1', port: 0 });
  afterAll(async () => {
    await server.close();
    await dropDatabase(databaseUrl);
  });

  const url = `http://127.0.0.1:${server.port}`;
  return {
    url,
    services,
    request: supertest(url),
    /** Runs `operation` while the server's clock is `offsetMs` ahead. */
    async runWithClockOffset<Result>(offsetMs: number, operation: () => PromiseLike<Result>) {
      clockOffsetMs = offsetMs;
      try {
        return await operation();
      } finally {
        clockOffsetMs = 0;
      }
    },
  };
}
