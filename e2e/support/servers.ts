// Runs the development API, on a temporary database, and serves the exported preview.
import { once } from 'node:events';
import express from 'express';
import getPort from 'get-port';
import { startHttpListener } from '../../apps/server/src/http/httpListener';
import { createLogger } from '../../apps/server/src/logger';
import { createTestDatabase } from '../../apps/server/test/testDatabase';
import { createDevelopmentServices } from '../../dev/server/createDevelopmentServices';
import { dropDatabase } from '../../dev/server/databases';
import { startDevelopmentServer } from '../../dev/server/startDevelopmentServer';

const host = '127.0.0.1';
const previewDirectory = process.argv[2];

const databaseUrl = await createTestDatabase();
const apiPort = await getPort({ host });
const apiUrl = `http://${host}:${apiPort}`;
const services = createDevelopmentServices(databaseUrl, apiUrl, createLogger('error'));
const api = await startDevelopmentServer(services, { host, port: apiPort });

const previewApp = express()
  .use(express.static(previewDirectory))
  .use((_request, response) => response.sendFile('index.html', { root: previewDirectory }));
const preview = await startHttpListener(previewApp, { host, port: 0 });

process.send!({ apiUrl, databaseUrl, previewUrl: `http://${host}:${preview.port}` });
await Promise.race([once(process, 'message'), once(process, 'disconnect')]);
await api.close();
await dropDatabase(databaseUrl);
process.exit();
