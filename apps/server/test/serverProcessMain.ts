import { devNull } from 'node:os';
import { destination } from 'pino';
import { createDevelopmentServices } from '../../../dev/server/createDevelopmentServices';
import { createLogger } from '../src/logger';
import { startServer } from '../src/startServer';

const [databaseUrl = '', port] = process.argv.slice(2);

// Formats every log line as production does, and discards it.
const logger = createLogger('info', destination(devNull));
const services = createDevelopmentServices(databaseUrl, 'https://iou.example', logger);
services.settings.trustedProxyCount = 1;
const server = await startServer(services, { host: '127.0.0.1', port: Number(port) });

process.on('disconnect', () => process.exit());
process.on('message', () => {
  globalThis.gc?.();
  process.send?.(process.memoryUsage());
});
process.send?.(server.port);
